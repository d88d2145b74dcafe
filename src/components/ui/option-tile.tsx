import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Touchable } from "@/components/ui/touchable";
import { radii, spacing } from "@/constants/layout";
import { useColorTokens } from "@/hooks/use-color-tokens";
import { useIsLargeText } from "@/hooks/use-is-large-text";

interface OptionTileProps {
  badge: ReactNode;
  title: string;
  caption: string;
  isDisabled?: boolean;
  onPress: () => void;
}

/** One of the choices in a sheet. Two share a row of an `OptionTileGrid`. */
export function OptionTile({
  badge,
  title,
  caption,
  isDisabled = false,
  onPress,
}: OptionTileProps): ReactElement {
  const colors = useColorTokens();
  const flexBasis = useIsLargeText() ? "100%" : "40%";
  return (
    <Touchable
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.tile,
        { flexBasis, backgroundColor: colors.page, borderColor: colors.border },
        isDisabled && styles.disabled,
      ]}
    >
      {badge}
      <View>
        <AppText variant="heading">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {caption}
        </AppText>
      </View>
    </Touchable>
  );
}

export function OptionTileGrid({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.grid}>{children}</View>;
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: spacing.md },
  tile: {
    flexGrow: 1,
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.tile,
    borderWidth: 1,
  },
  disabled: { opacity: 0.5 },
});
