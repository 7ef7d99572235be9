import { Platform } from "react-native";

const MIN_PHONE_DIGIT_COUNT = 3;
// E.164 allows 15 digits, and an international call prefix adds up to 3.
const MAX_PHONE_DIGIT_COUNT = 18;
const EXTENSION = /(?:ext\.?|extension|x|poste|dw\.?|durchwahl|#|,)\s*(\d{1,5})\s*$/i;
const DIGITS_AROUND_WORD = /\d.*[a-z,;].*\d/i;
// "+44 (0)20 ..." shows a trunk prefix that must not be dialled after the country code.
const TRUNK_PREFIX = /((?:\+|00)\d{1,3})[\s.-]*\(0\)/;

/** Returns the dialler's URL for a number as people write it, or null if it is not one number. */
export function getPhoneUrl(phone: string): string | null {
  const text = phone.normalize("NFKC");
  const extension = EXTENSION.exec(text)?.[1];
  const mainText = text.replace(EXTENSION, "");
  if (DIGITS_AROUND_WORD.test(mainText)) return null;

  const number = mainText.replace(TRUNK_PREFIX, "$1").replace(/[^\d+]/g, "");
  const digitCount = /^\+?(\d+)$/.exec(number)?.[1]?.length ?? 0;
  if (digitCount < MIN_PHONE_DIGIT_COUNT || digitCount > MAX_PHONE_DIGIT_COUNT) return null;
  return extension ? `tel:${number},${extension}` : `tel:${number}`;
}

/** Returns the URL that searches for `address` in the phone's maps app. */
export function getMapUrl(address: string): string {
  const scheme = Platform.OS === "ios" ? "maps" : "geo";
  return `${scheme}:0,0?q=${encodeURIComponent(address.replace(/\s*\n\s*/g, ", "))}`;
}
