import type { WelfareCriterion, WelfareProtocol } from "../../models/welfare-protocol.js";
import type { Problem } from "../../openapi/problem-schema.js";
import type { Definitions } from "../definitions.js";
import type { WelfareAssessment } from "../schemas.js";
import { rejectField, rejectReference } from "./problems.js";

function checkAnimals(
  { animalIds, mode }: WelfareAssessment,
  { animals }: Definitions,
): Problem | null {
  const unknownId = animalIds.find((animalId) => !animals.has(animalId));
  if (unknownId) return rejectReference("animalIds", unknownId);
  if (new Set(animalIds).size < animalIds.length) {
    return rejectField("animalIds", "must not repeat an animal");
  }
  if (mode === "single" && animalIds.length > 1) {
    return rejectField(
      "animalIds",
      `must have 1 element in single mode, but has ${animalIds.length}`,
    );
  }
  return null;
}

function checkScores(
  { animalIds, scores }: WelfareAssessment,
  { scaleMin, scaleMax }: WelfareProtocol,
  criteria: WelfareCriterion[],
): Problem | null {
  const expectedCount = animalIds.length * criteria.length;
  if (scores.length !== expectedCount) {
    return rejectField(
      "scores",
      `must have one score per animal and criterion (${expectedCount}), but has ${scores.length}`,
    );
  }

  const unscoredPairs = new Set(
    animalIds.flatMap((animalId) => criteria.map((criterion) => `${animalId} ${criterion.id}`)),
  );
  for (const [index, { animalId, criterionId, score }] of scores.entries()) {
    if (!unscoredPairs.delete(`${animalId} ${criterionId}`)) {
      return rejectField(
        `scores.${index}`,
        `animal ${animalId} and criterion ${criterionId} are repeated or not in this assessment`,
      );
    }
    if (score < scaleMin || score > scaleMax) {
      return rejectField(
        `scores.${index}.score`,
        `${score} must be from ${scaleMin} to ${scaleMax}`,
      );
    }
  }
  return null;
}

/** An animal that has moved or was archived since the assessment is still a valid subject. */
export function checkAssessment(
  assessment: WelfareAssessment,
  definitions: Definitions,
): Problem | null {
  const protocol = definitions.protocols.get(assessment.protocolId);
  if (!protocol) return rejectReference("protocolId", assessment.protocolId);

  const criteria = definitions.criteriaByProtocolId.get(protocol.id) ?? [];
  return checkAnimals(assessment, definitions) ?? checkScores(assessment, protocol, criteria);
}
