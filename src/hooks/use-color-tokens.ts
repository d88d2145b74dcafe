import { createContext, use } from "react";

import { colorTokens, type ColorScheme, type ColorTokens } from "@/constants/color-tokens";

export const ColorSchemeContext = createContext<ColorScheme>("light");

export function useColorTokens(): ColorTokens {
  return colorTokens[use(ColorSchemeContext)];
}
