import { useWatch } from "react-hook-form";
import { useMemo } from "react";

import type { Enclosure } from "@/domain/reference";
import { listTestedParameters, type TestedParameter } from "@/domain/tested-parameters";
import { useReference } from "@/hooks/session/use-reference";
import { useLatestReadings, type LatestReadings } from "@/hooks/water/use-latest-readings";
import type { WaterTest } from "@/hooks/water/use-water-test";

export interface WaterGridRow {
  id: string;
  label: string;
  enclosure: Enclosure;
  parametersById: Map<string, TestedParameter>;
}

export interface WaterGridColumn {
  id: string;
  label: string;
  caption: string;
}

export interface WaterGrid {
  enclosures: Enclosure[];
  rows: WaterGridRow[];
  columns: WaterGridColumn[];
  latestReadings: LatestReadings;
}

/** An exhibit with unsaved input keeps its row outside the scope, so that Save hides nothing. */
export function useWaterGrid(test: WaterTest, scopedEnclosures: Enclosure[]): WaterGrid {
  const reference = useReference();
  const scopedIds = useMemo(() => new Set(scopedEnclosures.map(({ id }) => id)), [scopedEnclosures]);
  // `compute` re-renders only when its result changes, which typing within the scope never does.
  const extraIds = useWatch({
    control: test.draft.form.control,
    name: "samples",
    compute: (samples) => Object.keys(samples).filter((id) => !scopedIds.has(id) && samples[id]?.cells),
  });
  const extraIdsKey = extraIds.join();

  const layout = useMemo(() => {
    const enclosures = reference.enclosures.filter(
      ({ id }) => scopedIds.has(id) || extraIdsKey.includes(id),
    );
    const rows = enclosures.map((enclosure) => ({
      id: enclosure.id,
      label: enclosure.name,
      enclosure,
      parametersById: new Map(
        listTestedParameters(enclosure, reference).map((parameter) => [parameter.id, parameter]),
      ),
    }));
    const columns = reference.parameters
      .filter(({ id }) => rows.some(({ parametersById }) => parametersById.has(id)))
      .map(({ id, name, unit }) => ({ id, label: name, caption: unit }));
    return { enclosures, rows, columns };
  }, [reference, scopedIds, extraIdsKey]);

  return { ...layout, latestReadings: useLatestReadings(layout.enclosures) };
}
