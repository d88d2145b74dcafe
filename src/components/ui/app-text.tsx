import { createContext, use, type ComponentRef, type ReactElement, type Ref } from "react";
import { Text, type TextProps } from "react-native";

import type { ColorName } from "@/constants/color-tokens";
import { getMaxFontScale, textVariants, type TextVariant } from "@/constants/text-variants";
import { useColorTokens } from "@/hooks/use-color-tokens";

/** Limits the font scale of all text inside a container that cannot scroll to make room. */
export const MaxFontScaleContext = createContext(Infinity);

export interface AppTextProps extends TextProps {
  ref?: Ref<ComponentRef<typeof Text>>;
  variant?: TextVariant;
  color?: ColorName;
  align?: "left" | "center" | "right";
}

export function AppText({
  variant = "body",
  color = "text",
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colors = useColorTokens();
  const maxFontScale = Math.min(getMaxFontScale(variant), use(MaxFontScaleContext));
  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      style={[textVariants[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
