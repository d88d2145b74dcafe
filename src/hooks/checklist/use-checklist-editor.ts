import type { ChecklistAnswers } from "@/domain/checklist";
import {
  getChecklistDraftKey,
  isChecklistDraftEmpty,
  type ChecklistDraft,
} from "@/domain/checklist-draft";
import { addDays, type CalendarDate } from "@/domain/facility-time";
import type { Enclosure } from "@/domain/reference";
import { useChecklistAnswers } from "@/hooks/checklist/use-checklist-answers";
import type { ChecklistDate } from "@/hooks/checklist/use-checklist-date";
import { useIsDateEditable } from "@/hooks/checklist/use-is-date-editable";
import { useDraftForm, type DraftForm } from "@/hooks/forms/use-draft-form";
import { usePermission } from "@/hooks/session/use-reference";

export interface ChecklistEditor {
  status: "loading" | "ready" | "error";
  retry(): void;
  date: CalendarDate;
  isToday: boolean;
  enclosures: Enclosure[];
  draft: DraftForm<ChecklistDraft>;
  answers: ChecklistAnswers;
  /** The answers of the day before `date`. */
  previousAnswers: ChecklistAnswers;
  readOnlyReason: "permission" | "date" | null;
}

const NO_ANSWERS: ChecklistAnswers = {};

/** The state that the form and the grid share. Give the calling component a `key` per date. */
export function useChecklistEditor(
  enclosures: Enclosure[],
  checklistDate: ChecklistDate,
): ChecklistEditor {
  const { date, today } = checklistDate;
  const canWrite = usePermission("checklist.write");
  const answersQuery = useChecklistAnswers(enclosures, date);
  const previousAnswersQuery = useChecklistAnswers(enclosures, addDays(date, -1));
  const draft = useDraftForm<ChecklistDraft>({
    draftKey: getChecklistDraftKey(date),
    defaultValues: { edits: {} },
    isEmpty: isChecklistDraftEmpty,
  });
  const dateReason = useIsDateEditable(checklistDate, draft) ? null : "date";

  const hasFailed = draft.status === "error" || answersQuery.isError;
  const loadStatus = answersQuery.data ? draft.status : "loading";
  return {
    status: hasFailed ? "error" : loadStatus,
    retry() {
      draft.reload();
      void answersQuery.refetch();
    },
    date,
    isToday: date === today,
    enclosures,
    draft,
    answers: answersQuery.data ?? NO_ANSWERS,
    previousAnswers: previousAnswersQuery.data ?? NO_ANSWERS,
    readOnlyReason: canWrite ? dateReason : "permission",
  };
}
