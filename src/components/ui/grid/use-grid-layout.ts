import type { GridColumn } from "@/components/ui/grid/grid-types";
import { useFontScale } from "@/hooks/use-font-scale";
import { useIsTablet } from "@/hooks/use-is-tablet";

export interface GridLayout {
  rowHeight: number;
  headerHeight: number;
  rowHeaderWidth: number;
  columnWidths: number[];
  /** Where each column starts, measured from the end of the frozen column. */
  columnOffsets: number[];
  contentWidth: number;
}

interface GridLayoutOptions {
  columns: readonly GridColumn[];
  viewportWidth: number;
  rowHeaderWidth?: number;
  headerHeight?: number;
}

const ROW_HEIGHT = 56;
const HEADER_HEIGHT = 52;
const COLUMN_WIDTH = { min: 104, max: 184, padding: 26, perCharacter: 7 };
const ROW_HEADER_WIDTH = { phone: 132, tablet: 224 };

/** Cells grow with the system font scale up to this factor, which also caps their text. */
export const MAX_GRID_FONT_SCALE = 1.4;

function estimateColumnWidth(label: string): number {
  const { min, max, padding, perCharacter } = COLUMN_WIDTH;
  return Math.min(max, Math.max(min, padding + perCharacter * label.length));
}

function sumWidths(widths: number[]): number {
  return widths.reduce((sum, width) => sum + width, 0);
}

/** Every size is known before layout, so a cell that is not mounted can be scrolled to. */
export function useGridLayout({ columns, viewportWidth, ...sizes }: GridLayoutOptions): GridLayout {
  const isTablet = useIsTablet();
  const scale = useFontScale(MAX_GRID_FONT_SCALE);
  const baseWidth = sizes.rowHeaderWidth ?? ROW_HEADER_WIDTH[isTablet ? "tablet" : "phone"];
  // The frozen column grows with its text only up to half of the grid.
  const rowHeaderWidth = Math.max(baseWidth, Math.min(baseWidth * scale, viewportWidth / 2));
  const minWidths = columns.map(
    ({ label, minWidth = estimateColumnWidth(label) }) => minWidth * scale,
  );
  const minContentWidth = rowHeaderWidth + sumWidths(minWidths);
  const contentWidth = Math.max(minContentWidth, viewportWidth);
  const spareWidth = (contentWidth - minContentWidth) / columns.length;
  const columnWidths = minWidths.map((width) => width + spareWidth);
  return {
    rowHeight: Math.round(ROW_HEIGHT * scale),
    headerHeight: Math.round((sizes.headerHeight ?? HEADER_HEIGHT) * scale),
    rowHeaderWidth,
    columnWidths,
    columnOffsets: columnWidths.map((_, index) => sumWidths(columnWidths.slice(0, index))),
    contentWidth,
  };
}
