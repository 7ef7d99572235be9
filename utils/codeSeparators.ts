// U+2010 to U+2015 are the dashes that keyboards substitute for a hyphen.
const SEPARATORS = /[\s\-\u2010-\u2015]/g;

/** Removes the spaces and dashes that people type within an invite or reset code. */
export function removeCodeSeparators(code: string): string {
  return code.replace(SEPARATORS, "");
}
