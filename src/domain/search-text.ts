const NON_ASCII_PATTERN = /[^ -~]/;
const COMBINING_MARKS_PATTERN = /[\u0300-\u036f]/g;
const TYPOGRAPHIC_APOSTROPHES_PATTERN = /[\u2018\u2019]/g;

/** Folds case, accents and apostrophes. */
export function createSearchText(text: string): string {
  // Normalization costs ten times as much as this test, and changes nothing in ASCII text.
  if (!NON_ASCII_PATTERN.test(text)) return text.toLowerCase();
  return text
    .normalize("NFD")
    .replace(COMBINING_MARKS_PATTERN, "")
    .replace(TYPOGRAPHIC_APOSTROPHES_PATTERN, "'")
    .toLowerCase();
}

export function listSearchWords(query: string): string[] {
  return createSearchText(query).trim().split(/\s+/);
}

/** The predicate accepts a `createSearchText` result that contains every word of `query`. */
export function createSearchMatcher(query: string): (searchText: string) => boolean {
  const words = listSearchWords(query);
  return (searchText) => words.every((word) => searchText.includes(word));
}
