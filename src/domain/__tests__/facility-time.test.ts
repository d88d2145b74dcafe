import fc from "fast-check";

import {
  addDays,
  countDaysBetween,
  getFacilityDate,
  getIsoWeekday,
  getNextMidnight,
  getStartOfDate,
} from "@/domain/facility-time";

const LOS_ANGELES = "America/Los_Angeles";
const HOUR_MS = 3_600_000;

describe("getFacilityDate", () => {
  it("failure scenario 13: uses the facility's date when the device is a day ahead", () => {
    expect(getFacilityDate(new Date("2027-01-11T01:30Z"), LOS_ANGELES)).toBe("2027-01-10");
  });

  it.each([
    ["2027-01-11T07:59:59.999Z", LOS_ANGELES, "2027-01-10"],
    ["2027-01-11T08:00:00Z", LOS_ANGELES, "2027-01-11"],
    ["2027-01-10T18:15:00Z", "Asia/Kathmandu", "2027-01-11"],
    ["2040-07-01T07:00:00Z", LOS_ANGELES, "2040-07-01"],
  ])("puts %s in %s on %s", (instant, timezone, expectedDate) => {
    expect(getFacilityDate(new Date(instant), timezone)).toBe(expectedDate);
  });
});

describe("getNextMidnight", () => {
  it.each([
    ["2027-03-14", 23],
    ["2027-11-07", 25],
  ])("ends %s after %i hours", (date, hourCount) => {
    const start = getStartOfDate(date, LOS_ANGELES);

    expect(getNextMidnight(start, LOS_ANGELES).getTime() - start.getTime()).toBe(
      hourCount * HOUR_MS,
    );
  });

  it("is the first instant of the following date", () => {
    const instants = fc.date({
      min: new Date("2026-01-01"),
      max: new Date("2040-01-01"),
      noInvalidDate: true,
    });
    const timezones = fc.constantFrom(LOS_ANGELES, "America/Santiago", "Australia/Lord_Howe");
    const property = fc.property(instants, timezones, (instant, timezone) => {
      const date = getFacilityDate(instant, timezone);
      const midnight = getNextMidnight(instant, timezone);

      expect(getFacilityDate(new Date(midnight.getTime() - 1), timezone)).toBe(date);
      expect(getFacilityDate(midnight, timezone)).toBe(addDays(date, 1));
    });

    fc.assert(property, { seed: 20270110, numRuns: 500 });
  });
});

describe("calendar dates", () => {
  it("adds days across a year boundary", () => {
    expect(addDays("2027-01-01", -1)).toBe("2026-12-31");
  });

  it("counts a leap day", () => {
    expect(countDaysBetween("2028-02-28", "2028-03-01")).toBe(2);
  });

  it("numbers Sunday 7", () => {
    expect(getIsoWeekday("2027-01-10")).toBe(7);
  });
});
