import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { Touchable } from "@/components/ui/touchable";
import { useContentStyle } from "@/components/ui/use-content-style";
import { ARTWORK_FOREGROUND_COLOR } from "@/constants/color-tokens";
import { getHabitatArtwork } from "@/constants/habitat-artwork";
import { LARGE_FONT_SCALE, MIN_TOUCH_TARGET, radii, spacing } from "@/constants/layout";
import type { Enclosure } from "@/domain/reference";
import { useGoBack } from "@/hooks/use-go-back";

/** The scroll offsets over which each part fades in. The title follows the artwork's own. */
const BACKGROUND_FADE_OFFSETS = [16, 80];
const TITLE_FADE_OFFSETS = [100, 140];

interface EnclosureTopBarProps {
  enclosure: Enclosure;
  scrollOffset: SharedValue<number>;
}

/** A fixed back button over the artwork, which becomes a title bar as the artwork scrolls away. */
export function EnclosureTopBar({ enclosure, scrollOffset }: EnclosureTopBarProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const contentStyle = useContentStyle();
  const goBack = useGoBack();
  const backgroundColor = getHabitatArtwork(enclosure.habitat).bottomColor;
  const backgroundStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), BACKGROUND_FADE_OFFSETS, [0, 1], "clamp"),
  }));
  const titleStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), TITLE_FADE_OFFSETS, [0, 1], "clamp"),
  }));

  return (
    <View style={[styles.bar, { paddingTop: insets.top }]}>
      <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor }, backgroundStyle]} />
      <View style={[styles.row, contentStyle]}>
        <Touchable aria-label={t("common.back")} onPress={goBack} style={styles.backButton}>
          <Icon name="chevron-left" size={26} style={styles.foreground} />
        </Touchable>
        <Animated.View aria-hidden style={[styles.title, titleStyle]}>
          <AppText
            variant="title"
            numberOfLines={1}
            maxFontSizeMultiplier={LARGE_FONT_SCALE}
            style={styles.foreground}
          >
            {enclosure.name}
          </AppText>
        </Animated.View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { position: "absolute", top: 0, left: 0, right: 0, zIndex: 1 },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, paddingVertical: 6 },
  backButton: {
    alignItems: "center",
    justifyContent: "center",
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    marginLeft: -spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: "rgba(0, 0, 0, 0.22)",
  },
  title: { flex: 1 },
  foreground: { color: ARTWORK_FOREGROUND_COLOR },
});
