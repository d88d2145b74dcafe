import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { radii, spacing } from "@/constants/layout";
import { useColorTokens } from "@/hooks/use-color-tokens";

interface EntryValueCardProps {
  label: string;
  value: string;
  caption: string;
}

/** A longer value is a sentence, which reads better in the body font. */
const MAX_LARGE_VALUE_LENGTH = 14;

export function EntryValueCard({ label, value, caption }: EntryValueCardProps): ReactElement {
  const colors = useColorTokens();
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}, ${caption}`}
      style={[styles.card, { backgroundColor: colors.page, borderColor: colors.border }]}
    >
      <AppText variant="label" color="textSecondary">
        {label}
      </AppText>
      <AppText variant={value.length > MAX_LARGE_VALUE_LENGTH ? "body" : "valueLarge"}>
        {value}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: spacing.xs, padding: spacing.lg, borderRadius: radii.card, borderWidth: 1 },
});
