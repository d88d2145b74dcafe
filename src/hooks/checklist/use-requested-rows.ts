import { useCallback, useMemo, useState } from "react";

/** More than the tallest tablet mounts at once, plus `PREFETCH_ROW_COUNT`. */
const INITIAL_ROW_COUNT = 32;
const PREFETCH_ROW_COUNT = 6;

export interface RequestedRows<Row> {
  /** The leading rows, whose data must be read. */
  requestedRows: Row[];
  /** Extends `requestedRows` past a row that has been mounted. */
  requestRow(rowIndex: number): void;
}

/** Makes the cost of a long grid depend on how far it is scrolled, and not on its length. */
export function useRequestedRows<Row>(rows: Row[]): RequestedRows<Row> {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const requestedRows = useMemo(() => rows.slice(0, rowCount), [rows, rowCount]);
  const requestRow = useCallback(
    (rowIndex: number) => {
      const lastIndex = rowIndex + PREFETCH_ROW_COUNT;
      // Each extension reads all requested rows again. Doubling keeps the total cost linear.
      if (lastIndex >= rowCount) setRowCount(2 * lastIndex);
    },
    [rowCount],
  );
  return { requestedRows, requestRow };
}
