import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";

import { ExhibitScopeControl } from "@/components/exhibits/exhibit-scope-control";
import { FormScreen } from "@/components/ui/form-screen";
import { WaterGrid } from "@/components/water/grid/water-grid";
import { WaterGridFooter } from "@/components/water/grid/water-grid-footer";
import { HistoryBrowser } from "@/components/water/history-browser";
import { TestStateGate } from "@/components/water/test-state-gate";
import { WaterTabs, type WaterTab } from "@/components/water/water-tabs";
import { usePermission } from "@/hooks/session/use-reference";
import type { ExhibitScopeState } from "@/hooks/use-exhibit-scope";
import { useFacilityDate } from "@/hooks/use-facility-date";
import { useFormatters } from "@/hooks/use-formatters";
import { useGridSelection } from "@/hooks/use-grid-selection";
import { useWaterGrid } from "@/hooks/water/use-water-grid";
import { useWaterTest } from "@/hooks/water/use-water-test";
import { capitalize } from "@/utils/formatters";

const MIN_WIDTH_FOR_HEADER_SCOPE = 800;

export function TabletWaterScreen({ scope }: { scope: ExhibitScopeState }): ReactElement {
  const { t } = useTranslation();
  const { formatLongDate } = useFormatters();
  const today = useFacilityDate();
  const isScopeInHeader = useWindowDimensions().width >= MIN_WIDTH_FOR_HEADER_SCOPE;
  const canWrite = usePermission("water.write");
  const [tab, setTab] = useState<WaterTab>(canWrite ? "test" : "history");
  const test = useWaterTest();
  const grid = useWaterGrid(test, scope.enclosures);
  const selection = useGridSelection();
  const isEditing =
    tab === "test" && canWrite && test.draft.status === "ready" && grid.columns.length > 0;

  return (
    <FormScreen
      isWide
      isScrollable={false}
      title={t("water.title")}
      subtitle={capitalize(formatLongDate(today))}
      actions={
        <>
          {isScopeInHeader && <ExhibitScopeControl isCompact state={scope} />}
          <WaterTabs isCompact value={tab} onChange={setTab} />
        </>
      }
      footer={isEditing && <WaterGridFooter test={test} grid={grid} selection={selection} />}
    >
      {!isScopeInHeader && <ExhibitScopeControl state={scope} />}
      {tab === "history" ? (
        <HistoryBrowser enclosures={scope.enclosures} />
      ) : (
        <TestStateGate test={test}>
          <WaterGrid test={test} grid={grid} selection={selection} />
        </TestStateGate>
      )}
    </FormScreen>
  );
}
