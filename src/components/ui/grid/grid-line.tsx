import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, type SharedValue } from "react-native-reanimated";

import type { GridLayout } from "@/components/ui/grid/use-grid-layout";
import { useColorTokens } from "@/hooks/use-color-tokens";

interface GridLineProps {
  layout: GridLayout;
  scrollX: SharedValue<number>;
  isHeader?: boolean;
  frozenCell: ReactNode;
  /** One for each column. */
  cells: ReactNode[];
}

/** The header or one row. Its first cell is moved against the horizontal scroll to stay in view. */
export function GridLine({
  layout,
  scrollX,
  isHeader = false,
  frozenCell,
  cells,
}: GridLineProps): ReactElement {
  const colors = useColorTokens();
  const frozenStyle = useAnimatedStyle(() => ({ transform: [{ translateX: scrollX.get() }] }));
  const borderColor = colors.border;
  const backgroundColor = isHeader ? colors.input : colors.card;
  const height = isHeader ? layout.headerHeight : layout.rowHeight;
  return (
    <View style={[styles.line, { height, backgroundColor, borderColor }]}>
      <Animated.View
        style={[
          styles.frozenCell,
          { width: layout.rowHeaderWidth, backgroundColor, borderColor },
          frozenStyle,
        ]}
      >
        {frozenCell}
      </Animated.View>
      {cells.map((cell, columnIndex) => (
        <View
          key={columnIndex}
          style={[
            columnIndex > 0 && styles.dividedCell,
            { width: layout.columnWidths[columnIndex], borderColor },
          ]}
        >
          {cell}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", borderBottomWidth: 1 },
  frozenCell: { zIndex: 1, justifyContent: "center", borderRightWidth: 1 },
  dividedCell: { borderLeftWidth: 1 },
});
