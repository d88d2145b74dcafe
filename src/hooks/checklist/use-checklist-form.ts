import { useMemo } from "react";

import {
  getChecklistSections,
  getItemStatus,
  type ChecklistProgress,
  type ChecklistSection,
} from "@/domain/checklist";
import type { ChecklistCellAddress } from "@/domain/checklist-draft";
import type { ChecklistEditor } from "@/hooks/checklist/use-checklist-editor";
import { useLiveValues } from "@/hooks/checklist/use-live-values";
import { useOpenOnlyFilter, type OpenOnlyFilter } from "@/hooks/checklist/use-open-only-filter";
import { useReference } from "@/hooks/session/use-reference";

export interface ChecklistFormSection {
  title: string;
  templateId: string;
  progress: ChecklistProgress;
  cells: (ChecklistCellAddress & { isRetired: boolean })[];
}

export interface ChecklistForm {
  progress: ChecklistProgress;
  filter: OpenOnlyFilter;
  sections: ChecklistFormSection[];
  /** `sections` without what the filter hides. */
  visibleSections: ChecklistFormSection[];
}

export function useChecklistForm(editor: ChecklistEditor, enclosureId: string): ChecklistForm {
  const { templatesById } = useReference();
  const templates = useMemo(() => [...templatesById.values()], [templatesById]);
  const { edits, getValue, getProgress } = useLiveValues(editor, enclosureId);
  const filter = useOpenOnlyFilter();

  const usedItemIds = Object.keys({ ...editor.answers[enclosureId], ...edits });
  const definitions = getChecklistSections(templates, enclosureId, editor.date, usedItemIds);

  function createSection({
    template,
    items,
    retiredItems,
  }: ChecklistSection): ChecklistFormSection {
    const cells = [...items, ...retiredItems].map((item) => ({
      enclosureId,
      templateId: template.id,
      item,
      isRetired: retiredItems.includes(item),
    }));
    return { title: template.name, templateId: template.id, progress: getProgress(items), cells };
  }

  const sections = definitions.map(createSection);
  const visibleSections = sections
    .map((section) => ({
      ...section,
      cells: section.cells.filter(({ item }) =>
        filter.isVisible(item.id, getItemStatus(item, getValue(item))),
      ),
    }))
    .filter(({ cells }) => cells.length > 0);

  return {
    progress: getProgress(definitions.flatMap(({ items }) => items)),
    filter,
    sections,
    visibleSections,
  };
}
