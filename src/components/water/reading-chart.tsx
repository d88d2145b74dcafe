import { useState, type ReactElement } from "react";
import { StyleSheet, View, type GestureResponderEvent } from "react-native";

import { AppText, MaxFontScaleContext } from "@/components/ui/app-text";
import { ChartPlot, PLOT_HEIGHT, PLOT_INSET, scaleCoordinate } from "@/components/water/chart-plot";
import { LARGE_FONT_SCALE, spacing } from "@/constants/layout";
import { calculateChartLayout, findNearestPointIndex } from "@/domain/chart-layout";
import { useFontScale } from "@/hooks/use-font-scale";
import { useFormatters } from "@/hooks/use-formatters";
import { useChartSummary } from "@/hooks/water/use-chart-summary";
import type { ParameterHistory } from "@/hooks/water/use-water-history";
import { capitalize } from "@/utils/formatters";

interface ReadingChartProps {
  history: ParameterHistory;
  selectedId: string | null;
  onSelect: (readingId: string | null) => void;
}

const LABEL_HEIGHT = 16;
const LABEL_CHARACTER_WIDTH = 7;
const MIN_AXIS_CHARACTER_COUNT = 4;

/** Readings on a time axis over their range. A tap selects the nearest one. */
export function ReadingChart({ history, selectedId, onSelect }: ReadingChartProps): ReactElement {
  const { formatNumber, formatDay, formatTimestamp } = useFormatters();
  const summary = useChartSummary(history);
  const fontScale = useFontScale(LARGE_FONT_SCALE);
  const [width, setWidth] = useState(0);
  const { parameter, readings } = history;

  const layout = calculateChartLayout(
    readings.map(({ occurredAt, entry }) => ({ timeMs: occurredAt, value: entry.value })),
    parameter,
  );
  const selectedIndex = readings.findIndex(({ entry }) => entry.id === selectedId);
  const labelLengths = layout.axisLabels.map(({ value }) => formatNumber(value).length);
  const axisCharacterCount = Math.max(MIN_AXIS_CHARACTER_COUNT, ...labelLengths);
  const axisWidth = axisCharacterCount * LABEL_CHARACTER_WIDTH * fontScale + spacing.sm;
  const labelHeight = LABEL_HEIGHT * fontScale;

  const endTimes = [readings[0], readings.at(-1)].map((reading) => reading?.occurredAt ?? 0);
  const spansDays = new Set(endTimes.map(formatDay)).size > 1;
  const timeLabels = [...new Set(endTimes.map(spansDays ? formatDay : formatTimestamp))];

  function handleTap({ nativeEvent }: GestureResponderEvent): void {
    const index = findNearestPointIndex(
      layout.points,
      (nativeEvent.locationX - PLOT_INSET) / (width - 2 * PLOT_INSET),
    );
    const readingId = readings[index]?.entry.id ?? null;
    onSelect(readingId === selectedId ? null : readingId);
  }

  return (
    <MaxFontScaleContext value={LARGE_FONT_SCALE}>
      <View style={styles.chart}>
        <View aria-hidden style={{ width: axisWidth }}>
          {layout.axisLabels.map(({ value, y }) => (
            <AppText
              key={value}
              variant="valueSmall"
              color="textSecondary"
              style={[styles.axisLabel, { top: scaleCoordinate(y, PLOT_HEIGHT) - labelHeight / 2 }]}
            >
              {formatNumber(value)}
            </AppText>
          ))}
        </View>
        <View style={styles.plot}>
          <View
            accessible
            role="img"
            aria-label={summary}
            onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
            onStartShouldSetResponder={() => true}
            onResponderRelease={handleTap}
            style={styles.touchArea}
          >
            {width > 0 && (
              <ChartPlot
                width={width}
                layout={layout}
                readings={readings}
                selectedIndex={selectedIndex}
              />
            )}
          </View>
          <View aria-hidden style={[styles.timeAxis, timeLabels.length === 1 && styles.centered]}>
            {timeLabels.map((label, index) => (
              <AppText
                key={label}
                variant="valueSmall"
                color="textSecondary"
                align={index === 0 ? "left" : "right"}
                style={styles.timeLabel}
              >
                {capitalize(label)}
              </AppText>
            ))}
          </View>
        </View>
      </View>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: "row" },
  axisLabel: { position: "absolute" },
  plot: { flex: 1, gap: spacing.xs },
  // Touches must not land on a child, whose `locationX` has another origin.
  touchArea: { height: PLOT_HEIGHT, pointerEvents: "box-only" },
  timeAxis: { flexDirection: "row", justifyContent: "space-between", gap: spacing.sm },
  timeLabel: { flexShrink: 1 },
  centered: { justifyContent: "center" },
});
