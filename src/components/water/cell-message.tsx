import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { rangeStatusIcons } from "@/components/water/range-status-pill";
import { FieldError } from "@/components/ui/field-error";
import type { ValueRange } from "@/domain/range";
import { isBlank, type CellEvaluation } from "@/domain/water-test";
import { useFormatters } from "@/hooks/use-formatters";
import { useDeviationText } from "@/hooks/water/use-deviation-text";

interface CellMessageProps {
  evaluation: CellEvaluation;
  range: ValueRange;
  decimals: number;
  note: string;
}

/** Says why a typed value is red. */
export function CellMessage({
  evaluation,
  range,
  decimals,
  note,
}: CellMessageProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatNumberError } = useFormatters();
  const describeDeviation = useDeviationText();
  if (evaluation.status === "empty" || evaluation.status === "inRange") return null;
  if (evaluation.status === "invalid") {
    return <FieldError message={formatNumberError(evaluation.reason, decimals)} />;
  }
  const deviation = describeDeviation(evaluation.measurement, range, decimals);
  return (
    <FieldError
      icon={rangeStatusIcons[evaluation.status]}
      message={t(isBlank(note) ? "water.deviationNeedsNote" : "water.deviationNoted", {
        deviation,
      })}
    />
  );
}
