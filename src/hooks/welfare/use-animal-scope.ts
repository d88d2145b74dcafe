import { useMemo } from "react";

import type { Animal, Enclosure } from "@/domain/reference";
import { listAnimalsIn } from "@/domain/welfare/subjects";
import { useReference } from "@/hooks/session/use-reference";
import {
  useExhibitScope,
  type ExhibitScope,
  type ExhibitScopeState,
} from "@/hooks/use-exhibit-scope";

export interface AnimalScope {
  exhibitScope: ExhibitScopeState;
  /** Set when the screen was opened for one enclosure, which then replaces the exhibit scope. */
  enclosure: Enclosure | undefined;
  animals: Animal[];
}

export function useAnimalScope(
  enclosureId: string | undefined,
  initialScope?: ExhibitScope,
): AnimalScope {
  const reference = useReference();
  const exhibitScope = useExhibitScope(initialScope);
  const enclosure = enclosureId ? reference.enclosuresById.get(enclosureId) : undefined;
  const { enclosures } = exhibitScope;
  const animals = useMemo(
    () => listAnimalsIn(enclosure ? [enclosure] : enclosures, reference),
    [enclosure, enclosures, reference],
  );
  return { exhibitScope, enclosure, animals };
}
