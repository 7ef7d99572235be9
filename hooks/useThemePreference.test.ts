import { renderHook } from "@testing-library/react-native";
import { Appearance } from "react-native";

import { usePreferencesStore } from "~/hooks/usePreferencesStore";
import { useThemePreference } from "~/hooks/useThemePreference";
import { createPhoneServices } from "~/services/phoneServices";

jest.mock("expo-sqlite", () => ({}));

it.each([
  ["dark", "dark"],
  ["light", "light"],
  ["system", "auto"],
] as const)("applies the %s theme to native views", async (theme, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, "setColorScheme");
  const services = createPhoneServices("https://api.example.com");
  usePreferencesStore.setState({ theme });

  await renderHook(() => useThemePreference(services));

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});
