import type { TextStyle } from "react-native";

/** PostScript names, by which iOS finds the fonts that are embedded in the app. */
export const fontFamilies = {
  display: "Solway-ExtraBold",
  title: "Solway-Bold",
  value: "SpaceMono-Bold",
} as const;

// A variant with a fontFamily sets no fontWeight: Android would fall back to the system font.
export const textVariants = {
  display: { fontFamily: fontFamilies.display, fontSize: 34, lineHeight: 41 },
  title: { fontFamily: fontFamilies.title, fontSize: 21, lineHeight: 26 },
  titleSmall: { fontFamily: fontFamilies.title, fontSize: 17, lineHeight: 22 },
  heading: { fontSize: 16, lineHeight: 21, fontWeight: "600" },
  body: { fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontSize: 15, lineHeight: 21, fontWeight: "600" },
  caption: { fontSize: 13, lineHeight: 18 },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: "600" },
  label: {
    fontSize: 11,
    lineHeight: 16,
    fontWeight: "600",
    letterSpacing: 1.2,
    textTransform: "uppercase",
  },
  /** For parameter names and units, whose case has meaning: pH, dKH. */
  labelCased: { fontSize: 12, lineHeight: 16, fontWeight: "600", letterSpacing: 0.4 },
  valueSmall: { fontFamily: fontFamilies.value, fontSize: 11, lineHeight: 16 },
  value: { fontFamily: fontFamilies.value, fontSize: 15, lineHeight: 21 },
  valueLarge: { fontFamily: fontFamilies.value, fontSize: 20, lineHeight: 27 },
  valueDisplay: { fontFamily: fontFamilies.value, fontSize: 26, lineHeight: 34 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;

const LARGE_VARIANT_MIN_FONT_SIZE = 20;

/** Text that is already large scales less, so that it still fits a small phone. */
export function getMaxFontScale(variant: TextVariant): number {
  return textVariants[variant].fontSize >= LARGE_VARIANT_MIN_FONT_SIZE ? 1.4 : 2;
}
