import { getErrorCode } from "~/api/errors";
import errors from "~/assets/i18n/en/errors.json";
import { i18n } from "~/utils/i18n";

function isTranslatedCode(code: string): code is keyof typeof errors {
  return Object.hasOwn(errors, code);
}

/** Returns the user's text for an error `code` of the API or the outbox. */
export function getErrorCodeMessage(code: string): string {
  return i18n.t(`errors.${isTranslatedCode(code) ? code : "unknown"}`);
}

export function getErrorMessage(error: unknown): string {
  return getErrorCodeMessage(getErrorCode(error));
}
