import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { radii, spacing } from "@/constants/layout";
import type { Entry } from "@/domain/entries";
import { useEntryDescription } from "@/hooks/entries/use-entry-description";
import { useEntryMeasurement } from "@/hooks/queue/use-entry-measurement";
import { useColorTokens } from "@/hooks/use-color-tokens";
import { useIsLargeText } from "@/hooks/use-is-large-text";

interface EntryValueCardProps {
  label: string;
  entry: Entry;
  caption: string;
}

/** A longer value is a sentence, which reads better in the body font. */
const MAX_LARGE_VALUE_LENGTH = 14;

export function EntryValueCard({ label, entry, caption }: EntryValueCardProps): ReactElement {
  const colors = useColorTokens();
  const isLargeText = useIsLargeText();
  const description = useEntryDescription()(entry);
  const measurement = useEntryMeasurement(entry);
  const value = description.value ?? description.subject;
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}, ${caption}`}
      style={[
        styles.card,
        isLargeText && styles.fullWidth,
        { backgroundColor: colors.page, borderColor: colors.border },
      ]}
    >
      <AppText variant="label" color="textSecondary">
        {label}
      </AppText>
      {measurement ? (
        <View style={styles.measurement}>
          <AppText variant="valueDisplay">{measurement.number}</AppText>
          <AppText variant="caption" color="textSecondary">
            {measurement.unit}
          </AppText>
        </View>
      ) : (
        <AppText variant={value.length > MAX_LARGE_VALUE_LENGTH ? "body" : "title"}>
          {value}
        </AppText>
      )}
      <AppText variant="caption" color="textSecondary">
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexBasis: 0,
    gap: spacing.xs,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  fullWidth: { flexBasis: "100%" },
  measurement: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: 6 },
});
