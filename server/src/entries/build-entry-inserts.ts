import type { Change } from "../changes/schemas.js";
import type { Database } from "../database/connect.js";
import { buildInsert, type WriteStatement } from "../database/queries.js";
import type { Definitions } from "./definitions.js";

/** Builds the INSERTs of accepted entries into the tables of their kinds, one per table. */
export function buildEntryInserts(
  { models }: Database,
  facilityId: string,
  changes: Change[],
  animals: Definitions["animals"],
): WriteStatement[] {
  const rows = changes.map((change) => ({ ...change, facilityId }));
  const answers = rows.filter((row) => row.kind === "checklist");
  const readings = rows.filter((row) => row.kind === "reading");
  const notes = rows.filter((row) => row.kind === "note");
  const assessments = rows.filter((row) => row.kind === "welfare");

  const headers = assessments.map(({ animalIds, scores, ...header }) => header);
  const subjects = assessments.flatMap((assessment) => {
    const { id: assessmentId, protocolId, sequence, assessedAt, receivedAt } = assessment;
    const effectiveAt = assessedAt < receivedAt ? assessedAt : receivedAt;
    return assessment.animalIds.map((animalId) => {
      const enclosureId = animals.get(animalId)?.enclosureId;
      return { assessmentId, facilityId, animalId, enclosureId, protocolId, effectiveAt, sequence };
    });
  });
  const scores = assessments.flatMap((assessment) =>
    assessment.scores.map((score) => ({ ...score, assessmentId: assessment.id, facilityId })),
  );

  return [
    ...buildInsert(models.ChecklistEntry, answers),
    ...buildInsert(models.WaterReading, readings),
    ...buildInsert(models.EnclosureNote, notes),
    ...buildInsert(models.WelfareAssessment, headers),
    ...buildInsert(models.WelfareSubject, subjects),
    ...buildInsert(models.WelfareScore, scores),
  ];
}
