import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useEffect, useEffectEvent, useMemo, useRef, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedRef,
  useAnimatedScrollHandler,
  useReducedMotion,
  useSharedValue,
} from "react-native-reanimated";

import { AppText, MaxFontScaleContext } from "@/components/ui/app-text";
import { GridCellSlot, HatchedCell } from "@/components/ui/grid/grid-cell-slot";
import { GridColumnHeader } from "@/components/ui/grid/grid-headers";
import { GridLine } from "@/components/ui/grid/grid-line";
import type { DataGridProps, GridColumn, GridRow } from "@/components/ui/grid/grid-types";
import { getStripWidth, MoreColumnsStrip } from "@/components/ui/grid/more-columns-strip";
import { GridNavigationContext, type GridNavigation } from "@/components/ui/grid/use-grid-cell";
import { MAX_GRID_FONT_SCALE, useGridLayout } from "@/components/ui/grid/use-grid-layout";
import { FIXED_CONTENT_POSITION, radii, spacing } from "@/constants/layout";
import { useAppServices } from "@/hooks/use-app-services";
import { useColorTokens } from "@/hooks/use-color-tokens";
import { findNextCell, getRevealOffset } from "@/utils/grid-navigation";

const isAlwaysEnabled = (): boolean => true;
const getRowKey = (row: GridRow): string => row.id;
const BORDER_WIDTH = 1;

/**
 * A spreadsheet with a frozen header row and first column. It holds no values: each cell reads its
 * own by row and column id, so a keystroke re-renders one cell and a recycled row loses nothing.
 */
export function DataGrid<Row extends GridRow, Column extends GridColumn>({
  label,
  cornerLabel,
  rows,
  columns,
  selection,
  direction = "across",
  isCellEnabled = isAlwaysEnabled,
  renderCell,
  renderRowHeader,
  renderColumnHeader,
  ...sizes
}: DataGridProps<Row, Column>): ReactElement {
  const colors = useColorTokens();
  const isMotionReduced = useReducedMotion();
  const { createTabKeyProps } = useAppServices().device.controls;
  const [viewport, setViewport] = useState({ width: 0, height: 0 });
  const layout = useGridLayout({ columns, viewportWidth: viewport.width, ...sizes });
  const pageWidth = viewport.width - layout.rowHeaderWidth;
  const listRef = useRef<FlashListRef<Row>>(null);
  const horizontalScrollRef = useAnimatedRef<Animated.ScrollView>();
  const scrollX = useSharedValue(0);
  const handleHorizontalScroll = useAnimatedScrollHandler((event) =>
    scrollX.set(event.contentOffset.x),
  );

  const navigation = useMemo<GridNavigation>(
    () => ({
      selection,
      createTabKeyProps,
      moveFocus(from, move) {
        const nextCell = findNextCell({
          rows,
          columns,
          from,
          direction,
          step: move === "backward" ? -1 : 1,
          isEligible: (row, column) =>
            isCellEnabled(row, column) && !(move === "nextInput" && column.isSkippedByNext),
        });
        if (nextCell) selection.focusCell(nextCell);
        return nextCell !== null;
      },
    }),
    [selection, createTabKeyProps, rows, columns, direction, isCellEnabled],
  );

  const revealActiveCell = useEffectEvent(() => {
    const cell = selection.getActiveCell();
    const rowIndex = rows.findIndex(({ id }) => id === cell?.rowId);
    const columnIndex = columns.findIndex(({ id }) => id === cell?.columnId);
    const list = listRef.current;
    if (rowIndex < 0 || columnIndex < 0 || !list || viewport.width === 0) return;

    const { rowHeight, headerHeight, columnOffsets, columnWidths } = layout;
    const x = getRevealOffset(
      { start: scrollX.get(), size: pageWidth - getStripWidth(pageWidth) },
      { start: columnOffsets[columnIndex] ?? 0, size: columnWidths[columnIndex] ?? 0 },
    );
    const offset = getRevealOffset(
      { start: list.getAbsoluteLastScrollOffset(), size: viewport.height - headerHeight },
      { start: rowIndex * rowHeight, size: rowHeight },
    );
    horizontalScrollRef.current?.scrollTo({ x, animated: false });
    list.scrollToOffset({ offset, animated: false });
  });
  useEffect(() => selection.subscribe(() => revealActiveCell()), [selection]);
  // The keyboard or a rotation can push the active cell out of view.
  useEffect(() => revealActiveCell(), [viewport]);

  // The key remounts a cell in a recycled row, so that focus and input state never change rows.
  const renderRow = ({ item: row }: { item: Row }): ReactElement => (
    <GridLine
      layout={layout}
      scrollX={scrollX}
      frozenCell={renderRowHeader(row)}
      cells={columns.map((column) =>
        isCellEnabled(row, column) ? (
          <GridCellSlot key={`${row.id}/${column.id}`} row={row} column={column}>
            {renderCell(row, column)}
          </GridCellSlot>
        ) : (
          <HatchedCell key={column.id} row={row} column={column} />
        ),
      )}
    />
  );

  const hasCaptions = columns.some(({ caption }) => caption);
  const maxHeight = layout.headerHeight + rows.length * layout.rowHeight + 2 * BORDER_WIDTH;
  return (
    <GridNavigationContext value={navigation}>
      <MaxFontScaleContext value={MAX_GRID_FONT_SCALE}>
        <View
          role="group"
          aria-label={label}
          style={[
            styles.grid,
            { maxHeight, backgroundColor: colors.card, borderColor: colors.border },
          ]}
        >
          <Animated.ScrollView
            ref={horizontalScrollRef}
            horizontal
            bounces={false}
            overScrollMode="never"
            persistentScrollbar
            keyboardShouldPersistTaps="handled"
            scrollEventThrottle={1}
            onScroll={handleHorizontalScroll}
            onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}
          >
            <View style={{ width: layout.contentWidth }}>
              <GridLine
                isHeader
                layout={layout}
                scrollX={scrollX}
                frozenCell={
                  <AppText
                    variant="label"
                    color="textSecondary"
                    numberOfLines={2}
                    style={styles.cornerLabel}
                  >
                    {cornerLabel}
                  </AppText>
                }
                cells={columns.map(
                  (column) =>
                    renderColumnHeader?.(column) ?? (
                      <GridColumnHeader
                        key={column.id}
                        column={column}
                        isTopAligned={hasCaptions}
                      />
                    ),
                )}
              />
              <FlashList
                ref={listRef}
                data={rows}
                keyExtractor={getRowKey}
                renderItem={renderRow}
                drawDistance={layout.rowHeight * 2}
                maintainVisibleContentPosition={FIXED_CONTENT_POSITION}
                keyboardShouldPersistTaps="handled"
                nestedScrollEnabled
              />
            </View>
          </Animated.ScrollView>
          {viewport.width > 0 && (
            <MoreColumnsStrip
              layout={layout}
              pageWidth={pageWidth}
              scrollX={scrollX}
              onScrollTo={(x) =>
                horizontalScrollRef.current?.scrollTo({ x, animated: !isMotionReduced })
              }
            />
          )}
        </View>
      </MaxFontScaleContext>
    </GridNavigationContext>
  );
}

const styles = StyleSheet.create({
  grid: {
    flex: 1,
    marginBottom: spacing.md,
    borderRadius: radii.card,
    borderWidth: BORDER_WIDTH,
    overflow: "hidden",
  },
  cornerLabel: { paddingHorizontal: spacing.md },
});
