import { useWindowDimensions } from "react-native";

import { TABLET_MIN_SHORTEST_SIDE } from "@/constants/layout";

export function useIsTablet(): boolean {
  const { width, height } = useWindowDimensions();
  return Math.min(width, height) >= TABLET_MIN_SHORTEST_SIDE;
}
