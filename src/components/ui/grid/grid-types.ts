import type { ReactNode } from "react";

import type { GridSelection } from "@/hooks/use-grid-selection";
import type { GridDirection } from "@/utils/grid-navigation";

export interface GridRow {
  id: string;
  label: string;
}

export interface GridColumn {
  id: string;
  label: string;
  /** A second header line, such as the unit. */
  caption?: string | null;
  align?: "left" | "center" | "right";
  /** Defaults to a width that fits the label. Columns share any spare width equally. */
  minWidth?: number;
  /** Set for a column without text inputs, so that Next and Enter keep the keyboard open. */
  isSkippedByNext?: boolean;
}

export interface DataGridProps<Row extends GridRow, Column extends GridColumn> {
  /** The accessible name. */
  label: string;
  /** The heading of the frozen first column. */
  cornerLabel: string;
  rows: readonly Row[];
  columns: readonly Column[];
  selection: GridSelection;
  /** Where Next and Enter move, and Tab where the platform reports it. Defaults to "across". */
  direction?: GridDirection;
  /** A cell that is not enabled is hatched, and `renderCell` is not called for it. */
  isCellEnabled?: (row: Row, column: Column) => boolean;
  /** Returns a component that subscribes to its own value and renders one of the grid cells. */
  renderCell: (row: Row, column: Column) => ReactNode;
  renderRowHeader: (row: Row) => ReactNode;
  /** Replaces the default, which shows the column's label and caption. */
  renderColumnHeader?: (column: Column) => ReactNode;
  rowHeaderWidth?: number;
  headerHeight?: number;
}
