import type { Database } from "../database/connect.js";
import { selectRow } from "../database/queries.js";
import { DAY_MS } from "../durations.js";
import { ProblemError } from "../errors.js";
import { MAX_PAGE_BYTES } from "../limits.js";
import type { ChangesQuery } from "./schemas.js";

const START_CURSOR = "0";
const INITIAL_WINDOW_MS = 7 * DAY_MS;

// After a restore, a resent entry can get its old sequence again, but not its old receipt time.
const CURSOR_SQL = `sequence || ':' || id || ':' || (extract(epoch FROM received_at) * 1000)::bigint`;

// One statement, so that the counter, the cursor's row and the page come from one snapshot.
const PAGE_SQL = `
  WITH candidate AS (
    SELECT sequence,
      sum(octet_length(payload)) OVER (ORDER BY sequence) - octet_length(payload) AS byte_offset
    FROM changes
    WHERE facility_id = $facilityId AND sequence BETWEEN $firstSequence AND $lastSequence
  ), page AS (
    SELECT max(sequence) AS end_sequence FROM candidate WHERE byte_offset < ${MAX_PAGE_BYTES}
  )
  SELECT
    array_to_string(ARRAY(
      SELECT payload FROM changes
      WHERE facility_id = $facilityId AND sequence BETWEEN $firstSequence AND $lastSequence
        AND sequence <= end_sequence
      ORDER BY sequence
    ), ',') AS payloads,
    coalesce(end_sequence < last_sequence, false) AS "hasMore",
    (SELECT ${CURSOR_SQL} FROM changes
     WHERE facility_id = $facilityId AND sequence = $cursorSequence) AS "startCursor",
    (SELECT ${CURSOR_SQL} FROM changes
     WHERE facility_id = $facilityId AND sequence = end_sequence) AS "endCursor"
  FROM page, change_counters WHERE facility_id = $facilityId`;

// MATERIALIZED stops the planner from computing min() by walking the sequence index from row 1.
const WINDOW_START_SQL = `
  WITH recent AS MATERIALIZED (
    SELECT sequence FROM changes WHERE facility_id = $facilityId AND received_at >= $since
  )
  SELECT coalesce((SELECT min(sequence) - 1 FROM recent), last_sequence) AS sequence
  FROM change_counters WHERE facility_id = $facilityId`;

interface PageRow {
  payloads: string;
  hasMore: boolean;
  startCursor: string | null;
  endCursor: string | null;
}

/** Returns the sequence that precedes the first change of the last 7 days. */
async function findWindowStart(database: Database, facilityId: string): Promise<number> {
  const since = new Date(Date.now() - INITIAL_WINDOW_MS).toISOString();
  const { sequence } = await selectRow<{ sequence: string }>(database, WINDOW_START_SQL, {
    facilityId,
    since,
  });
  return Number(sequence);
}

/** Returns a `ChangePage` as JSON text. */
export async function readChangePage(
  database: Database,
  facilityId: string,
  { cursor, limit, skip }: ChangesQuery,
): Promise<string> {
  const cursorSequence =
    cursor === undefined ? await findWindowStart(database, facilityId) : parseInt(cursor, 10);
  const page = await selectRow<PageRow>(database, PAGE_SQL, {
    facilityId,
    cursorSequence,
    firstSequence: cursorSequence + skip + 1,
    lastSequence: cursorSequence + skip + limit,
  });

  const startCursor = page.startCursor ?? START_CURSOR;
  if (cursor !== undefined && cursor !== startCursor) {
    throw new ProblemError("cursor_unknown", `cursor (${cursor}) matches no change.`);
  }
  const nextCursor = page.endCursor ?? startCursor;
  return `{"changes":[${page.payloads}],"cursor":"${nextCursor}","hasMore":${page.hasMore}}`;
}
