import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { loadAsync } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState, type ReactElement } from "react";

import { AppProviders } from "~/app/AppProviders";
import { RootNavigator } from "~/app/RootNavigator";
import { useLanguagePreference } from "~/hooks/useLanguagePreference";
import { usePreferencesStore } from "~/hooks/usePreferencesStore";
import { useSessionStore } from "~/hooks/useSessionStore";
import type { Services } from "~/services/types";

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactElement | null {
  const [isReady, setIsReady] = useState(false);
  useLanguagePreference();

  useEffect(() => {
    void Promise.allSettled([
      loadAsync({
        Inter_400Regular,
        Inter_600SemiBold,
        Inter_700Bold,
        ...MaterialCommunityIcons.font,
      }),
      usePreferencesStore.persist.rehydrate(),
      useSessionStore.getState().restore(services),
    ]).then(() => setIsReady(true));
  }, [services]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AppProviders services={services}>
      {/* The amber app bar lies behind the status bar in both themes. */}
      <StatusBar style="dark" />
      <RootNavigator />
    </AppProviders>
  );
}
