import { useRouter, type Href } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { IconBadge } from "@/components/ui/icon-badge";
import type { Feature } from "@/constants/color-tokens";
import { radii, spacing } from "@/constants/layout";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import { useIsNarrowWindow } from "@/hooks/use-is-narrow-window";

interface HomeTileProps {
  feature: Feature;
  title: string;
  /** Undefined while it loads, or if its read failed. */
  caption: string | undefined;
  href: Href;
}

export function HomeTile({ feature, title, caption, href }: HomeTileProps): ReactElement {
  const router = useRouter();
  const isLargeText = useIsLargeText();
  // In a narrow window, two tiles share a row only with their icons above their text.
  const isStacked = useIsNarrowWindow() && !isLargeText;
  return (
    <Card
      aria-label={caption ? `${title}, ${caption}` : title}
      onPress={() => router.navigate(href)}
      style={[styles.tile, isStacked && styles.stacked, isLargeText && styles.fullWidth]}
    >
      <IconBadge feature={feature} />
      <View style={!isStacked && styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        {caption ? (
          <AppText variant="caption" color="textSecondary">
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
  fullWidth: { flexBasis: "100%" },
  text: { flex: 1 },
});
