import type { ReactElement } from "react";
import Svg, { Circle, Line, Path, Polyline, Rect } from "react-native-svg";

import type { ChartLayout } from "@/domain/chart-layout";
import type { StoredReading } from "@/domain/readings";
import { useColorTokens } from "@/hooks/use-color-tokens";

interface ChartPlotProps {
  width: number;
  layout: ChartLayout;
  /** One for each point of `layout`. */
  readings: StoredReading[];
  /** -1 for none. */
  selectedIndex: number;
}

export const PLOT_HEIGHT = 100;
/** Keeps the markers at the edges inside the drawing. */
export const PLOT_INSET = 8;
/** Up to this many readings, each has a marker. */
const MAX_SPARSE_POINT_COUNT = 8;
const CLIPPED_MARKER_PATHS = { top: "m0 -6l6 10h-12z", bottom: "m0 6l6 -10h-12z" };

/** Converts a layout coordinate from 0 to 1 into a position along `length`. */
export function scaleCoordinate(coordinate: number, length: number): number {
  return PLOT_INSET + coordinate * (length - 2 * PLOT_INSET);
}

export function ChartPlot({
  width,
  layout,
  readings,
  selectedIndex,
}: ChartPlotProps): ReactElement {
  const colors = useColorTokens();
  const points = layout.points.map(({ x, y, clippedEdge }) => ({
    x: scaleCoordinate(x, width),
    y: scaleCoordinate(y, PLOT_HEIGHT),
    clippedEdge,
  }));
  const { band } = layout;
  const selectedX = points[selectedIndex]?.x;

  const markers = points.map(({ x, y, clippedEdge }, index) => {
    const isOutOfRange = readings[index]?.entry.outOfRange;
    const paint = {
      fill: isOutOfRange ? colors.danger : colors.accent,
      stroke: colors.card,
      strokeWidth: 1.5,
    };
    if (clippedEdge)
      return <Path key={index} d={`M${x} ${y}${CLIPPED_MARKER_PATHS[clippedEdge]}`} {...paint} />;
    if (index === selectedIndex) return <Circle key={index} cx={x} cy={y} r={6.5} {...paint} />;
    const hasMarker =
      isOutOfRange || index === points.length - 1 || points.length <= MAX_SPARSE_POINT_COUNT;
    return hasMarker && <Circle key={index} cx={x} cy={y} r={4.75} {...paint} />;
  });

  return (
    <Svg width={width} height={PLOT_HEIGHT}>
      {band && (
        <Rect
          y={scaleCoordinate(band.top, PLOT_HEIGHT)}
          width={width}
          height={Math.max(2, (band.bottom - band.top) * (PLOT_HEIGHT - 2 * PLOT_INSET))}
          rx={6}
          fill={colors.successTint}
        />
      )}
      {selectedX !== undefined && (
        <Line
          x1={selectedX}
          x2={selectedX}
          y2={PLOT_HEIGHT}
          stroke={colors.textSecondary}
          strokeDasharray="3 3"
        />
      )}
      <Polyline
        points={points.map(({ x, y }) => `${x},${y}`).join(" ")}
        fill="none"
        stroke={colors.accent}
        strokeWidth={2.25}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {markers}
    </Svg>
  );
}
