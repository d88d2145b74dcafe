import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { Touchable } from "@/components/ui/touchable";
import { toneColorNames, type ColorName } from "@/constants/color-tokens";
import type { IconName } from "@/constants/icons";
import { radii, spacing } from "@/constants/layout";
import { useColorTokens } from "@/hooks/use-color-tokens";

export type ButtonVariant = "primary" | "secondary" | "danger" | "text";

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner in place of the label, and ignores presses. */
  isLoading?: boolean;
  "aria-label"?: string;
  style?: StyleProp<ViewStyle>;
}

const variantColorNames: Record<ButtonVariant, { foreground: ColorName; background?: ColorName }> =
  {
    primary: { foreground: "onAccent", background: "accent" },
    secondary: toneColorNames.accent,
    danger: toneColorNames.danger,
    text: { foreground: "accent" },
  };

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  isDisabled = false,
  isLoading = false,
  "aria-label": accessibleName = label,
  style,
}: ButtonProps): ReactElement {
  const colors = useColorTokens();
  const { foreground, background } = isDisabled
    ? toneColorNames.neutral
    : variantColorNames[variant];
  const hasBackground = background !== undefined && variant !== "text";
  // The content keeps its space, so that the button does not change size.
  const hiddenStyle = isLoading && styles.hidden;
  return (
    <Touchable
      aria-label={accessibleName}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[styles.button, hasBackground && { backgroundColor: colors[background] }, style]}
    >
      {icon && <Icon name={icon} size={20} color={foreground} style={hiddenStyle} />}
      <AppText
        variant="heading"
        color={foreground}
        align="center"
        style={[styles.label, hiddenStyle]}
      >
        {label}
      </AppText>
      {isLoading && (
        <ActivityIndicator aria-hidden color={colors[foreground]} style={StyleSheet.absoluteFill} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    minHeight: 52,
    paddingHorizontal: 20,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
});
