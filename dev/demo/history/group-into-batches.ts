import type { Schemas } from "../../api-types";

/** Each user's entries reach the server in one batch per period. */
const SYNC_PERIOD_MS = 4 * 60 * 60 * 1000;

export interface Batch {
  userId: string;
  entries: Schemas["Entry"][];
  receivedAt: Date;
}

/** `entries` is in time order, and so is the result. A batch arrives when its last entry is made. */
export function groupIntoBatches(entries: Schemas["Entry"][]): Batch[] {
  const batches = new Map<string, Batch>();
  for (const entry of entries) {
    const receivedAt = new Date(entry.recordedAt);
    const key = `${entry.userId} ${Math.floor(receivedAt.getTime() / SYNC_PERIOD_MS)}`;
    const earlierEntries = batches.get(key)?.entries ?? [];
    batches.set(key, { userId: entry.userId, entries: [...earlierEntries, entry], receivedAt });
  }
  return [...batches.values()].sort((first, second) => +first.receivedAt - +second.receivedAt);
}
