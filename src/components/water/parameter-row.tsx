import { useState, type ReactElement, type ReactNode, type Ref } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import type { TextInputHandle } from "@/components/ui/input-box";
import { NumberField } from "@/components/ui/number-field";
import { Touchable } from "@/components/ui/touchable";
import { CellMessage } from "@/components/water/cell-message";
import { RangeGauge } from "@/components/water/range-gauge";
import { ReadingNoteField } from "@/components/water/reading-note-field";
import { MIN_TOUCH_TARGET, spacing } from "@/constants/layout";
import type { TestedParameter } from "@/domain/tested-parameters";
import { isFlagged } from "@/domain/water-test";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import { useIsNarrow } from "@/hooks/use-is-narrow";
import type { LatestReadings } from "@/hooks/water/use-latest-readings";
import { useOutOfRangeHaptic, useWaterCell } from "@/hooks/water/use-water-cell";
import type { WaterTest } from "@/hooks/water/use-water-test";
import { capitalize } from "@/utils/formatters";

interface ParameterRowProps {
  test: WaterTest;
  enclosureId: string;
  parameter: TestedParameter;
  latestReadings: LatestReadings;
  inputRef: Ref<TextInputHandle>;
  autoFocus: boolean;
  onNext: () => void;
  children?: ReactNode;
}

export function ParameterRow({
  test,
  enclosureId,
  parameter,
  latestReadings,
  inputRef,
  children,
  ...inputProps
}: ParameterRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay, formatMeasurement, formatRange } = test.formatters;
  const isLargeText = useIsLargeText();
  const isNarrow = useIsNarrow();
  const cell = useWaterCell(test, enclosureId, parameter);
  useOutOfRangeHaptic(cell);
  const [isNoteRequested, setIsNoteRequested] = useState(false);

  const { evaluation, settledEvaluation } = cell;
  const measurement = "measurement" in evaluation ? evaluation.measurement : null;
  const latest = latestReadings.getLatest(enclosureId, parameter.id);
  const isDue = evaluation.status === "empty" && latestReadings.isDue(enclosureId, parameter);
  const caption = [
    parameter.isRemoved ? t("water.noLongerTested") : formatRange(parameter),
    latest &&
      `${capitalize(formatDay(latest.occurredAt))}\u00a0${formatMeasurement(latest, parameter.decimals)}`,
  ]
    .filter(Boolean)
    .join(isNarrow ? "\n" : " · ");
  const isNoteShown =
    isNoteRequested ||
    isFlagged(settledEvaluation) ||
    cell.note !== "" ||
    test.hasAttachments(cell.seriesId);
  const canRequestNote = measurement !== null && !isNoteShown;
  const Description = canRequestNote ? Touchable : View;

  return (
    <View style={styles.row}>
      <View style={isLargeText ? styles.stackedLine : styles.line}>
        <Description
          accessibilityHint={canRequestNote ? t("water.note.add") : undefined}
          onPress={canRequestNote ? () => setIsNoteRequested(true) : undefined}
          style={[styles.description, !isLargeText && styles.fill]}
        >
          <View style={styles.titleLine}>
            <AppText variant="heading" style={styles.title}>
              {parameter.name}
            </AppText>
            {isDue && (
              <AppText variant="captionStrong" color="warning">
                {t("water.due")}
              </AppText>
            )}
            {canRequestNote && <Icon name="comment-plus-outline" size={17} color="textSecondary" />}
          </View>
          <AppText variant="caption" color="textSecondary">
            {caption || t("water.noRange")}
          </AppText>
          <RangeGauge range={parameter} measurement={measurement} />
        </Description>
        <NumberField
          ref={inputRef}
          label={parameter.name}
          accessibilityHint={[parameter.unit, caption].filter(Boolean).join(", ")}
          unit={parameter.unit}
          hasQualifierKeys
          value={cell.text}
          onChangeText={cell.setText}
          onBlur={cell.showRoundedText}
          isInvalid={cell.isMarked}
          style={isLargeText ? styles.fullWidth : isNarrow && styles.narrowInput}
          {...inputProps}
        />
      </View>
      <CellMessage
        evaluation={settledEvaluation}
        range={parameter}
        decimals={parameter.decimals}
        note={cell.note}
      />
      {isNoteShown && (
        <ReadingNoteField
          test={test}
          cell={cell}
          subject={parameter.name}
          // The field must not close under the user's finger when its text is erased.
          onFocus={() => setIsNoteRequested(true)}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: 11 },
  line: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  stackedLine: { gap: spacing.sm },
  description: { justifyContent: "center", minHeight: MIN_TOUCH_TARGET, gap: 1 },
  fill: { flex: 1 },
  titleLine: { flexDirection: "row", alignItems: "center", gap: 6 },
  title: { flexShrink: 1 },
  narrowInput: { maxWidth: "48%" },
  fullWidth: { width: "100%" },
});
