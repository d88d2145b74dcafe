import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { CorrectionActions } from "@/components/corrections/correction-actions";
import { CorrectionSheet } from "@/components/corrections/correction-sheet";
import { AppText } from "@/components/ui/app-text";
import { NumberField } from "@/components/ui/number-field";
import { NumberPadKeys } from "@/components/ui/number-pad-keys";
import { TextField } from "@/components/ui/text-field";
import { CellMessage } from "@/components/water/cell-message";
import { SampleTimeField } from "@/components/water/sample-time-field";
import { MIN_TOUCH_TARGET, spacing } from "@/constants/layout";
import { getRecordedRange, type StoredReading } from "@/domain/readings";
import type { Parameter } from "@/domain/reference";
import { MAX_NOTE_LENGTH } from "@/domain/text-limits";
import { useLengthError } from "@/hooks/forms/use-length-error";
import { useCellMessage } from "@/hooks/water/use-cell-message";
import { useReadingCorrection } from "@/hooks/water/use-reading-correction";
import { applyNumberPadKey } from "@/utils/number-pad-keys";

interface ReadingActionsProps {
  head: StoredReading;
  parameter: Parameter;
}

export function ReadingActions({ head, parameter }: ReadingActionsProps): ReactElement {
  const { t } = useTranslation();
  const { controller, fields, evaluation, blockedReason, saveCorrection } = useReadingCorrection(
    head,
    parameter,
  );
  const { editFields } = controller;
  const evaluatedCell = {
    evaluation,
    range: getRecordedRange(head.entry),
    decimals: parameter.decimals,
    note: fields.note,
  };
  const message = useCellMessage(evaluatedCell);
  const noteError = useLengthError(fields.note, MAX_NOTE_LENGTH);

  return (
    <>
      <CorrectionActions
        controller={controller}
        voidReasonStarters={[t("water.reasons.wrongTank"), t("water.reasons.duplicate")]}
      />
      <CorrectionSheet
        controller={controller}
        name="correct"
        reasonStarters={[t("water.reasons.typo"), t("water.reasons.misread")]}
        blockedReason={blockedReason}
        onSave={saveCorrection}
      >
        <View style={styles.field}>
          <AppText aria-hidden variant="caption" color="textSecondary">
            {parameter.name}
          </AppText>
          <View style={styles.valueRow}>
            <NumberField
              label={parameter.name}
              unit={parameter.unit}
              value={fields.text}
              onChangeText={(text) => editFields({ text })}
              isInvalid={message !== null}
              accessibilityHint={message ?? undefined}
              style={styles.value}
            />
            {/* A sheet has no accessory bar. */}
            <NumberPadKeys
              hasQualifierKeys
              onKey={(key) => editFields({ text: applyNumberPadKey(fields.text, key) })}
            />
          </View>
          <CellMessage {...evaluatedCell} />
        </View>
        <View style={styles.field}>
          <AppText aria-hidden variant="caption" color="textSecondary">
            {t("water.sampleTime.title")}
          </AppText>
          <SampleTimeField
            value={fields.sampledAt}
            onChange={(sampledAt) => editFields({ sampledAt })}
          />
        </View>
        <TextField
          multiline
          label={t("water.note.title")}
          value={fields.note}
          onChangeText={(note) => editFields({ note })}
          error={noteError}
          inputStyle={styles.note}
        />
      </CorrectionSheet>
    </>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  valueRow: { flexDirection: "row", alignItems: "center", columnGap: spacing.xs },
  value: { flex: 1, width: "auto" },
  note: { minHeight: MIN_TOUCH_TARGET },
});
