import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ChecklistItemInput } from "@/components/checklist/checklist-item-input";
import { ItemStatusControl } from "@/components/checklist/item-status-control";
import { AttachmentStrip } from "@/components/media/attachment-strip";
import { AppText } from "@/components/ui/app-text";
import { FieldError } from "@/components/ui/field-error";
import { hasLongUnit } from "@/components/ui/number-field";
import { MIN_TOUCH_TARGET, spacing } from "@/constants/layout";
import type { ChecklistCellAddress } from "@/domain/checklist-draft";
import type { ChecklistItem } from "@/domain/reference";
import { getCellAttachments } from "@/hooks/checklist/cell-attachments";
import { useChecklistCell } from "@/hooks/checklist/use-checklist-cell";
import type { ChecklistEditor } from "@/hooks/checklist/use-checklist-editor";
import { useChecklistText } from "@/hooks/checklist/use-checklist-text";
import type { OpenOnlyFilter } from "@/hooks/checklist/use-open-only-filter";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import { useWidthClass } from "@/hooks/use-width-class";

interface ChecklistItemRowProps {
  editor: ChecklistEditor;
  address: ChecklistCellAddress;
  isRetired: boolean;
  filter: OpenOnlyFilter;
}

/** About two lines beside an input on a phone. */
const MAX_INLINE_LABEL_LENGTH = 36;

/** Whether the input needs a line of its own, because the label would be crowded beside it. */
function useIsInputBelow({ kind, label, unit }: ChecklistItem): boolean {
  const isLargeText = useIsLargeText();
  const isNarrowWindow = useWidthClass() === "narrow";
  if (isLargeText || kind === "choice" || kind === "text") return true;
  if (label.length > MAX_INLINE_LABEL_LENGTH) return true;
  return kind === "number" && (isNarrowWindow || hasLongUnit(unit));
}

export function ChecklistItemRow({
  editor,
  address,
  isRetired,
  filter,
}: ChecklistItemRowProps): ReactElement {
  const { t } = useTranslation();
  const { describeCell, describeExpectation } = useChecklistText();
  const cell = useChecklistCell(editor, address);
  const { item } = cell;
  const isInputBelow = useIsInputBelow(item);
  const { target, relatedIds } = getCellAttachments(editor, address);

  const input = (
    <ChecklistItemInput
      cell={cell}
      isWide={isInputBelow}
      onChange={(value) => {
        filter.markEdited(item.id);
        cell.setInput(value);
      }}
      onFocusChange={(isFocused) => filter.setFocusedItemId(isFocused ? item.id : null)}
    />
  );

  return (
    <View style={styles.row}>
      <View style={styles.line}>
        <ItemStatusControl cell={cell} />
        <View style={styles.text}>
          <AppText variant="heading">{item.label}</AppText>
          <AppText variant="caption" color={cell.isEdited ? "warning" : "textSecondary"}>
            {describeCell(cell, editor.isToday)}
            {isRetired && ` · ${t("checklist.retired")}`}
          </AppText>
          {cell.status === "unexpected" && (
            <AppText variant="captionStrong" color="warning">
              {describeExpectation(item)}
            </AppText>
          )}
        </View>
        {!isInputBelow && input}
      </View>
      {isInputBelow && <View style={styles.indented}>{input}</View>}
      {cell.error && (
        <View style={styles.indented}>
          <FieldError message={cell.error} />
        </View>
      )}
      <AttachmentStrip
        parentId={target.parentId}
        draftKey={target.draftKey}
        relatedIds={relatedIds}
        style={styles.indented}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingLeft: spacing.xs,
    paddingRight: spacing.lg,
  },
  line: { flexDirection: "row", alignItems: "center" },
  text: { flex: 1, paddingRight: spacing.sm },
  indented: { marginLeft: MIN_TOUCH_TARGET },
});
