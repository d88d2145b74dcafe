import { useState, type ReactElement } from "react";
import { StyleSheet, View, type GestureResponderEvent } from "react-native";
import Svg, { Circle, Line, Path, Polyline, Rect } from "react-native-svg";

import { AppText } from "@/components/ui/app-text";
import { spacing } from "@/constants/layout";
import { calculateChartLayout, findNearestPointIndex } from "@/domain/chart-layout";
import { useColorTokens } from "@/hooks/use-color-tokens";
import { useFormatters } from "@/hooks/use-formatters";
import { useChartSummary } from "@/hooks/water/use-chart-summary";
import type { ParameterHistory } from "@/hooks/water/use-water-history";
import { capitalize } from "@/utils/formatters";

interface ReadingChartProps {
  history: ParameterHistory;
  selectedId: string | null;
  onSelect: (readingId: string | null) => void;
}

const PLOT_HEIGHT = 100;
/** Keeps the markers at the edges inside the drawing. */
const INSET = 8;
const LABEL_HEIGHT = 16;
const LABEL_CHARACTER_WIDTH = 7;
const MIN_AXIS_CHARACTER_COUNT = 4;
/** Up to this many readings, each has a marker. */
const MAX_SPARSE_POINT_COUNT = 8;
const CLIPPED_MARKERS = { top: "m0 -6l6 10h-12z", bottom: "m0 6l6 -10h-12z" };

/** Readings on a time axis over their range. A tap selects the nearest one. */
export function ReadingChart({ history, selectedId, onSelect }: ReadingChartProps): ReactElement {
  const colors = useColorTokens();
  const { formatNumber, formatDay, formatTimestamp } = useFormatters();
  const summary = useChartSummary(history);
  const [width, setWidth] = useState(0);
  const { parameter, readings } = history;

  const { points, band, axisLabels } = calculateChartLayout(
    readings.map(({ occurredAt, entry }) => ({ timeMs: occurredAt, value: entry.value })),
    parameter,
  );
  const getX = (fraction: number) => INSET + fraction * (width - 2 * INSET);
  const getY = (fraction: number) => INSET + fraction * (PLOT_HEIGHT - 2 * INSET);
  const selectedPoint = points[readings.findIndex(({ entry }) => entry.id === selectedId)];
  const labelLengths = axisLabels.map(({ value }) => formatNumber(value).length);
  const axisWidth = Math.max(MIN_AXIS_CHARACTER_COUNT, ...labelLengths) * LABEL_CHARACTER_WIDTH + spacing.sm;

  const endTimes = [readings[0], readings.at(-1)].map((reading) => reading?.occurredAt ?? 0);
  const spansDays = new Set(endTimes.map(formatDay)).size > 1;
  const timeLabels = [...new Set(endTimes.map(spansDays ? formatDay : formatTimestamp))];

  function handleTap({ nativeEvent }: GestureResponderEvent): void {
    const index = findNearestPointIndex(points, (nativeEvent.locationX - INSET) / (width - 2 * INSET));
    const readingId = readings[index]?.entry.id ?? null;
    onSelect(readingId === selectedId ? null : readingId);
  }

  return (
    <View style={styles.chart}>
      <View aria-hidden style={{ width: axisWidth }}>
        {axisLabels.map(({ value, y }) => (
          <AppText
            key={value}
            variant="valueSmall"
            color="textSecondary"
            allowFontScaling={false}
            style={[styles.axisLabel, { top: getY(y) - LABEL_HEIGHT / 2 }]}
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
            <Svg width={width} height={PLOT_HEIGHT}>
              {band && (
                <Rect
                  y={getY(band.top)}
                  width={width}
                  height={Math.max(2, getY(band.bottom) - getY(band.top))}
                  rx={6}
                  fill={colors.successTint}
                />
              )}
              {selectedPoint && (
                <Line
                  x1={getX(selectedPoint.x)}
                  x2={getX(selectedPoint.x)}
                  y2={PLOT_HEIGHT}
                  stroke={colors.textSecondary}
                  strokeDasharray="3 3"
                />
              )}
              <Polyline
                points={points.map(({ x, y }) => `${getX(x)},${getY(y)}`).join(" ")}
                fill="none"
                stroke={colors.accent}
                strokeWidth={2.25}
                strokeLinecap="round"
                strokeLinejoin="round"
              />
              {points.map((point, index) => {
                const isOutOfRange = readings[index]?.entry.outOfRange;
                const isLast = index === points.length - 1;
                const isSelected = point === selectedPoint;
                if (!isOutOfRange && !isLast && !isSelected && !point.clippedEdge && points.length > MAX_SPARSE_POINT_COUNT) return null;
                const paint = { fill: isOutOfRange ? colors.danger : colors.accent, stroke: colors.card, strokeWidth: 1.5 };
                return point.clippedEdge ? (
                  <Path key={index} d={`M${getX(point.x)} ${getY(point.y)}${CLIPPED_MARKERS[point.clippedEdge]}`} {...paint} />
                ) : (
                  <Circle key={index} cx={getX(point.x)} cy={getY(point.y)} r={isSelected ? 6.5 : 4.75} {...paint} />
                );
              })}
            </Svg>
          )}
        </View>
        <View aria-hidden style={[styles.timeAxis, timeLabels.length === 1 && styles.centered]}>
          {timeLabels.map((label) => (
            <AppText key={label} variant="valueSmall" color="textSecondary">
              {capitalize(label)}
            </AppText>
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: "row" },
  axisLabel: { position: "absolute" },
  plot: { flex: 1, gap: spacing.xs },
  // Touches must not land on a child, whose `locationX` has another origin.
  touchArea: { height: PLOT_HEIGHT, pointerEvents: "box-only" },
  timeAxis: { flexDirection: "row", justifyContent: "space-between" },
  centered: { justifyContent: "center" },
});
