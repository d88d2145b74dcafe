import { useWindowDimensions } from "react-native";

import { useKeyboardHeight } from "@/hooks/use-keyboard-height";

/** Below this height above the keyboard, a header and a footer would cover the focused input. */
const MIN_HEIGHT_FOR_FOOTER = 280;

/** True while the keyboard is open on a phone in landscape. */
export function useIsFooterHidden(): boolean {
  const keyboardHeight = useKeyboardHeight();
  const { width, height } = useWindowDimensions();
  return keyboardHeight > 0 && width > height && height - keyboardHeight < MIN_HEIGHT_FOR_FOOTER;
}
