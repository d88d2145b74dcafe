import type { TFunction } from "i18next";

import {
  convertToWallClock,
  countDaysBetween,
  getFacilityDate,
  type CalendarDate,
} from "@/domain/facility-time";
import {
  getLosslessDecimals,
  MAX_SIGNIFICANT_DIGITS,
  type DecimalSeparator,
  type InvalidNumberReason,
  type Measurement,
} from "@/domain/number-input";
import type { ValueRange } from "@/domain/range";

/** A `Date`, an ISO 8601 timestamp or milliseconds since the Unix epoch. */
export type Instant = Date | string | number;

export interface FormatterSettings {
  t: TFunction;
  languageTag: string;
  decimalSeparator: DecimalSeparator;
  uses24HourClock: boolean;
  timezone: string;
  /** The facility date that "today" and "yesterday" refer to. */
  today: CalendarDate;
}

/** Relative days are lowercase, for use inside a phrase; `capitalize` them to start one. */
export interface Formatters {
  decimalSeparator: DecimalSeparator;
  /** "9:40" */
  formatTime(instant: Instant): string;
  /** "today", "yesterday", "Fri" within a week, then "Dec 12" */
  formatDay(instant: Instant): string;
  /** "9:40" today, then "yesterday 16:50", "Fri 16:50", "Dec 12, 16:50" */
  formatTimestamp(instant: Instant): string;
  /** "Dec 12", with the year when it is over 300 days away */
  formatMonthDay(instant: Instant): string;
  /** "Sun, Jan 10" */
  formatShortDate(date: CalendarDate): string;
  /** "Sunday, January 10" */
  formatLongDate(date: CalendarDate): string;
  /** Rounds or pads to `decimals` if given, and never groups thousands, so the text parses back. */
  formatNumber(value: number, decimals?: number): string;
  /** "<0.02 mg/L". Pads to `decimals` and never rounds. */
  formatMeasurement(measurement: Measurement, decimals?: number, unit?: string | null): string;
  /** "7.8–8.4", "up to 0.1 mg/L", "at least 90", or null without bounds */
  formatRange(range: ValueRange, unit?: string | null): string | null;
  formatNumberError(reason: InvalidNumberReason, decimals: number): string;
}

const MAX_DAYS_WITHOUT_YEAR = 300;

// Constructing an Intl formatter calls into the platform, which is too slow to repeat per list row.
const dateFormatCache = new Map<string, Intl.DateTimeFormat>();

/** Zone offsets come from moment-timezone, as facility dates do, so Intl only formats UTC. */
function getUtcDateFormat(
  languageTag: string,
  options: Intl.DateTimeFormatOptions,
): Intl.DateTimeFormat {
  const key = JSON.stringify([languageTag, options]);
  const dateFormat =
    dateFormatCache.get(key) ??
    new Intl.DateTimeFormat(languageTag, { ...options, timeZone: "UTC" });
  dateFormatCache.set(key, dateFormat);
  return dateFormat;
}

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function appendUnit(text: string, unit: string | null | undefined): string {
  return unit ? `${text} ${unit}` : text;
}

export function createFormatters(settings: FormatterSettings): Formatters {
  const { t, languageTag, decimalSeparator, uses24HourClock, timezone, today } = settings;

  const createDateFormat = (options: Intl.DateTimeFormatOptions) =>
    getUtcDateFormat(languageTag, options);
  const timeFormat = createDateFormat({
    hour: "numeric",
    minute: "2-digit",
    hourCycle: uses24HourClock ? "h23" : "h12",
  });
  const weekdayFormat = createDateFormat({ weekday: "short" });
  const monthDayFormat = createDateFormat({ month: "short", day: "numeric" });
  const yearFormat = createDateFormat({ year: "numeric", month: "short", day: "numeric" });
  const shortDateFormat = createDateFormat({ weekday: "short", month: "short", day: "numeric" });
  const longDateFormat = createDateFormat({ weekday: "long", month: "long", day: "numeric" });

  const getWallClock = (instant: Instant) => convertToWallClock(new Date(instant), timezone);
  const countDaysSince = (instant: Instant) =>
    countDaysBetween(getFacilityDate(new Date(instant), timezone), today);

  function formatTime(instant: Instant): string {
    return timeFormat.format(getWallClock(instant));
  }

  function formatMonthDay(instant: Instant): string {
    const needsYear = Math.abs(countDaysSince(instant)) > MAX_DAYS_WITHOUT_YEAR;
    return (needsYear ? yearFormat : monthDayFormat).format(getWallClock(instant));
  }

  function formatDay(instant: Instant): string {
    const dayCount = countDaysSince(instant);
    if (dayCount === 0) return t("format.today");
    if (dayCount === 1) return t("format.yesterday");
    if (dayCount > 1 && dayCount < 7) return weekdayFormat.format(getWallClock(instant));
    return formatMonthDay(instant);
  }

  function formatTimestamp(instant: Instant): string {
    const time = formatTime(instant);
    if (countDaysSince(instant) === 0) return time;
    const day = formatDay(instant);
    // Without the comma, the digits of "Jan 2 14:30" run together.
    return /\d$/.test(day) ? `${day}, ${time}` : `${day} ${time}`;
  }

  function formatNumber(value: number, decimals?: number): string {
    const text = decimals === undefined ? String(value) : value.toFixed(decimals);
    return text.replace(".", decimalSeparator);
  }

  function formatBounds({ min, max }: ValueRange): string | null {
    if (min === null) return max === null ? null : t("format.upTo", { max: formatNumber(max) });
    if (max === null) return t("format.atLeast", { min: formatNumber(min) });
    // A dash next to a minus sign is unreadable.
    const key = min < 0 ? "format.negativeRange" : "format.range";
    return t(key, { min: formatNumber(min), max: formatNumber(max) });
  }

  return {
    decimalSeparator,
    formatTime,
    formatDay,
    formatTimestamp,
    formatMonthDay,
    formatNumber,
    formatShortDate: (date) => shortDateFormat.format(new Date(date)),
    formatLongDate: (date) => longDateFormat.format(new Date(date)),
    formatMeasurement: ({ value, qualifier }, decimals = 0, unit) =>
      appendUnit(
        `${qualifier ?? ""}${formatNumber(value, getLosslessDecimals(value, decimals))}`,
        unit,
      ),
    formatRange: (range, unit) => {
      const bounds = formatBounds(range);
      return bounds && appendUnit(bounds, unit);
    },
    formatNumberError: (reason, decimals) =>
      t(`format.invalidNumber.${reason}`, {
        maxDigits: MAX_SIGNIFICANT_DIGITS,
        separator: decimalSeparator,
        step: formatNumber(10 ** -decimals, decimals),
      }),
  };
}
