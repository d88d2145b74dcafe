import { type ConfigPlugin, withPlugins } from "expo/config-plugins";

import { fontFamilies } from "../src/constants/text-variants";

const FONT_DIRECTORY = "./node_modules/@expo-google-fonts";

export const FONTS = {
  display: { path: `${FONT_DIRECTORY}/solway/800ExtraBold/Solway_800ExtraBold.ttf`, weight: 800 },
  title: { path: `${FONT_DIRECTORY}/solway/700Bold/Solway_700Bold.ttf`, weight: 700 },
  value: { path: `${FONT_DIRECTORY}/space-mono/700Bold/SpaceMono_700Bold.ttf`, weight: 700 },
} as const;

/** iOS finds an embedded font by its PostScript name, so Android registers it under that name too. */
const withFonts: ConfigPlugin = (config) => {
  const androidFonts = Object.entries(FONTS).map(([role, definition]) => ({
    fontFamily: fontFamilies[role as keyof typeof FONTS],
    fontDefinitions: [definition],
  }));
  const iosFonts = Object.values(FONTS).map(({ path }) => path);
  return withPlugins(config, [
    ["expo-font", { android: { fonts: androidFonts }, ios: { fonts: iosFonts } }],
  ]);
};

export default withFonts;
