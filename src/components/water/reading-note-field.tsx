import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { TextStarters } from "@/components/corrections/text-starters";
import { AttachButton } from "@/components/media/attach-button";
import { AttachmentStrip } from "@/components/media/attachment-strip";
import { TextField } from "@/components/ui/text-field";
import { MIN_TOUCH_TARGET, spacing } from "@/constants/layout";
import { MAX_NOTE_LENGTH } from "@/domain/text-limits";
import { isBlank, isFlagged } from "@/domain/water-test";
import { useLengthError } from "@/hooks/forms/use-length-error";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import type { WaterCell } from "@/hooks/water/use-water-cell";
import type { WaterTest } from "@/hooks/water/use-water-test";

interface ReadingNoteFieldProps {
  test: WaterTest;
  cell: WaterCell;
  /** Names the reading in accessible names, such as "pH". */
  subject: string;
  onFocus?: () => void;
}

/** The note and the attachments of an unsaved reading. */
export function ReadingNoteField({
  test,
  cell,
  subject,
  onFocus,
}: ReadingNoteFieldProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const error = useLengthError(cell.note, MAX_NOTE_LENGTH);
  const target = test.getAttachmentTarget(cell.seriesId);
  return (
    <View>
      <View style={styles.row}>
        <TextField
          isLabelHidden
          multiline
          label={t("water.note.label", { subject })}
          placeholder={t(isLargeText ? "water.note.shortPlaceholder" : "water.note.placeholder")}
          value={cell.note}
          onChangeText={cell.setNote}
          onFocus={onFocus}
          error={error}
          enterKeyHint="done"
          submitBehavior="blurAndSubmit"
          inputStyle={styles.input}
          style={styles.field}
        />
        <AttachButton isFilled target={target} subject={subject} />
      </View>
      {isFlagged(cell.debouncedEvaluation) && isBlank(cell.note) && (
        <TextStarters
          starters={[t("water.note.retesting"), t("water.note.waterChange")]}
          onSelect={cell.setNote}
        />
      )}
      <AttachmentStrip parentId={target.parentId} draftKey={target.draftKey} style={styles.strip} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-start", gap: spacing.sm },
  field: { flex: 1 },
  // One line that grows with the note.
  input: { minHeight: MIN_TOUCH_TARGET, paddingVertical: 14 },
  strip: { paddingTop: spacing.md },
});
