import { useEffect } from "react";
import { useColorScheme } from "react-native";

import { darkTheme, lightTheme, type AppTheme } from "~/constants/theme";
import { usePreferencesStore } from "~/hooks/usePreferencesStore";
import type { Services } from "~/services/types";

/** Returns the chosen theme, and applies it to native views such as pickers and the share sheet. */
export function useThemePreference(services: Services): AppTheme {
  const preference = usePreferencesStore((state) => state.theme);
  const nativeScheme = useColorScheme();

  useEffect(() => {
    services.setColorScheme(preference === "system" ? "auto" : preference);
  }, [preference, services]);

  const scheme = preference === "system" ? nativeScheme : preference;
  return scheme === "light" ? lightTheme : darkTheme;
}
