import { createContext, use, useEffect, useSyncExternalStore, type RefObject } from "react";

import type { ControlServices, TabKeyProps } from "@/device/control-services";
import type { GridSelection } from "@/hooks/use-grid-selection";
import type { CellAddress } from "@/utils/grid-navigation";

export type GridMove = "nextInput" | "forward" | "backward";

export interface GridNavigation extends Pick<ControlServices, "createTabKeyProps"> {
  selection: GridSelection;
  /** Returns false when there is no cell to move to. */
  moveFocus: (from: CellAddress, move: GridMove) => boolean;
}

export const GridNavigationContext = createContext<GridNavigation | null>(null);
export const GridCellContext = createContext<(CellAddress & { label: string }) | null>(null);

interface GridCellState {
  /** "Row label, column label". */
  label: string;
  isActive: boolean;
  select: () => void;
  moveToNextInput: () => boolean;
  tabKeyProps: TabKeyProps | undefined;
}

/** Connects a cell to its grid, and focuses `focusRef` when the grid moves the focus here. */
export function useGridCell(focusRef: RefObject<{ focus: () => void } | null>): GridCellState {
  const navigation = use(GridNavigationContext);
  const cell = use(GridCellContext);
  if (!navigation || !cell) throw new Error("useGridCell requires a DataGrid ancestor");
  const { selection, moveFocus, createTabKeyProps } = navigation;
  const { rowId, columnId, label } = cell;

  // Each request creates a new address object, so a repeated request for this cell focuses again.
  const activeAddress = useSyncExternalStore(selection.subscribe, () => {
    const activeCell = selection.getActiveCell();
    return activeCell?.rowId === rowId && activeCell.columnId === columnId ? activeCell : null;
  });
  useEffect(() => {
    if (activeAddress && selection.consumeFocusRequest()) focusRef.current?.focus();
  }, [activeAddress, focusRef, selection]);

  return {
    label,
    isActive: activeAddress !== null,
    select: () => selection.selectCell({ rowId, columnId }),
    moveToNextInput: () => moveFocus(cell, "nextInput"),
    tabKeyProps: createTabKeyProps?.((move) => moveFocus(cell, move)),
  };
}
