import { parseWallClock } from "../wall-clock-text";

test("an incomplete wall clock time is not parsed", () => {
  expect(parseWallClock("2027-01-10T", "America/Los_Angeles")).toBeNull();
});
