import { Roboto_400Regular } from "@expo-google-fonts/roboto/400Regular";
import { Roboto_500Medium } from "@expo-google-fonts/roboto/500Medium";
import { Roboto_600SemiBold } from "@expo-google-fonts/roboto/600SemiBold";
import { Roboto_700Bold } from "@expo-google-fonts/roboto/700Bold";
import { Asset } from "expo-asset";

const FONT_FILES_BY_WEIGHT = {
  400: Roboto_400Regular,
  500: Roboto_500Medium,
  600: Roboto_600SemiBold,
  700: Roboto_700Bold,
};

/** Supplies Android's system font, which react-native-web's default font stack names. */
export function loadSystemFont(): void {
  for (const [weight, file] of Object.entries(FONT_FILES_BY_WEIGHT)) {
    const font = new FontFace("Roboto", `url("${Asset.fromModule(file).uri}")`, { weight });
    document.fonts.add(font);
    void font.load();
  }
}
