import type { ReactElement } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { Skeleton } from "@/components/ui/skeleton";
import type { ColorName } from "@/constants/color-tokens";
import { spacing } from "@/constants/layout";
import { useIsLargeText } from "@/hooks/use-is-large-text";

interface MetricTileProps {
  label: string;
  /** Set for a parameter name, whose case has meaning: pH. */
  isLabelCased?: boolean;
  value: string;
  unit?: string | null;
  caption?: string;
  /** The color of the value and the caption, for a value that needs attention. */
  color?: ColorName;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Takes half of a wrapping row, or all of it with large text. */
export function MetricTile({
  label,
  isLabelCased = false,
  value,
  unit,
  caption,
  color,
  onPress,
  style,
}: MetricTileProps): ReactElement {
  const isLargeText = useIsLargeText();
  const accessibleName = [label, unit ? `${value} ${unit}` : value, caption]
    .filter(Boolean)
    .join(", ");
  return (
    <Card
      accessible
      role={onPress ? "button" : "group"}
      aria-label={accessibleName}
      onPress={onPress}
      style={[styles.tile, isLargeText && styles.fullWidth, style]}
    >
      <AppText variant={isLabelCased ? "labelCased" : "label"} color="textSecondary">
        {label}
      </AppText>
      <AppText variant="valueLarge" color={color}>
        {value}
        {unit ? (
          <AppText variant="value" color={color ?? "textSecondary"}>{` ${unit}`}</AppText>
        ) : null}
      </AppText>
      {caption ? (
        <AppText variant="caption" color={color ?? "textSecondary"}>
          {caption}
        </AppText>
      ) : null}
    </Card>
  );
}

export function MetricTileSkeleton(): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Card style={[styles.tile, styles.skeleton, isLargeText && styles.fullWidth]}>
      <Skeleton width="45%" height={10} />
      <Skeleton width="60%" height={23} />
      <Skeleton width="80%" height={12} />
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexShrink: 1, flexBasis: "40%", gap: spacing.xs, paddingVertical: 14 },
  skeleton: { gap: spacing.md },
  fullWidth: { flexBasis: "100%" },
});
