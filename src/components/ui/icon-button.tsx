import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Touchable } from "@/components/ui/touchable";
import type { ColorName } from "@/constants/color-tokens";
import type { IconName } from "@/constants/icons";
import { MIN_TOUCH_TARGET, radii } from "@/constants/layout";
import { useColorTokens } from "@/hooks/use-color-tokens";

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  iconSize?: number;
  isFilled?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = "text",
  iconSize = 24,
  isFilled = false,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const colors = useColorTokens();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        isFilled && { backgroundColor: colors.input },
        isDisabled && styles.disabled,
      ]}
    >
      <Icon name={icon} size={iconSize} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: "center",
    justifyContent: "center",
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    borderRadius: radii.input,
  },
  disabled: { opacity: 0.35 },
});
