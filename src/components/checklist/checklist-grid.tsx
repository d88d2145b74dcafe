import { useEffect, useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ChecklistGridCell } from "@/components/checklist/checklist-grid-cell";
import { ProgressCount } from "@/components/checklist/progress-count";
import { DataGrid } from "@/components/ui/grid/data-grid";
import { GridRowHeader } from "@/components/ui/grid/grid-headers";
import type { GridColumn } from "@/components/ui/grid/grid-types";
import { HabitatThumbnail } from "@/components/ui/habitat-thumbnail";
import type { ChecklistItem, ChecklistTemplate, Enclosure } from "@/domain/reference";
import type { ChecklistEditor } from "@/hooks/checklist/use-checklist-editor";
import type { ChecklistGridLayout } from "@/hooks/checklist/use-checklist-grid";
import { useLiveValues } from "@/hooks/checklist/use-live-values";
import type { GridSelection } from "@/hooks/use-grid-selection";

const COLUMN_LAYOUTS: Record<ChecklistItem["kind"], Partial<GridColumn> & { minWidth: number }> = {
  bool: { minWidth: 156, align: "center", isSkippedByNext: true },
  choice: { minWidth: 124, align: "center", isSkippedByNext: true },
  number: { minWidth: 124, align: "right" },
  text: { minWidth: 220, align: "left" },
};
const ROW_HEADER_WIDTH = 236;
const LABEL_WIDTH = { max: 300, padding: 32, perCharacter: 7 };

/** A long label widens its column, because a tap on Yes or No answers before the footer names it. */
function createColumn(item: ChecklistItem): GridColumn & { item: ChecklistItem } {
  const { id, label, kind, unit } = item;
  const { max, padding, perCharacter } = LABEL_WIDTH;
  const lineCount = unit ? 1 : 2;
  const labelWidth = Math.min(max, padding + (perCharacter * label.length) / lineCount);
  const layout = COLUMN_LAYOUTS[kind];
  return {
    ...layout,
    id,
    label,
    caption: unit,
    minWidth: Math.max(layout.minWidth, labelWidth),
    item,
  };
}

interface EnclosureHeaderProps {
  editor: ChecklistEditor;
  enclosure: Enclosure;
  items: ChecklistItem[];
  /** For a row that the selected template does not apply to: one that does. */
  otherTemplate: ChecklistTemplate | undefined;
  rowIndex: number;
  onMount: (rowIndex: number) => void;
}

function EnclosureHeader({
  editor,
  enclosure,
  items,
  otherTemplate,
  rowIndex,
  onMount,
}: EnclosureHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { edits, getProgress } = useLiveValues(editor, enclosure.id);
  const hasDraft = items.some(({ id }) => edits[id]);
  const otherTemplateText =
    otherTemplate && t("checklist.grid.otherTemplate", { name: otherTemplate.name });
  useEffect(() => onMount(rowIndex), [onMount, rowIndex]);
  return (
    <GridRowHeader
      title={enclosure.name}
      subtitle={hasDraft ? t("common.notSaved") : otherTemplateText}
      subtitleColor={hasDraft ? "warning" : "textSecondary"}
      leading={<HabitatThumbnail enclosure={enclosure} size={36} />}
      trailing={<ProgressCount progress={getProgress(items)} />}
    />
  );
}

interface ChecklistGridProps {
  editor: ChecklistEditor;
  layout: ChecklistGridLayout;
  template: ChecklistTemplate;
  selection: GridSelection;
  onRowMount: (rowIndex: number) => void;
}

export function ChecklistGrid({
  editor,
  layout,
  template,
  selection,
  onRowMount,
}: ChecklistGridProps): ReactElement {
  const { t } = useTranslation();
  const { enclosures, items, templates, appliesTo } = layout;
  const rows = useMemo(
    () =>
      enclosures.map((enclosure, index) => ({
        id: enclosure.id,
        label: enclosure.name,
        enclosure,
        index,
      })),
    [enclosures],
  );
  const columns = useMemo(() => items.map(createColumn), [items]);
  const isLoaded = (enclosureId: string): boolean => enclosureId in editor.answers;
  return (
    <DataGrid
      label={template.name}
      cornerLabel={t("checklist.grid.enclosure")}
      rows={rows}
      columns={columns}
      selection={selection}
      rowHeaderWidth={ROW_HEADER_WIDTH}
      isCellEnabled={(row) => appliesTo(row.id)}
      renderRowHeader={({ id, enclosure, index }) => (
        <EnclosureHeader
          key={id}
          editor={editor}
          enclosure={enclosure}
          items={appliesTo(id) && isLoaded(id) ? items : []}
          otherTemplate={
            appliesTo(id)
              ? undefined
              : templates.find(({ enclosureIds }) => enclosureIds.includes(id))
          }
          rowIndex={index}
          onMount={onRowMount}
        />
      )}
      renderCell={(row, { item }) =>
        isLoaded(row.id) && (
          <ChecklistGridCell
            editor={editor}
            enclosure={row.enclosure}
            templateId={template.id}
            item={item}
          />
        )
      }
    />
  );
}
