import { moment } from "@/domain/zoned-moment";

const WALL_CLOCK_FORMATS = { date: "YYYY-MM-DD", datetime: "YYYY-MM-DDTHH:mm" };

type Precision = keyof typeof WALL_CLOCK_FORMATS;

/** The date and time that a clock in `timeZone` shows at `timestamp`, in ISO 8601. */
export function formatWallClock(
  timestamp: number,
  timeZone: string,
  precision: Precision = "datetime",
): string {
  return moment.tz(timestamp, timeZone).format(WALL_CLOCK_FORMATS[precision]);
}

/** The inverse of `formatWallClock`, or null when `text` is incomplete or invalid. */
export function parseWallClock(
  text: string,
  timeZone: string,
  precision: Precision = "datetime",
): number | null {
  const parsed = moment.tz(text, WALL_CLOCK_FORMATS[precision], true, timeZone);
  return parsed.isValid() ? parsed.valueOf() : null;
}
