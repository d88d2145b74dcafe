import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { getCellScore, type ScoreCell } from "@/domain/welfare/score-sheet";
import { useGridSelection, type GridSelection } from "@/hooks/use-grid-selection";
import type { AssessmentForm } from "@/hooks/welfare/use-assessment-form";
import { useWelfareText } from "@/hooks/welfare/use-welfare-text";
import { announceMessage } from "@/utils/announce-message";
import { findNextCell } from "@/utils/grid-navigation";

interface ScoreGrid {
  rows: { id: string; label: string }[];
  selection: GridSelection;
  /** Filling an empty cell moves on to the next empty one; changing a score stays on its cell. */
  scoreCell: (cell: ScoreCell, score: number) => void;
  /** Returns true when every cell is valid, and otherwise moves to the first that is not. */
  validateScores: () => boolean;
}

export function useScoreGrid(form: AssessmentForm): ScoreGrid {
  const { t } = useTranslation();
  const { getIdentifier } = useWelfareText();
  const selection = useGridSelection();
  const { animalIds, protocol, draft } = form;
  const rows = useMemo(
    () => animalIds.map((id) => ({ id, label: getIdentifier(id) })),
    [animalIds, getIdentifier],
  );

  function scoreCell(cell: ScoreCell, score: number): void {
    const wasScored = getCellScore(draft.form.getValues(), cell) !== undefined;
    form.setScore(cell, score);
    if (wasScored) return;
    const values = draft.form.getValues();
    const nextCell = findNextCell({
      rows,
      columns: protocol.criteria,
      from: { rowId: cell.animalId, columnId: cell.criterionId },
      direction: "across",
      isEligible: (row, column) =>
        getCellScore(values, { animalId: row.id, criterionId: column.id }) === undefined,
    });
    if (nextCell) selection.focusCell(nextCell);
  }

  function validateScores(): boolean {
    const cell = form.validateScores();
    if (!cell) return true;
    selection.focusCell({ rowId: cell.animalId, columnId: cell.criterionId });
    announceMessage(t(`welfare.form.${cell.problem}`, { name: getIdentifier(cell.animalId) }));
    return false;
  }

  return { rows, selection, scoreCell, validateScores };
}
