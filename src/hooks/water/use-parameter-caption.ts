import { useTranslation } from "react-i18next";

import { getFacilityDate } from "@/domain/facility-time";
import type { LatestReading } from "@/domain/readings";
import type { TestedParameter } from "@/domain/tested-parameters";
import { useReference } from "@/hooks/session/use-reference";
import { useFacilityDate } from "@/hooks/use-facility-date";
import { useFormatters } from "@/hooks/use-formatters";
import { capitalize } from "@/utils/formatters";

export interface ParameterCaption {
  /** "7.8–8.4", or why there is no range. */
  rangeText: string;
  /** Its text is "Today 8.70". */
  latest?: { id: string; text: string; isToday: boolean; isOutOfRange: boolean };
}

export function useParameterCaption(
  parameter: TestedParameter,
  latest: LatestReading | undefined,
): ParameterCaption {
  const { t } = useTranslation();
  const { formatDay, formatMeasurement, formatRange } = useFormatters();
  const { timezone } = useReference().facility;
  const today = useFacilityDate();
  return {
    rangeText:
      formatRange(parameter) || t(parameter.isRemoved ? "water.noLongerTested" : "water.noRange"),
    latest: latest && {
      id: latest.id,
      text: `${capitalize(formatDay(latest.occurredAt))}\u00a0${formatMeasurement(latest, parameter.decimals)}`,
      isToday: getFacilityDate(new Date(latest.occurredAt), timezone) === today,
      isOutOfRange: latest.isOutOfRange,
    },
  };
}
