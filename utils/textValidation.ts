import { i18n } from "~/utils/i18n";

export interface TextRules {
  maxLength: number;
  isRequired?: boolean;
}

/** Returns the translated message for the rule that `text` breaks, or undefined if it is valid. */
export function validateText(
  text: string,
  { maxLength, isRequired = false }: TextRules,
): string | undefined {
  // The server trims text and counts code points, not UTF-16 units.
  const length = Array.from(text.trim()).length;
  if (isRequired && length === 0) return i18n.t("common.required");
  if (length > maxLength) return i18n.t("common.tooLong", { max: maxLength });
  return undefined;
}
