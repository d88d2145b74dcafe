import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ChecklistDateChip } from "@/components/checklist/checklist-date-chip";
import { ChecklistGrid } from "@/components/checklist/checklist-grid";
import { ChecklistGridFooter } from "@/components/checklist/checklist-grid-footer";
import { ChecklistNotice } from "@/components/checklist/checklist-notice";
import { NoChecklistMessage, NoEnclosuresMessage } from "@/components/checklist/empty-messages";
import { TemplateTabs } from "@/components/checklist/template-tabs";
import { ExhibitScopeControl } from "@/components/exhibits/exhibit-scope-control";
import { FormScreen } from "@/components/ui/form-screen";
import { SkeletonList } from "@/components/ui/skeleton";
import { ErrorMessage } from "@/components/ui/status-message";
import { useChecklistDate, type ChecklistDate } from "@/hooks/checklist/use-checklist-date";
import { useChecklistEditor, type ChecklistEditor } from "@/hooks/checklist/use-checklist-editor";
import { useChecklistGrid, type ChecklistGridLayout } from "@/hooks/checklist/use-checklist-grid";
import { useRequestedRows } from "@/hooks/checklist/use-requested-rows";
import { useExhibitScope, type ExhibitScopeState } from "@/hooks/use-exhibit-scope";
import { useFormatters } from "@/hooks/use-formatters";
import { useGridSelection, type GridSelection } from "@/hooks/use-grid-selection";

interface GridBodyProps {
  editor: ChecklistEditor;
  layout: ChecklistGridLayout;
  selection: GridSelection;
  onRowMount: (rowIndex: number) => void;
}

function GridBody({ editor, layout, selection, onRowMount }: GridBodyProps): ReactElement {
  const { template, templates } = layout;

  if (editor.status === "loading") return <SkeletonList rowCount={6} />;
  if (editor.status === "error") return <ErrorMessage onRetry={editor.retry} />;
  if (editor.enclosures.length === 0) return <NoEnclosuresMessage />;
  if (!template) return <NoChecklistMessage />;
  return (
    <>
      <ChecklistNotice editor={editor} />
      <TemplateTabs
        editor={editor}
        templates={templates}
        selectedId={template.id}
        onSelect={(templateId) => {
          selection.selectCell(null);
          layout.selectTemplate(templateId);
        }}
      />
      <ChecklistGrid
        key={template.id}
        editor={editor}
        layout={layout}
        template={template}
        selection={selection}
        onRowMount={onRowMount}
      />
    </>
  );
}

interface DatedGridProps {
  scope: ExhibitScopeState;
  checklistDate: ChecklistDate;
}

function DatedGrid({ scope, checklistDate }: DatedGridProps): ReactElement {
  const { t } = useTranslation();
  const { formatLongDate } = useFormatters();
  const { enclosures } = scope;
  const layout = useChecklistGrid(enclosures, checklistDate.date);
  const { requestedRows, requestRow } = useRequestedRows(layout.enclosures);
  const editor = useChecklistEditor({
    enclosures,
    checklistDate,
    requestedEnclosures: requestedRows,
  });
  const selection = useGridSelection();
  return (
    <FormScreen
      isWide
      isScrollable={false}
      title={t("checklist.title")}
      subtitle={formatLongDate(editor.date)}
      actions={
        <>
          <ChecklistDateChip checklistDate={checklistDate} />
          <ExhibitScopeControl isCompact state={scope} />
        </>
      }
      footer={
        editor.status === "ready" &&
        layout.template && (
          <ChecklistGridFooter editor={editor} template={layout.template} selection={selection} />
        )
      }
    >
      <GridBody editor={editor} layout={layout} selection={selection} onRowMount={requestRow} />
    </FormScreen>
  );
}

export function ChecklistGridScreen(): ReactElement {
  const scope = useExhibitScope();
  const checklistDate = useChecklistDate();
  return <DatedGrid key={checklistDate.date} scope={scope} checklistDate={checklistDate} />;
}
