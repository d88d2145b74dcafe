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

const COLUMN_LAYOUTS: Record<ChecklistItem["kind"], Partial<GridColumn>> = {
  bool: { minWidth: 156, align: "center", isSkippedByNext: true },
  choice: { minWidth: 124, align: "center", isSkippedByNext: true },
  number: { minWidth: 124, align: "right" },
  text: { minWidth: 220, align: "left" },
};
const ROW_HEADER_WIDTH = 236;

interface EnclosureHeaderProps {
  editor: ChecklistEditor;
  enclosure: Enclosure;
  items: ChecklistItem[];
  rowIndex: number;
  onMount: (rowIndex: number) => void;
}

function EnclosureHeader({
  editor,
  enclosure,
  items,
  rowIndex,
  onMount,
}: EnclosureHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { edits, getProgress } = useLiveValues(editor, enclosure.id);
  const hasDraft = items.some(({ id }) => edits[id]);
  useEffect(() => onMount(rowIndex), [onMount, rowIndex]);
  return (
    <GridRowHeader
      title={enclosure.name}
      subtitle={hasDraft ? t("common.notSaved") : undefined}
      subtitleColor="warning"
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
  const { enclosures, items, appliesTo } = layout;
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
  const columns = useMemo(
    () =>
      items.map((item) => ({
        ...COLUMN_LAYOUTS[item.kind],
        id: item.id,
        label: item.label,
        caption: item.unit,
        item,
      })),
    [items],
  );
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
