import { useRef, type ComponentRef, type ReactElement, type ReactNode } from "react";
import { StyleSheet, type View } from "react-native";

import { GridCellFrame } from "@/components/ui/grid/grid-cell-frame";
import { useGridCell } from "@/components/ui/grid/use-grid-cell";
import { Touchable } from "@/components/ui/touchable";
import type { Tone } from "@/constants/color-tokens";
import { spacing } from "@/constants/layout";

interface GridButtonCellProps {
  /** Ends the accessible name: "row label, column label, value label". */
  valueLabel: string;
  tone?: Tone;
  /** Runs after the cell has become the active one. */
  onPress?: () => void;
  children: ReactNode;
}

/** A cell whose value is chosen elsewhere, in a sheet or in the footer. */
export function GridButtonCell({
  valueLabel,
  tone,
  onPress,
  children,
}: GridButtonCellProps): ReactElement {
  const buttonRef = useRef<ComponentRef<typeof View>>(null);
  const cell = useGridCell(buttonRef);
  return (
    <GridCellFrame isActive={cell.isActive} tone={tone}>
      <Touchable
        ref={buttonRef}
        aria-label={`${cell.label}, ${valueLabel}`}
        onFocus={cell.select}
        onPress={() => {
          cell.select();
          onPress?.();
        }}
        style={styles.button}
        {...cell.tabKeyProps}
      >
        {children}
      </Touchable>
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
  },
});
