import { useWatch } from "react-hook-form";

import type { Enclosure } from "@/domain/reference";
import { getSampledAt } from "@/domain/water-test";
import { useCurrentMinute } from "@/hooks/use-clock-value";
import { useEnclosureReadings } from "@/hooks/water/use-latest-readings";
import type { WaterTest } from "@/hooks/water/use-water-test";

const MAX_SAMPLE_AGE_MS = 24 * 3_600_000;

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
  const lastSampledAt = useEnclosureReadings(enclosure).getLastSampledAt(enclosure);
  const oldestUsableMs = useCurrentMinute() - MAX_SAMPLE_AGE_MS;
  return lastSampledAt !== null && lastSampledAt > oldestUsableMs ? lastSampledAt : null;
}
