import { countChecklistAnswers } from "@/db/repositories/checklists";
import type { ChecklistProgress } from "@/domain/checklist";
import type { CalendarDate } from "@/domain/facility-time";
import type { ChecklistTemplate, Enclosure } from "@/domain/reference";
import { useDatabaseQuery } from "@/hooks/session/use-database-query";
import { useReference } from "@/hooks/session/use-reference";

type ProgressByTemplateId = Partial<
  Record<string, Pick<ChecklistProgress, "doneCount" | "requiredCount">>
>;

const NO_PROGRESS: ProgressByTemplateId = {};

/** The saved progress of each template over `enclosures`. Empty until the first read has ended. */
export function useTemplateProgress(
  templates: ChecklistTemplate[],
  enclosures: Enclosure[],
  date: CalendarDate,
): ProgressByTemplateId {
  const { timezone } = useReference().facility;
  const includedIds = new Set(enclosures.map(({ id }) => id));
  const cellRanges = templates.map(({ id, enclosureIds, items }) => ({
    templateId: id,
    enclosureIds: enclosureIds.filter((enclosureId) => includedIds.has(enclosureId)),
    itemIds: items.filter(({ required }) => required).map((item) => item.id),
  }));

  const { data = NO_PROGRESS } = useDatabaseQuery({
    key: ["checklist-template-progress", date, timezone, cellRanges],
    topics: ["checklist"],
    keepsPreviousResult: true,
    async query(connection) {
      const progress: ProgressByTemplateId = {};
      for (const { templateId, ...range } of cellRanges) {
        progress[templateId] = {
          doneCount: await countChecklistAnswers(connection, { date, timezone, ...range }),
          requiredCount: range.enclosureIds.length * range.itemIds.length,
        };
      }
      return progress;
    },
  });
  return data;
}
