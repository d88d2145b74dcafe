import { useMemo } from "react";
import { useWatch } from "react-hook-form";

import { listReadingsBetween } from "@/db/repositories/readings";
import type { Measurement } from "@/domain/number-input";
import type { Enclosure } from "@/domain/reference";
import { calculateSampleAmmonia, type UnionizedAmmonia } from "@/domain/sample-ammonia";
import { listTestedParameters } from "@/domain/tested-parameters";
import { getSampledAt } from "@/domain/water-test";
import { useDatabaseQuery } from "@/hooks/session/use-database-query";
import { useReference } from "@/hooks/session/use-reference";
import { useCurrentMinute } from "@/hooks/use-clock-value";
import { useLatestReadings } from "@/hooks/water/use-latest-readings";
import { useWaterSummary } from "@/hooks/water/use-water-summary";
import type { WaterTest } from "@/hooks/water/use-water-test";

const MINUTE_MS = 60_000;
const MAX_SAMPLE_AGE_MS = 24 * 60 * MINUTE_MS;

/** The enclosure's sample time in the draft. Null means now. */
export function useSampledAt(test: WaterTest, enclosureId: string): number | null {
  return useWatch({
    control: test.draft.form.control,
    name: `samples.${enclosureId}`,
    compute: getSampledAt,
  });
}

/** The time of the enclosure's last saved sample, if it is recent enough to add readings to. */
export function useLastSampleTime(enclosure: Enclosure): number | null {
  const enclosures = useMemo(() => [enclosure], [enclosure]);
  const lastSampledAt = useLatestReadings(enclosures).getLastSampledAt(enclosure);
  const oldestUsableMs = useCurrentMinute() - MAX_SAMPLE_AGE_MS;
  return lastSampledAt !== null && lastSampledAt > oldestUsableMs ? lastSampledAt : null;
}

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
