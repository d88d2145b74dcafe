import { findPinRefusal } from "@/auth/pin-access";

const MINUTE_MS = 60_000;
const WEEK_MS = 7 * 24 * 60 * MINUTE_MS;
const confirmedAt = Date.parse("2027-01-10T08:00:00Z");
const account = { confirmedAt, latestObservedAt: confirmedAt, rejection: null, isPinLocked: false };

it("accepts a PIN in the last millisecond of the 7 days", () => {
  expect(findPinRefusal(account, confirmedAt + WEEK_MS - 1)).toBeNull();
});

it("refuses a PIN exactly 7 days after the confirmation", () => {
  expect(findPinRefusal(account, confirmedAt + WEEK_MS)).toBe("offlinePeriodEnded");
});

it("tolerates a clock correction of 5 minutes", () => {
  expect(findPinRefusal(account, confirmedAt - 5 * MINUTE_MS)).toBeNull();
});

it("refuses a PIN when the clock is more than 5 minutes behind a time it has shown", () => {
  expect(findPinRefusal(account, confirmedAt - 5 * MINUTE_MS - 1)).toBe("clockSetBack");
});

it("does not let the tolerance reopen an ended period", () => {
  const expiredAccount = { ...account, latestObservedAt: confirmedAt + WEEK_MS };

  expect(findPinRefusal(expiredAccount, confirmedAt + WEEK_MS - MINUTE_MS)).toBe(
    "offlinePeriodEnded",
  );
});
