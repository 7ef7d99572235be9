import { useLocales } from "expo-localization";
import { useEffect } from "react";

import { usePreferencesStore } from "~/hooks/usePreferencesStore";
import { getSystemLanguage, i18n, setSystemLocales } from "~/utils/i18n";

/** Keeps the active language equal to the user's choice, or else the phone's. */
export function useLanguagePreference(): void {
  const preference = usePreferencesStore((state) => state.language);
  // Android changes its languages without restarting the app.
  const locales = useLocales();

  useEffect(() => {
    setSystemLocales(locales);
    const language = preference === "system" ? getSystemLanguage() : preference;
    if (language !== i18n.language) void i18n.changeLanguage(language);
  }, [preference, locales]);
}
