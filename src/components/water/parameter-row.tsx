import { useState, type ReactElement, type ReactNode, type Ref } from "react";
import { StyleSheet, View } from "react-native";

import type { TextInputHandle } from "@/components/ui/input-box";
import { NumberField } from "@/components/ui/number-field";
import { CellMessage } from "@/components/water/cell-message";
import { ParameterDescription } from "@/components/water/parameter-description";
import { ReadingNoteField } from "@/components/water/reading-note-field";
import { spacing } from "@/constants/layout";
import type { TestedParameter } from "@/domain/tested-parameters";
import { isFlagged } from "@/domain/water-test";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import { useWidthClass } from "@/hooks/use-width-class";
import { useCellMessage } from "@/hooks/water/use-cell-message";
import type { LatestReadings } from "@/hooks/water/use-latest-readings";
import { useParameterCaption } from "@/hooks/water/use-parameter-caption";
import { useOutOfRangeHaptic, useWaterCell } from "@/hooks/water/use-water-cell";
import type { WaterTest } from "@/hooks/water/use-water-test";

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
  const isLargeText = useIsLargeText();
  const isNarrow = useWidthClass() !== "regular";
  const cell = useWaterCell(test, enclosureId, parameter);
  useOutOfRangeHaptic(cell);
  const [isNoteRequested, setIsNoteRequested] = useState(false);

  const { evaluation, debouncedEvaluation } = cell;
  const measurement = "measurement" in evaluation ? evaluation.measurement : null;
  const isEmpty = evaluation.status === "empty";
  const caption = useParameterCaption(
    parameter,
    latestReadings.getLatest(enclosureId, parameter.id),
  );
  const evaluatedCell = {
    evaluation: debouncedEvaluation,
    range: parameter,
    decimals: parameter.decimals,
    note: cell.note,
  };
  const hintParts = [
    useCellMessage(evaluatedCell),
    parameter.unit,
    caption.rangeText,
    caption.latest?.text,
  ];
  const isNoteShown =
    isNoteRequested ||
    isFlagged(debouncedEvaluation) ||
    cell.note !== "" ||
    test.hasAttachments(cell.seriesId);
  const canRequestNote = measurement !== null && !isNoteShown;

  return (
    <View style={styles.row}>
      <View style={isLargeText ? styles.stackedLine : styles.line}>
        <ParameterDescription
          parameter={parameter}
          caption={caption}
          measurement={measurement}
          isEmpty={isEmpty}
          isDue={isEmpty && latestReadings.isDue(enclosureId, parameter)}
          onRequestNote={canRequestNote ? () => setIsNoteRequested(true) : undefined}
        />
        <NumberField
          ref={inputRef}
          label={parameter.name}
          accessibilityHint={hintParts.filter(Boolean).join(", ")}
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
      <CellMessage {...evaluatedCell} />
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
  narrowInput: { maxWidth: "48%" },
  fullWidth: { width: "100%" },
});
