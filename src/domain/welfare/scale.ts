import type { WelfareProtocol } from "@/domain/reference";

export type WelfareScale = Pick<
  WelfareProtocol,
  "scaleMin" | "scaleMax" | "scoreDirection" | "scoreLabels"
>;

export type ScoreTrend = "better" | "worse" | "unchanged";

export function listScores({ scaleMin, scaleMax }: WelfareScale): number[] {
  return Array.from({ length: scaleMax - scaleMin + 1 }, (_, index) => scaleMin + index);
}

/** Null when the protocol gives `score` no label. */
export function getScoreLabel(
  { scaleMin, scoreLabels }: WelfareScale,
  score: number,
): string | null {
  return scoreLabels?.[score - scaleMin] || null;
}

export function getWorstScore({ scaleMin, scaleMax, scoreDirection }: WelfareScale): number {
  return scoreDirection === "higherIsBetter" ? scaleMin : scaleMax;
}

/** Negative when `first` is the worse of two scores or totals, so a sort puts the worst first. */
export function compareWorstFirst(scale: WelfareScale, first: number, second: number): number {
  return scale.scoreDirection === "higherIsBetter" ? first - second : second - first;
}

export function getTrend(scale: WelfareScale, total: number, previousTotal: number): ScoreTrend {
  if (total === previousTotal) return "unchanged";
  return compareWorstFirst(scale, total, previousTotal) < 0 ? "worse" : "better";
}
