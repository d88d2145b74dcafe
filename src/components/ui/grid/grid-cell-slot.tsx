import { useMemo, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import type { GridColumn, GridRow } from "@/components/ui/grid/grid-types";
import { GridCellContext } from "@/components/ui/grid/use-grid-cell";
import { useColorTokens } from "@/hooks/use-color-tokens";

interface CellProps {
  row: GridRow;
  column: GridColumn;
}

const HATCH_SPACING = 12;
/** Covers the widest and tallest cell; the cell clips the rest. */
const HATCH_PATH = Array.from(
  { length: 100 },
  (_, index) => `M${index * HATCH_SPACING} 0l-96 96`,
).join("");

export function HatchedCell({ row, column }: CellProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColorTokens();
  return (
    <View
      accessible
      role="img"
      aria-label={t("common.grid.notApplicable", { row: row.label, column: column.label })}
      style={styles.hatched}
    >
      <Svg width="100%" height="100%">
        <Path d={HATCH_PATH} stroke={colors.border} />
      </Svg>
    </View>
  );
}

export function GridCellSlot({
  row,
  column,
  children,
}: CellProps & { children: ReactNode }): ReactElement {
  const cell = useMemo(
    () => ({ rowId: row.id, columnId: column.id, label: `${row.label}, ${column.label}` }),
    [row.id, row.label, column.id, column.label],
  );
  return <GridCellContext value={cell}>{children}</GridCellContext>;
}

const styles = StyleSheet.create({ hatched: { flex: 1, overflow: "hidden" } });
