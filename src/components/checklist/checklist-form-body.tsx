import { Fragment, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ChecklistAttachmentSheet } from "@/components/checklist/checklist-attachment-sheet";
import { ChecklistItemRow } from "@/components/checklist/checklist-item-row";
import { ChecklistProgressCard } from "@/components/checklist/checklist-progress-card";
import { DiscardChangesButton } from "@/components/checklist/discard-changes-button";
import { RowGroup } from "@/components/ui/row-group";
import { SectionLabel } from "@/components/ui/section-label";
import { EmptyMessage } from "@/components/ui/status-message";
import type { ChecklistEditor } from "@/hooks/checklist/use-checklist-editor";
import { useChecklistForm } from "@/hooks/checklist/use-checklist-form";

interface ChecklistFormBodyProps {
  editor: ChecklistEditor;
  enclosureId: string;
  isAttaching: boolean;
  onCloseAttachments: () => void;
}

export function ChecklistFormBody({
  editor,
  enclosureId,
  isAttaching,
  onCloseAttachments,
}: ChecklistFormBodyProps): ReactElement {
  const { t } = useTranslation();
  const { progress, filter, sections, visibleSections } = useChecklistForm(editor, enclosureId);

  return (
    <>
      <ChecklistProgressCard progress={progress} filter={filter} />
      {visibleSections.map(
        ({ templateId, title, progress: { doneCount, requiredCount }, cells }) => (
          <Fragment key={templateId}>
            <SectionLabel
              title={title}
              count={
                sections.length > 1 && requiredCount > 0
                  ? `${doneCount}/${requiredCount}`
                  : undefined
              }
            />
            <RowGroup>
              {cells.map(({ isRetired, ...address }) => (
                <ChecklistItemRow
                  key={address.item.id}
                  editor={editor}
                  address={address}
                  isRetired={isRetired}
                  filter={filter}
                />
              ))}
            </RowGroup>
          </Fragment>
        ),
      )}
      {visibleSections.length === 0 && (
        <EmptyMessage
          habitat="kelp"
          icon="check-all"
          title={t("checklist.allDone")}
          action={{ label: t("checklist.showAll"), onPress: () => filter.setIsEnabled(false) }}
        />
      )}
      <DiscardChangesButton editor={editor} />
      <ChecklistAttachmentSheet
        editor={editor}
        cells={sections.flatMap(({ cells }) => cells)}
        isOpen={isAttaching}
        onClose={onCloseAttachments}
      />
    </>
  );
}
