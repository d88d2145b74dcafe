import { useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/ui/app-text";
import { HabitatBackdrop } from "@/components/ui/habitat-backdrop";
import { HOLDING_ICON, type ArtworkSubject } from "@/components/ui/habitat-thumbnail";
import { Icon } from "@/components/ui/icon";
import { StatusPill } from "@/components/ui/status-pill";
import { ARTWORK_FOREGROUND_COLOR } from "@/constants/color-tokens";
import { getHabitatArtwork } from "@/constants/habitat-artwork";
import { MAX_CONTENT_WIDTH, radii, SCREEN_GUTTER, spacing } from "@/constants/layout";

interface HabitatHeaderProps {
  enclosure: ArtworkSubject | undefined;
  title: string;
  subtitle?: string;
  /** The minimum height below the status bar. */
  height?: number;
}

const DEFAULT_HEIGHT = 240;
const MAX_GLYPH_SCALE = 1.6;
/** Long titles make the header taller instead of covering the animal. */
const GLYPH_AREA_HEIGHT = 152;

/** For a header of the default height. A taller one scales them. */
const GLYPH_STYLES = [
  { fontSize: 116, right: "14%", top: 24 },
  { fontSize: 46, right: "56%", top: 30, opacity: 0.5 },
  { fontSize: 32, right: "71%", top: 78, opacity: 0.35 },
  { fontSize: 36, right: "4%", top: 132, opacity: 0.35 },
] as const;

/** Full-width artwork that extends under the status bar. Its screen shows no stack header. */
export function HabitatHeader({
  enclosure,
  title,
  subtitle,
  height = DEFAULT_HEIGHT,
}: HabitatHeaderProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const artwork = getHabitatArtwork(enclosure?.habitat);
  const glyphScale = Math.min(Math.max(height / DEFAULT_HEIGHT, 1), MAX_GLYPH_SCALE);
  const safeAreaStyle = {
    paddingTop: insets.top,
    paddingHorizontal: Math.max(insets.left, insets.right),
  };
  return (
    <View style={[styles.header, safeAreaStyle, { backgroundColor: artwork.bottomColor }]}>
      {isFocused && <StatusBar style="light" />}
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <HabitatBackdrop artwork={artwork} />
        <View style={[styles.sun, { top: insets.top - 170 }]} />
      </View>
      <View style={[styles.content, { minHeight: height }]}>
        {GLYPH_STYLES.map((glyphStyle) => (
          <Icon
            key={glyphStyle.fontSize}
            name={artwork.icon}
            style={[
              styles.foreground,
              styles.glyph,
              glyphStyle,
              { fontSize: glyphStyle.fontSize * glyphScale, top: glyphStyle.top * glyphScale },
            ]}
          />
        ))}
        <View style={styles.titles}>
          {enclosure?.type === "holding" && (
            <View style={styles.pill}>
              <StatusPill tone="warning" icon={HOLDING_ICON} label={t("common.holding")} />
            </View>
          )}
          <AppText role="heading" variant="display" style={styles.foreground}>
            {title}
          </AppText>
          {subtitle ? <AppText style={styles.foreground}>{subtitle}</AppText> : null}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { overflow: "hidden" },
  sun: {
    position: "absolute",
    right: -100,
    width: 320,
    height: 290,
    borderRadius: radii.pill,
    backgroundColor: "rgba(255, 255, 255, 0.12)",
  },
  content: {
    alignSelf: "center",
    width: "100%",
    maxWidth: MAX_CONTENT_WIDTH,
    justifyContent: "flex-end",
  },
  foreground: { color: ARTWORK_FOREGROUND_COLOR },
  glyph: { position: "absolute" },
  pill: { paddingBottom: spacing.sm },
  titles: { alignItems: "flex-start", padding: SCREEN_GUTTER, paddingTop: GLYPH_AREA_HEIGHT },
});
