import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { Enclosure } from "@/domain/reference";
import type { EnteredCell } from "@/domain/water-test";
import type { WaterTest } from "@/hooks/water/use-water-test";

export interface WaterSummary {
  cells: EnteredCell[];
  /** The cells that block the save. */
  problemCells: EnteredCell[];
  canSave: boolean;
  saveLabel: string;
}

/** Re-renders its caller on every keystroke: call it in a footer, not in the owner of the inputs. */
export function useWaterSummary(test: WaterTest, enclosures: Enclosure[]): WaterSummary {
  const { t } = useTranslation();
  const samples = useWatch({ control: test.draft.form.control, name: "samples" });
  const cells = test.listCells(samples, enclosures);
  const problemCells = cells.filter(({ problem }) => problem !== null);
  const readingCount = cells.filter(({ problem }) => problem !== "missingValue").length;
  return {
    cells,
    problemCells,
    canSave: cells.length > 0 && problemCells.length === 0,
    saveLabel:
      readingCount === 0 ? t("common.save") : t("water.saveReadings", { count: readingCount }),
  };
}
