import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { toneColorNames, type Tone } from "@/constants/color-tokens";
import type { IconName } from "@/constants/icons";
import { radii, spacing } from "@/constants/layout";
import { useColorTokens } from "@/hooks/use-color-tokens";

export interface StatusPillProps {
  label: string;
  /** Without a tone the pill is outlined. */
  tone?: Tone;
  icon?: IconName;
}

export function StatusPill({ label, tone, icon }: StatusPillProps): ReactElement {
  const colors = useColorTokens();
  const foreground = tone ? toneColorNames[tone].foreground : "text";
  const backgroundColor = colors[tone ? toneColorNames[tone].background : "card"];
  return (
    <View
      style={[
        styles.pill,
        { backgroundColor, borderColor: tone ? backgroundColor : colors.border },
      ]}
    >
      {icon && <Icon name={icon} size={16} color={foreground} />}
      <AppText variant="captionStrong" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    minHeight: 30,
    maxWidth: "100%",
    paddingHorizontal: 11,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
