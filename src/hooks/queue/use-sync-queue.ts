import type { Connection } from "@/db/database";
import { listQueueItems, listRecentlySynced, type QueueItem } from "@/db/repositories/queue";
import type { StoredEntry } from "@/domain/entries";
import { useDatabaseQuery } from "@/hooks/session/use-database-query";
import { useSession } from "@/hooks/session/use-session";
import { useAppServices } from "@/hooks/use-app-services";

const RECENT_PERIOD_MS = 2 * 24 * 3_600_000;
const MAX_RECENT_COUNT = 20;

const SECTION_NAMES = ["conflict", "failed", "pending", "synced"] as const;

type QueueSectionName = (typeof SECTION_NAMES)[number];

/** A synced entry has none of the outbox's fields. */
export type QueueEntry = StoredEntry & Partial<QueueItem>;

export interface SyncQueue {
  status: "pending" | "error" | "success";
  retry(): void;
  sections: { name: QueueSectionName; entries: QueueEntry[] }[];
  findEntry(entryId: string | null): QueueEntry | undefined;
}

async function readQueue(
  connection: Connection,
  userId: string,
  nowMs: number,
): Promise<QueueEntry[]> {
  const unsynced = await listQueueItems(connection, userId);
  const synced = await listRecentlySynced(connection, userId, {
    since: nowMs - RECENT_PERIOD_MS,
    limit: MAX_RECENT_COUNT,
  });
  return [...unsynced, ...synced];
}

function getSectionName({ syncState }: QueueEntry): QueueSectionName {
  return syncState === "local" || syncState === "syncing" ? "pending" : syncState;
}

/** The active user's entries only, also on a shared device. */
export function useSyncQueue(): SyncQueue {
  const { userId } = useSession();
  const { clock } = useAppServices();
  const {
    data = [],
    status,
    refetch,
  } = useDatabaseQuery({
    key: ["sync-queue"],
    topics: ["outbox"],
    query: (connection) => readQueue(connection, userId, clock.now()),
  });
  return {
    status,
    retry: () => void refetch(),
    sections: SECTION_NAMES.map((name) => ({
      name,
      entries: data.filter((queueEntry) => getSectionName(queueEntry) === name),
    })),
    findEntry: (entryId) => data.find(({ entry }) => entry.id === entryId),
  };
}
