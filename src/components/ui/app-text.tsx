import type { ReactElement } from "react";
import { Text, type TextProps } from "react-native";

import type { ColorName } from "@/constants/color-tokens";
import { getMaxFontScale, textVariants, type TextVariant } from "@/constants/text-variants";
import { useColorTokens } from "@/hooks/use-color-tokens";

export interface AppTextProps extends TextProps {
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
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[textVariants[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
