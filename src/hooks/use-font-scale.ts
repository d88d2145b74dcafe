import { useWindowDimensions } from "react-native";

/** The factor for a fixed size that must grow with its text: the system's, from 1 to `maxScale`. */
export function useFontScale(maxScale: number): number {
  return Math.min(Math.max(useWindowDimensions().fontScale, 1), maxScale);
}
