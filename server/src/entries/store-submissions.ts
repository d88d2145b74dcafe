import type { Transaction } from "sequelize";

import { buildChangeLogWrites, findChanges } from "../changes/change-log.js";
import type { Change } from "../changes/schemas.js";
import type { Database } from "../database/connect.js";
import { executeWrites } from "../database/queries.js";
import type { AuthenticatedUser } from "../middleware/authentication.js";
import { buildEntryInserts } from "./build-entry-inserts.js";
import { getCellKey, loadCells } from "./checklist-cells.js";
import { type Decision, decideEntry } from "./decide-entry.js";
import type { Definitions } from "./definitions.js";
import type { Entry } from "./schemas.js";

/** The entries of one request that match the schema. */
export interface Submission {
  user: AuthenticatedUser;
  entries: Entry[];
  definitions: Definitions;
  receivedAt: string;
  predecessorId: string | undefined;
}

/** Null if the submission's predecessor is not stored. */
export type SubmissionDecisions = Map<Entry, Decision> | null;

/** A transaction that holds the lock of a facility's change log. */
interface LockedChangeLog {
  facilityId: string;
  lastSequence: number;
  transaction: Transaction;
}

function listNamedIds({ entries, predecessorId }: Submission): string[] {
  const ids = entries.flatMap((entry) => [
    entry.id,
    entry.kind === "checklist" ? entry.supersedesId : entry.rootEntryId,
    entry.kind === "note" ? entry.readingId : null,
  ]);
  return ids.filter((id) => id !== null).concat(predecessorId ?? []);
}

/** Decides every entry in order, writes the accepted ones, and returns one element per submission. */
export async function storeSubmissions(
  database: Database,
  { facilityId, lastSequence, transaction }: LockedChangeLog,
  submissions: Submission[],
): Promise<SubmissionDecisions[]> {
  const namedIds = submissions.flatMap(listNamedIds);
  const checklistEntries = submissions
    .flatMap(({ entries }) => entries)
    .filter((entry) => entry.kind === "checklist");
  const changes = await findChanges(database, facilityId, namedIds, transaction);
  const cells = await loadCells(database, facilityId, checklistEntries, transaction);
  const acceptedChanges: Change[] = [];

  function decideSubmission(submission: Submission): SubmissionDecisions {
    const { user, entries, definitions, receivedAt, predecessorId } = submission;
    if (predecessorId && !changes.has(predecessorId)) return null;

    const context = { user, definitions, changes, cells };
    const decisions = new Map<Entry, Decision>();
    for (const entry of entries) {
      const sequence = lastSequence + acceptedChanges.length + 1;
      const decision = decideEntry(entry, context, { sequence, receivedAt });
      decisions.set(entry, decision);
      if (decision.outcome !== "accepted") continue;

      const { change } = decision;
      acceptedChanges.push(change);
      changes.set(change.id, change);
      if (change.kind === "checklist") cells.set(getCellKey(change), change);
    }
    return decisions;
  }

  const decisionsBySubmission = submissions.map(decideSubmission);
  const animals = new Map(submissions.flatMap(({ definitions }) => [...definitions.animals]));
  const writes = [
    ...buildEntryInserts(database, facilityId, acceptedChanges, animals),
    ...buildChangeLogWrites(database, facilityId, acceptedChanges),
  ];
  await executeWrites(database, writes, transaction);
  return decisionsBySubmission;
}
