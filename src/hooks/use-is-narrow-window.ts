import { useWindowDimensions } from "react-native";

import { NARROW_WINDOW_MAX_WIDTH } from "@/constants/layout";

export function useIsNarrowWindow(): boolean {
  return useWindowDimensions().width <= NARROW_WINDOW_MAX_WIDTH;
}
