import { getCalendars, getLocales } from "expo-localization";

import { getDefaultPaperSize, getLocaleOptions } from "~/utils/documentLocale";

jest.mock("expo-localization", () => ({
  getLocales: jest.fn(() => [{ languageCode: "en", regionCode: "US" }]),
  getCalendars: jest.fn(),
}));

it.each([
  ["CA", "letter"],
  ["GB", "a4"],
  [null, "a4"],
])("in region %s the default paper is %s", (regionCode, expected) => {
  jest.mocked(getLocales).mockReturnValueOnce([{ regionCode }] as never);

  expect(getDefaultPaperSize()).toBe(expected);
});

it.each([
  ["America/Argentina/Buenos_Aires", "America/Argentina/Buenos_Aires"],
  ["GMT+05:30", "UTC"],
  [null, "UTC"],
])("sends the phone's time zone %s as %s", (timeZone, expected) => {
  jest.mocked(getCalendars).mockReturnValueOnce([{ timeZone }] as never);

  expect(getLocaleOptions().timeZone).toBe(expected);
});
