import { z } from "zod";

import { appendChanges, findChanges, lockChangeLog } from "../changes/change-log.js";
import type { Change } from "../changes/schemas.js";
import type { Database } from "../database/connect.js";
import { ProblemError } from "../errors.js";
import type { AuthenticatedUser } from "../middleware/authentication.js";
import type { Problem } from "../openapi/problem-schema.js";
import { createValidationProblem } from "../validation/parse-input.js";
import { uuidSchema } from "../validation/scalars.js";
import type { EntryResult } from "./batch-schemas.js";
import { getCellKey, loadCells } from "./checklist-cells.js";
import { decideEntry, type DecisionContext } from "./decide-entry.js";
import { loadDefinitions } from "./definitions.js";
import { insertEntries } from "./insert-entries.js";
import { type Entry, entrySchema } from "./schemas.js";

const identifiedInputSchema = z.object({ id: uuidSchema });

function createAcceptedResult(change: Change): EntryResult {
  const { id, sequence, receivedAt } = change;
  const version = change.kind === "checklist" ? change.version : null;
  return { id, status: 201, acknowledgement: { id, sequence, receivedAt, version }, problem: null };
}

function createRejectedResult(input: unknown, problem: Problem): EntryResult {
  const id = identifiedInputSchema.safeParse(input).data?.id ?? null;
  return { id, status: problem.status, acknowledgement: null, problem };
}

function listNamedIds(entry: Entry): string[] {
  const ids = [
    entry.id,
    entry.kind === "checklist" ? entry.supersedesId : entry.rootEntryId,
    entry.kind === "note" ? entry.readingId : null,
  ];
  return ids.filter((id) => id !== null);
}

/**
 * Validates `inputs` in order and commits the acceptable ones in one transaction. Returns one result
 * per input. The number of queries does not depend on the number of inputs.
 *
 * A device that sends a batch before the previous one is answered names that batch's last entry as
 * `predecessorId`. If the two requests change places, the later batch is refused as a whole.
 */
export async function submitEntries(
  database: Database,
  user: AuthenticatedUser,
  inputs: unknown[],
  receivedAt: Date,
  predecessorId?: string,
): Promise<EntryResult[]> {
  const { facilityId } = user;
  const parseResults = inputs.map((input) => entrySchema.safeParse(input));
  const entries = parseResults.flatMap((result) => result.data ?? []);
  const checklistEntries = entries.filter((entry) => entry.kind === "checklist");
  const namedIds = entries.flatMap(listNamedIds).concat(predecessorId ?? []);
  // Definitions are never deleted, so they can be read before the lock is taken.
  const definitions = await loadDefinitions(database, facilityId, entries);

  return database.sequelize.transaction(async (transaction) => {
    const lastSequence = await lockChangeLog(database, facilityId, transaction);
    const context: DecisionContext = {
      user,
      definitions,
      changes: await findChanges(database, facilityId, namedIds, transaction),
      cells: await loadCells(database, facilityId, checklistEntries, transaction),
    };
    if (predecessorId && !context.changes.has(predecessorId)) {
      throw new ProblemError(
        "predecessor_missing",
        `predecessorId (${predecessorId}) is not stored.`,
      );
    }
    const receipt = { sequence: lastSequence + 1, receivedAt: receivedAt.toISOString() };
    const acceptedChanges: Change[] = [];

    const results = parseResults.map(({ data: entry, error }, index) => {
      if (error) return createRejectedResult(inputs[index], createValidationProblem(error));

      const decision = decideEntry(entry, context, receipt);
      if (decision.outcome === "rejected") return createRejectedResult(entry, decision.problem);

      const { change } = decision;
      if (decision.outcome === "accepted") {
        acceptedChanges.push(change);
        receipt.sequence += 1;
        context.changes.set(change.id, change);
        if (change.kind === "checklist") context.cells.set(getCellKey(change), change);
      }
      return createAcceptedResult(change);
    });

    await insertEntries(database, facilityId, acceptedChanges, definitions, transaction);
    await appendChanges(database, facilityId, acceptedChanges, transaction);
    return results;
  });
}
