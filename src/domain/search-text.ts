const COMBINING_MARKS_PATTERN = /[\u0300-\u036f]/g;
const TYPOGRAPHIC_APOSTROPHES_PATTERN = /[\u2018\u2019]/g;

/** Folds case, accents and whitespace. Build it once per record, not once per keystroke. */
export function createSearchText(...fields: (string | null | undefined)[]): string {
  return fields
    .join(" ")
    .normalize("NFD")
    .replace(COMBINING_MARKS_PATTERN, "")
    .replace(TYPOGRAPHIC_APOSTROPHES_PATTERN, "'")
    .toLowerCase()
    .replace(/\s+/g, " ")
    .trim();
}

/** The predicate accepts a `createSearchText` result that contains every word of `query`. */
export function createSearchMatcher(query: string): (searchText: string) => boolean {
  const words = createSearchText(query).split(" ");
  return (searchText) => words.every((word) => searchText.includes(word));
}
