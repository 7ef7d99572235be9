import { describeCurrency } from "~/utils/currencies";
import { i18n } from "~/utils/i18n";

afterEach(() => i18n.changeLanguage("en"));

it.each([
  ["en", "GBP", "GBP · British pounds"],
  ["en", "JPY", "JPY · Japanese yen"],
  ["en", "EUR", "EUR · Euros"],
  ["de", "CHF", "CHF · Schweizer Franken"],
])("names a currency in %s: %s", async (language, currency, expectedDescription) => {
  await i18n.changeLanguage(language);

  expect(describeCurrency(currency)).toBe(expectedDescription);
});
