import type { UseQueryResult } from "@tanstack/react-query";

import { listRecentNotes, type StoredNote } from "@/db/repositories/notes";
import { RECENT_NOTE_PERIOD_MS } from "@/domain/notes";
import { useDatabaseQuery } from "@/hooks/session/use-database-query";
import { useClockValue } from "@/hooks/use-clock-value";

const HOUR_MS = 3_600_000;

/** The facility's notes of the last week, newest first. */
export function useRecentNotes(): UseQueryResult<StoredNote[]> {
  const sinceMs = useClockValue(
    (nowMs) => Math.ceil((nowMs - RECENT_NOTE_PERIOD_MS) / HOUR_MS) * HOUR_MS,
  );
  return useDatabaseQuery({
    key: ["recent-notes", sinceMs],
    topics: ["note"],
    keepsPreviousResult: true,
    query: (connection) => listRecentNotes(connection, sinceMs),
  });
}
