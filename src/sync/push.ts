import type { ApiClient } from "@/api/api-client";
import { ApiError } from "@/api/api-error";
import { postBatch, postEntry, type PostResult } from "@/api/entry-requests";
import {
  type AcceptedEntry,
  type BatchLimits,
  claimBatch,
  failClaimedEntries,
  hasDueEntry,
  recordResults,
  type RejectedEntry,
} from "@/db/repositories/outbox-delivery";
import type { Entry } from "@/domain/entries";
import { getRetryDelayMs } from "@/sync/backoff";
import type { SyncContext } from "@/sync/sync-context";

/** At 3 bytes per character, `maxJsonLength` stays under the server's 10 MB. */
export const BATCH_LIMITS: BatchLimits = { maxEntryCount: 1000, maxJsonLength: 3_000_000 };

/** Enough that the server has a batch to work on while the device stores results. */
const MAX_BATCHES_IN_FLIGHT = 3;

interface BatchOutcome {
  accepted: AcceptedEntry[];
  rejected: RejectedEntry[];
  /** Why the remaining entries of the batch have no answer. */
  failure: ApiError | null;
  /** The request that named a predecessor was refused as a whole, so its successors' will be too. */
  wasRefused: boolean;
}

interface SentBatch {
  lastEntryId: string | undefined;
  outcome: Promise<BatchOutcome>;
}

function isTemporaryFailure(result: PostResult): result is ApiError {
  return result instanceof ApiError && !result.isRejection;
}

/** Stops at the first temporary failure, so that no entry is sent ahead of its predecessor. */
async function postSingly(api: ApiClient, batch: Entry[]): Promise<PostResult[]> {
  const results: PostResult[] = [];
  for (const entry of batch) {
    const result = await postEntry(api, entry);
    results.push(result);
    if (isTemporaryFailure(result)) break;
  }
  return results;
}

async function postEntries(api: ApiClient, batch: Entry[]): Promise<PostResult[]> {
  if (batch.length === 1) return postSingly(api, batch);
  const response = await postBatch(api, batch);
  if (!(response instanceof ApiError)) return response;
  // One bad entry can cause the rejection of a whole batch, and must not block the others.
  return response.isRejection ? postSingly(api, batch) : [response];
}

function createOutcome(batch: Entry[], results: PostResult[]): BatchOutcome {
  const outcome: BatchOutcome = { accepted: [], rejected: [], failure: null, wasRefused: false };
  for (const [index, entry] of batch.entries()) {
    const result = results[index];
    if (!result) break;
    if (!(result instanceof ApiError)) outcome.accepted.push({ entry, acknowledgement: result });
    else if (result.isRejection) outcome.rejected.push({ entry, error: result });
    else outcome.failure = result;
  }
  return outcome;
}

/**
 * Posts `batch` without waiting for the answer to `previous`. The server refuses it if it would
 * overtake `previous`, and it is then posted again once `previous` is answered.
 */
async function sendBatch(
  api: ApiClient,
  batch: Entry[],
  previous: SentBatch | undefined,
): Promise<BatchOutcome> {
  if (!previous) return createOutcome(batch, await postEntries(api, batch));

  const response = await postBatch(api, batch, previous.lastEntryId);
  if (!(response instanceof ApiError)) return createOutcome(batch, response);
  if (!response.isRejection) return createOutcome(batch, [response]);

  const { failure } = await previous.outcome;
  const results = failure ? [failure] : await postEntries(api, batch);
  return { ...createOutcome(batch, results), wasRefused: true };
}

async function storeOutcome(
  { database, clock, userId }: SyncContext,
  outcome: BatchOutcome,
): Promise<void> {
  const { accepted, rejected, failure } = outcome;
  await database.write(async (transaction) => {
    await recordResults(transaction, accepted, rejected);
    if (!failure) return;
    await failClaimedEntries(transaction, userId, {
      error: failure,
      failedAt: clock.now(),
      getDelayMs: (attemptCount) => getRetryDelayMs(attemptCount, failure.retryAfterMs),
    });
  });
}

/**
 * If any of the user's entries is due, sends all that are not rejected, in order. Resolves with the
 * number of rejections, or rejects with the `ApiError` that interrupted the push.
 *
 * Several batches are in flight at a time, also while results are stored, so that round trips
 * overlap the server's work and the device's. Results are stored in order. After a failure, those
 * of the later batches are dropped.
 */
export async function pushEntries(context: SyncContext): Promise<number> {
  const { database, api, clock, userId } = context;
  if (!(await database.read((connection) => hasDueEntry(connection, userId, clock.now()))))
    return 0;

  const batchesInFlight: SentBatch[] = [];

  async function sendNextBatches(): Promise<void> {
    while (batchesInFlight.length < MAX_BATCHES_IN_FLIGHT) {
      const batch = await database.write((transaction) =>
        claimBatch(transaction, userId, BATCH_LIMITS),
      );
      if (batch.length === 0) return;
      const outcome = sendBatch(api, batch, batchesInFlight.at(-1));
      batchesInFlight.push({ lastEntryId: batch.at(-1)?.id, outcome });
    }
  }

  await sendNextBatches();
  let rejectionCount = 0;
  for (let sent = batchesInFlight.shift(); sent; sent = batchesInFlight.shift()) {
    const outcome = await sent.outcome;
    // A new batch behind a refused one would be refused too, and so on to the end of the queue.
    const isBehindRefusedBatch = outcome.wasRefused && batchesInFlight.length > 0;
    if (!outcome.failure && !isBehindRefusedBatch) await sendNextBatches();
    await storeOutcome(context, outcome);
    if (outcome.failure) throw outcome.failure;
    rejectionCount += outcome.rejected.length;
  }
  return rejectionCount;
}
