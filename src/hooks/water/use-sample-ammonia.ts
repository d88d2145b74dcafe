import { listReadingsBetween } from "@/db/repositories/readings";
import type { Measurement } from "@/domain/number-input";
import type { Enclosure } from "@/domain/reference";
import { calculateSampleAmmonia, type UnionizedAmmonia } from "@/domain/sample-ammonia";
import { listTestedParameters } from "@/domain/tested-parameters";
import { useDatabaseQuery } from "@/hooks/session/use-database-query";
import { useReference } from "@/hooks/session/use-reference";
import { useCurrentMinute } from "@/hooks/use-clock-value";
import { useSampledAt } from "@/hooks/water/use-sample-time";
import { useWaterSummary } from "@/hooks/water/use-water-summary";
import type { WaterTest } from "@/hooks/water/use-water-test";

const MINUTE_MS = 60_000;

/**
 * The readings of one enclosure in one minute are one sample, because the minute is what the user
 * sees and picks. `unsavedMeasurements` is keyed by parameter id and replaces saved readings.
 */
export function useSampleAmmonia(
  enclosure: Enclosure,
  sampledAt: number,
  unsavedMeasurements: Record<string, Measurement | undefined> = {},
): UnionizedAmmonia | null {
  const reference = useReference();
  const startMs = sampledAt - (sampledAt % MINUTE_MS);
  const { data: savedReadings = [] } = useDatabaseQuery({
    key: ["sample-readings", enclosure.id, startMs],
    topics: ["reading"],
    query: (connection) =>
      listReadingsBetween(connection, enclosure.id, startMs, startMs + MINUTE_MS),
  });
  return calculateSampleAmmonia(listTestedParameters(enclosure, reference), {
    ...Object.fromEntries(savedReadings.map(({ entry }) => [entry.parameterId, entry])),
    ...unsavedMeasurements,
  });
}

/** Null until a value is typed, so that a result never stands beside empty inputs. */
export function useDraftAmmonia(test: WaterTest, enclosure: Enclosure): UnionizedAmmonia | null {
  const currentMinute = useCurrentMinute();
  const sampledAt = useSampledAt(test, enclosure.id) ?? currentMinute;
  const { cells } = useWaterSummary(test, [enclosure]);
  const ammonia = useSampleAmmonia(
    enclosure,
    sampledAt,
    Object.fromEntries(
      cells.map(({ parameter, measurement }) => [parameter.id, measurement ?? undefined]),
    ),
  );
  return cells.length > 0 ? ammonia : null;
}
