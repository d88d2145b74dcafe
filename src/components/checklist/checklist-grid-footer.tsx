import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { DiscardChangesButton } from "@/components/checklist/discard-changes-button";
import { SaveFooter } from "@/components/forms/save-footer";
import { AttachButton } from "@/components/media/attach-button";
import { AttachmentStrip } from "@/components/media/attachment-strip";
import { AppText } from "@/components/ui/app-text";
import { IconButton } from "@/components/ui/icon-button";
import { spacing } from "@/constants/layout";
import type { ChecklistCellAddress } from "@/domain/checklist-draft";
import type { ChecklistTemplate } from "@/domain/reference";
import { getCellAttachments } from "@/hooks/checklist/cell-attachments";
import { useChecklistCell } from "@/hooks/checklist/use-checklist-cell";
import type { ChecklistEditor } from "@/hooks/checklist/use-checklist-editor";
import { useChecklistSave } from "@/hooks/checklist/use-checklist-save";
import { useChecklistText } from "@/hooks/checklist/use-checklist-text";
import { useGoBack } from "@/hooks/use-go-back";
import { useActiveCell, type GridSelection } from "@/hooks/use-grid-selection";
import { useToast } from "@/hooks/use-toast";

interface ActiveCellDetailsProps {
  editor: ChecklistEditor;
  address: ChecklistCellAddress;
  enclosureName: string;
}

function ActiveCellDetails({
  editor,
  address,
  enclosureName,
}: ActiveCellDetailsProps): ReactElement {
  const { t } = useTranslation();
  const { describeCell, describeExpectation } = useChecklistText();
  const cell = useChecklistCell(editor, address);
  const { target, relatedIds } = getCellAttachments(editor, address);
  const title = `${enclosureName} · ${cell.item.label}`;
  const details = [
    describeCell(cell, editor.isToday),
    cell.status === "unexpected" && describeExpectation(cell.item),
  ];
  return (
    <>
      <View style={styles.fill}>
        <AppText variant="bodyStrong" numberOfLines={1}>
          {title}
        </AppText>
        <AppText variant="caption" color={cell.error ? "danger" : "textSecondary"}>
          {cell.error ?? details.filter(Boolean).join(" · ")}
        </AppText>
        <AttachmentStrip
          parentId={target.parentId}
          draftKey={target.draftKey}
          relatedIds={relatedIds}
        />
      </View>
      {!cell.isReadOnly && (
        <>
          <IconButton
            icon="backspace-outline"
            iconSize={22}
            color="textSecondary"
            label={t("checklist.clearAnswer")}
            isDisabled={cell.input === ""}
            onPress={() => cell.setInput("")}
          />
          <AttachButton target={target} subject={title} />
        </>
      )}
    </>
  );
}

interface ChecklistGridFooterProps {
  editor: ChecklistEditor;
  template: ChecklistTemplate;
  selection: GridSelection;
}

export function ChecklistGridFooter({
  editor,
  template,
  selection,
}: ChecklistGridFooterProps): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const showToast = useToast();
  const { label, hint, isDisabled, save } = useChecklistSave(editor);
  const activeCell = useActiveCell(selection);
  const enclosure = editor.enclosures.find(({ id }) => id === activeCell?.rowId);
  const item = template.items.find(({ id }) => id === activeCell?.columnId);

  async function saveAndLeave(): Promise<void> {
    if (!(await save())) return;
    goBack();
    showToast({ message: t("common.savedOnDevice") });
  }

  return (
    <SaveFooter
      label={label}
      hint={hint}
      isDisabled={isDisabled}
      isSaving={editor.draft.isSaving}
      hasSaveFailed={editor.draft.hasSaveFailed}
      onSave={() => void saveAndLeave()}
    >
      <View style={styles.row}>
        {enclosure && item && enclosure.id in editor.answers ? (
          <ActiveCellDetails
            key={`${enclosure.id}/${item.id}`}
            editor={editor}
            address={{ enclosureId: enclosure.id, templateId: template.id, item }}
            enclosureName={enclosure.name}
          />
        ) : (
          <AppText variant="caption" color="textSecondary" style={styles.fill}>
            {t("checklist.grid.hint")}
          </AppText>
        )}
        <DiscardChangesButton isCompact editor={editor} />
      </View>
    </SaveFooter>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  fill: { flex: 1 },
});
