import type { Animal, Reference } from "@/domain/reference";
import { createSearchText, listSearchWords } from "@/domain/search-text";

/** Caches its result for each name, because thousands of animals share a few hundred names. */
function createNameMatcher(word: string): (name: string) => boolean {
  const resultsByName = new Map<string, boolean>();
  return (name) => {
    let isMatch = resultsByName.get(name);
    if (isMatch === undefined) {
      isMatch = createSearchText(name).includes(word);
      resultsByName.set(name, isMatch);
    }
    return isMatch;
  };
}

/** Keeps the animals that have every word of `query` in their identifier, species or enclosure. */
export function filterAnimalsByText(
  animals: Animal[],
  query: string,
  { enclosuresById }: Pick<Reference, "enclosuresById">,
): Animal[] {
  let matches = animals;
  for (const word of listSearchWords(query)) {
    const isNameMatch = createNameMatcher(word);
    matches = matches.filter(
      ({ identifier, commonName, taxon, enclosureId }) =>
        isNameMatch(taxon) ||
        isNameMatch(commonName ?? "") ||
        isNameMatch(enclosuresById.get(enclosureId)?.name ?? "") ||
        createSearchText(identifier).includes(word),
    );
  }
  return matches;
}
