// The server's limits. No input enforces one through `maxLength`, which truncates pasted text
// without a message: the text stays whole, and its form refuses to save.

/** Also the limit of a correction's reason and of a checklist's text answer. */
export const MAX_NOTE_LENGTH = 2000;
export const MAX_COMMENT_LENGTH = 500;
export const MAX_FACILITY_NAME_LENGTH = 200;

/** Measures the trimmed text, which is what is sent, in UTF-16 units, which never undercount. */
export function countExcessCharacters(text: string, maxLength: number): number {
  return Math.max(0, text.trim().length - maxLength);
}

export function isTooLong(text: string, maxLength: number): boolean {
  return countExcessCharacters(text, maxLength) > 0;
}

/** The server refuses NUL and unpaired surrogates, which pasted text can hold and nobody can see. */
export function removeUnstorableCharacters(text: string): string {
  // With the `u` flag, the range does not match half of a surrogate pair.
  return text.replace(/[\0\uD800-\uDFFF]/gu, "");
}
