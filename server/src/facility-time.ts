import moment from "moment-timezone";

import { MINUTE_MS } from "./durations.js";

const DATE_FORMAT = "YYYY-MM-DD";

export function getToday(timezone: string): string {
  return moment.tz(timezone).format(DATE_FORMAT);
}

/** The first instant of each date from `from` to the day after `to`. */
export function listDayStarts(from: string, to: string, timezone: string): string[] {
  const dayCount = moment.utc(to).diff(moment.utc(from), "days") + 2;
  return Array.from({ length: dayCount }, (_, index) => {
    const date = moment.utc(from).add(index, "days").format(DATE_FORMAT);
    return moment.tz(date, timezone).toISOString();
  });
}

/** Formats as "2027-01-10 08:15:00-08:00", without the cost of a moment object per cell. */
export function createInstantFormatter(timezone: string): (instant: Date) => string {
  const zone = moment.tz.zone(timezone);
  if (!zone) throw new Error(`timezone (${timezone}) is not an IANA time zone`);
  return (instant) => {
    const offsetMs = -zone.utcOffset(instant.getTime()) * MINUTE_MS;
    const localTime = new Date(instant.getTime() + offsetMs).toISOString().slice(0, 19);
    const offset = new Date(Math.abs(offsetMs)).toISOString().slice(11, 16);
    return `${localTime.replace("T", " ")}${offsetMs < 0 ? "-" : "+"}${offset}`;
  };
}
