import { useTranslation } from "react-i18next";

import type { WaterReading } from "@/domain/entries";
import { getLosslessDecimals } from "@/domain/number-input";
import { getRecordedRange, type StoredReading } from "@/domain/readings";
import type { Parameter } from "@/domain/reference";
import { evaluateCell, getCellProblem, isFlagged, type CellEvaluation } from "@/domain/water-test";
import { useCorrection, type CorrectionController } from "@/hooks/corrections/use-correction";
import { useFormatters } from "@/hooks/use-formatters";
import { useGoBack } from "@/hooks/use-go-back";
import { useReadingsSavedNotice } from "@/hooks/water/use-readings-saved-notice";

interface ReadingFields {
  text: string;
  note: string;
  /** Epoch milliseconds. */
  sampledAt: number;
}

export interface ReadingCorrection {
  controller: CorrectionController<WaterReading, ReadingFields>;
  fields: ReadingFields;
  evaluation: CellEvaluation;
  blockedReason: string | null;
  saveCorrection: () => void;
}

/** A corrected value is judged by the range that the original was recorded against. */
export function useReadingCorrection(head: StoredReading, parameter: Parameter): ReadingCorrection {
  const { t } = useTranslation();
  const { decimalSeparator, formatMeasurement } = useFormatters();
  const showSavedNotice = useReadingsSavedNotice();
  const goBack = useGoBack();
  const controller = useCorrection<WaterReading, ReadingFields>(head, {
    onDeleted: goBack,
    onSaved(correction) {
      if (!correction.isVoid) showSavedNotice([correction]);
    },
  });

  const { entry } = head;
  const fields = {
    text: formatMeasurement(entry, parameter.decimals),
    note: entry.note ?? "",
    // The capped time, so that correcting a future-dated reading does not make it the latest.
    sampledAt: head.occurredAt,
    ...controller.edits,
  };
  const evaluation = evaluateCell(
    fields.text,
    { decimals: getLosslessDecimals(entry.value, parameter.decimals), ...getRecordedRange(entry) },
    decimalSeparator,
  );
  const problem = getCellProblem(evaluation, fields.note);

  function saveCorrection(): void {
    if (!("measurement" in evaluation)) return;
    controller.saveCorrection({
      ...evaluation.measurement,
      outOfRange: isFlagged(evaluation),
      note: fields.note.trim() || null,
      sampledAt: new Date(fields.sampledAt).toISOString(),
    });
  }

  return {
    controller,
    fields,
    evaluation,
    blockedReason: problem && t(`water.problem.${problem}`, { name: parameter.name }),
    saveCorrection,
  };
}
