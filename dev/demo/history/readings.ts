import { isOutOfRange } from "@/domain/range";

import type { Schemas } from "../../api-types";
import { findByName } from "../facility-definitions";
import { getStableRandom } from "../stable-values";
import { type HistoryContext, type HistoryDay, NO_CORRECTION } from "./history-context";

type Reading = Schemas["WaterReading"];
type Range = Schemas["EnclosureParameter"];

const AMMONIA_DETECTION_LIMIT = 0.02;
/** Shorter than a week, so that a weekly test is never due by accident. */
const WEEKLY_TEST_PERIOD_DAYS = 5;
const OVERDUE_ENCLOSURES = ["Moon Jellies", "Penguin Cove", "Desert Reptiles"];
const OVERDUE_DAY_COUNT = 2;

/** By `enclosure/parameter/daysAgo`. The two with `daysAgo` 0 are the open alerts. */
const EXCEPTIONS: Record<string, Pick<Reading, "value"> & { note?: string }> = {
  "Coral Reef/pH/0": { value: 8.7, note: "Kalkwasser pump ran on overnight. Switched it off." },
  "Amazon River/Nitrite/2": { value: 0.06 },
  "Amazon River/Nitrite/1": { value: 0.09 },
  "Amazon River/Nitrite/0": { value: 0.25, note: "Rising since the filter media was changed." },
  "Kelp Forest/Temperature/12": { value: 12.6, note: "Chiller tripped. Reset and cooling again." },
};

/** A slow wave plus noise, inside the range. */
export function getTypicalValue(range: Range, enclosureName: string, day: HistoryDay): number {
  const { min, max } = range;
  const phase = getStableRandom(enclosureName, String(min), String(max)) * 2 * Math.PI;
  const noise = getStableRandom(enclosureName, String(max), day.date) - 0.5;
  const center = min === null ? 0.25 : 0.5;
  const fraction = center + 0.11 * Math.sin(day.dayNumber / 1.7 + phase) + 0.1 * noise;
  return (min ?? 0) + fraction * ((max ?? 1) - (min ?? 0));
}

function isTested(enclosure: Schemas["Enclosure"], range: Range, day: HistoryDay): boolean {
  if (OVERDUE_ENCLOSURES.includes(enclosure.name) && day.daysAgo < OVERDUE_DAY_COUNT) return false;
  return range.intervalDays === 1 || day.dayNumber % WEEKLY_TEST_PERIOD_DAYS === 0;
}

function createReading(
  context: HistoryContext,
  day: HistoryDay,
  enclosure: Schemas["Enclosure"],
  parameter: Schemas["Parameter"],
  range: Range,
): Reading {
  const exception = EXCEPTIONS[`${enclosure.name}/${parameter.name}/${day.daysAgo}`];
  const value =
    exception?.value ??
    Number(getTypicalValue(range, enclosure.name, day).toFixed(parameter.decimals));
  const isUndetected =
    parameter.measurementType === "totalAmmonia" && value <= AMMONIA_DETECTION_LIMIT;
  const measurement = isUndetected
    ? { value: AMMONIA_DETECTION_LIMIT, qualifier: "<" as const }
    : { value, qualifier: null };
  const minute = 40 + 3 * (context.enclosures.indexOf(enclosure) % 12);
  return {
    kind: "reading",
    id: context.createId("reading", enclosure.name, parameter.name, day.date),
    userId: context.getUserIdOnDuty(enclosure, day),
    recordedAt: day.getInstant(8, minute + 2),
    sampledAt: day.getInstant(8, minute),
    enclosureId: enclosure.id,
    parameterId: parameter.id,
    ...measurement,
    rangeMin: range.min,
    rangeMax: range.max,
    outOfRange: isOutOfRange(measurement, range),
    note: exception?.note ?? null,
    ...NO_CORRECTION,
  };
}

export function createDailyReadings(context: HistoryContext, day: HistoryDay): Reading[] {
  return context.enclosures.flatMap((enclosure) =>
    context.parameters.flatMap((parameter) => {
      const range = enclosure.parameters.find(({ parameterId }) => parameterId === parameter.id);
      if (!range || !isTested(enclosure, range, day)) return [];
      return createReading(context, day, enclosure, parameter, range);
    }),
  );
}

/** An afternoon reading with a typing error, and its correction by the curator. */
export function createCorrectedReading(context: HistoryContext): Reading[] {
  const day = context.getDay(4);
  const original: Reading = {
    kind: "reading",
    id: context.createId("mistyped reading"),
    userId: context.getUserId("relief"),
    recordedAt: day.getInstant(14, 12),
    sampledAt: day.getInstant(14, 10),
    enclosureId: context.getEnclosure("Coral Reef").id,
    parameterId: findByName(context.parameters, "Salinity").id,
    value: 34.1,
    qualifier: null,
    rangeMin: 34,
    rangeMax: 36,
    outOfRange: false,
    note: null,
    ...NO_CORRECTION,
  };
  const correction: Reading = {
    ...original,
    id: context.createId("corrected reading"),
    userId: context.getUserId("curator"),
    // More than a sync period later, so that the original reaches the server first.
    recordedAt: day.getInstant(18, 20),
    value: 35.1,
    rootEntryId: original.id,
    correctionReason: "Typing error. The bench sheet says 35.1.",
  };
  return [original, correction];
}
