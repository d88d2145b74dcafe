import { useRouter, type Href } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { IconBadge } from "@/components/ui/icon-badge";
import type { ColorName, Feature } from "@/constants/color-tokens";
import { radii, spacing } from "@/constants/layout";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import { useWidthClass } from "@/hooks/use-width-class";

export interface HomeTileLayout {
  /** All tiles share one row, each with a larger icon above its text. */
  isSingleRow: boolean;
}

interface HomeTileProps extends HomeTileLayout {
  feature: Feature;
  title: string;
  /** Undefined while it loads, or if its read failed. */
  caption: string | undefined;
  captionColor?: ColorName;
  href: Href;
}

const LARGE_ICON_SIZE = 48;

export function HomeTile({
  feature,
  title,
  caption,
  captionColor = "textSecondary",
  href,
  isSingleRow,
}: HomeTileProps): ReactElement {
  const router = useRouter();
  const isLargeText = useIsLargeText();
  // In a narrow window, two tiles share a row only with their icons above their text.
  const isStacked = (useWidthClass() === "narrow" || isSingleRow) && !isLargeText;
  const isLarge = isSingleRow && !isLargeText;
  return (
    <Card
      aria-label={caption ? `${title}, ${caption}` : title}
      onPress={() => router.navigate(href)}
      style={[
        styles.tile,
        isStacked && styles.stacked,
        isLarge && styles.large,
        isLargeText && styles.fullWidth,
      ]}
    >
      <IconBadge feature={feature} size={isLarge ? LARGE_ICON_SIZE : undefined} />
      <View style={!isStacked && styles.text}>
        <AppText variant={isLarge ? "titleSmall" : "bodyStrong"}>{title}</AppText>
        {caption ? (
          <AppText variant="caption" color={captionColor}>
            {caption}
          </AppText>
        ) : null}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  // Two tiles share a row where each gets at least the minimum width.
  tile: {
    flexGrow: 1,
    flexBasis: "40%",
    minWidth: 156,
    minHeight: 72,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    padding: spacing.md,
    paddingRight: spacing.sm,
    borderRadius: radii.tile,
  },
  stacked: { flexDirection: "column", alignItems: "flex-start", gap: spacing.sm, minWidth: 0 },
  large: { flexBasis: 0, gap: spacing.md, padding: spacing.lg },
  fullWidth: { flexBasis: "100%" },
  text: { flex: 1 },
});
