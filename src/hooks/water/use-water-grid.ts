import { useMemo } from "react";

import { getLatestReadings } from "@/db/repositories/readings";
import type { LatestReading } from "@/domain/readings";
import type { Enclosure } from "@/domain/reference";
import {
  listSampleParameters,
  type DueCheck,
  type TestedParameter,
} from "@/domain/tested-parameters";
import { includeDraftEnclosures, listEnteredParameterIds } from "@/domain/water-test";
import { useDatabaseQuery } from "@/hooks/session/use-database-query";
import { useReference } from "@/hooks/session/use-reference";
import { useDueCheck } from "@/hooks/water/use-latest-readings";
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
  minWidth: number;
}

export interface WaterGridModel {
  enclosures: Enclosure[];
  rows: WaterGridRow[];
  columns: WaterGridColumn[];
  checkDue: DueCheck;
}

const MIN_COLUMN_WIDTH = 104;
const MAX_COLUMN_WIDTH = 200;
const CHARACTER_WIDTH = 7.5;
const COLUMN_PADDING = 26;

function getColumnWidth(label: string): number {
  const labelWidth = Math.ceil(label.length * CHARACTER_WIDTH) + COLUMN_PADDING;
  return Math.min(MAX_COLUMN_WIDTH, Math.max(MIN_COLUMN_WIDTH, labelWidth));
}

/** An exhibit with unsaved input keeps its row outside the scope, so that Save hides nothing. */
export function useWaterGrid(test: WaterTest, scopedEnclosures: Enclosure[]): WaterGridModel {
  const reference = useReference();
  const { form, status } = test.draft;

  // The draft is read, not watched: only rows that are already shown can gain input.
  const layout = useMemo(() => {
    const samples = status === "ready" ? form.getValues("samples") : {};
    const enclosures = includeDraftEnclosures(scopedEnclosures, samples, reference);
    const rows = enclosures.map((enclosure) => {
      const enteredIds = listEnteredParameterIds(samples[enclosure.id]);
      const parameters = listSampleParameters(enclosure, enteredIds, reference);
      return {
        id: enclosure.id,
        label: enclosure.name,
        enclosure,
        parametersById: new Map(parameters.map((parameter) => [parameter.id, parameter])),
      };
    });
    const columns = [...reference.parametersById.values()]
      .filter(({ id }) => rows.some(({ parametersById }) => parametersById.has(id)))
      .map(({ id, name, unit }) => ({
        id,
        label: name,
        caption: unit,
        minWidth: getColumnWidth(name),
      }));
    return { enclosures, rows, columns };
  }, [reference, scopedEnclosures, form, status]);

  return { ...layout, checkDue: useDueCheck() };
}

/**
 * The row's latest readings by `getSeriesKey`, or undefined while they load. The cells of a row
 * share the query, and only mounted rows run one, so the cost does not grow with the facility.
 */
export function useRowReadings(row: WaterGridRow): Record<string, LatestReading> | undefined {
  const parameterIds = [...row.parametersById.keys()];
  return useDatabaseQuery({
    key: ["row-readings", row.id, parameterIds],
    topics: ["reading"],
    query: (connection) =>
      getLatestReadings(
        connection,
        parameterIds.map((parameterId) => ({ enclosureId: row.id, parameterId })),
      ),
  }).data;
}
