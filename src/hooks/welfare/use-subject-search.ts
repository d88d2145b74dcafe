import { useDeferredValue, useMemo, useState } from "react";

import { filterAnimalsByText } from "@/domain/animal-search";
import { groupBy } from "@/domain/group-by";
import type { Animal } from "@/domain/reference";
import { listAnimalsIn } from "@/domain/welfare/subjects";
import { useReference } from "@/hooks/session/use-reference";
import type { AnimalScope } from "@/hooks/welfare/use-animal-scope";

export type SubjectKind = "animal" | "enclosure" | "taxon";

/** One animal, or a group that `animal` stands for. */
export interface Subject {
  key: string;
  animal: Animal;
  memberCount: number;
}

interface SubjectSearch {
  kind: SubjectKind;
  setKind: (kind: SubjectKind) => void;
  query: string;
  setQuery: (query: string) => void;
  subjects: Subject[];
}

/**
 * Lists the animals in `scope`. A search covers the whole facility, because staff cover each other's
 * shifts, unless the screen was opened for one enclosure.
 */
export function useSubjectSearch(scope: AnimalScope): SubjectSearch {
  const reference = useReference();
  const [kind, setKind] = useState<SubjectKind>("animal");
  const [query, setQuery] = useState("");
  const deferredQuery = useDeferredValue(query.trim());

  const searchableAnimals = useMemo(
    () => listAnimalsIn(scope.enclosure ? [scope.enclosure] : reference.enclosures, reference),
    [scope.enclosure, reference],
  );

  const subjects = useMemo(() => {
    const animals = deferredQuery
      ? filterAnimalsByText(searchableAnimals, deferredQuery, reference)
      : scope.animals;
    if (kind === "animal")
      return animals.map((animal) => ({ key: animal.id, animal, memberCount: 1 }));

    const getKey = (animal: Animal) => (kind === "enclosure" ? animal.enclosureId : animal.taxon);
    const completeGroups = groupBy(searchableAnimals, getKey);
    return [...groupBy(animals, getKey)].map(([key, [animal]]) => ({
      key,
      animal,
      memberCount: completeGroups.get(key)?.length ?? 0,
    }));
  }, [deferredQuery, kind, reference, scope.animals, searchableAnimals]);

  return { kind, setKind, query, setQuery, subjects };
}
