import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Chip } from "@/components/ui/chip";
import { useSampleTimeText } from "@/hooks/water/use-sample-time-text";
import type { WaterTest } from "@/hooks/water/use-water-test";

interface SampleTimeChipProps {
  test: WaterTest;
  enclosureId: string;
  /** Omits the word "Sampled", to leave the header's title room on a narrow phone. */
  isShort: boolean;
  onPress: () => void;
}

export function SampleTimeChip({
  test,
  enclosureId,
  isShort,
  onPress,
}: SampleTimeChipProps): ReactElement {
  const { t } = useTranslation();
  const { time, label, isEarlierDay } = useSampleTimeText(test, enclosureId);
  return (
    <Chip
      icon="clock-outline"
      tone={isEarlierDay ? "warning" : undefined}
      label={isShort || isEarlierDay ? time : label}
      aria-label={t("water.sampleTime.change", { label })}
      onPress={onPress}
    />
  );
}
