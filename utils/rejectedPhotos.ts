import type { WaitingChange } from "~/types/sync";

/**
 * Faults of the file itself, which every production would refuse again. `too_large` is not one,
 * because it can come from a proxy limit that the operator then raises.
 */
const FILE_ERROR_CODES = ["file_missing", "invalid_image", "heic_not_supported", "too_many_pixels"];

export function canSaveElsewhere({ state, photo, errorCode }: WaitingChange): boolean {
  const hasFileError = errorCode !== null && FILE_ERROR_CODES.includes(errorCode);
  return state === "rejected" && photo !== null && !hasFileError;
}
