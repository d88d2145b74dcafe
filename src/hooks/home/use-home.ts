import { useQueryClient } from "@tanstack/react-query";

import { sumProgress, type ChecklistProgress } from "@/domain/checklist";
import type { CalendarDate } from "@/domain/facility-time";
import { useOpenAlerts, type OpenAlerts } from "@/hooks/alerts/use-open-alerts";
import { useChecklistRound, type ChecklistRound } from "@/hooks/checklist/use-checklist-round";
import {
  useUnsavedChecklists,
  type UnsavedChecklist,
} from "@/hooks/checklist/use-unsaved-checklists";
import { useReference } from "@/hooks/session/use-reference";
import { useFacilityDate } from "@/hooks/use-facility-date";

export interface Home {
  today: CalendarDate;
  round: ChecklistRound;
  totalProgress: ChecklistProgress;
  openAlerts: OpenAlerts;
  /** The enclosures of `round` that have a draft for today. */
  draftEnclosureIds: ReadonlySet<string>;
  /** Drafts that no row of `round` shows: of an earlier date, or of a colleague's enclosure. */
  unlistedDrafts: UnsavedChecklist[];
  /** Repeats every read that failed, including those of the tiles. */
  retry(): void;
}

export function useHome(): Home {
  const { assignedEnclosures } = useReference();
  const queryClient = useQueryClient();
  const today = useFacilityDate();
  const round = useChecklistRound(assignedEnclosures, today);
  const openAlerts = useOpenAlerts();
  const drafts = useUnsavedChecklists();

  const isListed = ({ date, enclosureId }: UnsavedChecklist): boolean =>
    date === today && assignedEnclosures.some(({ id }) => id === enclosureId);

  return {
    today,
    round,
    totalProgress: sumProgress(round.rows.map(({ progress }) => progress)),
    openAlerts,
    draftEnclosureIds: new Set(drafts.filter(isListed).map(({ enclosureId }) => enclosureId)),
    unlistedDrafts: drafts.filter((draft) => !isListed(draft)),
    retry: () =>
      void queryClient.refetchQueries({ predicate: ({ state }) => state.status === "error" }),
  };
}
