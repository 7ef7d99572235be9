import { getLocales } from "expo-localization";

import { getLanguage } from "~/utils/i18n";

export function getPhoneCurrency(): string | undefined {
  return getLocales()[0].currencyCode ?? undefined;
}

/** Returns the code and name of `currency` in the active language, such as "EUR · Euros". */
export function describeCurrency(currency: string): string {
  // Hermes has no Intl.DisplayNames, so the name is taken from a formatted amount.
  const amount = new Intl.NumberFormat(getLanguage(), {
    style: "currency",
    currency,
    currencyDisplay: "name",
  }).format(2);
  const name = amount.replace(/2([.,]0+)?/, "").trim();
  return `${currency} · ${name.charAt(0).toUpperCase()}${name.slice(1)}`;
}
