import { useWatch } from "react-hook-form";

import type { ChecklistTemplate } from "@/domain/reference";
import type { ChecklistEditor } from "@/hooks/checklist/use-checklist-editor";

/** The templates that have an unsaved edit in one of the editor's enclosures. */
export function useEditedTemplateIds(
  { draft, enclosures }: ChecklistEditor,
  templates: ChecklistTemplate[],
): string[] {
  const edits = useWatch({ control: draft.form.control, name: "edits" });
  const hasEdit = (itemId: string): boolean => enclosures.some(({ id }) => edits[id]?.[itemId]);
  return templates.filter(({ items }) => items.some(({ id }) => hasEdit(id))).map(({ id }) => id);
}
