import type { Transaction } from "sequelize";

import type { Change } from "../changes/schemas.js";
import type { Database } from "../database/connect.js";
import { insertRows } from "../database/queries.js";
import type { Definitions } from "./definitions.js";

/** Writes accepted entries to the tables of their kinds, with one statement per table. */
export async function insertEntries(
  database: Database,
  facilityId: string,
  changes: Change[],
  animals: Definitions["animals"],
  transaction: Transaction,
): Promise<void> {
  const { models } = database;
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

  await insertRows(database, models.ChecklistEntry, answers, transaction);
  await insertRows(database, models.WaterReading, readings, transaction);
  await insertRows(database, models.EnclosureNote, notes, transaction);
  await insertRows(database, models.WelfareAssessment, headers, transaction);
  await insertRows(database, models.WelfareSubject, subjects, transaction);
  await insertRows(database, models.WelfareScore, scores, transaction);
}
