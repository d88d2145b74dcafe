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
  const isMatch = createSearchMatcher(query);
  const matches = [...enclosures, ...archivedEnclosures].filter(({ name }) =>
    isMatch(createSearchText(name)),
  );

  return {
    query,
    setQuery,
    visibleEnclosures: matches.slice(0, MAX_VISIBLE_COUNT),
    hiddenCount: Math.max(0, matches.length - MAX_VISIBLE_COUNT),
  };
}
