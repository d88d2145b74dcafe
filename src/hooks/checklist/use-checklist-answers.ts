import type { UseQueryResult } from "@tanstack/react-query";

import { listChecklistAnswers } from "@/db/repositories/checklists";
import type { ChecklistAnswers } from "@/domain/checklist";
import type { CalendarDate } from "@/domain/facility-time";
import type { Enclosure } from "@/domain/reference";
import { useDatabaseQuery } from "@/hooks/session/use-database-query";
import { useReference } from "@/hooks/session/use-reference";

export function useChecklistAnswers(
  enclosures: Enclosure[],
  date: CalendarDate,
): UseQueryResult<ChecklistAnswers> {
  const { timezone } = useReference().facility;
  const enclosureIds = enclosures.map(({ id }) => id);
  return useDatabaseQuery({
    key: ["checklist-answers", date, timezone, enclosureIds],
    topics: ["checklist"],
    query: (connection) => listChecklistAnswers(connection, { date, timezone, enclosureIds }),
  });
}
