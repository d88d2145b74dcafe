import { useTranslation } from "react-i18next";

import { calculateReadingStatistics, type StoredReading } from "@/domain/readings";
import { useFormatters } from "@/hooks/use-formatters";
import type { ParameterHistory } from "@/hooks/water/use-water-history";

/** What a screen reader says instead of the chart. */
export function useChartSummary({ parameter, readings }: ParameterHistory): string {
  const { t } = useTranslation();
  const { formatDay, formatMeasurement, formatRange } = useFormatters();
  const statistics = calculateReadingStatistics(readings);
  if (!statistics) return t("water.history.noReadings");

  const formatValue = ({ entry }: StoredReading) =>
    formatMeasurement(entry, parameter.decimals, parameter.unit);
  const range = formatRange(parameter, parameter.unit);
  return [
    t("water.history.summary", {
      name: parameter.name,
      count: readings.length,
      latest: formatValue(statistics.latest),
      day: formatDay(statistics.latest.occurredAt),
      lowest: formatValue(statistics.lowest),
      highest: formatValue(statistics.highest),
    }),
    range && t("water.history.summaryRange", { range, count: statistics.outOfRangeCount }),
  ]
    .filter(Boolean)
    .join(" ");
}
