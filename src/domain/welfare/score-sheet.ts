import type { WelfareAssessment, WelfareScore } from "@/domain/entries";
import type { WelfareCriterion } from "@/domain/reference";
import { isTooLong, MAX_COMMENT_LENGTH } from "@/domain/text-limits";
import { calculateTotal } from "@/domain/welfare/total";

// The server's limits.
const MAX_ANIMAL_COUNT = 500;
const MAX_SCORE_COUNT = 25_000;

export interface ScoreCell {
  animalId: string;
  criterionId: string;
}

/**
 * A cell's score is its own if it has one, and otherwise its column's. "Apply to all" therefore
 * stores one number for any group size, and the scores that were set one by one stay known.
 */
export interface Scores {
  /** By criterion id. */
  columnScores: Record<string, number>;
  /** By `getCellKey`. */
  cellScores: Record<string, number>;
}

/** An assessment while it is being scored. */
export interface ScoreSheet extends Scores {
  animalIds: string[];
  /** By `getCellKey`. */
  comments: Record<string, string>;
}

export function getCellKey({ animalId, criterionId }: ScoreCell): string {
  return `${animalId}_${criterionId}`;
}

export function getMaxAnimalCount(criterionCount: number): number {
  return Math.min(MAX_ANIMAL_COUNT, Math.floor(MAX_SCORE_COUNT / criterionCount));
}

export function createEmptySheet(animalIds: string[]): ScoreSheet {
  return { animalIds, columnScores: {}, cellScores: {}, comments: {} };
}

export function createSheetFromAssessment({ animalIds, scores }: WelfareAssessment): ScoreSheet {
  const sheet = createEmptySheet(animalIds);
  for (const score of scores) {
    sheet.cellScores[getCellKey(score)] = score.score;
    if (score.comment) sheet.comments[getCellKey(score)] = score.comment;
  }
  return sheet;
}

export function getCellScore(scores: Scores, cell: ScoreCell): number | undefined {
  return scores.cellScores[getCellKey(cell)] ?? scores.columnScores[cell.criterionId];
}

/** Null for a blank comment. */
export function getCellComment(sheet: ScoreSheet, cell: ScoreCell): string | null {
  return sheet.comments[getCellKey(cell)]?.trim() || null;
}

export function calculateAnimalTotal(
  scores: Scores,
  criteria: readonly WelfareCriterion[],
  animalId: string,
): number | null {
  return calculateTotal(criteria, (criterionId) => getCellScore(scores, { animalId, criterionId }));
}

export function setCellScore(
  { columnScores, cellScores }: Scores,
  cell: ScoreCell,
  score: number,
): Scores {
  return { columnScores, cellScores: { ...cellScores, [getCellKey(cell)]: score } };
}

/** Scores every cell of the column that has no score of its own. */
export function fillColumn(
  { columnScores, cellScores }: Scores,
  criterionId: string,
  score: number,
): Scores {
  return { columnScores: { ...columnScores, [criterionId]: score }, cellScores };
}

/** Scores every cell of the column, including those that were set one by one. */
export function replaceColumn(sheet: ScoreSheet, criterionId: string, score: number): Scores {
  const cellScores = { ...sheet.cellScores };
  for (const animalId of sheet.animalIds) delete cellScores[getCellKey({ animalId, criterionId })];
  return fillColumn({ columnScores: sheet.columnScores, cellScores }, criterionId, score);
}

/** How many scores that were set one by one `replaceColumn` would change. */
export function countReplacedScores(sheet: ScoreSheet, criterionId: string, score: number): number {
  return sheet.animalIds.filter(
    (animalId) => (sheet.cellScores[getCellKey({ animalId, criterionId })] ?? score) !== score,
  ).length;
}

/** In reading order: by animal, then by criterion. */
function listCells(animalIds: string[], criteria: readonly WelfareCriterion[]): ScoreCell[] {
  return animalIds.flatMap((animalId) => criteria.map(({ id }) => ({ animalId, criterionId: id })));
}

export function listUnscoredCells(
  sheet: ScoreSheet,
  criteria: readonly WelfareCriterion[],
): ScoreCell[] {
  const openCriteria = criteria.filter(({ id }) => sheet.columnScores[id] === undefined);
  return listCells(sheet.animalIds, openCriteria).filter(
    (cell) => getCellScore(sheet, cell) === undefined,
  );
}

export interface InvalidCell extends ScoreCell {
  problem: "needsScore" | "needsShorterComment";
}

/** The first unscored cell, or else the first whose comment is too long. */
export function findInvalidCell(
  sheet: ScoreSheet,
  criteria: readonly WelfareCriterion[],
): InvalidCell | null {
  const [unscoredCell] = listUnscoredCells(sheet, criteria);
  if (unscoredCell) return { ...unscoredCell, problem: "needsScore" };
  const commentedCell = listCells(sheet.animalIds, criteria).find((cell) =>
    isTooLong(getCellComment(sheet, cell) ?? "", MAX_COMMENT_LENGTH),
  );
  return commentedCell ? { ...commentedCell, problem: "needsShorterComment" } : null;
}

/** True if any cell differs in score or comment from the same cell of `original`. */
export function hasSheetChanged(
  sheet: ScoreSheet,
  original: ScoreSheet,
  criteria: readonly WelfareCriterion[],
): boolean {
  return sheet.animalIds.some((animalId) =>
    criteria.some(({ id }) => {
      const cell = { animalId, criterionId: id };
      return (
        getCellScore(sheet, cell) !== getCellScore(original, cell) ||
        getCellComment(sheet, cell) !== getCellComment(original, cell)
      );
    }),
  );
}

/** `nextBase`, with each score and comment in which `sheet` differs from `base`. */
export function rebaseSheet(
  sheet: ScoreSheet,
  { base, nextBase }: { base: ScoreSheet; nextBase: ScoreSheet },
  criteria: readonly WelfareCriterion[],
): ScoreSheet {
  const rebased = createEmptySheet(sheet.animalIds);
  for (const cell of listCells(sheet.animalIds, criteria)) {
    const isScoreEdited = getCellScore(sheet, cell) !== getCellScore(base, cell);
    const isCommentEdited = getCellComment(sheet, cell) !== getCellComment(base, cell);
    const score = getCellScore(isScoreEdited ? sheet : nextBase, cell);
    const comment = getCellComment(isCommentEdited ? sheet : nextBase, cell);
    if (score !== undefined) rebased.cellScores[getCellKey(cell)] = score;
    if (comment !== null) rebased.comments[getCellKey(cell)] = comment;
  }
  return rebased;
}

export function createScoreRecords(
  sheet: ScoreSheet,
  criteria: readonly WelfareCriterion[],
  createId: () => string,
): WelfareScore[] {
  return listCells(sheet.animalIds, criteria).map((cell) => {
    const score = getCellScore(sheet, cell);
    if (score === undefined)
      throw new Error(`animalId ${cell.animalId} has no score for criterionId ${cell.criterionId}`);
    return { id: createId(), ...cell, score, comment: getCellComment(sheet, cell) };
  });
}
