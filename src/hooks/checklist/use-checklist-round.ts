import { useMemo } from "react";

import {
  calculateSavedProgress,
  getItemsByEnclosureId,
  type ChecklistProgress,
} from "@/domain/checklist";
import type { CalendarDate } from "@/domain/facility-time";
import type { Enclosure } from "@/domain/reference";
import { useChecklistAnswers } from "@/hooks/checklist/use-checklist-answers";
import { useReference } from "@/hooks/session/use-reference";

export interface EnclosureProgress {
  enclosure: Enclosure;
  /** False if no template applies to the enclosure on this date. */
  hasChecklist: boolean;
  progress: ChecklistProgress;
}

export interface ChecklistRound {
  status: "pending" | "error" | "success";
  retry(): void;
  /** In the order of `enclosures`. Empty while loading. */
  rows: EnclosureProgress[];
}

/** The progress of the saved answers. A draft never counts here. */
export function useChecklistRound(enclosures: Enclosure[], date: CalendarDate): ChecklistRound {
  const { templates } = useReference();
  const { data: answers, status, refetch } = useChecklistAnswers(enclosures, date);
  const itemsByEnclosureId = useMemo(
    () => getItemsByEnclosureId(templates, date),
    [templates, date],
  );

  const rows = useMemo(() => {
    if (!answers) return [];
    return enclosures.map((enclosure) => {
      const items = itemsByEnclosureId.get(enclosure.id) ?? [];
      return {
        enclosure,
        hasChecklist: items.length > 0,
        progress: calculateSavedProgress(items, answers[enclosure.id]),
      };
    });
  }, [answers, enclosures, itemsByEnclosureId]);

  return { status, rows, retry: () => void refetch() };
}
