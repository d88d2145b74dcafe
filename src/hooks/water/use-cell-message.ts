import { useTranslation } from "react-i18next";

import type { ValueRange } from "@/domain/range";
import { isBlank, type CellEvaluation } from "@/domain/water-test";
import { useFormatters } from "@/hooks/use-formatters";
import { useDeviationText } from "@/hooks/water/use-deviation-text";

export interface EvaluatedCell {
  evaluation: CellEvaluation;
  range: ValueRange;
  decimals: number;
  note: string;
}

/** Why a typed value is invalid or out of range, or null if it is neither. */
export function useCellMessage({
  evaluation,
  range,
  decimals,
  note,
}: EvaluatedCell): string | null {
  const { t } = useTranslation();
  const { formatNumberError } = useFormatters();
  const describeDeviation = useDeviationText();
  if (evaluation.status === "empty" || evaluation.status === "inRange") return null;
  if (evaluation.status === "invalid") return formatNumberError(evaluation.reason, decimals);
  const deviation = describeDeviation(evaluation.measurement, range, decimals);
  return t(isBlank(note) ? "water.deviationNeedsNote" : "water.deviationNoted", { deviation });
}
