import { useEffect, useRef } from "react";
import { useWatch } from "react-hook-form";

import type { SeriesId, TestedParameter } from "@/domain/tested-parameters";
import { evaluateCell, isFlagged, type CellEvaluation } from "@/domain/water-test";
import { useDebouncedValue } from "@/hooks/use-debounced-value";
import type { WaterTest } from "@/hooks/water/use-water-test";
import { playWarningHaptic } from "@/utils/haptics";

export interface WaterCell {
  seriesId: SeriesId;
  text: string;
  note: string;
  setText: (text: string) => void;
  setNote: (note: string) => void;
  /** Replaces text that has too many decimals with the value that will be saved. */
  showRoundedText: () => void;
  /** Follows each keystroke. */
  evaluation: CellEvaluation;
  /** Waits for a pause in typing, because 25.4 passes through 2. */
  debouncedEvaluation: CellEvaluation;
  /** Out of range, or text that is no number and no start of one. */
  isMarked: boolean;
}

export function useWaterCell(
  test: WaterTest,
  enclosureId: string,
  parameter: TestedParameter,
): WaterCell {
  const { decimalSeparator, formatMeasurement } = test.formatters;
  const { control } = test.draft.form;
  const cellName = `samples.${enclosureId}.cells.${parameter.id}` as const;
  const text = useWatch({ control, name: `${cellName}.text` }) ?? "";
  const note = useWatch({ control, name: `${cellName}.note` }) ?? "";
  const debouncedText = useDebouncedValue(text);
  const evaluation = evaluateCell(text, parameter, decimalSeparator);
  const isUnfinished =
    evaluation.status === "invalid" &&
    evaluation.reason === "missingDigits" &&
    text !== debouncedText;
  const seriesId = { enclosureId, parameterId: parameter.id };

  function showRoundedText(): void {
    const typedDecimals = text.trim().split(/[.,]/)[1]?.length ?? 0;
    if ("measurement" in evaluation && typedDecimals > parameter.decimals) {
      test.setText(seriesId, formatMeasurement(evaluation.measurement, parameter.decimals));
    }
  }

  return {
    seriesId,
    showRoundedText,
    text,
    note,
    setText: (nextText) => test.setText(seriesId, nextText),
    setNote: (nextNote) => test.setNote(seriesId, nextNote),
    evaluation,
    debouncedEvaluation: evaluateCell(debouncedText, parameter, decimalSeparator),
    isMarked: isFlagged(evaluation) || (evaluation.status === "invalid" && !isUnfinished),
  };
}

/** Plays when the cell goes out of range, and not for a value that was restored or scrolled in. */
export function useOutOfRangeHaptic({ debouncedEvaluation }: WaterCell): void {
  const isOutOfRange = isFlagged(debouncedEvaluation);
  const wasOutOfRangeRef = useRef(isOutOfRange);
  useEffect(() => {
    if (isOutOfRange && !wasOutOfRangeRef.current) playWarningHaptic();
    wasOutOfRangeRef.current = isOutOfRange;
  }, [isOutOfRange]);
}
