import { useMemo } from "react";

import { getLatestReadings } from "@/db/repositories/readings";
import type { LatestReading } from "@/domain/readings";
import type { Enclosure } from "@/domain/reference";
import {
  createDueCheck,
  getSeriesKey,
  listSeriesIds,
  type DueCheck,
  type TestedParameter,
} from "@/domain/tested-parameters";
import { useDatabaseQuery } from "@/hooks/session/use-database-query";
import { useReference } from "@/hooks/session/use-reference";
import { useFacilityDate } from "@/hooks/use-facility-date";

export interface LatestReadings {
  status: "pending" | "error" | "success";
  retry: () => void;
  getLatest: (enclosureId: string, parameterId: string) => LatestReading | undefined;
  /** The time of the enclosure's latest reading of any parameter. */
  getLastSampledAt: (enclosure: Enclosure) => number | null;
  /** False while loading. */
  isDue: (enclosureId: string, parameter: TestedParameter) => boolean;
}

export function useDueCheck(): DueCheck {
  const today = useFacilityDate();
  const { timezone } = useReference().facility;
  return useMemo(() => createDueCheck(today, timezone), [today, timezone]);
}

/** The latest current reading of each parameter that `enclosures` test. */
export function useLatestReadings(enclosures: Enclosure[]): LatestReadings {
  const reference = useReference();
  const checkDue = useDueCheck();
  const seriesIds = useMemo(
    () => enclosures.flatMap((enclosure) => listSeriesIds(enclosure, reference)),
    [enclosures, reference],
  );
  // A query key is hashed on every render, and a string hashes faster than thousands of objects.
  const seriesKey = useMemo(() => seriesIds.map(getSeriesKey).join(), [seriesIds]);
  const { data, status, refetch } = useDatabaseQuery({
    key: ["latest-readings", seriesKey],
    topics: ["reading"],
    query: (connection) => getLatestReadings(connection, seriesIds),
  });

  return useMemo(() => {
    const getLatest = (enclosureId: string, parameterId: string) =>
      data?.[getSeriesKey({ enclosureId, parameterId })];
    return {
      status,
      retry: () => void refetch(),
      getLatest,
      getLastSampledAt(enclosure) {
        const times = reference.parameters.flatMap(
          ({ id }) => getLatest(enclosure.id, id)?.occurredAt ?? [],
        );
        return times.length > 0 ? Math.max(...times) : null;
      },
      isDue: (enclosureId, { id, intervalDays }) =>
        data !== undefined && checkDue(intervalDays, getLatest(enclosureId, id)?.occurredAt),
    };
  }, [data, status, refetch, checkDue, reference]);
}

export function useEnclosureReadings(enclosure: Enclosure): LatestReadings {
  return useLatestReadings(useMemo(() => [enclosure], [enclosure]));
}
