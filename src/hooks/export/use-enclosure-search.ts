import { useState } from "react";

import type { Enclosure } from "@/domain/reference";
import { createSearchMatcher, createSearchText } from "@/domain/search-text";
import { useReference } from "@/hooks/session/use-reference";

// A sheet does not virtualize its rows.
const MAX_VISIBLE_COUNT = 25;

export interface EnclosureSearch {
  query: string;
  setQuery(query: string): void;
  /** In walking order, then the archived ones, whose records can still be exported. */
  visibleEnclosures: Enclosure[];
  hiddenCount: number;
}

export function useEnclosureSearch(): EnclosureSearch {
  const { enclosures, enclosuresById } = useReference();
  const [query, setQuery] = useState("");

  const archivedEnclosures = [...enclosuresById.values()].filter(({ isArchived }) => isArchived);
  const candidates = [...enclosures, ...archivedEnclosures].map((enclosure) => ({
    enclosure,
    searchText: createSearchText(enclosure.name),
  }));
  const isMatch = createSearchMatcher(query);
  const matches = candidates.filter(({ searchText }) => isMatch(searchText));

  return {
    query,
    setQuery,
    visibleEnclosures: matches.slice(0, MAX_VISIBLE_COUNT).map(({ enclosure }) => enclosure),
    hiddenCount: Math.max(0, matches.length - MAX_VISIBLE_COUNT),
  };
}
