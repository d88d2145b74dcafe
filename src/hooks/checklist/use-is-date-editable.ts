import { useCallback, useState, useSyncExternalStore } from "react";

import { EDITABLE_DAY_COUNT } from "@/domain/checklist";
import { isChecklistDraftEmpty, type ChecklistDraft } from "@/domain/checklist-draft";
import { countDaysBetween } from "@/domain/facility-time";
import type { ChecklistDate } from "@/hooks/checklist/use-checklist-date";
import type { DraftForm } from "@/hooks/forms/use-draft-form";
import { useDraftAttachmentCounts } from "@/hooks/media/use-attachments";

/** Today and yesterday are editable. So is a date that has a draft, so that every draft can be saved. */
export function useIsDateEditable(
  { date, today }: ChecklistDate,
  { form, draftKey }: DraftForm<ChecklistDraft>,
): boolean {
  const ageInDays = countDaysBetween(date, today);
  const isOpenDate = ageInDays >= 0 && ageInDays < EDITABLE_DAY_COUNT;
  const hasAttachments = useDraftAttachmentCounts(draftKey).size > 0;

  // Unlike `useWatch`, this is evaluated again when midnight closes the date. On an open date it is
  // constant, so that a keystroke does not re-render the whole editor.
  const hasLateDraft = useSyncExternalStore(
    useCallback((callback) => form.subscribe({ formState: { values: true }, callback }), [form]),
    () => !isOpenDate && (hasAttachments || !isChecklistDraftEmpty(form.getValues())),
  );

  // Clearing the draft's only answer, to type it again, must not lock the form.
  const [hadLateDraft, setHadLateDraft] = useState(false);
  if (hasLateDraft && !hadLateDraft) setHadLateDraft(true);
  return isOpenDate || hadLateDraft;
}
