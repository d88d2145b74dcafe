import { buildChangeLookupSql } from "../changes/change-log.js";
import type { Database } from "../database/connect.js";
import { selectRow } from "../database/queries.js";

const READING_COUNT = 30;
const ASSESSMENT_COUNT = 5;
const NOTE_WINDOW_MS = 30 * 24 * 60 * 60 * 1000;

// Every branch ends in a bounded index range, so the cost does not depend on the age of the
// facility. `root` holds the original of each selected chain; `entry` adds the corrections.
const HISTORY_SQL = `
  WITH enclosure AS (
    SELECT id FROM enclosures WHERE facility_id = $facilityId AND id = ANY ($enclosureIds::uuid[])
  ), root AS (
    SELECT reading.root_id AS id
    FROM enclosure
    JOIN parameters parameter ON parameter.facility_id = $facilityId
    CROSS JOIN LATERAL (
      SELECT coalesce(root_entry_id, id) AS root_id FROM current_water_readings
      WHERE enclosure_id = enclosure.id AND parameter_id = parameter.id AND NOT is_void
      ORDER BY least(sampled_at, received_at) DESC, sequence DESC
      LIMIT ${READING_COUNT}
    ) reading
    UNION
    SELECT assessment.root_id
    FROM enclosure
    JOIN animals animal ON animal.enclosure_id = enclosure.id
    JOIN welfare_protocols protocol ON protocol.facility_id = $facilityId
    CROSS JOIN LATERAL (
      SELECT coalesce(assessment.root_entry_id, assessment.id) AS root_id
      FROM welfare_subjects subject
      JOIN current_welfare_assessments assessment
        ON assessment.id = subject.assessment_id AND assessment.facility_id = subject.facility_id
      WHERE subject.animal_id = animal.id AND subject.protocol_id = protocol.id AND NOT is_void
      ORDER BY subject.effective_at DESC, subject.sequence DESC
      LIMIT ${ASSESSMENT_COUNT}
    ) assessment
    UNION
    SELECT coalesce(note.root_entry_id, note.id)
    FROM enclosure
    JOIN enclosure_notes note ON note.enclosure_id = enclosure.id AND note.received_at >= $since
  ), entry AS (
    SELECT id FROM root
    UNION
    SELECT id FROM ${buildChangeLookupSql("parent_id", "SELECT id FROM root")}
  ), entry_or_media AS (
    SELECT id FROM entry
    UNION
    SELECT id FROM ${buildChangeLookupSql("parent_id", "SELECT id FROM entry")}
  )
  SELECT string_agg(payload, ',' ORDER BY sequence) AS payloads
  FROM ${buildChangeLookupSql("id", "SELECT id FROM entry_or_media")}`;

/** Returns a `History` as JSON text. An id that is not the facility's selects nothing. */
export async function readHistory(
  database: Database,
  facilityId: string,
  enclosureIds: string[],
): Promise<string> {
  const since = new Date(Date.now() - NOTE_WINDOW_MS).toISOString();
  const bind = { facilityId, enclosureIds, since };
  const { payloads } = await database.sequelize.transaction(async (transaction) => {
    // The planner overestimates the cost of the lookups, and compiling takes longer than running.
    await database.sequelize.query("SET LOCAL jit = off", { transaction });
    return selectRow<{ payloads: string | null }>(database, HISTORY_SQL, bind, transaction);
  });
  return `{"changes":[${payloads ?? ""}]}`;
}
