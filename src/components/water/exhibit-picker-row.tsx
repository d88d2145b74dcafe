import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { HabitatThumbnail } from "@/components/ui/habitat-thumbnail";
import { Icon } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { StatusPill } from "@/components/ui/status-pill";
import type { Enclosure } from "@/domain/reference";
import { useColorTokens } from "@/hooks/use-color-tokens";
import { useExhibitStatus } from "@/hooks/water/use-exhibit-status";

interface ExhibitPickerRowProps {
  enclosure: Enclosure;
  hasAlert: boolean;
  hasDraft: boolean;
  /** Set beside a detail pane, where the row is a choice and not a link. */
  isSelected?: boolean;
  onPress: () => void;
}

/** Keeps the height of a row whose status is loading. */
const BLANK_SUBTITLE = "\u00a0";

export function ExhibitPickerRow({
  enclosure,
  hasAlert,
  hasDraft,
  isSelected,
  onPress,
}: ExhibitPickerRowProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColorTokens();
  const status = useExhibitStatus(enclosure);
  const isChoice = isSelected !== undefined;
  const labelParts = [
    enclosure.name,
    enclosure.type === "holding" && t("common.holding"),
    hasAlert && t("water.picker.hasAlert"),
    status?.text,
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
        subtitle={status?.text ?? BLANK_SUBTITLE}
        subtitleColor={status?.isDue ? "warning" : "textSecondary"}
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
