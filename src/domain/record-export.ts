import type { components } from "@/api/schema";
import { addDays, type CalendarDate, countDaysBetween } from "@/domain/facility-time";

export type ExportKind = components["schemas"]["ExportKind"];

/** Both dates are inclusive. */
export interface ExportPeriod {
  from: CalendarDate;
  to: CalendarDate;
}

export const MAX_EXPORT_DAY_COUNT = 3660;
export const MAX_EXPORT_ENCLOSURE_COUNT = 100;

export function getRecentPeriod(today: CalendarDate, dayCount: number): ExportPeriod {
  return { from: addDays(today, 1 - dayCount), to: today };
}

export function countPeriodDays({ from, to }: ExportPeriod): number {
  return countDaysBetween(from, to) + 1;
}

/** Sets one end, no later than `today`, and moves the other end along if they would cross. */
export function setPeriodEnd(
  period: ExportPeriod,
  end: keyof ExportPeriod,
  pickedDate: CalendarDate,
  today: CalendarDate,
): ExportPeriod {
  const date = pickedDate < today ? pickedDate : today;
  const nextPeriod = { ...period, [end]: date };
  return nextPeriod.from <= nextPeriod.to ? nextPeriod : { from: date, to: date };
}
