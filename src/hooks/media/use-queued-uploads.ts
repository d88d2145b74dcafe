import { listQueuedUploads, type QueuedUpload } from "@/db/repositories/uploads";
import { useDatabaseQuery } from "@/hooks/session/use-database-query";
import { useSession } from "@/hooks/session/use-session";

/** The active user's unfinished uploads, failed ones first. */
export function useQueuedUploads(): QueuedUpload[] {
  const { userId } = useSession();
  const { data = [] } = useDatabaseQuery({
    key: ["attachments", "queue"],
    topics: ["attachments", "outbox"],
    query: (connection) => listQueuedUploads(connection, userId),
  });
  return data;
}
