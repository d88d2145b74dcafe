import { useState } from "react";

import { hasPermission, type Enclosure } from "@/domain/reference";
import { useReference } from "@/hooks/session/use-reference";

export type ExhibitScope = "mine" | "all";

export interface ExhibitScopeState {
  scope: ExhibitScope;
  setScope: (scope: ExhibitScope) => void;
  canSeeAll: boolean;
  /** In walking order. */
  enclosures: Enclosure[];
}

/** Without `initialScope` it starts at "mine", unless no enclosure is assigned to the user. */
export function useExhibitScope(initialScope?: ExhibitScope): ExhibitScopeState {
  const reference = useReference();
  const [chosenScope, setScope] = useState(initialScope);
  const canSeeAll = hasPermission(reference, "exhibits.all");
  const defaultScope = reference.assignedEnclosures.length > 0 ? "mine" : "all";
  const scope = canSeeAll ? (chosenScope ?? defaultScope) : "mine";
  const enclosures = scope === "all" ? reference.enclosures : reference.assignedEnclosures;
  return { scope, setScope, canSeeAll, enclosures };
}
