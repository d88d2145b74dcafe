import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/icon";
import {
  FEATURE_GLYPH_COLOR,
  featureColors,
  toneColorNames,
  type Feature,
  type Tone,
} from "@/constants/color-tokens";
import { featureIcons, type IconName } from "@/constants/icons";
import { radii } from "@/constants/layout";
import { useColorTokens } from "@/hooks/use-color-tokens";

type IconBadgeProps = { size?: number } & (
  { feature: Feature; icon?: IconName } | { tone: Tone; icon: IconName }
);

/** A round icon, in the color of a feature or in the tint of a tone. */
export function IconBadge({ size = 38, ...props }: IconBadgeProps): ReactElement {
  const colors = useColorTokens();
  const { icon, color, backgroundColor } =
    "feature" in props
      ? {
          icon: props.icon ?? featureIcons[props.feature],
          color: FEATURE_GLYPH_COLOR,
          backgroundColor: featureColors[props.feature],
        }
      : {
          icon: props.icon,
          color: colors[toneColorNames[props.tone].foreground],
          backgroundColor: colors[toneColorNames[props.tone].background],
        };
  return (
    <View style={[styles.badge, { width: size, height: size, backgroundColor }]}>
      <Icon name={icon} size={Math.round(size * 0.55)} style={{ color }} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: "center", justifyContent: "center", borderRadius: radii.pill },
});
