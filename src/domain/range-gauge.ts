import type { ValueRange } from "@/domain/range";

/** Positions along the gauge, from 0 to 1. */
export interface GaugeLayout {
  bandStart: number;
  bandEnd: number;
  marker: number | null;
}

/** The share of the gauge that is left beyond each bound. */
const MARGIN = 0.22;

export function calculateGaugeLayout(range: ValueRange, value: number | null): GaugeLayout {
  const bandStart = range.min === null ? 0 : MARGIN;
  const bandEnd = range.max === null ? 1 : 1 - MARGIN;
  if (value === null) return { bandStart, bandEnd, marker: null };

  // The open side of a one-sided range is as long as its bound is far from zero.
  const openSpan = Math.abs(range.min ?? range.max ?? 0) || 1;
  const low = range.min ?? (range.max ?? 0) - openSpan;
  const high = range.max ?? low + openSpan;
  const bandFraction = value === low && low === high ? 0.5 : (value - low) / (high - low);
  const marker = bandStart + bandFraction * (bandEnd - bandStart);
  return { bandStart, bandEnd, marker: Math.min(1, Math.max(0, marker)) };
}
