import { useTranslation } from "react-i18next";

import { useSampledAt } from "@/hooks/water/use-sample-time";
import type { WaterTest } from "@/hooks/water/use-water-test";
import { capitalize } from "@/utils/formatters";

export interface SampleTimeText {
  /** "Now", "9:40" or "Yesterday 9:40" */
  time: string;
  /** "Sampled 9:40" */
  label: string;
  isSet: boolean;
  isEarlierDay: boolean;
}

export function useSampleTimeText(test: WaterTest, enclosureId: string): SampleTimeText {
  const { t } = useTranslation();
  const { formatTime, formatTimestamp } = test.formatters;
  const sampledAt = useSampledAt(test, enclosureId);
  if (sampledAt === null) {
    return {
      time: t("water.sampleTime.now"),
      label: t("water.sampledNow"),
      isSet: false,
      isEarlierDay: false,
    };
  }
  const time = formatTimestamp(sampledAt);
  return {
    time: capitalize(time),
    label: t("water.sampled", { time }),
    isSet: true,
    isEarlierDay: time !== formatTime(sampledAt),
  };
}
