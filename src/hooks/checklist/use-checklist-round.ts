import { useMemo } from "react";

import { listChecklistAnswers } from "@/db/repositories/checklists";
import {
  calculateSavedProgress,
  getItemsByEnclosureId,
  listOpenItems,
  type ChecklistProgress,
} from "@/domain/checklist";
import type { CalendarDate } from "@/domain/facility-time";
import type { ChecklistItem, Enclosure } from "@/domain/reference";
import { useDatabaseQuery } from "@/hooks/session/use-database-query";
import { useReference } from "@/hooks/session/use-reference";

export interface EnclosureProgress {
  enclosure: Enclosure;
  /** False if no template applies to the enclosure on this date. */
  hasChecklist: boolean;
  progress: ChecklistProgress;
  /** The required items without an answer. */
  openItems: ChecklistItem[];
}

export interface ChecklistRound {
  status: "pending" | "error" | "success";
  retry(): void;
  /** In the order of `enclosures`. Empty while loading. */
  rows: EnclosureProgress[];
}

/** The progress of the saved answers. A draft never counts here. */
export function useChecklistRound(enclosures: Enclosure[], date: CalendarDate): ChecklistRound {
  const { facility, templates } = useReference();
  const { timezone } = facility;
  const enclosureIds = enclosures.map(({ id }) => id);
  const {
    data: answers,
    status,
    refetch,
  } = useDatabaseQuery({
    key: ["checklist-answers", date, timezone, enclosureIds],
    topics: ["checklist"],
    query: (connection) => listChecklistAnswers(connection, { date, timezone, enclosureIds }),
  });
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
        openItems: listOpenItems(items, answers[enclosure.id]),
      };
    });
  }, [answers, enclosures, itemsByEnclosureId]);

  return { status, rows, retry: () => void refetch() };
}
