import type { ReactElement } from "react";
import { StyleSheet, Text, View } from "react-native";

import { FEATURE_GLYPH_COLOR, featureColors } from "@/constants/color-tokens";
import { radii } from "@/constants/layout";
import { fontFamilies } from "@/constants/text-variants";

interface AvatarProps {
  name: string;
  size?: number;
}

const BACKGROUND_COLORS = Object.values(featureColors);

function getInitials(name: string): string {
  const initials = name
    .trim()
    .split(/\s+/)
    .map((word) => Array.from(word)[0] ?? "");
  return [initials[0], initials.slice(1).pop()].join("").toUpperCase();
}

/** The same name gets the same color on every device. */
function getBackgroundColor(name: string): string | undefined {
  const hash = Array.from(name).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return BACKGROUND_COLORS[hash % BACKGROUND_COLORS.length];
}

export function Avatar({ name, size = 44 }: AvatarProps): ReactElement {
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: getBackgroundColor(name) },
      ]}
    >
      <Text
        allowFontScaling={false}
        style={[styles.initials, { fontSize: Math.round(size * 0.36) }]}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: "center", justifyContent: "center", borderRadius: radii.pill },
  initials: { fontFamily: fontFamilies.title, color: FEATURE_GLYPH_COLOR },
});
