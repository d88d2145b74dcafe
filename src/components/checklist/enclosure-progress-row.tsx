import type { ReactElement } from "react";

import { ProgressCount } from "@/components/checklist/progress-count";
import { HabitatThumbnail } from "@/components/ui/habitat-thumbnail";
import { Icon } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { ProgressBar } from "@/components/ui/progress-bar";
import {
  useEnclosureStatusText,
  type EnclosureStatus,
} from "@/hooks/checklist/use-enclosure-status-text";

interface EnclosureProgressRowProps extends EnclosureStatus {
  /** When set, the row is one option of a radio group. */
  isSelected?: boolean;
  onPress: () => void;
}

export function EnclosureProgressRow({
  isSelected,
  onPress,
  ...status
}: EnclosureProgressRowProps): ReactElement {
  const { progressText, warningText, accessibleName } = useEnclosureStatusText(status);
  const { enclosure, progress } = status.row;
  const { doneCount, requiredCount, unexpectedCount } = progress;
  const hasRequiredItems = requiredCount > 0;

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
          {status.hasAlert && <Icon name="alert-circle" size={17} color="danger" />}
          {unexpectedCount > 0 && <Icon name="alert" size={17} color="warning" />}
        </>
      }
      subtitle={warningText || (hasRequiredItems ? undefined : progressText)}
      subtitleColor={warningText ? "warning" : "textSecondary"}
      leading={<HabitatThumbnail enclosure={enclosure} />}
      trailing={<ProgressCount progress={progress} />}
      onPress={onPress}
    >
      {hasRequiredItems && <ProgressBar progress={doneCount / requiredCount} />}
    </ListRow>
  );
}
