import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from "~/constants/limits";
import { removeCodeSeparators } from "~/utils/codeSeparators";
import { i18n } from "~/utils/i18n";

const EMAIL = /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/;
const RESET_CODE = /^\d{8}$/;

/** Like `validateText`, these return the translated message, or undefined for valid input. */
export function validateEmail(email: string): string | undefined {
  return EMAIL.test(email.trim()) ? undefined : i18n.t("account.invalidEmail");
}

/** Spaces are part of a password, so it is not trimmed. */
export function validatePassword(password: string): string | undefined {
  if (password === "") return i18n.t("account.passwordRequired");
  if (Array.from(password).length > MAX_PASSWORD_LENGTH) {
    return i18n.t("common.tooLong", { max: MAX_PASSWORD_LENGTH });
  }
  return undefined;
}

export function validateNewPassword(password: string): string | undefined {
  if (Array.from(password).length < MIN_PASSWORD_LENGTH) {
    return i18n.t("account.passwordTooShort", { min: MIN_PASSWORD_LENGTH });
  }
  return validatePassword(password);
}

export function validateResetCode(code: string): string | undefined {
  const isValid = RESET_CODE.test(removeCodeSeparators(code));
  return isValid ? undefined : i18n.t("account.reset.invalidCodeFormat");
}
