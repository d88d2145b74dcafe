import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useWatch, type Control } from "react-hook-form";

import type { WelfareScore } from "@/domain/entries";
import type { WelfareProtocol } from "@/domain/reference";
import {
  countReplacedScores,
  createScoreRecords,
  fillColumn,
  findInvalidCell,
  getCellKey,
  hasSheetChanged,
  rebaseSheet,
  replaceColumn,
  setCellScore,
  type InvalidCell,
  type ScoreCell,
  type Scores,
  type ScoreSheet,
} from "@/domain/welfare/score-sheet";
import { getDraftKey, type AssessmentTarget } from "@/domain/welfare/subjects";
import { useDraftForm, type DraftForm } from "@/hooks/forms/use-draft-form";
import { useAppServices } from "@/hooks/use-app-services";
import { playWarningHaptic } from "@/utils/haptics";

export interface AssessmentValues extends ScoreSheet {
  /** Lets the list of drafts open this form again. */
  target: AssessmentTarget;
  /** The sheet before the user's edits. */
  base: ScoreSheet;
}

/** The state that the one-animal form and the group grid share. Cells watch their own values. */
export interface AssessmentForm {
  protocol: WelfareProtocol;
  draft: DraftForm<AssessmentValues>;
  control: Control<AssessmentValues>;
  /** Empty until a group's members are chosen. */
  animalIds: string[];
  setAnimalIds: (animalIds: string[]) => void;
  /** A score or a comment differs from the base sheet. */
  hasChanges: boolean;
  setScore: (cell: ScoreCell, score: number) => void;
  setComment: (cell: ScoreCell, comment: string) => void;
  /** How many scores that were set one by one differ from `score`. */
  countExceptions: (criterionId: string, score: number) => number;
  applyToColumn: (criterionId: string, score: number, exceptions: "keep" | "replace") => void;
  /** Reverts the last change of scores. */
  undo: () => void;
  canUndo: boolean;
  /** True after a blocked save, so that unscored cells are highlighted. */
  showsUnscored: boolean;
  /** Returns the first invalid cell, or null when the assessment can be saved. */
  validateScores: () => InvalidCell | null;
  createScores: () => WelfareScore[];
}

const MAX_UNDO_COUNT = 50;

/** `baseSheet` is empty for a new assessment, and the version in force for a correction. */
export function useAssessmentForm(
  protocol: WelfareProtocol,
  target: AssessmentTarget,
  baseSheet: ScoreSheet,
): AssessmentForm {
  const { device } = useAppServices();
  const isChanged = (values: AssessmentValues): boolean =>
    hasSheetChanged(values, values.base, protocol.criteria);
  const draft = useDraftForm<AssessmentValues>({
    draftKey: getDraftKey(target),
    defaultValues: { ...baseSheet, target, base: baseSheet },
    isEmpty: (values) => !isChanged(values),
  });
  const { control, getValues, setValue, setValues } = draft.form;
  const animalIds = useWatch({ control, compute: (values) => values.animalIds });
  const hasChanges = useWatch({ control, compute: isChanged });
  const undoStack = useRef<Scores[]>([]);
  const [canUndo, setCanUndo] = useState(false);
  const [showsUnscored, setShowsUnscored] = useState(false);

  // A correction saves the whole sheet, so one begun before a colleague's would revert theirs.
  const rebaseDraft = useEffectEvent((nextBase: ScoreSheet) => {
    const values = getValues();
    const { base } = values;
    if (!hasSheetChanged(nextBase, base, protocol.criteria)) return;
    const rebaseScores = (scores: Scores): ScoreSheet =>
      rebaseSheet({ ...values, ...scores }, { base, nextBase }, protocol.criteria);
    undoStack.current = undoStack.current
      .map(rebaseScores)
      .map(({ columnScores, cellScores }) => ({ columnScores, cellScores }));
    draft.form.reset({ ...rebaseScores(values), target, base: nextBase });
  });
  useEffect(() => {
    if (draft.status === "ready") rebaseDraft(baseSheet);
  }, [draft.status, baseSheet]);

  function changeScores(scores: Scores): void {
    const { columnScores, cellScores } = getValues();
    undoStack.current = [...undoStack.current, { columnScores, cellScores }].slice(-MAX_UNDO_COUNT);
    setCanUndo(true);
    setValues(scores);
  }

  return {
    protocol,
    draft,
    control,
    animalIds,
    setAnimalIds: (ids) => setValues({ animalIds: ids }),
    hasChanges,
    setScore(cell, score) {
      const values = getValues();
      if (values.cellScores[getCellKey(cell)] !== score)
        changeScores(setCellScore(values, cell, score));
    },
    setComment: (cell, comment) => setValue(`comments.${getCellKey(cell)}`, comment),
    countExceptions: (criterionId, score) => countReplacedScores(getValues(), criterionId, score),
    applyToColumn(criterionId, score, exceptions) {
      const applyScore = exceptions === "keep" ? fillColumn : replaceColumn;
      changeScores(applyScore(getValues(), criterionId, score));
    },
    undo() {
      const previousScores = undoStack.current.pop();
      if (previousScores) setValues(previousScores);
      setCanUndo(undoStack.current.length > 0);
    },
    canUndo,
    showsUnscored,
    validateScores() {
      const invalidCell = findInvalidCell(getValues(), protocol.criteria);
      if (!invalidCell) return null;
      setShowsUnscored(true);
      playWarningHaptic();
      return invalidCell;
    },
    createScores: () =>
      createScoreRecords(getValues(), protocol.criteria, () => device.random.createUuid()),
  };
}
