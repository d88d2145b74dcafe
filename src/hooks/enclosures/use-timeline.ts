import { useState } from "react";

import { listTimeline } from "@/db/repositories/timeline";
import { ENTRY_KINDS, type EntryKind, type StoredEntry } from "@/domain/entries";
import { getFacilityDate, type CalendarDate } from "@/domain/facility-time";
import { groupBy } from "@/domain/group-by";
import { useDatabaseQuery } from "@/hooks/session/use-database-query";
import { useReference } from "@/hooks/session/use-reference";

const PAGE_SIZE = 20;

export interface Timeline {
  status: "pending" | "error" | "success";
  retry(): void;
  /** Null shows every kind. */
  kind: EntryKind | null;
  setKind(kind: EntryKind | null): void;
  days: { date: CalendarDate; entries: StoredEntry[] }[];
  hasMore: boolean;
  loadMore(): void;
}

function groupByDate(storedEntries: StoredEntry[], timezone: string): Timeline["days"] {
  const groups = groupBy(storedEntries, ({ occurredAt }) =>
    getFacilityDate(new Date(occurredAt), timezone),
  );
  return [...groups].map(([date, entries]) => ({ date, entries }));
}

export function useTimeline(enclosureId: string): Timeline {
  const { facility, animalsByEnclosureId } = useReference();
  const [{ kind, limit }, setPage] = useState<{ kind: EntryKind | null; limit: number }>({
    kind: null,
    limit: PAGE_SIZE,
  });
  const animalIds = (animalsByEnclosureId.get(enclosureId) ?? []).map(({ id }) => id);
  // The extra row shows whether there is another page.
  const timelineQuery = {
    enclosureId,
    animalIds,
    kinds: kind ? [kind] : ENTRY_KINDS,
    limit: limit + 1,
  };
  const {
    data = [],
    status,
    refetch,
  } = useDatabaseQuery({
    key: ["timeline", timelineQuery],
    topics: [...ENTRY_KINDS],
    keepsPreviousResult: true,
    query: (connection) => listTimeline(connection, timelineQuery),
  });

  return {
    status,
    retry: () => void refetch(),
    kind,
    setKind: (nextKind) => setPage({ kind: nextKind, limit: PAGE_SIZE }),
    days: groupByDate(data.slice(0, limit), facility.timezone),
    hasMore: data.length > limit,
    loadMore: () => setPage({ kind, limit: limit + PAGE_SIZE }),
  };
}
