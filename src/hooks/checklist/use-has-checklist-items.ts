import { useWatch } from "react-hook-form";

import { getChecklistSections } from "@/domain/checklist";
import { hasEdits } from "@/domain/checklist-draft";
import type { ChecklistEditor } from "@/hooks/checklist/use-checklist-editor";
import { useReference } from "@/hooks/session/use-reference";

/** Whether the enclosure's form has a row. Unlike `useChecklistForm`, it ignores most keystrokes. */
export function useHasChecklistItems(editor: ChecklistEditor, enclosureId: string): boolean {
  const { templatesById } = useReference();
  const { answers, date, draft } = editor;
  const editedEnclosureIds = useWatch({
    control: draft.form.control,
    compute: ({ edits }) => Object.keys(edits).filter((id) => hasEdits(edits[id])),
  });
  const answeredItemIds = Object.keys(answers[enclosureId] ?? {});
  return (
    editedEnclosureIds.includes(enclosureId) ||
    getChecklistSections([...templatesById.values()], enclosureId, date, answeredItemIds).length > 0
  );
}
