import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/constants/layout";
import { useIsLargeText } from "@/hooks/use-is-large-text";

/** A total with its captions: a right-aligned column, or one line where large text stacks a row. */
export function TotalBlock({ children }: { children: ReactNode }): ReactElement {
  return <View style={useIsLargeText() ? styles.line : styles.column}>{children}</View>;
}

const styles = StyleSheet.create({
  column: { alignItems: "flex-end" },
  line: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: spacing.sm },
});
