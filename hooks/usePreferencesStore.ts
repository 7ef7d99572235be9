import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import type { Language } from "~/constants/languages";

export type ThemePreference = "system" | "dark" | "light";
export type LanguagePreference = "system" | Language;
export type PropLayout = "list" | "grid";

interface Preferences {
  theme: ThemePreference;
  language: LanguagePreference;
  propLayout: PropLayout;
}

export const usePreferencesStore = create<Preferences>()(
  persist((): Preferences => ({ theme: "system", language: "system", propLayout: "list" }), {
    name: "preferences",
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    // App hydrates the store behind the splash screen, so the first frame has the right theme.
    skipHydration: true,
  }),
);

export function setPreferences(preferences: Partial<Preferences>): void {
  usePreferencesStore.setState(preferences);
}
