import type { Connection } from "@/db/database";
import { listQueueItems, listRecentlySynced, type QueueItem } from "@/db/repositories/queue";
import type { StoredEntry } from "@/domain/entries";
import { useDatabaseQuery } from "@/hooks/session/use-database-query";
import { useSession } from "@/hooks/session/use-session";
import { useAppServices } from "@/hooks/use-app-services";

const RECENT_PERIOD_MS = 2 * 24 * 3_600_000;
const MAX_RECENT_COUNT = 20;

export type QueueSectionName = "conflict" | "failed" | "pending" | "synced";

/** A synced entry has none of the outbox's fields. */
export type QueueEntry = StoredEntry & Partial<QueueItem>;

export type QueueListItem =
  | { type: "section"; key: string; name: QueueSectionName; count: number }
  | { type: "entry"; key: string; queueEntry: QueueEntry; isFirst: boolean; isLast: boolean }
  | { type: "uploads"; key: string };

export interface SyncQueue {
  status: "pending" | "error" | "success";
  retry(): void;
  listItems: QueueListItem[];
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

function createSection(name: QueueSectionName, queueEntries: QueueEntry[]): QueueListItem[] {
  const members = queueEntries.filter(
    ({ syncState }) =>
      name === (syncState === "local" || syncState === "syncing" ? "pending" : syncState),
  );
  if (members.length === 0) return [];
  return [
    { type: "section", key: name, name, count: members.length },
    ...members.map((queueEntry, index) => ({
      type: "entry" as const,
      key: queueEntry.entry.id,
      queueEntry,
      isFirst: index === 0,
      isLast: index === members.length - 1,
    })),
  ];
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
    listItems: [
      ...createSection("conflict", data),
      ...createSection("failed", data),
      ...createSection("pending", data),
      { type: "uploads", key: "uploads" },
      ...createSection("synced", data),
    ],
    findEntry: (entryId) => data.find(({ entry }) => entry.id === entryId),
  };
}
