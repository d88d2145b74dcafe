import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { MetricTile } from "@/components/ui/metric-tile";
import { spacing } from "@/constants/layout";
import { hasBound } from "@/domain/range";
import { calculateReadingStatistics, getReadingStatus } from "@/domain/readings";
import { useFormatters } from "@/hooks/use-formatters";
import type { ParameterHistory } from "@/hooks/water/use-water-history";
import { capitalize } from "@/utils/formatters";

const READING_TILES = ["latest", "lowest", "highest"] as const;

export function ReadingStatisticsTiles({
  parameter,
  readings,
}: ParameterHistory): ReactElement | null {
  const { t } = useTranslation();
  const { formatMeasurement, formatRange, formatDay } = useFormatters();
  const statistics = calculateReadingStatistics(readings);
  if (!statistics) return null;

  return (
    <View style={styles.tiles}>
      {READING_TILES.map((name) => {
        const { entry, occurredAt } = statistics[name];
        const captionParts = [
          entry.outOfRange && t(`water.status.${getReadingStatus(entry)}`),
          capitalize(formatDay(occurredAt)),
        ];
        return (
          <MetricTile
            key={name}
            label={t(`water.history.${name}`)}
            value={formatMeasurement(entry, parameter.decimals)}
            unit={parameter.unit}
            caption={captionParts.filter(Boolean).join(" · ")}
            color={entry.outOfRange ? "danger" : undefined}
          />
        );
      })}
      {hasBound(parameter) && (
        <MetricTile
          label={t("water.status.inRange")}
          value={`${readings.length - statistics.outOfRangeCount}/${readings.length}`}
          caption={t("water.range", { range: formatRange(parameter) })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: spacing.md },
});
