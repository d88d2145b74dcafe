import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { StatusPill, type StatusPillProps } from "@/components/ui/status-pill";
import { Touchable } from "@/components/ui/touchable";
import { MIN_TOUCH_TARGET, spacing } from "@/constants/layout";

interface ChipProps extends StatusPillProps {
  onPress: () => void;
  /** When set, the chip is a filter and has the checkbox role. */
  isSelected?: boolean;
  isDisabled?: boolean;
  "aria-label"?: string;
}

/** A pressable pill inside a full-size touch target. */
export function Chip({
  label,
  tone,
  icon,
  onPress,
  isSelected,
  isDisabled = false,
  "aria-label": accessibleName = label,
}: ChipProps): ReactElement {
  return (
    <Touchable
      role={isSelected === undefined ? "button" : "checkbox"}
      aria-label={accessibleName}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.target, isDisabled && styles.disabled]}
    >
      <StatusPill
        label={label}
        tone={isSelected ? "accent" : tone}
        icon={isSelected ? "check" : icon}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    justifyContent: "center",
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    maxWidth: "100%",
    // Separates wrapped rows of chips where large text makes a pill as tall as its target.
    paddingVertical: spacing.xs,
  },
  disabled: { opacity: 0.5 },
});
