import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { HabitatBackdrop } from "@/components/ui/habitat-backdrop";
import { HOLDING_ICON } from "@/components/ui/habitat-thumbnail";
import { Icon } from "@/components/ui/icon";
import { StatusPill } from "@/components/ui/status-pill";
import { ARTWORK_FOREGROUND_COLOR } from "@/constants/color-tokens";
import { getHabitatArtwork } from "@/constants/habitat-artwork";
import { spacing } from "@/constants/layout";
import type { Enclosure } from "@/domain/reference";
import { useEnclosureSummary } from "@/hooks/enclosures/use-enclosure-summary";

interface EnclosureBannerProps {
  enclosure: Enclosure;
  /** Heads a tablet's detail pane instead of a card. */
  isLarge?: boolean;
}

export const CARD_BANNER_HEIGHT = 100;

/** The habitat's artwork with the enclosure's name. Its parent rounds the corners. */
export function EnclosureBanner({
  enclosure,
  isLarge = false,
}: EnclosureBannerProps): ReactElement {
  const { t } = useTranslation();
  const summary = useEnclosureSummary(enclosure);
  const artwork = getHabitatArtwork(enclosure.habitat);
  const glyphSize = isLarge ? 104 : 60;
  return (
    <View
      style={[
        styles.banner,
        { minHeight: isLarge ? 156 : CARD_BANNER_HEIGHT, backgroundColor: artwork.bottomColor },
      ]}
    >
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <HabitatBackdrop artwork={artwork} />
      </View>
      <View style={styles.text}>
        {enclosure.type === "holding" && (
          <View style={styles.pill}>
            <StatusPill tone="warning" icon={HOLDING_ICON} label={t("common.holding")} />
          </View>
        )}
        <AppText
          role={isLarge ? "heading" : undefined}
          variant={isLarge ? "display" : "title"}
          style={styles.foreground}
        >
          {enclosure.name}
        </AppText>
        <AppText variant={isLarge ? "body" : "caption"} style={styles.foreground}>
          {summary}
        </AppText>
      </View>
      <Icon name={artwork.icon} size={glyphSize} style={[styles.foreground, styles.glyph]} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, alignItems: "flex-start", justifyContent: "flex-end" },
  pill: { paddingBottom: spacing.xs },
  foreground: { color: ARTWORK_FOREGROUND_COLOR },
  glyph: { alignSelf: "center", position: "relative" },
});
