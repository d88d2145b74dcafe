import { useReference } from "@/hooks/session/use-reference";
import { useZoneFormatters } from "@/hooks/use-zone-formatters";
import type { Formatters } from "@/utils/formatters";

/** Formats times in the facility's zone, and times and numbers in the user's language. */
export function useFormatters(): Formatters {
  return useZoneFormatters(useReference().facility.timezone);
}
