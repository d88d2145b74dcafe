import { useWindowDimensions } from "react-native";

/** "narrow" stacks what is usually side by side, and "compact" already needs the short labels. */
export type WidthClass = "narrow" | "compact" | "regular";

const MAX_NARROW_WIDTH = 355;
const MAX_COMPACT_WIDTH = 375;

export function useWidthClass(): WidthClass {
  const { width } = useWindowDimensions();
  if (width <= MAX_NARROW_WIDTH) return "narrow";
  return width <= MAX_COMPACT_WIDTH ? "compact" : "regular";
}
