import type { ChecklistAnswers } from "@/domain/checklist";
import {
  getDisplayedValue,
  type ChecklistCellAddress,
  type ChecklistDraft,
} from "@/domain/checklist-draft";
import { getChecklistBase, type ChecklistValue } from "@/domain/entries";
import type { DecimalSeparator } from "@/domain/number-input";

/** What Save would write for one cell. */
export interface ChecklistChange {
  cell: ChecklistCellAddress;
  value: ChecklistValue;
  baseVersion: number;
  supersedesId: string | null;
  /** Why the change cannot be saved. */
  problem: "invalidNumber" | "textTooLong" | "attachmentNeedsAnswer" | null;
}

interface ChangeSources {
  enclosureIds: string[];
  draft: ChecklistDraft;
  answers: ChecklistAnswers;
  /** The ids of the items that have draft attachments, by enclosure id. */
  attachedItemIds: ReadonlyMap<string, string[]>;
  findCell(enclosureId: string, itemId: string): ChecklistCellAddress | undefined;
  decimalSeparator: DecimalSeparator;
}

/** An attachment needs an entry of the user's own, so its cell is saved even if the value is unchanged. */
export function listChecklistChanges({
  enclosureIds,
  draft,
  answers,
  attachedItemIds,
  findCell,
  decimalSeparator,
}: ChangeSources): ChecklistChange[] {
  return enclosureIds.flatMap((enclosureId) => {
    const edits = draft.edits[enclosureId] ?? {};
    const attachedIds = attachedItemIds.get(enclosureId) ?? [];
    const itemIds = new Set([
      ...Object.keys(edits).filter((itemId) => edits[itemId]),
      ...attachedIds,
    ]);

    return [...itemIds].flatMap((itemId): ChecklistChange[] => {
      const cell = findCell(enclosureId, itemId);
      if (!cell) return [];
      const answer = answers[enclosureId]?.[itemId];
      const { value, error } = getDisplayedValue(
        cell.item,
        edits[itemId],
        answer,
        decimalSeparator,
      );
      const { baseVersion, supersedesId } = edits[itemId] ?? getChecklistBase(answer);
      const inputProblem = error && (error === "textTooLong" ? error : "invalidNumber");
      const attachmentProblem =
        value === null && attachedIds.includes(itemId) ? "attachmentNeedsAnswer" : null;
      return [
        {
          cell,
          value,
          baseVersion,
          supersedesId,
          problem: inputProblem ?? attachmentProblem,
        },
      ];
    });
  });
}
