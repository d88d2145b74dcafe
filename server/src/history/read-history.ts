import { buildChangeLookupSql } from "../changes/change-log.js";
import type { Database } from "../database/connect.js";
import { selectRow } from "../database/queries.js";
import { DAY_MS } from "../durations.js";
import { MAX_PAGE_BYTES } from "../limits.js";
import type { HistoryQuery } from "./schemas.js";

const READING_COUNT = 30;
const ASSESSMENT_COUNT = 5;
const NOTE_WINDOW_MS = 30 * DAY_MS;

// Every branch ends in a bounded index range, so the cost does not depend on the age of the
// facility. `root` holds the original of each selected chain; `entry` adds the corrections.
//
// New entries can change the selection between two pages. Pages therefore go chain by chain, and
// the cursor's chain stays selected, so that no original is sent without its corrections.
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
    UNION
    SELECT $cursorRootId::uuid
  ), entry AS (
    SELECT id, id AS root_id FROM root
    UNION
    SELECT id, parent_id FROM ${buildChangeLookupSql("parent_id", "SELECT id FROM root")}
  ), entry_or_media AS (
    SELECT id, root_id FROM entry
    UNION
    SELECT id, root_id FROM ${buildChangeLookupSql("parent_id", "SELECT id, root_id FROM entry")}
  ), candidate AS (
    SELECT root_id, sequence, payload,
      sum(octet_length(payload)) OVER (ORDER BY root_id, sequence) - octet_length(payload)
        AS byte_offset
    FROM ${buildChangeLookupSql("id", "SELECT id, root_id FROM entry_or_media")}
    WHERE $cursorRootId::uuid IS NULL OR (root_id, sequence) >= ($cursorRootId, $cursorSequence)
  )
  SELECT
    (SELECT string_agg(payload, ',' ORDER BY sequence) FROM candidate
     WHERE byte_offset < ${MAX_PAGE_BYTES}) AS payloads,
    (SELECT root_id || ':' || sequence FROM candidate
     WHERE byte_offset >= ${MAX_PAGE_BYTES} ORDER BY byte_offset LIMIT 1) AS "nextCursor"`;

interface PageRow {
  payloads: string | null;
  nextCursor: string | null;
}

/** Returns a `History` page as JSON text. An id that is not the facility's selects nothing. */
export async function readHistory(
  database: Database,
  facilityId: string,
  { enclosureIds, cursor }: HistoryQuery,
): Promise<string> {
  const since = new Date(Date.now() - NOTE_WINDOW_MS).toISOString();
  const [cursorRootId = null, cursorSequence = null] = cursor?.split(":") ?? [];
  const bind = { facilityId, enclosureIds, since, cursorRootId, cursorSequence };
  const { payloads, nextCursor } = await database.sequelize.transaction(async (transaction) => {
    // The planner overestimates the cost of the lookups, and compiling takes longer than running.
    await database.sequelize.query("SET LOCAL jit = off", { transaction });
    return selectRow<PageRow>(database, HISTORY_SQL, bind, transaction);
  });
  return `{"changes":[${payloads ?? ""}],"nextCursor":${JSON.stringify(nextCursor)}}`;
}
