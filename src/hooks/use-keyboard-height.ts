import { useKeyboardState } from "react-native-keyboard-controller";

/** Measured from the bottom of the screen. Zero while the keyboard is hidden. */
export function useKeyboardHeight(): number {
  return useKeyboardState((state) => (state.isVisible ? state.height : 0));
}
