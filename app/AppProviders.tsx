import type { ReactElement, ReactNode } from "react";
import { I18nextProvider } from "react-i18next";
import { StyleSheet, useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { PaperProvider, Portal } from "react-native-paper";
import { SafeAreaProvider, initialWindowMetrics } from "react-native-safe-area-context";

import { ToastHost } from "~/components/popups/ToastHost";
import { darkTheme, lightTheme } from "~/constants/theme";
import { usePreferencesStore } from "~/hooks/usePreferencesStore";
import { ServicesProvider } from "~/hooks/useServices";
import type { Services } from "~/services/types";
import { i18n } from "~/utils/i18n";

interface AppProvidersProps {
  services: Services;
  children: ReactNode;
}

export function AppProviders({ services, children }: AppProvidersProps): ReactElement {
  const systemScheme = useColorScheme();
  const themePreference = usePreferencesStore((state) => state.theme);
  const scheme = themePreference === "system" ? systemScheme : themePreference;

  return (
    <GestureHandlerRootView style={styles.root}>
      <ServicesProvider value={services}>
        <I18nextProvider i18n={i18n}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <PaperProvider theme={scheme === "light" ? lightTheme : darkTheme}>
                {/* Sheets render into this host, so toasts stay above them. */}
                <Portal.Host>{children}</Portal.Host>
                <ToastHost />
              </PaperProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </I18nextProvider>
      </ServicesProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
