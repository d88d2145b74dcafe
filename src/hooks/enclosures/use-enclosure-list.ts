import { useDeferredValue, useMemo, useState } from "react";

import { filterAnimalsByText } from "@/domain/animal-search";
import type { Animal, Enclosure, Reference } from "@/domain/reference";
import { createSearchMatcher, createSearchText } from "@/domain/search-text";
import { useOpenAlerts } from "@/hooks/alerts/use-open-alerts";
import { useChecklistRound, type ChecklistRound } from "@/hooks/checklist/use-checklist-round";
import { useReference } from "@/hooks/session/use-reference";
import { useExhibitScope, type ExhibitScopeState } from "@/hooks/use-exhibit-scope";
import { useFacilityDate } from "@/hooks/use-facility-date";

export interface SearchResults {
  enclosures: Enclosure[];
  animals: Animal[];
}

export interface EnclosureList {
  scope: ExhibitScopeState;
  round: ChecklistRound;
  countAlerts(enclosureId: string): number;
  query: string;
  setQuery(query: string): void;
  /** Null without a query. */
  searchResults: SearchResults | null;
}

function searchFacility(reference: Reference, query: string): SearchResults {
  const isMatch = createSearchMatcher(query);
  return {
    enclosures: reference.enclosures.filter(({ name }) => isMatch(createSearchText(name))),
    animals: filterAnimalsByText(reference.animals, query, reference),
  };
}

/** The search covers the whole facility, because staff cover each other's enclosures. */
export function useEnclosureList(): EnclosureList {
  const reference = useReference();
  const scope = useExhibitScope();
  const round = useChecklistRound(scope.enclosures, useFacilityDate());
  const { alerts } = useOpenAlerts(scope.enclosures);
  const [query, setQuery] = useState("");
  const deferredQuery = useDeferredValue(query.trim());
  const searchResults = useMemo(
    () => (deferredQuery ? searchFacility(reference, deferredQuery) : null),
    [reference, deferredQuery],
  );

  return {
    scope,
    round,
    countAlerts: (enclosureId) =>
      alerts.filter(({ enclosure }) => enclosure.id === enclosureId).length,
    query,
    setQuery,
    searchResults,
  };
}
