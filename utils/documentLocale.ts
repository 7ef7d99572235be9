import { getCalendars, getLocales } from "expo-localization";

import type { LocaleOptions, PaperSize } from "~/types/documents";
import { getLanguage } from "~/utils/i18n";

const LETTER_PAPER_REGIONS = "US CA MX BZ CL CO CR GT NI PA PH PR SV VE".split(" ");
// A phone with a manual offset reports a name such as "GMT+05:30", which is no IANA zone.
const IANA_TIME_ZONE = /^[A-Za-z]+(\/[\w+-]+)+$/;

function getRegion(): string {
  return getLocales()[0].regionCode ?? "";
}

export function getDefaultPaperSize(): PaperSize {
  return LETTER_PAPER_REGIONS.includes(getRegion()) ? "letter" : "a4";
}

export function getLocaleOptions(): LocaleOptions {
  const timeZone = getCalendars()[0].timeZone ?? "";
  return {
    language: getLanguage(),
    region: getRegion(),
    timeZone: IANA_TIME_ZONE.test(timeZone) ? timeZone : "UTC",
  };
}
