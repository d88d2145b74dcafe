import { useValue } from "@legendapp/state/react";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { DataGrid } from "@/components/ui/grid/data-grid";
import { EmptyMessage } from "@/components/ui/status-message";
import { WaterGridCell } from "@/components/water/grid/water-grid-cell";
import { WaterGridRowHeader } from "@/components/water/grid/water-grid-row-header";
import { NoParametersMessage } from "@/components/water/no-parameters-message";
import { SampleTimeSheet } from "@/components/water/sample-time-sheet";
import type { Enclosure } from "@/domain/reference";
import { useAppServices } from "@/hooks/use-app-services";
import type { GridSelection } from "@/hooks/use-grid-selection";
import type { WaterGridColumn, WaterGridModel, WaterGridRow } from "@/hooks/water/use-water-grid";
import type { WaterTest } from "@/hooks/water/use-water-test";

export interface WaterGridProps {
  test: WaterTest;
  grid: WaterGridModel;
  selection: GridSelection;
}

function isTested(row: WaterGridRow, column: WaterGridColumn): boolean {
  return row.parametersById.has(column.id);
}

export function WaterGrid({ test, grid, selection }: WaterGridProps): ReactElement {
  const { t } = useTranslation();
  const direction = useValue(useAppServices().preferences$.gridDirection);
  const [timeSheetEnclosure, setTimeSheetEnclosure] = useState<Enclosure | null>(null);

  if (grid.rows.length === 0) {
    return (
      <EmptyMessage
        title={t("water.picker.noExhibits")}
        message={t("water.grid.noExhibitsMessage")}
      />
    );
  }
  if (grid.columns.length === 0) return <NoParametersMessage />;
  return (
    <>
      <DataGrid
        label={t("water.grid.label")}
        cornerLabel={t("water.grid.exhibit")}
        rows={grid.rows}
        columns={grid.columns}
        selection={selection}
        direction={direction}
        isCellEnabled={isTested}
        renderRowHeader={({ enclosure }) => (
          <WaterGridRowHeader
            key={enclosure.id}
            test={test}
            enclosure={enclosure}
            onPress={() => setTimeSheetEnclosure(enclosure)}
          />
        )}
        renderCell={(row, column) => {
          const parameter = row.parametersById.get(column.id);
          return (
            parameter && (
              <WaterGridCell test={test} row={row} parameter={parameter} checkDue={grid.checkDue} />
            )
          );
        }}
      />
      {timeSheetEnclosure && (
        <SampleTimeSheet
          test={test}
          enclosure={timeSheetEnclosure}
          allEnclosures={grid.enclosures}
          onClose={() => setTimeSheetEnclosure(null)}
        />
      )}
    </>
  );
}
