import { countPeriodDays, getRecentPeriod, setPeriodEnd } from "@/domain/record-export";

const TODAY = "2027-01-10";
const period = { from: "2027-01-04", to: "2027-01-08" };

test("a recent period includes today", () => {
  expect(getRecentPeriod(TODAY, 7)).toEqual({ from: "2027-01-04", to: TODAY });
});

test("a period's day count includes both dates", () => {
  expect(countPeriodDays(period)).toBe(5);
});

test("a future date becomes today", () => {
  expect(setPeriodEnd(period, "to", "2027-02-01", TODAY)).toEqual({ ...period, to: TODAY });
});

test.each([
  ["from", "2027-01-09"],
  ["to", "2026-12-31"],
] as const)("setting %s to %s moves the other end along", (end, date) => {
  expect(setPeriodEnd(period, end, date, TODAY)).toEqual({ from: date, to: date });
});
