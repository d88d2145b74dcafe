import { lockChangeLog } from "../changes/change-log.js";
import type { Database } from "../database/connect.js";
import {
  type Submission,
  type SubmissionDecisions,
  storeSubmissions,
} from "./store-submissions.js";

/** Bounds the size of a group's statements. A larger submission commits alone. */
const MAX_GROUP_ROW_COUNT = 1000;
/** A transaction that has waited this long can be on a dead connection, so nothing else joins it. */
const MAX_GROUP_AGE_MS = 1000;

/** The submissions that share one transaction. */
interface Group {
  submissions: Submission[];
  rowCount: number;
  startTime: number;
  /** Resolves after the commit, with one element per submission. */
  decisions: Promise<SubmissionDecisions[]>;
}

/** Per connection pool and facility id, the newest group that is still waiting for the lock. */
const waitingGroupsByDatabase = new WeakMap<Database, Map<string, Group>>();

function countRows({ entries }: Submission): number {
  return entries.reduce(
    (count, entry) => count + (entry.kind === "welfare" ? entry.scores.length : 1),
    0,
  );
}

function canJoinGroup(group: Group, rowCount: number): boolean {
  return (
    group.rowCount + rowCount <= MAX_GROUP_ROW_COUNT &&
    performance.now() - group.startTime < MAX_GROUP_AGE_MS
  );
}

function startGroup(
  database: Database,
  facilityId: string,
  waitingGroups: Map<string, Group>,
): Group {
  const submissions: Submission[] = [];
  function closeGroup(): void {
    if (waitingGroups.get(facilityId) === group) waitingGroups.delete(facilityId);
  }

  const decisions = database.sequelize
    .transaction(async (transaction) => {
      const lastSequence = await lockChangeLog(database, facilityId, transaction);
      closeGroup();
      return storeSubmissions(database, { facilityId, lastSequence, transaction }, submissions);
    })
    // The transaction can also fail before it has the lock.
    .finally(closeGroup);
  const group = { submissions, rowCount: 0, startTime: performance.now(), decisions };
  waitingGroups.set(facilityId, group);
  return group;
}

/**
 * Stores `submission` and resolves after the commit. If a transaction is already waiting for the
 * facility's lock, the submission joins it. A busy facility then takes the lock and flushes the WAL
 * once for many requests, and its waiting requests do not use up the connection pool.
 */
export async function commitSubmission(
  database: Database,
  submission: Submission,
): Promise<SubmissionDecisions> {
  const waitingGroups = waitingGroupsByDatabase.get(database) ?? new Map<string, Group>();
  waitingGroupsByDatabase.set(database, waitingGroups);

  const { facilityId } = submission.user;
  const rowCount = countRows(submission);
  const waitingGroup = waitingGroups.get(facilityId);
  const group =
    waitingGroup && canJoinGroup(waitingGroup, rowCount)
      ? waitingGroup
      : startGroup(database, facilityId, waitingGroups);
  const index = group.submissions.length;
  group.submissions.push(submission);
  group.rowCount += rowCount;
  return (await group.decisions)[index] as SubmissionDecisions;
}
