import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Chip } from "@/components/ui/chip";
import { useWidthClass } from "@/hooks/use-width-class";
import { useSampleTimeText } from "@/hooks/water/use-sample-time-text";
import type { WaterTest } from "@/hooks/water/use-water-test";

interface SampleTimeChipProps {
  test: WaterTest;
  enclosureId: string;
  onPress: () => void;
}

export function SampleTimeChip({ test, enclosureId, onPress }: SampleTimeChipProps): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useWidthClass() !== "regular";
  const { time, label, isEarlierDay } = useSampleTimeText(test, enclosureId);
  return (
    <Chip
      icon="clock-outline"
      tone={isEarlierDay ? "warning" : undefined}
      label={isNarrow || isEarlierDay ? time : label}
      aria-label={t("water.sampleTime.change", { label })}
      onPress={onPress}
    />
  );
}
