import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/app-text";
import { HabitatThumbnail } from "@/components/ui/habitat-thumbnail";
import { Icon } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { ProgressBar } from "@/components/ui/progress-bar";
import type { EnclosureProgress } from "@/hooks/checklist/use-checklist-round";
import { useProgressText } from "@/hooks/checklist/use-progress-text";

interface EnclosureProgressRowProps {
  row: EnclosureProgress;
  hasDraft: boolean;
  hasAlert?: boolean;
  /** When set, the row is one option of a radio group. */
  isSelected?: boolean;
  onPress: () => void;
}

export function EnclosureProgressRow({
  row,
  hasDraft,
  hasAlert = false,
  isSelected,
  onPress,
}: EnclosureProgressRowProps): ReactElement {
  const { t } = useTranslation();
  const { enclosure, progress } = row;
  const { doneCount, requiredCount, unexpectedCount } = progress;
  const hasRequiredItems = requiredCount > 0;

  const notices = [
    hasDraft && t("common.notSaved"),
    unexpectedCount > 0 && t("checklist.unexpectedCount", { count: unexpectedCount }),
  ].filter(Boolean);
  const progressText = useProgressText(row);
  const accessibleName = [
    enclosure.name,
    progressText,
    hasAlert && t("home.enclosureHasAlert"),
    ...notices,
  ]
    .filter(Boolean)
    .join(", ");

  return (
    <ListRow
      role={isSelected === undefined ? "button" : "radio"}
      aria-checked={isSelected}
      aria-label={accessibleName}
      title={enclosure.name}
      titleColor={isSelected ? "accent" : "text"}
      titleAccessory={
        <>
          {isSelected && <Icon name="map-marker" size={17} color="accent" />}
          {hasAlert && <Icon name="alert-circle" size={17} color="danger" />}
          {unexpectedCount > 0 && <Icon name="alert" size={17} color="warning" />}
        </>
      }
      subtitle={notices.join(" · ") || (hasRequiredItems ? undefined : progressText)}
      subtitleColor={notices.length > 0 ? "warning" : "textSecondary"}
      leading={<HabitatThumbnail enclosure={enclosure} />}
      trailing={
        hasRequiredItems && (
          <AppText variant="value" color={doneCount === requiredCount ? "success" : "text"}>
            {`${doneCount}/${requiredCount}`}
          </AppText>
        )
      }
      onPress={onPress}
    >
      {hasRequiredItems && <ProgressBar progress={doneCount / requiredCount} />}
    </ListRow>
  );
}
