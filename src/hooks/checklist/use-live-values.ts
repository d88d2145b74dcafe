import { useWatch } from "react-hook-form";

import { calculateProgress, type ChecklistProgress } from "@/domain/checklist";
import { getDisplayedValue, type EnclosureEdits } from "@/domain/checklist-draft";
import type { ChecklistValue } from "@/domain/entries";
import type { ChecklistItem } from "@/domain/reference";
import type { ChecklistEditor } from "@/hooks/checklist/use-checklist-editor";
import { useFormatters } from "@/hooks/use-formatters";

export interface LiveValues {
  edits: EnclosureEdits;
  getValue(item: ChecklistItem): ChecklistValue;
  getProgress(items: ChecklistItem[]): ChecklistProgress;
}

/** One enclosure's saved answers with its unsaved edits applied. */
export function useLiveValues(editor: ChecklistEditor, enclosureId: string): LiveValues {
  const { decimalSeparator } = useFormatters();
  const edits =
    useWatch({ control: editor.draft.form.control, name: `edits.${enclosureId}` }) ?? {};
  const answers = editor.answers[enclosureId];
  const getValue = (item: ChecklistItem): ChecklistValue =>
    getDisplayedValue(item, edits[item.id], answers?.[item.id], decimalSeparator).value;
  return {
    edits,
    getValue,
    getProgress: (items) => calculateProgress(items, getValue),
  };
}
