import { createI18n } from "@/i18n/create-i18n";
import { createFormatters } from "@/utils/formatters";

const SETTINGS = { uses24HourClock: true, timezone: "America/Los_Angeles", today: "2027-01-10" };
const english = createFormatters({
  ...SETTINGS,
  t: createI18n("en").t,
  languageTag: "en-US",
  decimalSeparator: ".",
});
const spanish = createFormatters({
  ...SETTINGS,
  t: createI18n("es").t,
  languageTag: "es",
  decimalSeparator: ",",
});

describe("createFormatters", () => {
  it.each([
    ["2027-01-11T01:30Z", "17:30"],
    ["2027-01-10T07:59Z", "yesterday 23:59"],
    ["2027-01-08T20:00Z", "Fri 12:00"],
    ["2027-01-03T20:00Z", "Jan 3, 12:00"],
    ["2026-01-03T20:00Z", "Jan 3, 2026, 12:00"],
  ])("shows %s in the facility's zone as %j", (instant, expectedText) => {
    expect(english.formatTimestamp(instant)).toBe(expectedText);
  });

  it("shows a calendar date without a zone shift", () => {
    expect(english.formatLongDate("2027-01-10")).toBe("Sunday, January 10");
  });

  it("shows a measurement with its qualifier, separator and unit", () => {
    expect(spanish.formatMeasurement({ value: 0.1, qualifier: "<" }, 2, "mg/L")).toBe("<0,10 mg/L");
  });

  it.each([
    [7.8, 8.4, "7.8–8.4"],
    [-22, -18, "-22 to -18"],
    [null, 0.1, "up to 0.1"],
    [0, null, "at least 0"],
    [null, null, null],
  ])("shows the range %s to %s as %j", (min, max, expectedText) => {
    expect(english.formatRange({ min, max })).toBe(expectedText);
  });

  it("names the step when a detection limit would be rounded", () => {
    expect(spanish.formatNumberError("roundedLimit", 2)).toContain("0,01");
  });
});
