import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { GridRowHeader } from "@/components/ui/grid/grid-headers";
import { HabitatThumbnail } from "@/components/ui/habitat-thumbnail";
import { Icon } from "@/components/ui/icon";
import type { Enclosure } from "@/domain/reference";
import { useSampleTimeText } from "@/hooks/water/use-sample-time-text";
import type { WaterTest } from "@/hooks/water/use-water-test";

interface WaterGridRowHeaderProps {
  test: WaterTest;
  enclosure: Enclosure;
  onPress: () => void;
}

/** Names the exhibit, and opens its sample time. */
export function WaterGridRowHeader({
  test,
  enclosure,
  onPress,
}: WaterGridRowHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { time, label, isEarlierDay, isSet } = useSampleTimeText(test, enclosure.id);
  return (
    <GridRowHeader
      title={enclosure.name}
      subtitle={isSet ? (isEarlierDay ? time : label) : undefined}
      subtitleColor={isEarlierDay ? "warning" : "textSecondary"}
      leading={<HabitatThumbnail enclosure={enclosure} size={36} />}
      trailing={<Icon name="clock-outline" size={16} color="textSecondary" />}
      aria-label={`${enclosure.name}, ${t("water.sampleTime.change", { label })}`}
      onPress={onPress}
    />
  );
}
