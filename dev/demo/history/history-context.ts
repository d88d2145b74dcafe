import {
  addDays,
  type CalendarDate,
  countDaysBetween,
  getFacilityDate,
  getStartOfDate,
} from "@/domain/facility-time";

import type { Schemas } from "../../api-types";
import type { DemoUsername } from "../accounts";
import { type FacilityDefinitions, findByName, findUser } from "../facility-definitions";
import { createStableId } from "../stable-values";

export const HISTORY_DAY_COUNT = 30;
export const NO_CORRECTION = { rootEntryId: null, correctionReason: null, isVoid: false };

const MINUTE_MS = 60_000;
/** No entry of the current day is scheduled after this minute (09:40). */
const LAST_MINUTE_OF_TODAY = 9 * 60 + 40;
const REGULAR_STAFF: DemoUsername[] = ["aquarist", "keeper", "curator"];

export interface HistoryDay {
  date: CalendarDate;
  daysAgo: number;
  /** Days since the Unix epoch. Values derived from it are the same on every run. */
  dayNumber: number;
  getInstant(hour: number, minute: number): string;
}

export interface HistoryContext extends FacilityDefinitions {
  getDay(daysAgo: number): HistoryDay;
  createId(...parts: (string | number)[]): string;
  getUserId(username: DemoUsername): string;
  getEnclosure(name: string): Schemas["Enclosure"];
  /** The relief keeper covers two days of every week. */
  getUserIdOnDuty(enclosure: Schemas["Enclosure"], day: HistoryDay): string;
}

function createHistoryDay(now: Date, timezone: string, daysAgo: number): HistoryDay {
  const date = addDays(getFacilityDate(now, timezone), -daysAgo);
  const startMs = getStartOfDate(date, timezone).getTime();
  // Early in the day, today's schedule is compressed so that no entry lies in the future.
  const scale = Math.min(1, (now.getTime() - startMs) / (LAST_MINUTE_OF_TODAY * MINUTE_MS));
  return {
    date,
    daysAgo,
    dayNumber: countDaysBetween("1970-01-01", date),
    getInstant: (hour, minute) =>
      new Date(startMs + (hour * 60 + minute) * MINUTE_MS * scale).toISOString(),
  };
}

export function createHistoryContext(definitions: FacilityDefinitions, now: Date): HistoryContext {
  const getUserId = (username: DemoUsername) => findUser(definitions, username).id;
  return {
    ...definitions,
    getDay: (daysAgo) => createHistoryDay(now, definitions.facility.timezone, daysAgo),
    createId: (...parts) => createStableId(definitions.facility.id, ...parts),
    getUserId,
    getEnclosure: (name) => findByName(definitions.enclosures, name),
    getUserIdOnDuty(enclosure, day) {
      const isReliefDay = day.daysAgo > 0 && day.dayNumber % 7 < 2;
      const regularId = REGULAR_STAFF.map(getUserId).find((id) =>
        enclosure.assignedUserIds.includes(id),
      );
      return isReliefDay || !regularId ? getUserId("relief") : regularId;
    },
  };
}
