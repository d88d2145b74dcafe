import { useWatch } from "react-hook-form";

import { isTooLong, MAX_COMMENT_LENGTH } from "@/domain/text-limits";
import {
  calculateAnimalTotal,
  getCellComment,
  getCellKey,
  getCellScore,
  listUnscoredCells,
  type ScoreCell,
} from "@/domain/welfare/score-sheet";
import type { AssessmentForm } from "@/hooks/welfare/use-assessment-form";

// Each hook re-renders its caller only when its own result changes. The ids must stay the same for
// the life of the caller, so give it a key.

interface ScoreCellState {
  score: number | undefined;
  hasComment: boolean;
  isCommentTooLong: boolean;
  /** The score was set for this animal, and differs from the one applied to its column. */
  isException: boolean;
}

export function useScoreCell({ control }: AssessmentForm, cell: ScoreCell): ScoreCellState {
  return useWatch({
    control,
    compute: (values) => {
      const columnScore = values.columnScores[cell.criterionId];
      const comment = getCellComment(values, cell);
      return {
        score: getCellScore(values, cell),
        hasComment: comment !== null,
        isCommentTooLong: isTooLong(comment ?? "", MAX_COMMENT_LENGTH),
        isException:
          columnScore !== undefined &&
          (values.cellScores[getCellKey(cell)] ?? columnScore) !== columnScore,
      };
    },
  });
}

export function useAnimalTotal(
  { control, protocol }: AssessmentForm,
  animalId: string,
): number | null {
  return useWatch({
    control,
    compute: (values) => calculateAnimalTotal(values, protocol.criteria, animalId),
  });
}

export function useScoreProgress({ control, protocol, animalIds }: AssessmentForm): {
  scoredCount: number;
  cellCount: number;
} {
  const unscoredCount = useWatch({
    control,
    compute: (values) => listUnscoredCells(values, protocol.criteria).length,
  });
  const cellCount = animalIds.length * protocol.criteria.length;
  return { scoredCount: cellCount - unscoredCount, cellCount };
}
