import { formatMoney, formatMoneyInput, parseMoney } from "~/utils/money";

const GERMAN_EUROS = { localeTag: "de-DE", currency: "EUR" };
const US_DOLLARS = { localeTag: "en-US", currency: "USD" };

describe("parseMoney", () => {
  it.each([
    "1.250,50",
    "1250,5",
    "1 250,50",
    "1\u202f250,50 €",
    "1'250.50",
    "1,250.50",
    "1250.50",
    " eur 1250,50 ",
  ])("reads %j as 1250.50 in German", (text) => {
    expect(parseMoney(text, GERMAN_EUROS)).toEqual({ amount: "1250.50" });
  });

  it.each([
    ["1.250", GERMAN_EUROS, "1250.00"],
    ["1,250", US_DOLLARS, "1250.00"],
    ["1.250.000", US_DOLLARS, "1250000.00"],
    ["12,34,567", { localeTag: "en-IN", currency: "INR" }, "1234567.00"],
    ["12,-", GERMAN_EUROS, "12.00"],
    [".5", US_DOLLARS, "0.50"],
    ["007", US_DOLLARS, "7.00"],
    ["12.", US_DOLLARS, "12.00"],
    ["$40", { localeTag: "fr-FR", currency: "USD" }, "40.00"],
    ["1,250", { localeTag: "en-US", currency: "JPY" }, "1250"],
    ["1.250", { localeTag: "en-US", currency: "KWD" }, "1.250"],
  ])("reads %j in %j as %s", (text, format, amount) => {
    expect(parseMoney(text, format)).toEqual({ amount });
  });

  it.each([
    ["1,250", GERMAN_EUROS],
    ["1.250", US_DOLLARS],
  ])("rejects the separator of %j as ambiguous in %j", (text, format) => {
    expect(parseMoney(text, format)).toEqual({ error: "ambiguous" });
  });

  it.each(["", "abc", "-5", "5k", "1e3", "1.2.3", "1,25,0.5", "1.250.50", "€5"])(
    "rejects %j",
    (text) => {
      expect(parseMoney(text, US_DOLLARS)).toEqual({ error: "invalid" });
    },
  );

  it("rejects more decimals than the currency has", () => {
    expect(parseMoney("0.125", US_DOLLARS)).toEqual({ error: "tooPrecise" });
  });

  it("rejects more than ten integer digits", () => {
    expect(parseMoney("12345678901", US_DOLLARS)).toEqual({ error: "tooLarge" });
  });
});

it("formats an amount in the locale and currency", () => {
  expect(formatMoney("1250.50", GERMAN_EUROS)).toBe("1.250,50\u00a0€");
});

it("formats an input that parses to the same amount", () => {
  const text = formatMoneyInput("1250.50", GERMAN_EUROS);

  expect(parseMoney(text, GERMAN_EUROS)).toEqual({ amount: "1250.50" });
});
