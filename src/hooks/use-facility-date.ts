import { getFacilityDate, type CalendarDate } from "@/domain/facility-time";
import { useReference } from "@/hooks/session/use-reference";
import { useClockValue } from "@/hooks/use-clock-value";

/** Today in the facility's zone. It rolls over at the facility's midnight. */
export function useFacilityDate(): CalendarDate {
  const { timezone } = useReference().facility;
  return useClockValue((nowMs) => getFacilityDate(new Date(nowMs), timezone));
}
