import { Solway_700Bold } from "@expo-google-fonts/solway/700Bold";
import { Solway_800ExtraBold } from "@expo-google-fonts/solway/800ExtraBold";
import { SpaceMono_700Bold } from "@expo-google-fonts/space-mono/700Bold";
import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { FontSource } from "expo-font";

import { fontFamilies } from "@/constants/text-variants";

/** The argument of `useFonts`. Each import names one file, so that no other font is bundled. */
export const fontSources: Record<string, FontSource> = {
  [fontFamilies.display]: Solway_800ExtraBold,
  [fontFamilies.title]: Solway_700Bold,
  [fontFamilies.value]: SpaceMono_700Bold,
  ...MaterialCommunityIcons.font,
};
