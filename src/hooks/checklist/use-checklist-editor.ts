import { listChecklistAnswers } from "@/db/repositories/checklists";
import type { ChecklistAnswers } from "@/domain/checklist";
import {
  getChecklistDraftKey,
  isChecklistDraftEmpty,
  type ChecklistDraft,
} from "@/domain/checklist-draft";
import { addDays, type CalendarDate } from "@/domain/facility-time";
import type { Enclosure } from "@/domain/reference";
import { useAttachedItemIds } from "@/hooks/checklist/use-attached-item-ids";
import type { ChecklistDate } from "@/hooks/checklist/use-checklist-date";
import { useIsDateEditable } from "@/hooks/checklist/use-is-date-editable";
import { useDraftForm, type DraftForm } from "@/hooks/forms/use-draft-form";
import { useDatabaseQuery } from "@/hooks/session/use-database-query";
import { usePermission, useReference } from "@/hooks/session/use-reference";

export interface ChecklistEditor {
  status: "loading" | "ready" | "error";
  retry(): void;
  date: CalendarDate;
  isToday: boolean;
  /** The enclosures that Save and Discard cover. */
  enclosures: Enclosure[];
  draft: DraftForm<ChecklistDraft>;
  /** An enclosure without a key is not read yet. It must show no input: an edit needs its base. */
  answers: ChecklistAnswers;
  /** The answers of the day before `date`. */
  previousAnswers: ChecklistAnswers;
  /** The ids of the items that have draft attachments, by enclosure id. */
  attachedItemIds: ReadonlyMap<string, string[]>;
  readOnlyReason: "permission" | "date" | null;
}

interface ChecklistEditorOptions {
  enclosures: Enclosure[];
  checklistDate: ChecklistDate;
  /** Reads the answers of only this subset of `enclosures`. The editor stays ready as it changes. */
  requestedEnclosures?: Enclosure[];
}

const NO_ANSWERS: ChecklistAnswers = {};

/** The state that the form and the grid share. Give the calling component a `key` per date. */
export function useChecklistEditor({
  enclosures,
  checklistDate,
  requestedEnclosures,
}: ChecklistEditorOptions): ChecklistEditor {
  const { date, today } = checklistDate;
  const { timezone } = useReference().facility;
  const canWrite = usePermission("checklist.write");
  const draft = useDraftForm<ChecklistDraft>({
    draftKey: getChecklistDraftKey(date),
    defaultValues: { edits: {} },
    isEmpty: isChecklistDraftEmpty,
  });
  const attachedItemIds = useAttachedItemIds(draft, enclosures);
  const dateReason = useIsDateEditable(checklistDate, draft) ? null : "date";

  // An edit holds all that Save needs, but an attachment is saved with its cell's current answer.
  const requestedIds = (requestedEnclosures ?? enclosures).map(({ id }) => id);
  const enclosureIds = [...new Set([...requestedIds, ...attachedItemIds.keys()])];
  const { data, isError, refetch } = useDatabaseQuery({
    key: ["checklist-editor-answers", date, timezone, enclosureIds],
    topics: ["checklist"],
    keepsPreviousResult: requestedEnclosures !== undefined,
    query: async (connection) => ({
      answers: await listChecklistAnswers(connection, { date, timezone, enclosureIds }),
      previousAnswers: await listChecklistAnswers(connection, {
        date: addDays(date, -1),
        timezone,
        enclosureIds,
      }),
    }),
  });

  const loadStatus = data ? draft.status : "loading";
  return {
    status: isError || draft.status === "error" ? "error" : loadStatus,
    retry() {
      draft.reload();
      void refetch();
    },
    date,
    isToday: date === today,
    enclosures,
    draft,
    answers: data?.answers ?? NO_ANSWERS,
    previousAnswers: data?.previousAnswers ?? NO_ANSWERS,
    attachedItemIds,
    readOnlyReason: canWrite ? dateReason : "permission",
  };
}
