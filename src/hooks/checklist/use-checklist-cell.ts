import { useWatch } from "react-hook-form";

import { getItemStatus, type ChecklistAnswer, type ItemStatus } from "@/domain/checklist";
import {
  applyInput,
  CHECKLIST_DECIMALS,
  convertValueToInput,
  getDisplayedValue,
  type ChecklistCellAddress,
  type ChecklistInput,
} from "@/domain/checklist-draft";
import type { ChecklistValue } from "@/domain/entries";
import { MAX_NOTE_LENGTH } from "@/domain/text-limits";
import type { ChecklistEditor } from "@/hooks/checklist/use-checklist-editor";
import { useLengthError } from "@/hooks/forms/use-length-error";
import { useFormatters } from "@/hooks/use-formatters";

export interface ChecklistCell extends ChecklistCellAddress {
  input: ChecklistInput;
  setInput(input: ChecklistInput): void;
  status: ItemStatus;
  error: string | null;
  isEdited: boolean;
  isReadOnly: boolean;
  answer: ChecklistAnswer | undefined;
  /** The value of the day before. */
  previousValue: ChecklistValue;
}

/** Subscribes to one cell's edit, so that a keystroke re-renders no other cell. */
export function useChecklistCell(
  editor: ChecklistEditor,
  address: ChecklistCellAddress,
): ChecklistCell {
  const { decimalSeparator, formatNumberError } = useFormatters();
  const { enclosureId, item } = address;
  const { form } = editor.draft;
  const name = `edits.${enclosureId}.${item.id}` as const;
  const edit = useWatch({ control: form.control, name, exact: true });
  const answer = editor.answers[enclosureId]?.[item.id];
  const { value, error } = getDisplayedValue(item, edit, answer, decimalSeparator);
  const lengthError = useLengthError(String(edit?.input ?? ""), MAX_NOTE_LENGTH);

  return {
    ...address,
    input: edit?.input ?? convertValueToInput(value, decimalSeparator),
    setInput: (input) =>
      form.setValue(
        name,
        applyInput({ input, edit: form.getValues(name), answer, decimalSeparator }),
      ),
    status: getItemStatus(item, value),
    error:
      error === "textTooLong" ? lengthError : error && formatNumberError(error, CHECKLIST_DECIMALS),
    isEdited: Boolean(edit),
    isReadOnly: editor.readOnlyReason !== null,
    answer,
    previousValue: editor.previousAnswers[enclosureId]?.[item.id]?.value ?? null,
  };
}
