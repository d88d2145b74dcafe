import { desc, sql, type SQL } from "drizzle-orm";

import type { Connection } from "@/db/database";
import { listStoredEntries } from "@/db/repositories/stored-entries";
import { entries } from "@/db/schema";
import { isInList } from "@/db/sql-helpers";
import { groupIntoChains, type CorrectionChain } from "@/domain/corrections";
import type { WelfareAssessment } from "@/domain/entries";
import type { WelfareProtocol } from "@/domain/reference";
import { listAnimalResults } from "@/domain/welfare/results";
import { getWorstScore } from "@/domain/welfare/scale";

export interface LatestAssessment {
  animalId: string;
  protocolId: string;
  entryId: string;
  occurredAt: number;
}

export interface PreviousTotal {
  total: number;
  occurredAt: number;
}

export interface WorstScoreFlag extends LatestAssessment {
  criterionIds: string[];
}

interface LatestQuery {
  animalIds: readonly string[];
  protocolIds: readonly string[];
  /** Epoch milliseconds, exclusive. */
  before?: number;
}

/** One index lookup for each animal and protocol, however long the history is. */
function selectLatestAssessments({
  animalIds,
  protocolIds,
  before = Number.MAX_SAFE_INTEGER,
}: LatestQuery): SQL {
  return sql`
    select latest.animal_id, latest.protocol_id, latest.entry_id, latest.occurred_at
    from json_each(${JSON.stringify(animalIds)}) animal
    cross join json_each(${JSON.stringify(protocolIds)}) protocol
    cross join entry_animals latest on latest.rowid = (
      select candidate.rowid from entry_animals candidate
      cross join entries on entries.id = candidate.entry_id
      where candidate.animal_id = animal.value and candidate.protocol_id = protocol.value
        and candidate.occurred_at < ${before} and entries.is_current = 1
      order by candidate.occurred_at desc, candidate.rowid desc limit 1)`;
}

/** The latest current assessment of each animal on each protocol. It reads no scores. */
export async function listLatestAssessments(
  connection: Connection,
  query: LatestQuery,
): Promise<LatestAssessment[]> {
  const rows = await connection.values<[string, string, string, number]>(
    selectLatestAssessments(query),
  );
  return rows.map(([animalId, protocolId, entryId, occurredAt]) => ({
    animalId,
    protocolId,
    entryId,
    occurredAt,
  }));
}

/** By animal id: the total of its latest assessment on `protocol`. */
export async function getPreviousTotals(
  connection: Connection,
  protocol: WelfareProtocol,
  query: Omit<LatestQuery, "protocolIds">,
): Promise<Map<string, PreviousTotal>> {
  const latest = await listLatestAssessments(connection, { ...query, protocolIds: [protocol.id] });
  const entryIdsByAnimalId = new Map(latest.map(({ animalId, entryId }) => [animalId, entryId]));
  const assessments = await listStoredEntries<WelfareAssessment>(connection, {
    where: isInList(entries.id, [...new Set(entryIdsByAnimalId.values())]),
  });
  return new Map(
    assessments.flatMap(({ entry, occurredAt }) =>
      listAnimalResults(entry, protocol)
        .filter(({ animalId }) => entryIdsByAnimalId.get(animalId) === entry.id)
        .map(({ animalId, total }) => [animalId, { total, occurredAt }] as const),
    ),
  );
}

/** The animals whose latest assessment on a protocol holds its worst possible score, newest first. */
export async function listWorstScoreFlags(
  connection: Connection,
  animalIds: readonly string[],
  protocols: readonly WelfareProtocol[],
): Promise<WorstScoreFlag[]> {
  const worstScoresById = Object.fromEntries(
    protocols.map((protocol) => [protocol.id, getWorstScore(protocol)]),
  );
  const rows = await connection.values<[string, string, string, number, string]>(sql`
    with latest as materialized (${selectLatestAssessments({ animalIds, protocolIds: Object.keys(worstScoresById) })}),
    worst as materialized (
      select entries.id as entry_id, score.value ->> 'animalId' as animal_id,
        score.value ->> 'criterionId' as criterion_id
      from entries
      cross join json_each(${JSON.stringify(worstScoresById)}) protocol on protocol.key = entries.subject_id
      cross join json_each(entries.payload, '$.scores') score
      where entries.id in (select entry_id from latest) and score.value ->> 'score' = protocol.value)
    select animal_id, protocol_id, entry_id, occurred_at, json_group_array(criterion_id)
    from worst join latest using (entry_id, animal_id)
    group by entry_id, animal_id
    order by occurred_at desc`);
  return rows.map(([animalId, protocolId, entryId, occurredAt, criterionIds]) => ({
    animalId,
    protocolId,
    entryId,
    occurredAt,
    criterionIds: JSON.parse(criterionIds) as string[],
  }));
}

export interface AssessmentFilter {
  animalIds: readonly string[];
  /** Adds this user's assessments of any other animal. */
  authorId?: string;
}

/** The newest `limit` assessments that include one of `animalIds`, with their corrections. */
export async function listAssessmentChains(
  connection: Connection,
  { animalIds, authorId }: AssessmentFilter,
  limit = -1,
): Promise<CorrectionChain<WelfareAssessment>[]> {
  const rows = await connection
    .select({ chainId: entries.chainId })
    .from(entries)
    .where(
      sql`${entries.id} in (
        select entry_id from entry_animals where ${isInList(sql`animal_id`, animalIds)}
        union select id from entries where kind = 'welfare' and user_id = ${authorId ?? null})`,
    )
    .groupBy(entries.chainId)
    .orderBy(desc(sql`max(${entries.occurredAt})`), desc(sql`min(${entries.rowId})`))
    .limit(limit);
  const versions = await listStoredEntries<WelfareAssessment>(connection, {
    where: isInList(
      entries.chainId,
      rows.map(({ chainId }) => chainId),
    ),
    orderBy: [desc(entries.rowId)],
  });
  return groupIntoChains(versions);
}
