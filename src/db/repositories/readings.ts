import { and, desc, eq, inArray, type SQL, sql } from "drizzle-orm";

import type { Connection } from "@/db/database";
import {
  isCurrentOutOfRangeReading,
  isCurrentReading,
  listStoredEntries,
} from "@/db/repositories/stored-entries";
import { entries } from "@/db/schema";
import { isInList } from "@/db/sql-helpers";
import type { WaterReading } from "@/domain/entries";
import type { Qualifier } from "@/domain/number-input";
import { HISTORY_READING_COUNT, type LatestReading, type StoredReading } from "@/domain/readings";
import { getSeriesKey, type SeriesId } from "@/domain/tested-parameters";

// Every query seeks into an index once per series, so its cost does not grow with the history.

/** The server's order breaks a tie, so that all devices agree on the latest reading. */
const NEWEST_FIRST = sql`occurred_at desc, sequence desc nulls first, row_id desc`;

/** `seriesQuery` must yield the columns `series_enclosure_id` and `series_parameter_id`. */
function isAmongNewest(seriesQuery: SQL, readingCount: number): SQL {
  return sql`${entries.rowId} in (
    select newest.row_id from (${seriesQuery}) cross join entries newest
    where newest.row_id in (
      select row_id from entries
      where ${isCurrentReading}
        and enclosure_id = series_enclosure_id and subject_id = series_parameter_id
      order by ${NEWEST_FIRST} limit ${readingCount}))`;
}

function selectSeries(seriesIds: SeriesId[]): SQL {
  const pairs = seriesIds.map(({ enclosureId, parameterId }) => [enclosureId, parameterId]);
  return sql`select value ->> 0 as series_enclosure_id, value ->> 1 as series_parameter_id
    from json_each(${JSON.stringify(pairs)})`;
}

/** Keyed by `getSeriesKey`. A series without readings has no key. */
export async function getLatestReadings(
  connection: Connection,
  seriesIds: SeriesId[],
): Promise<Record<string, LatestReading>> {
  const rows = await connection
    .select({
      id: entries.id,
      enclosureId: sql<string>`${entries.enclosureId}`,
      parameterId: sql<string>`${entries.subjectId}`,
      value: sql<number>`${entries.payload} ->> 'value'`,
      qualifier: sql<Qualifier | null>`${entries.payload} ->> 'qualifier'`,
      isOutOfRange: entries.isOutOfRange,
      occurredAt: entries.occurredAt,
    })
    .from(entries)
    .where(isAmongNewest(selectSeries(seriesIds), 1));
  return Object.fromEntries(rows.map((row) => [getSeriesKey(row), row]));
}

/** The last 30 current readings of each series, newest first. */
export function listRecentReadings(
  connection: Connection,
  seriesIds: SeriesId[],
): Promise<StoredReading[]> {
  return listStoredEntries<WaterReading>(connection, {
    where: isAmongNewest(selectSeries(seriesIds), HISTORY_READING_COUNT),
    orderBy: [NEWEST_FIRST],
  });
}

/** Every version, also a replaced, void or rejected one, of the series' last 30 chains. */
export function listReadingVersions(
  connection: Connection,
  { enclosureId, parameterId }: SeriesId,
): Promise<StoredReading[]> {
  const chainIds = connection
    .selectDistinct({ chainId: entries.chainId })
    .from(entries)
    .where(
      and(
        eq(entries.enclosureId, enclosureId),
        eq(entries.subjectId, parameterId),
        // The unary plus keeps the planner on the enclosure index instead of the kind index.
        sql`+${entries.kind} = 'reading'`,
        sql`${entries.occurredAt} >= coalesce((
          select occurred_at from entries
          where ${isCurrentReading} and enclosure_id = ${enclosureId} and subject_id = ${parameterId}
          order by occurred_at desc limit 1 offset ${HISTORY_READING_COUNT - 1}), 0)`,
      ),
    );
  return listStoredEntries<WaterReading>(connection, {
    where: inArray(entries.chainId, chainIds),
    orderBy: [desc(entries.occurredAt), desc(entries.rowId)],
  });
}

export interface AlertReading {
  reading: StoredReading;
  /** The sample time of the first reading in the unbroken run that is out of range. */
  openedAt: number;
}

/** The series whose latest current reading is out of range, newest first. */
export async function listAlertReadings(connection: Connection): Promise<AlertReading[]> {
  const everOutOfRange = sql`
    select distinct enclosure_id as series_enclosure_id, subject_id as series_parameter_id
    from entries where ${isCurrentOutOfRangeReading}`;
  const isAlert = and(isAmongNewest(everOutOfRange, 1), sql`+${entries.isOutOfRange}`);
  const isSameSeries = sql`kind = 'reading' and is_current = 1
    and enclosure_id = entries.enclosure_id and subject_id = entries.subject_id`;

  const readings = await listStoredEntries<WaterReading>(connection, {
    where: isAlert,
    orderBy: [NEWEST_FIRST],
  });
  const readingIds = readings.map(({ entry }) => entry.id);
  const runStarts = await connection.values<[string, number]>(sql`
    select id, (
      select min(occurred_at) from entries flagged
      where ${isSameSeries} and is_out_of_range = 1 and occurred_at >= coalesce((
        select max(occurred_at) from entries passed
        where ${isSameSeries} and is_out_of_range = 0), 0))
    from entries where ${isInList(entries.id, readingIds)}`);
  const openedAtById = new Map(runStarts);
  return readings.map((reading) => ({
    reading,
    openedAt: openedAtById.get(reading.entry.id) ?? reading.occurredAt,
  }));
}

/** The current readings of an enclosure from `startMs` up to `endMs`, oldest first. */
export function listReadingsBetween(
  connection: Connection,
  enclosureId: string,
  startMs: number,
  endMs: number,
): Promise<StoredReading[]> {
  return listStoredEntries<WaterReading>(connection, {
    where: sql`${isCurrentReading} and ${entries.enclosureId} = ${enclosureId}
      and ${entries.occurredAt} >= ${startMs} and ${entries.occurredAt} < ${endMs}`,
    orderBy: [sql`occurred_at, sequence nulls last, row_id`],
  });
}
