import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { HabitatThumbnail } from "@/components/ui/habitat-thumbnail";
import { Icon } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { StatusPill } from "@/components/ui/status-pill";
import type { Enclosure } from "@/domain/reference";
import { useColorTokens } from "@/hooks/use-color-tokens";
import { useFormatters } from "@/hooks/use-formatters";
import type { ExhibitStatus } from "@/hooks/water/use-exhibit-picker";

interface ExhibitPickerRowProps {
  enclosure: Enclosure;
  status: ExhibitStatus;
  /** Set beside a detail pane, where the row is a choice and not a link. */
  isSelected?: boolean;
  onPress: () => void;
}

const MAX_LISTED_DUE_COUNT = 2;

export function ExhibitPickerRow({
  enclosure,
  status,
  isSelected,
  onPress,
}: ExhibitPickerRowProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColorTokens();
  const { formatTimestamp } = useFormatters();
  const { dueParameterNames, lastSampledAt, hasAlert, hasDraft } = status;
  const isChoice = isSelected !== undefined;

  function getSubtitle(): string {
    if (dueParameterNames.length > MAX_LISTED_DUE_COUNT) {
      return t("water.picker.dueCount", { count: dueParameterNames.length });
    }
    if (dueParameterNames.length > 0)
      return t("water.picker.dueNames", { names: dueParameterNames.join(", ") });
    if (lastSampledAt === null) return t("water.history.noReadings");
    return t("water.picker.tested", { time: formatTimestamp(lastSampledAt) });
  }

  const subtitle = getSubtitle();
  const labelParts = [
    enclosure.name,
    enclosure.type === "holding" && t("common.holding"),
    hasAlert && t("water.picker.hasAlert"),
    subtitle,
    hasDraft && t("common.notSaved"),
  ];
  return (
    <View style={isSelected && { backgroundColor: colors.accentTint }}>
      <ListRow
        role={isChoice ? "radio" : "button"}
        aria-checked={isSelected}
        aria-label={labelParts.filter(Boolean).join(", ")}
        title={enclosure.name}
        titleAccessory={hasAlert && <Icon name="alert-circle" size={18} color="danger" />}
        subtitle={subtitle}
        subtitleColor={dueParameterNames.length > 0 ? "warning" : "textSecondary"}
        leading={<HabitatThumbnail enclosure={enclosure} />}
        trailing={
          hasDraft && !isChoice && <StatusPill tone="warning" label={t("common.notSaved")} />
        }
        hasChevron={!isChoice}
        onPress={onPress}
      />
    </View>
  );
}
