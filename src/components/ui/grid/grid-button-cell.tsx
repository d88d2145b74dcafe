import { useRef, type ComponentRef, type ReactElement, type ReactNode } from "react";
import { Pressable, StyleSheet, type View } from "react-native";

import { GridCellFrame } from "@/components/ui/grid/grid-cell-frame";
import { useGridCell } from "@/components/ui/grid/use-grid-cell";
import type { Tone } from "@/constants/color-tokens";
import { spacing } from "@/constants/layout";

interface GridButtonCellProps {
  /** Ends the accessible name: "row label, column label, value label". */
  valueLabel: string;
  tone?: Tone;
  /** Runs after the cell has become the active one. */
  onPress?: () => void;
  /** Receives the keys of a hardware keyboard. */
  onKey?: (key: string) => void;
  children: ReactNode;
}

/** A cell whose value is chosen elsewhere, in a sheet or in the footer. */
export function GridButtonCell({
  valueLabel,
  tone,
  onPress,
  onKey,
  children,
}: GridButtonCellProps): ReactElement {
  const buttonRef = useRef<ComponentRef<typeof View>>(null);
  const cell = useGridCell(buttonRef);
  return (
    <GridCellFrame isActive={cell.isActive} tone={tone}>
      <Pressable
        ref={buttonRef}
        role="button"
        aria-label={`${cell.label}, ${valueLabel}`}
        onKeyDown={(event) => {
          cell.handleTabKey(event);
          onKey?.(event.nativeEvent.key);
        }}
        onPress={() => {
          cell.select();
          onPress?.();
        }}
        style={({ pressed }) => [styles.button, pressed && styles.pressed]}
      >
        {children}
      </Pressable>
    </GridCellFrame>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    outlineOffset: -2,
  },
  pressed: { opacity: 0.6 },
});
