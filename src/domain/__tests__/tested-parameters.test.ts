import type { Enclosure, Parameter } from "@/domain/reference";
import { createDueCheck, listTestedParameters } from "@/domain/tested-parameters";

const parameters = [
  { id: "ph", min: 6, max: 9 },
  { id: "salinity", min: 30, max: 36 },
] as Parameter[];

describe("listTestedParameters", () => {
  it("gives an enclosure without parameters every default range", () => {
    const enclosure = { parameters: [] as Enclosure["parameters"] } as Enclosure;

    expect(listTestedParameters(enclosure, { parameters })).toMatchObject(parameters);
  });

  it("gives an enclosure only its own parameters and ranges", () => {
    const enclosure = {
      parameters: [{ parameterId: "ph", min: null, max: 7, intervalDays: 1 }],
    } as Enclosure;

    expect(listTestedParameters(enclosure, { parameters })).toEqual([
      { id: "ph", min: null, max: 7, intervalDays: 1 },
    ]);
  });
});

describe("createDueCheck", () => {
  const isDue = createDueCheck("2027-01-10", "America/Los_Angeles");

  it.each([
    [1, "2027-01-10T00:00-08:00", false],
    [1, "2027-01-09T23:59-08:00", true],
    [7, "2027-01-04T00:00-08:00", false],
    [7, "2027-01-03T23:59-08:00", true],
    [null, "2020-01-01T00:00-08:00", false],
  ])("with interval %s and a last sample at %s returns %s", (intervalDays, sampledAt, expected) => {
    expect(isDue(intervalDays, Date.parse(sampledAt))).toBe(expected);
  });

  it("counts a parameter that was never tested as due", () => {
    expect(isDue(7, undefined)).toBe(true);
  });
});
