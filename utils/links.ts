import { INVITE_CODE_LENGTH } from "~/constants/limits";
import { removeCodeSeparators } from "~/utils/codeSeparators";

const INVITE_LINK = /\/join\/([\w-]+)/gi;
const PROP_LINK = /^pullsheet:\/\/\/?props\/([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})\/?$/i;
// Codes have no 0, O, 1, I or L, which are easily confused.
const INVITE_CODE = new RegExp(`^[2-9A-HJKMNP-Z]{${INVITE_CODE_LENGTH}}$`);

/** Returns the unvalidated code of the last invite link in `text`, or null if it has no such link. */
export function parseInviteLink(text: string): string | null {
  return Array.from(text.matchAll(INVITE_LINK)).at(-1)?.[1] ?? null;
}

/** Returns the canonical code in a typed code, an invite link or a message that contains one. */
export function parseInviteCode(text: string): string | null {
  const code = removeCodeSeparators(parseInviteLink(text) ?? text).toUpperCase();
  return INVITE_CODE.test(code) ? code : null;
}

/** Returns the prop id in a label's link, or null if `text` is not such a link. */
export function parsePropLink(text: string): string | null {
  return PROP_LINK.exec(text.trim())?.[1]?.toLowerCase() ?? null;
}

/** Splits `code` into two groups, which are easier to read aloud. */
export function formatInviteCode(code: string): string {
  const groupLength = INVITE_CODE_LENGTH / 2;
  return `${code.slice(0, groupLength)}-${code.slice(groupLength)}`;
}
