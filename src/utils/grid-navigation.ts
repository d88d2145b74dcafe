export interface CellAddress {
  rowId: string;
  columnId: string;
}

export type GridDirection = "across" | "down";

interface NextCellQuery<Row, Column> {
  rows: readonly Row[];
  columns: readonly Column[];
  from: CellAddress;
  direction: GridDirection;
  /** -1 searches backwards. */
  step?: 1 | -1;
  isEligible?: (row: Row, column: Column) => boolean;
}

/** The next eligible cell, continuing in the next row or column; null after the last one. */
export function findNextCell<Row extends { id: string }, Column extends { id: string }>({
  rows,
  columns,
  from,
  direction,
  step = 1,
  isEligible = () => true,
}: NextCellQuery<Row, Column>): CellAddress | null {
  const rowIndex = rows.findIndex(({ id }) => id === from.rowId);
  const columnIndex = columns.findIndex(({ id }) => id === from.columnId);
  if (rowIndex < 0 || columnIndex < 0) return null;

  const isAcross = direction === "across";
  const startIndex = isAcross
    ? rowIndex * columns.length + columnIndex
    : columnIndex * rows.length + rowIndex;
  const cellCount = rows.length * columns.length;
  for (let index = startIndex + step; index >= 0 && index < cellCount; index += step) {
    const row = rows[isAcross ? Math.floor(index / columns.length) : index % rows.length];
    const column = columns[isAcross ? index % columns.length : Math.floor(index / rows.length)];
    if (row && column && isEligible(row, column)) return { rowId: row.id, columnId: column.id };
  }
  return null;
}

interface Span {
  start: number;
  size: number;
}

/** The scroll offset nearest to `viewport.start` at which all of `target` is visible. */
export function getRevealOffset(viewport: Span, target: Span): number {
  return Math.min(
    target.start,
    Math.max(viewport.start, target.start + target.size - viewport.size),
  );
}
