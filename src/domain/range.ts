import type { Measurement } from "@/domain/number-input";

/** Bounds are inclusive. A null bound is not checked. */
export interface ValueRange {
  min: number | null;
  max: number | null;
}

export type RangeStatus = "inRange" | "above" | "below";

/**
 * A qualified result is also flagged when its detection limit is too coarse to show that the value
 * is in range: `<0.5` against a maximum of 0.1 is "above".
 */
export function getRangeStatus(
  { value, qualifier }: Measurement,
  { min, max }: ValueRange,
): RangeStatus {
  if (max !== null && (qualifier === ">" ? value >= max : value > max)) return "above";
  if (min !== null && (qualifier === "<" ? value <= min : value < min)) return "below";
  return "inRange";
}

export function isOutOfRange(measurement: Measurement, range: ValueRange): boolean {
  return getRangeStatus(measurement, range) !== "inRange";
}

export function hasBound({ min, max }: ValueRange): boolean {
  return min !== null || max !== null;
}

/** The distance from `value` to the nearest bound, or 0 inside the range. */
export function getDistanceFromRange(value: number, { min, max }: ValueRange): number {
  return Math.max(0, value - (max ?? Infinity), (min ?? -Infinity) - value);
}
