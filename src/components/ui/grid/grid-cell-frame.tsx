import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { toneColorNames, type Tone } from "@/constants/color-tokens";
import { useColorTokens } from "@/hooks/use-color-tokens";

interface GridCellFrameProps {
  isActive: boolean;
  tone?: Tone;
  children: ReactNode;
}

/** The tint and the selection border that every kind of cell shares. */
export function GridCellFrame({ isActive, tone, children }: GridCellFrameProps): ReactElement {
  const colors = useColorTokens();
  return (
    <View
      style={[styles.frame, tone && { backgroundColor: colors[toneColorNames[tone].background] }]}
    >
      {children}
      {isActive && (
        <View
          style={[
            styles.border,
            { borderColor: tone === "danger" ? colors.danger : colors.accent },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, flexDirection: "row" },
  border: { position: "absolute", inset: 0, borderWidth: 2, pointerEvents: "none" },
});
