import type { ViewStyle } from "react-native";
import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { MAX_CONTENT_WIDTH, SCREEN_GUTTER, spacing } from "@/constants/layout";
import { useIsTablet } from "@/hooks/use-is-tablet";

/**
 * The horizontal padding of a screen's content: the gutter, the safe area, and what centers it at
 * MAX_CONTENT_WIDTH unless `isWide`. It is padding so that the margins still scroll.
 */
export function useContentStyle(isWide = false): Pick<ViewStyle, "paddingHorizontal"> {
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const gutter = useIsTablet() ? spacing.xl : SCREEN_GUTTER;
  const centeringMargin = isWide ? 0 : (width - MAX_CONTENT_WIDTH) / 2 + SCREEN_GUTTER;
  return {
    paddingHorizontal: Math.max(gutter + Math.max(insets.left, insets.right), centeringMargin),
  };
}
