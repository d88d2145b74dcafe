import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ReactElement } from "react";
import type { StyleProp, TextStyle } from "react-native";

import type { ColorName } from "@/constants/color-tokens";
import type { IconName } from "@/constants/icons";
import { useColorTokens } from "@/hooks/use-color-tokens";

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  style?: StyleProp<TextStyle>;
}

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({ name, size = 22, color = "text", style }: IconProps): ReactElement {
  const colors = useColorTokens();
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={style}
    />
  );
}
