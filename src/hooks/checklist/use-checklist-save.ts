import { useMemo } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { listChecklistChanges, type ChecklistChange } from "@/domain/checklist-changes";
import {
  getCellKey,
  omitEnclosures,
  rebaseInput,
  type ChecklistCellAddress,
} from "@/domain/checklist-draft";
import type { ChecklistEntry } from "@/domain/entries";
import type { ChecklistEditor } from "@/hooks/checklist/use-checklist-editor";
import { useReference } from "@/hooks/session/use-reference";
import { useAppServices } from "@/hooks/use-app-services";
import { useFormatters } from "@/hooks/use-formatters";

export interface ChecklistSave {
  changeCount: number;
  label: string;
  /** Why the changes cannot be saved. */
  hint: string | null;
  isDisabled: boolean;
  save(): Promise<boolean>;
  discard(): Promise<void>;
}

function useCellFinder(): (
  enclosureId: string,
  itemId: string,
) => ChecklistCellAddress | undefined {
  const { templatesById } = useReference();
  return useMemo(() => {
    const definitions = new Map(
      [...templatesById.values()].flatMap(({ id, items }) =>
        items.map((item) => [item.id, { templateId: id, item }] as const),
      ),
    );
    return (enclosureId, itemId) => {
      const definition = definitions.get(itemId);
      return definition && { enclosureId, ...definition };
    };
  }, [templatesById]);
}

/** Covers the editor's enclosures only. It re-renders on every edit: call it in the footer. */
export function useChecklistSave(editor: ChecklistEditor): ChecklistSave {
  const { t } = useTranslation();
  const { clock } = useAppServices();
  const { user, enclosuresById } = useReference();
  const { decimalSeparator } = useFormatters();
  const { draft, date, answers, enclosures, attachedItemIds } = editor;
  const edits = useWatch({ control: draft.form.control, name: "edits" });
  const findCell = useCellFinder();

  const enclosureIds = enclosures.map(({ id }) => id);
  const changes = listChecklistChanges({
    enclosureIds,
    draft: { edits },
    answers,
    attachedItemIds,
    findCell,
    decimalSeparator,
  });
  const getEntryId = ({ cell }: ChecklistChange): string =>
    draft.getEntryId(getCellKey(cell.enclosureId, cell.item.id));

  function createEntry(change: ChecklistChange): ChecklistEntry {
    const { cell, value, baseVersion, supersedesId } = change;
    return {
      kind: "checklist",
      id: getEntryId(change),
      userId: user.id,
      recordedAt: new Date(clock.now()).toISOString(),
      templateId: cell.templateId,
      enclosureId: cell.enclosureId,
      itemId: cell.item.id,
      date,
      value,
      baseVersion,
      supersedesId,
    };
  }

  async function saveChanges(): Promise<boolean> {
    const entries = changes.map(createEntry);
    const submittedCells = entries.map((entry) => {
      const name = `edits.${entry.enclosureId}.${entry.itemId}` as const;
      return { entry, name, baseInput: draft.form.getValues(name)?.baseInput };
    });
    if (!(await draft.save(entries, omitEnclosures({ edits }, enclosureIds)))) return false;

    for (const { entry, name, baseInput } of submittedCells) {
      const lateEdit = draft.form.getValues(name);
      // An edit undone during the save returned the cell to `baseInput`, which `entry` has replaced.
      const lateInput = lateEdit === null ? baseInput : lateEdit?.input;
      if (lateInput !== undefined)
        draft.form.setValue(name, rebaseInput(lateInput, entry, decimalSeparator));
    }
    return true;
  }

  function describeProblem({ cell, problem }: ChecklistChange): string | null {
    const enclosureName = enclosures.length > 1 && enclosuresById.get(cell.enclosureId)?.name;
    const item = enclosureName ? `${cell.item.label} (${enclosureName})` : cell.item.label;
    return problem && t(`checklist.${problem}`, { item });
  }

  const blockedChange = changes.find(({ problem }) => problem !== null);
  return {
    changeCount: changes.length,
    label: t("checklist.saveCount", { count: changes.length }),
    hint: blockedChange ? describeProblem(blockedChange) : null,
    isDisabled: changes.length === 0 || blockedChange !== undefined,
    save: saveChanges,
    discard: () =>
      draft.discard({
        entryIds: changes.map(getEntryId),
        remainingValues: omitEnclosures({ edits }, enclosureIds),
      }),
  };
}
