import type { StoredEntry, WelfareAssessment, WelfareScore } from "@/domain/entries";
import type { WelfareProtocol } from "@/domain/reference";
import { compareWorstFirst, getWorstScore } from "@/domain/welfare/scale";
import { getCellKey } from "@/domain/welfare/score-sheet";
import { calculateTotal } from "@/domain/welfare/total";

/** One animal's part of a saved assessment. */
export interface AnimalResult {
  animalId: string;
  total: number;
  scores: WelfareScore[];
  /** The criteria with the worst possible score, which a good total can hide. */
  worstCriterionIds: string[];
}

function createResult(
  protocol: WelfareProtocol,
  animalId: string,
  scores: WelfareScore[],
): AnimalResult | null {
  const total = calculateTotal(
    protocol.criteria,
    (id) => scores.find(({ criterionId }) => criterionId === id)?.score,
  );
  if (total === null) return null;
  const worstScore = getWorstScore(protocol);
  const worstCriterionIds = scores
    .filter(({ score }) => score === worstScore)
    .map(({ criterionId }) => criterionId);
  return { animalId, total, scores, worstCriterionIds };
}

export function findAnimalResult(
  assessment: WelfareAssessment,
  protocol: WelfareProtocol,
  animalId: string,
): AnimalResult | null {
  return createResult(
    protocol,
    animalId,
    assessment.scores.filter((score) => score.animalId === animalId),
  );
}

/** Worst total first. Among equal totals, more worst-possible scores come first. */
export function listAnimalResults(
  assessment: WelfareAssessment,
  protocol: WelfareProtocol,
): AnimalResult[] {
  const scoresByAnimalId = new Map<string, WelfareScore[]>(
    assessment.animalIds.map((id) => [id, []]),
  );
  for (const score of assessment.scores) scoresByAnimalId.get(score.animalId)?.push(score);
  return [...scoresByAnimalId]
    .flatMap(([animalId, scores]) => createResult(protocol, animalId, scores) ?? [])
    .sort(
      (first, second) =>
        compareWorstFirst(protocol, first.total, second.total) ||
        second.worstCriterionIds.length - first.worstCriterionIds.length,
    );
}

/** The animals with a score or a comment that is not the same in all `versions` of an assessment. */
export function getCorrectedAnimalIds([first, ...others]: WelfareAssessment[]): Set<string> {
  const firstScoresByKey = new Map(first?.scores.map((score) => [getCellKey(score), score]));
  const changedScores = others
    .flatMap(({ scores }) => scores)
    .filter((score) => {
      const firstScore = firstScoresByKey.get(getCellKey(score));
      return score.score !== firstScore?.score || score.comment !== firstScore.comment;
    });
  return new Set(changedScores.map(({ animalId }) => animalId));
}

export interface TotalTrend {
  protocol: WelfareProtocol;
  /** Oldest first. */
  points: { entryId: string; occurredAt: number; total: number; hasWorstScore: boolean }[];
}

/** As many as the device keeps for each animal and protocol. */
const TREND_POINT_COUNT = 5;

/** `assessments` are newest first. Voided and rejected ones are left out. */
export function listTotalTrends(
  assessments: StoredEntry<WelfareAssessment>[],
  protocolsById: ReadonlyMap<string, WelfareProtocol>,
  animalId: string,
): TotalTrend[] {
  const trends = new Map<string, TotalTrend>();
  for (const { entry, occurredAt, isCurrent } of assessments) {
    const protocol = protocolsById.get(entry.protocolId);
    const result = protocol && isCurrent && findAnimalResult(entry, protocol, animalId);
    if (!protocol || !result) continue;
    const trend = trends.get(protocol.id) ?? { protocol, points: [] };
    trends.set(protocol.id, trend);
    if (trend.points.length < TREND_POINT_COUNT) {
      trend.points.unshift({
        entryId: entry.id,
        occurredAt,
        total: result.total,
        hasWorstScore: result.worstCriterionIds.length > 0,
      });
    }
  }
  return [...trends.values()];
}
