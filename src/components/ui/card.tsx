import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewProps, type ViewStyle } from "react-native";

import { Touchable } from "@/components/ui/touchable";
import { radii, spacing } from "@/constants/layout";
import { useColorTokens } from "@/hooks/use-color-tokens";

interface CardProps extends Pick<
  ViewProps,
  "aria-label" | "accessible" | "role" | "onLayout" | "testID"
> {
  children: ReactNode;
  /** Makes the whole card a button, which must then hold no other control. */
  onPress?: () => void;
  isInvalid?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({ onPress, isInvalid = false, style, ...viewProps }: CardProps): ReactElement {
  const colors = useColorTokens();
  const cardStyle = [
    styles.card,
    { backgroundColor: colors.card, borderColor: colors.border },
    isInvalid && [styles.invalid, { borderColor: colors.danger, outlineColor: colors.danger }],
    style,
  ];
  return onPress ? (
    <Touchable onPress={onPress} style={cardStyle} {...viewProps} />
  ) : (
    <View style={cardStyle} {...viewProps} />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, borderWidth: 1, padding: spacing.lg, gap: spacing.md },
  // An outline thickens the border without moving the content.
  invalid: { outlineStyle: "solid", outlineWidth: 1 },
});
