import { useWindowDimensions } from "react-native";

const MAX_NARROW_WIDTH = 375;

/** True on the smallest phones, where long labels give way to short ones. */
export function useIsNarrow(): boolean {
  return useWindowDimensions().width <= MAX_NARROW_WIDTH;
}
