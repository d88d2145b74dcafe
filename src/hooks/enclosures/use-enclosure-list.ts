import { useDeferredValue, useMemo, useState } from "react";

import type { Animal, Enclosure, Reference } from "@/domain/reference";
import { createSearchMatcher, createSearchText } from "@/domain/search-text";
import { createAnimalSearchText } from "@/domain/welfare/subjects";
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

/** The index is built on the first search, so that opening the tab does not pay for it. */
function createFacilitySearch(reference: Reference): (query: string) => SearchResults {
  let searchTexts: { enclosures: string[]; animals: string[] } | undefined;
  return (query) => {
    const { enclosures, animals } = (searchTexts ??= {
      enclosures: reference.enclosures.map(({ name }) => createSearchText(name)),
      animals: reference.animals.map((animal) => createAnimalSearchText(animal, reference)),
    });
    const isMatch = createSearchMatcher(query);
    return {
      enclosures: reference.enclosures.filter((_, index) => isMatch(enclosures[index] ?? "")),
      animals: reference.animals.filter((_, index) => isMatch(animals[index] ?? "")),
    };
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
  const searchFacility = useMemo(() => createFacilitySearch(reference), [reference]);
  const searchResults = useMemo(
    () => (deferredQuery ? searchFacility(deferredQuery) : null),
    [searchFacility, deferredQuery],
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
