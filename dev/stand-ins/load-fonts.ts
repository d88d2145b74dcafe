import { Roboto_400Regular } from "@expo-google-fonts/roboto/400Regular";
import { Roboto_500Medium } from "@expo-google-fonts/roboto/500Medium";
import { Roboto_600SemiBold } from "@expo-google-fonts/roboto/600SemiBold";
import { Roboto_700Bold } from "@expo-google-fonts/roboto/700Bold";
import { Solway_700Bold } from "@expo-google-fonts/solway/700Bold";
import { Solway_800ExtraBold } from "@expo-google-fonts/solway/800ExtraBold";
import { SpaceMono_700Bold } from "@expo-google-fonts/space-mono/700Bold";
import { Asset } from "expo-asset";

import { fontFamilies } from "@/constants/text-variants";

const FONT_FACES = [
  { family: "Roboto", weight: "400", file: Roboto_400Regular },
  { family: "Roboto", weight: "500", file: Roboto_500Medium },
  { family: "Roboto", weight: "600", file: Roboto_600SemiBold },
  { family: "Roboto", weight: "700", file: Roboto_700Bold },
  { family: fontFamilies.display, weight: "800", file: Solway_800ExtraBold },
  { family: fontFamilies.title, weight: "700", file: Solway_700Bold },
  { family: fontFamilies.value, weight: "700", file: SpaceMono_700Bold },
];

/** Supplies Android's system font, and the fonts that a native build embeds. */
export function loadFonts(): void {
  for (const { family, weight, file } of FONT_FACES) {
    const font = new FontFace(family, `url("${Asset.fromModule(file).uri}")`, { weight });
    document.fonts.add(font);
    void font.load();
  }
}
