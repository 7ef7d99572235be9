import { MAX_DISPLAY_NAME_LENGTH, MAX_PRODUCTION_NAME_LENGTH } from "~/constants/limits";
import { validateText } from "~/utils/textValidation";

export function validateDisplayName(name: string): string | undefined {
  return validateText(name, { isRequired: true, maxLength: MAX_DISPLAY_NAME_LENGTH });
}

export function validateProductionName(name: string): string | undefined {
  return validateText(name, { isRequired: true, maxLength: MAX_PRODUCTION_NAME_LENGTH });
}
