import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Chip } from "@/components/ui/chip";
import { spacing } from "@/constants/layout";

interface TextStartersProps {
  starters: string[];
  onSelect: (text: string) => void;
}

/** One-tap first words for a required text. */
export function TextStarters({ starters, onSelect }: TextStartersProps): ReactElement {
  return (
    <View style={styles.row}>
      {starters.map((starter) => (
        <Chip key={starter} label={starter} onPress={() => onSelect(starter)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The chips' touch targets are taller than their outlines.
  row: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm, marginBottom: -spacing.sm },
});
