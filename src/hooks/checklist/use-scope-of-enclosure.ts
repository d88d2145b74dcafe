import { useReference } from "@/hooks/session/use-reference";
import { useExhibitScope, type ExhibitScopeState } from "@/hooks/use-exhibit-scope";

/** Starts at the scope that holds the enclosure, so that a round of all exhibits stays in that scope. */
export function useScopeOfEnclosure(enclosureId: string): ExhibitScopeState {
  const isAssigned = useReference().assignedEnclosures.some(({ id }) => id === enclosureId);
  return useExhibitScope(isAssigned ? "mine" : "all");
}
