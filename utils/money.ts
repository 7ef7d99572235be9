export interface MoneyFormat {
  localeTag: string;
  /** ISO 4217 code. */
  currency: string;
}

export type MoneyError = "invalid" | "ambiguous" | "tooPrecise" | "tooLarge";

/** `amount` is an exact decimal string such as "1250.50". */
export type ParsedMoney = { amount: string; error?: never } | { amount?: never; error: MoneyError };

const MAX_INTEGER_DIGIT_COUNT = 10;
const SPACING = /[\s'’]/g;
// "12,-" is how German and Dutch price tags write a whole amount.
const WHOLE_AMOUNT_SUFFIX = /[.,][-–]$/;
const GROUPED_INTEGER = /^[1-9]\d{0,2}([.,])(\d{2,3}\1)*\d{3}$/;

function createFormatter({ localeTag, currency }: MoneyFormat): Intl.NumberFormat {
  return new Intl.NumberFormat(localeTag, { style: "currency", currency });
}

function getDecimalSeparator({ localeTag }: MoneyFormat): string {
  return new Intl.NumberFormat(localeTag).format(1.5).includes(",") ? "," : ".";
}

function getFractionDigitCount(format: MoneyFormat): number {
  return createFormatter(format).resolvedOptions().maximumFractionDigits ?? 2;
}

function removeCurrency(text: string, format: MoneyFormat): string {
  const symbol = createFormatter(format)
    .format(0)
    .replace(/[\d\s.,]/g, "");
  const shortSymbol = symbol.replace(/[a-z]/gi, "");
  return [format.currency, symbol, shortSymbol].reduce(
    (remainingText, currencyText) => remainingText.replace(currencyText.toUpperCase(), ""),
    text.toUpperCase(),
  );
}

export function formatMoney(amount: string, format: MoneyFormat): string {
  return createFormatter(format).format(Number(amount));
}

/** Returns `amount` as the user would type it, without a symbol or grouping. */
export function formatMoneyInput(amount: string, format: MoneyFormat): string {
  return amount.replace(".", getDecimalSeparator(format));
}

/**
 * Parses an amount with either separator convention. The locale only decides the one case that the
 * text cannot: a single separator before exactly three digits, as in "1.250".
 */
export function parseMoney(text: string, format: MoneyFormat): ParsedMoney {
  const number = removeCurrency(text, format).replace(SPACING, "").replace(WHOLE_AMOUNT_SUFFIX, "");
  if (!/^[\d.,]*\d[.,]?$/.test(number)) return { error: "invalid" };

  const fractionDigitCount = getFractionDigitCount(format);
  const [, head = number, separator = "", tail = ""] = /^(.*)([.,])(\d*)$/.exec(number) ?? [];
  const isGrouped = GROUPED_INTEGER.test(number);
  const mayBeFraction = !head.includes(separator) && separator === getDecimalSeparator(format);
  if (isGrouped && mayBeFraction && fractionDigitCount < tail.length) return { error: "ambiguous" };

  const isWhole = separator === "" || (isGrouped && !mayBeFraction);
  const integerText = isWhole ? number : head;
  const fraction = isWhole ? "" : tail.replace(/0+$/, "");
  const isValidInteger = /^\d*$/.test(integerText) || GROUPED_INTEGER.test(integerText);
  if (!isValidInteger || (!isWhole && head.includes(separator))) return { error: "invalid" };
  if (fraction.length > fractionDigitCount) return { error: "tooPrecise" };

  const integer = integerText.replace(/\D/g, "").replace(/^0+/, "") || "0";
  if (integer.length > MAX_INTEGER_DIGIT_COUNT) return { error: "tooLarge" };
  if (fractionDigitCount === 0) return { amount: integer };
  return { amount: `${integer}.${fraction.padEnd(fractionDigitCount, "0")}` };
}
