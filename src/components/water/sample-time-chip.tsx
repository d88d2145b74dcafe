import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Chip } from "@/components/ui/chip";
import type { Enclosure } from "@/domain/reference";
import { useWidthClass } from "@/hooks/use-width-class";
import { useSampleTimeText } from "@/hooks/water/use-sample-time-text";
import type { WaterTest } from "@/hooks/water/use-water-test";

interface SampleTimeChipProps {
  test: WaterTest;
  enclosure: Enclosure;
  onPress: () => void;
}

/** A longer name needs the room of the full label in the header. */
const MAX_SHORT_NAME_LENGTH = 15;

export function SampleTimeChip({ test, enclosure, onPress }: SampleTimeChipProps): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useWidthClass() !== "regular";
  const { time, label, isEarlierDay } = useSampleTimeText(test, enclosure.id);
  const isCompact = isNarrow || isEarlierDay || enclosure.name.length > MAX_SHORT_NAME_LENGTH;
  return (
    <Chip
      icon="clock-outline"
      tone={isEarlierDay ? "warning" : undefined}
      label={isCompact ? time : label}
      aria-label={t("water.sampleTime.change", { label })}
      onPress={onPress}
    />
  );
}
