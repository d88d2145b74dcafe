import { z } from "zod";

import type { Database } from "../database/connect.js";
import { ProblemError } from "../errors.js";
import type { AuthenticatedUser } from "../middleware/authentication.js";
import type { Problem } from "../openapi/problem-schema.js";
import { createValidationProblem } from "../validation/parse-input.js";
import { uuidSchema } from "../validation/scalars.js";
import type { EntryResult } from "./batch-schemas.js";
import type { Decision } from "./decide-entry.js";
import { loadDefinitions } from "./definitions.js";
import { commitSubmission } from "./group-commit.js";
import { entrySchema } from "./schemas.js";

const identifiedInputSchema = z.object({ id: uuidSchema });

function createRejectedResult(input: unknown, problem: Problem): EntryResult {
  const id = identifiedInputSchema.safeParse(input).data?.id ?? null;
  return { id, status: problem.status, acknowledgement: null, problem };
}

function createResult(input: unknown, decision: Decision): EntryResult {
  if (decision.outcome === "rejected") return createRejectedResult(input, decision.problem);

  const { change } = decision;
  const { id, sequence, receivedAt } = change;
  const version = change.kind === "checklist" ? change.version : null;
  return { id, status: 201, acknowledgement: { id, sequence, receivedAt, version }, problem: null };
}

/**
 * Validates `inputs` in order and commits the acceptable ones in one transaction. Returns one result
 * per input. The number of queries does not depend on the number of inputs.
 *
 * A device that sends a batch before the previous one is answered names that batch's last entry as
 * `predecessorId`. If the two requests are reordered, the later batch is refused as a whole.
 */
export async function submitEntries(
  database: Database,
  user: AuthenticatedUser,
  inputs: unknown[],
  receivedAt: Date,
  predecessorId?: string,
): Promise<EntryResult[]> {
  const parseResults = inputs.map((input) => entrySchema.safeParse(input));
  const entries = parseResults.flatMap((result) => result.data ?? []);
  // Definitions are never deleted, so they can be read before the lock is taken.
  const definitions = await loadDefinitions(database, user.facilityId, entries);

  const decisions = await commitSubmission(database, {
    user,
    entries,
    definitions,
    receivedAt: receivedAt.toISOString(),
    predecessorId,
  });
  if (!decisions) {
    throw new ProblemError(
      "predecessor_missing",
      `predecessorId (${predecessorId}) is not stored.`,
    );
  }
  return parseResults.map(({ data: entry, error }, index) =>
    error
      ? createRejectedResult(inputs[index], createValidationProblem(error))
      : createResult(entry, decisions.get(entry) as Decision),
  );
}
