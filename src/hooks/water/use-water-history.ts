import type { UseQueryResult } from "@tanstack/react-query";

import { listReadingVersions, listRecentReadings } from "@/db/repositories/readings";
import { groupIntoChains, type CorrectionChain } from "@/domain/corrections";
import type { WaterReading } from "@/domain/entries";
import type { StoredReading } from "@/domain/readings";
import type { Enclosure } from "@/domain/reference";
import {
  listSeriesIds,
  listTestedParameters,
  type SeriesId,
  type TestedParameter,
} from "@/domain/tested-parameters";
import { useDatabaseQuery } from "@/hooks/session/use-database-query";
import { useReference } from "@/hooks/session/use-reference";

export interface ParameterHistory {
  parameter: TestedParameter;
  /** The last 30 current readings, oldest first. */
  readings: StoredReading[];
}

function hasAlert({ readings }: ParameterHistory): boolean {
  return readings.at(-1)?.entry.outOfRange ?? false;
}

/** The parameters that are out of range come first. Each group keeps the facility's order. */
export function useWaterHistory(enclosure: Enclosure): UseQueryResult<ParameterHistory[]> {
  const reference = useReference();
  const parameters = listTestedParameters(enclosure, reference);
  return useDatabaseQuery({
    key: ["water-history", enclosure.id, parameters],
    topics: ["reading"],
    async query(connection) {
      const readings = await listRecentReadings(connection, listSeriesIds(enclosure, reference));
      const histories = parameters.map((parameter) => ({
        parameter,
        readings: readings.filter(({ entry }) => entry.parameterId === parameter.id).reverse(),
      }));
      return [...histories.filter(hasAlert), ...histories.filter((history) => !hasAlert(history))];
    },
  });
}

/** The readings of a series with their corrections, newest first. Voided ones are included. */
export function useReadingChains(
  seriesId: SeriesId,
): UseQueryResult<CorrectionChain<WaterReading>[]> {
  return useDatabaseQuery({
    key: ["reading-chains", seriesId],
    topics: ["reading"],
    query: async (connection) => groupIntoChains(await listReadingVersions(connection, seriesId)),
  });
}
