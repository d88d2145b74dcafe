import { moment } from "@/domain/zoned-moment";

/** A calendar date as `YYYY-MM-DD`. */
export type CalendarDate = string;

const DATE_FORMAT = "YYYY-MM-DD";

export function getFacilityDate(instant: Date, timezone: string): CalendarDate {
  return moment.tz(instant, timezone).format(DATE_FORMAT);
}

/** The first instant of `date`, which is 01:00 where daylight saving time skips midnight. */
export function getStartOfDate(date: CalendarDate, timezone: string): Date {
  return moment.tz(date, DATE_FORMAT, timezone).toDate();
}

export function getNextMidnight(instant: Date, timezone: string): Date {
  return getStartOfDate(addDays(getFacilityDate(instant, timezone), 1), timezone);
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return moment.utc(date, DATE_FORMAT).add(dayCount, "days").format(DATE_FORMAT);
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return moment.utc(endDate, DATE_FORMAT).diff(moment.utc(startDate, DATE_FORMAT), "days");
}

/** 1 for Monday to 7 for Sunday. */
export function getIsoWeekday(date: CalendarDate): number {
  return moment.utc(date, DATE_FORMAT).isoWeekday();
}

/** A `Date` whose UTC fields are the facility's local date and time at `instant`. */
export function convertToWallClock(instant: Date, timezone: string): Date {
  return moment.tz(instant, timezone).utc(true).toDate();
}
