import type { ReactElement } from "react";

import { FieldError } from "@/components/ui/field-error";
import { rangeStatusIcons } from "@/components/water/range-status-pill";
import { useCellMessage, type EvaluatedCell } from "@/hooks/water/use-cell-message";

/** Says why a typed value is red. */
export function CellMessage(cell: EvaluatedCell): ReactElement | null {
  const message = useCellMessage(cell);
  if (message === null) return null;
  return <FieldError icon={rangeStatusIcons[cell.evaluation.status]} message={message} />;
}
