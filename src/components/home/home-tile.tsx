import { useRouter, type Href } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { IconBadge } from "@/components/ui/icon-badge";
import type { Feature } from "@/constants/color-tokens";
import { radii, spacing } from "@/constants/layout";
import { useIsLargeText } from "@/hooks/use-is-large-text";

interface HomeTileProps {
  feature: Feature;
  title: string;
  /** Undefined while it loads. */
  caption: string | undefined;
  href: Href;
}

export function HomeTile({ feature, title, caption, href }: HomeTileProps): ReactElement {
  const router = useRouter();
  const isLargeText = useIsLargeText();
  return (
    <Card
      aria-label={caption ? `${title}, ${caption}` : title}
      onPress={() => router.push(href)}
      style={[styles.tile, isLargeText && styles.fullWidth]}
    >
      <IconBadge feature={feature} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {caption ?? " "}
        </AppText>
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
  fullWidth: { flexBasis: "100%" },
  text: { flex: 1 },
});
