import { renderHook } from "@testing-library/react-native";
import { useLocales } from "expo-localization";

import { useLanguagePreference } from "~/hooks/useLanguagePreference";
import { getLanguage, getLocaleTag } from "~/utils/i18n";

jest.mock("expo-localization", () => ({
  getLocales: () => [{ languageCode: "en", languageTag: "en-US" }],
  useLocales: jest.fn(),
}));

async function changeSystemLocale(languageCode: string, languageTag: string) {
  jest.mocked(useLocales).mockReturnValue([{ languageCode: "en", languageTag: "en-US" }] as never);
  const { rerender } = await renderHook(useLanguagePreference);
  jest.mocked(useLocales).mockReturnValue([{ languageCode, languageTag }] as never);
  await rerender(undefined);
}

it("follows a change of the phone's language", async () => {
  await changeSystemLocale("fr", "fr-CA");

  expect(getLanguage()).toBe("fr");
});

it("follows a change of the phone's region", async () => {
  await changeSystemLocale("en", "en-GB");

  expect(getLocaleTag()).toBe("en-GB");
});
