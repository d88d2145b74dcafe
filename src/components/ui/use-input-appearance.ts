import { use } from "react";
import { Platform, type TextInputProps } from "react-native";

import { ColorSchemeContext, useColorTokens } from "@/hooks/use-color-tokens";

const HIGHLIGHT_ALPHA = "55";

/** The props that give every text input the same keyboard, cursor and selection. */
export function useInputAppearance(): TextInputProps {
  const { accent, textSecondary } = useColorTokens();
  return {
    keyboardAppearance: use(ColorSchemeContext),
    placeholderTextColor: textSecondary,
    cursorColor: accent,
    selectionHandleColor: accent,
    // iOS lightens this color for the highlight. Android draws it as given, behind the text.
    selectionColor: Platform.OS === "android" ? accent + HIGHLIGHT_ALPHA : accent,
    // In landscape, Android would replace the form with a full-screen editor.
    disableFullscreenUI: true,
  };
}
