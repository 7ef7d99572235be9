// Hermes has no Intl.PluralRules, which i18next needs for plural keys.
import "intl-pluralrules";

import { Weekday, getCalendars, getLocales, type Locale } from "expo-localization";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";

import { de } from "~/assets/i18n/de";
import { en } from "~/assets/i18n/en";
import { es } from "~/assets/i18n/es";
import { fr } from "~/assets/i18n/fr";
import { LANGUAGES, type Language } from "~/constants/languages";

export const i18n = createInstance();

// getLocales is a synchronous native call, and every formatted date needs its result.
let systemLocales: Locale[] = getLocales();

export function setSystemLocales(locales: Locale[]): void {
  systemLocales = locales;
}

function findLanguage(languageCode: string | null | undefined): Language | undefined {
  return LANGUAGES.find((language) => language === languageCode);
}

/** Returns the first of the phone's languages that the app supports, or English. */
export function getSystemLanguage(): Language {
  const languages = systemLocales.map((locale) => findLanguage(locale.languageCode));
  return languages.find((language) => language !== undefined) ?? "en";
}

export function getLanguage(): Language {
  return findLanguage(i18n.language) ?? "en";
}

/** Returns the tag for `Intl` formats: the active language, with the phone's region if it has one for that language. */
export function getLocaleTag(): string {
  const language = getLanguage();
  return systemLocales.find((locale) => locale.languageCode === language)?.languageTag ?? language;
}

export function isMondayFirstWeekday(): boolean {
  return getCalendars()[0].firstWeekday !== Weekday.SUNDAY;
}

void i18n.use(initReactI18next).init({
  resources: {
    en: { translation: en },
    fr: { translation: fr },
    de: { translation: de },
    es: { translation: es },
  },
  lng: getSystemLanguage(),
  fallbackLng: "en",
  initAsync: false,
  interpolation: { escapeValue: false },
});
