import type { StoredEntry, WaterReading } from "@/domain/entries";
import type { Measurement } from "@/domain/number-input";
import { getRangeStatus, type RangeStatus, type ValueRange } from "@/domain/range";

export const HISTORY_READING_COUNT = 30;

export type StoredReading = StoredEntry<WaterReading>;

export interface LatestReading extends Measurement {
  id: string;
  isOutOfRange: boolean;
  /** Sample time in epoch milliseconds, capped at the server's receipt time. */
  occurredAt: number;
}

/** The range that its author saw, which may since have changed. */
export function getRecordedRange({ rangeMin, rangeMax }: WaterReading): ValueRange {
  return { min: rangeMin, max: rangeMax };
}

export function getReadingStatus(reading: WaterReading): RangeStatus {
  return getRangeStatus(reading, getRecordedRange(reading));
}

export interface ReadingStatistics {
  latest: StoredReading;
  lowest: StoredReading;
  highest: StoredReading;
  outOfRangeCount: number;
}

/** `readings` must be oldest first. Returns null if there are none. */
export function calculateReadingStatistics(readings: StoredReading[]): ReadingStatistics | null {
  const byValue = [...readings].sort((first, second) => first.entry.value - second.entry.value);
  const [latest, lowest, highest] = [readings.at(-1), byValue[0], byValue.at(-1)];
  if (!latest || !lowest || !highest) return null;
  const outOfRangeCount = readings.filter(({ entry }) => entry.outOfRange).length;
  return { latest, lowest, highest, outOfRangeCount };
}
