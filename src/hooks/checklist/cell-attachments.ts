import { getCellKey, type ChecklistCellAddress } from "@/domain/checklist-draft";
import type { ChecklistEditor } from "@/hooks/checklist/use-checklist-editor";

interface CellAttachments {
  /** Where a new attachment goes: to the entry that the next save writes for the cell. */
  target: { parentType: "checklist"; parentId: string; draftKey: string };
  /** The cell's saved entries, whose attachments are shown with the draft's. */
  relatedIds: string[];
}

export function getCellAttachments(
  { draft, answers }: ChecklistEditor,
  { enclosureId, item }: ChecklistCellAddress,
): CellAttachments {
  const answer = answers[enclosureId]?.[item.id];
  return {
    target: {
      parentType: "checklist",
      parentId: draft.getEntryId(getCellKey(enclosureId, item.id)),
      draftKey: draft.draftKey,
    },
    relatedIds: answer?.chainEntryIds ?? [],
  };
}
