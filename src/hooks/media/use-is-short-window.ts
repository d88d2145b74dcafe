import { useWindowDimensions } from "react-native";

const MAX_SHORT_WINDOW_HEIGHT = 480;

/** True on a phone in landscape. */
export function useIsShortWindow(): boolean {
  const { width, height } = useWindowDimensions();
  return width > height && height <= MAX_SHORT_WINDOW_HEIGHT;
}
