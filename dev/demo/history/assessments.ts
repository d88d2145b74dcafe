import type { Schemas } from "../../api-types";
import { findByName } from "../facility-definitions";
import { getStableRandom } from "../stable-values";
import { type HistoryContext, NO_CORRECTION } from "./history-context";

type Animal = Schemas["Animal"];
type Assessment = Schemas["WelfareAssessment"];

const QUARTER_DAY_COUNT = 90;
const QUARTER_COUNT = 4;
/** Five penguins and the five sea lions missed the latest review, so they are due. */
const OVERDUE_IDENTIFIER = /^(PEN-(01[6-9]|020)|SEA-\d+)$/;

/** By `protocol/identifier/criterion`, in the latest assessment on that protocol. */
const EXCEPTIONS: Record<string, [score: number, comment: string]> = {
  "Quarterly review/PEN-007/Physical health": [1, "Swelling on the left foot. Vet informed."],
  "Quarterly review/PEN-011/Nutrition": [2, "Molting, and takes about half its usual fish."],
  "Quarterly review/TAN-G01/Behavior": [3, "One fish stays behind the left rock."],
  "Quick check/PEN-007/Movement": [1, "Still favors the right foot."],
  "Five domains/SEA-003/Physical health": [3, "Eye is clearer since the drops started."],
};

interface AssessmentPlan {
  protocolName: string;
  animals: Animal[];
  daysAgo: number;
  /** 0 for the latest assessment of a series, 1 for the one before it. */
  seriesIndex: number;
}

function getTypicalScore(protocol: Schemas["WelfareProtocol"], random: number): number {
  const step = Math.floor(Math.sqrt(random) * (protocol.scaleMax - protocol.scaleMin) * 0.52);
  return protocol.scoreDirection === "higherIsBetter"
    ? protocol.scaleMax - step
    : protocol.scaleMin + step;
}

function createAssessments(context: HistoryContext, plan: AssessmentPlan): Assessment[] {
  const { protocolName, animals, daysAgo, seriesIndex } = plan;
  const enclosure = context.enclosures.find(({ id }) => id === animals[0]?.enclosureId);
  if (!enclosure) return [];

  const protocol = findByName(context.protocols, protocolName);
  const day = context.getDay(daysAgo);
  // The id has no date, so a later run does not add the assessment again.
  const id = context.createId("assessment", protocolName, enclosure.name, seriesIndex);
  const scores = animals.flatMap((animal) =>
    protocol.criteria.map((criterion) => {
      const key = `${protocolName}/${animal.identifier}/${criterion.label}`;
      const [score, comment] = (seriesIndex === 0 ? EXCEPTIONS[key] : undefined) ?? [
        getTypicalScore(protocol, getStableRandom(key, seriesIndex)),
        null,
      ];
      const scoreId = context.createId(id, key);
      return { id: scoreId, animalId: animal.id, criterionId: criterion.id, score, comment };
    }),
  );
  return [
    {
      kind: "welfare",
      id,
      userId: context.getUserIdOnDuty(enclosure, day),
      recordedAt: day.getInstant(14, 30),
      assessedAt: day.getInstant(14, 30),
      protocolId: protocol.id,
      mode: animals.length === 1 ? "single" : "group",
      animalIds: animals.map((animal) => animal.id),
      scores,
      ...NO_CORRECTION,
    },
  ];
}

function planQuarterlyReviews(context: HistoryContext): AssessmentPlan[] {
  return context.enclosures.flatMap((enclosure, enclosureIndex) =>
    Array.from({ length: QUARTER_COUNT }, (_, seriesIndex) => ({
      protocolName: "Quarterly review",
      animals: context.animals
        .filter(({ enclosureId }) => enclosureId === enclosure.id)
        .filter(({ identifier }) => seriesIndex > 0 || !OVERDUE_IDENTIFIER.test(identifier)),
      daysAgo: 2 + 2 * (enclosureIndex % 12) + seriesIndex * QUARTER_DAY_COUNT,
      seriesIndex,
    })),
  );
}

/** Weekly follow-ups of the two animals that are under treatment. */
function planFollowUps(context: HistoryContext): AssessmentPlan[] {
  const planSeries = (protocolName: string, identifier: string, count: number) =>
    Array.from({ length: count }, (_, seriesIndex) => ({
      protocolName,
      animals: context.animals.filter((animal) => animal.identifier === identifier),
      daysAgo: 1 + 7 * seriesIndex,
      seriesIndex,
    }));
  return [...planSeries("Quick check", "PEN-007", 2), ...planSeries("Five domains", "SEA-003", 4)];
}

export function createAssessmentHistory(context: HistoryContext): Assessment[] {
  return [...planQuarterlyReviews(context), ...planFollowUps(context)].flatMap((plan) =>
    createAssessments(context, plan),
  );
}
