import { hasBound, type ValueRange } from "@/domain/range";

export interface ChartSample {
  timeMs: number;
  value: number;
}

/** Coordinates run from 0 to 1; `y` is 0 at the top. */
export interface ChartPoint {
  x: number;
  y: number;
  /** Set when the value lies beyond the axis and is drawn at that edge. */
  clippedEdge: "top" | "bottom" | null;
}

export interface ChartLayout {
  points: ChartPoint[];
  band: { top: number; bottom: number } | null;
  axisLabels: { value: number; y: number }[];
}

interface Interval {
  low: number;
  high: number;
}

/** How far the axis follows an outlier, in multiples of the typical interval's length. */
const MAX_OUTLIER_SPANS = 2;
const OUTLIER_SHARE = 0.1;
const MIN_LABEL_GAP = 0.16;

/** `samples` must be in time order. */
export function calculateChartLayout(samples: ChartSample[], range: ValueRange): ChartLayout {
  const values = samples.map(({ value }) => value);
  // A concentration with only a maximum is read against zero.
  const startsAtZero = range.max !== null && range.max > 0 && values.every((value) => value >= 0);
  const lowerBound = range.min ?? (startsAtZero ? 0 : null);
  const bounds = [range.max, lowerBound].filter((bound) => bound !== null);
  const { low, high } = calculateAxis(values, bounds);
  const getY = (value: number) => Math.min(1, Math.max(0, (high - value) / (high - low)));

  const startMs = samples[0]?.timeMs ?? 0;
  const durationMs = (samples.at(-1)?.timeMs ?? 0) - startMs;
  const points = samples.map<ChartPoint>(({ timeMs, value }) => ({
    x: durationMs === 0 ? 0.5 : (timeMs - startMs) / durationMs,
    y: getY(value),
    clippedEdge: value > high ? "top" : value < low ? "bottom" : null,
  }));

  // The bounds label the axis. The extreme values stand in for the bounds that are missing.
  const visibleValues = values.filter((value) => value >= low && value <= high);
  const labelValues = [
    ...bounds,
    ...(range.max === null && visibleValues.length > 0 ? [Math.max(...visibleValues)] : []),
    ...(lowerBound === null && visibleValues.length > 0 ? [Math.min(...visibleValues)] : []),
  ];
  const axisLabels: ChartLayout["axisLabels"] = [];
  for (const value of labelValues) {
    const y = getY(value);
    const overlapsLabel = axisLabels.some((label) => Math.abs(label.y - y) < MIN_LABEL_GAP);
    if (!overlapsLabel) axisLabels.push({ value, y });
  }

  const band = { top: getY(range.max ?? Infinity), bottom: getY(range.min ?? -Infinity) };
  return { points, band: hasBound(range) ? band : null, axisLabels };
}

function calculateAxis(values: number[], bounds: number[]): Interval {
  const typical = widenIfEmpty(getInterval([...bounds, ...dropOutliers(values, bounds)]));
  const maxExtension = (typical.high - typical.low) * MAX_OUTLIER_SPANS;
  const complete = getInterval([typical.low, typical.high, ...values]);
  return {
    low: Math.max(complete.low, typical.low - maxExtension),
    high: Math.min(complete.high, typical.high + maxExtension),
  };
}

/** With under three values none can be told from the rest, so the bounds decide if both exist. */
function dropOutliers(values: number[], bounds: number[]): number[] {
  if (values.length < 3) return bounds.length === 2 ? [] : values;
  const dropCount = Math.ceil(values.length * OUTLIER_SHARE);
  return [...values].sort((first, second) => first - second).slice(dropCount, -dropCount);
}

function getInterval(values: number[]): Interval {
  if (values.length === 0) return { low: 0, high: 0 };
  return { low: Math.min(...values), high: Math.max(...values) };
}

function widenIfEmpty({ low, high }: Interval): Interval {
  const padding = low === high ? Math.abs(low) * 0.1 || 1 : 0;
  return { low: low - padding, high: high + padding };
}

/** The index of the point that is horizontally nearest to `x`; the latest one wins a tie. */
export function findNearestPointIndex(points: ChartPoint[], x: number): number {
  const distances = points.map((point) => Math.abs(point.x - x));
  return distances.lastIndexOf(Math.min(...distances));
}
