import { useState, useSyncExternalStore } from "react";

import type { CellAddress } from "@/utils/grid-navigation";

/** The active cell of a grid. It lives outside React state, so a move re-renders only two cells. */
export interface GridSelection {
  getActiveCell: () => CellAddress | null;
  /** Makes a cell active and scrolls to it. */
  selectCell: (cell: CellAddress | null) => void;
  /** Like `selectCell`, and gives the cell the keyboard focus as soon as it is mounted. */
  focusCell: (cell: CellAddress) => void;
  /** True once after each `focusCell`, so that a cell scrolled back into view takes no focus. */
  consumeFocusRequest: () => boolean;
  subscribe: (listener: () => void) => () => void;
}

function createGridSelection(): GridSelection {
  const listeners = new Set<() => void>();
  let activeCell: CellAddress | null = null;
  let isFocusRequested = false;

  function setActiveCell(cell: CellAddress | null, shouldFocus: boolean): void {
    activeCell = cell && { ...cell };
    isFocusRequested = shouldFocus;
    listeners.forEach((listener) => listener());
  }

  return {
    getActiveCell: () => activeCell,
    selectCell: (cell) => setActiveCell(cell, false),
    focusCell: (cell) => setActiveCell(cell, true),
    consumeFocusRequest() {
      const wasRequested = isFocusRequested;
      isFocusRequested = false;
      return wasRequested;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export function useGridSelection(): GridSelection {
  const [selection] = useState(createGridSelection);
  return selection;
}

/** Re-renders its caller on every move: call it in a footer, not in the grid's owner. */
export function useActiveCell(selection: GridSelection): CellAddress | null {
  return useSyncExternalStore(selection.subscribe, selection.getActiveCell);
}
