import type { WelfareCriterion } from "@/domain/reference";

export const TOTAL_DECIMALS = 1;

/** Fewer digits than a double has, and more than any weight or score. */
const SIGNIFICANT_DIGITS = 12;

/**
 * Σ(score × weight) / Σ(weight), rounded half away from zero to one decimal. Null while a criterion
 * has no score, because a partial mean could be taken for the result.
 */
export function calculateTotal(
  criteria: readonly Pick<WelfareCriterion, "id" | "weight">[],
  getScore: (criterionId: string) => number | undefined,
): number | null {
  let weightedSum = 0;
  let weightSum = 0;
  for (const { id, weight } of criteria) {
    const score = getScore(id);
    if (score === undefined) return null;
    weightedSum += score * weight;
    weightSum += weight;
  }
  // Binary fractions can put an exact x.x5 just below the half; toPrecision removes that error.
  const tenths = Number(((10 * weightedSum) / weightSum).toPrecision(SIGNIFICANT_DIGITS));
  const roundedTenths = Math.round(Math.abs(tenths));
  return roundedTenths === 0 ? 0 : (Math.sign(tenths) * roundedTenths) / 10;
}
