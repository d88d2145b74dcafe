import type { Measurement } from "@/domain/number-input";
import type { Parameter } from "@/domain/reference";
import { calculateSampleAmmonia } from "@/domain/sample-ammonia";

function buildParameter(
  measurementType: NonNullable<Parameter["measurementType"]>,
  unit: string,
): Parameter {
  return {
    id: measurementType,
    name: measurementType,
    unit,
    min: null,
    max: null,
    decimals: 2,
    measurementType,
    isArchived: false,
  };
}

function buildMeasurement(value: number, qualifier: Measurement["qualifier"] = null): Measurement {
  return { value, qualifier };
}

const AMMONIA_AND_PH = [buildParameter("totalAmmonia", "mg/L"), buildParameter("ph", "")];
const FRESHWATER = [...AMMONIA_AND_PH, buildParameter("temperature", "°C")];
const MARINE = [...FRESHWATER, buildParameter("salinity", "ppt")];
const SAMPLE = {
  totalAmmonia: buildMeasurement(1),
  ph: buildMeasurement(8),
  temperature: buildMeasurement(20),
};

describe("calculateSampleAmmonia", () => {
  it("treats an enclosure that does not test salinity as fresh water", () => {
    expect(calculateSampleAmmonia(FRESHWATER, SAMPLE)?.concentration.value).toBeCloseTo(0.0381, 3);
  });

  it("uses salinity where the enclosure tests it", () => {
    const sample = { ...SAMPLE, temperature: buildMeasurement(10), salinity: buildMeasurement(34) };

    expect(calculateSampleAmmonia(MARINE, sample)?.fraction).toBeCloseTo(0.0144, 3);
  });

  it("converts Fahrenheit", () => {
    const parameters = [...AMMONIA_AND_PH, buildParameter("temperature", "°F")];

    expect(
      calculateSampleAmmonia(parameters, { ...SAMPLE, temperature: buildMeasurement(68) }),
    ).toEqual(calculateSampleAmmonia(FRESHWATER, SAMPLE));
  });

  it("keeps an upper limit as a limit that is rounded up", () => {
    const ammonia = calculateSampleAmmonia(FRESHWATER, {
      ...SAMPLE,
      ph: buildMeasurement(6),
      totalAmmonia: buildMeasurement(0.02, "<"),
    });

    expect(ammonia?.concentration).toEqual({ value: 0.0001, qualifier: "<" });
  });

  it.each([
    ["a missing pH", FRESHWATER, { ph: undefined }],
    ["a missing salinity in a marine enclosure", MARINE, {}],
    ["a pH that is only a limit", FRESHWATER, { ph: buildMeasurement(8.8, ">") }],
    [
      "a temperature outside the formula's range",
      FRESHWATER,
      { temperature: buildMeasurement(77) },
    ],
    [
      "salinity as specific gravity",
      [...FRESHWATER, buildParameter("salinity", "SG")],
      { salinity: buildMeasurement(1.025) },
    ],
  ])("returns null for %s", (_description, parameters, overrides) => {
    expect(calculateSampleAmmonia(parameters, { ...SAMPLE, ...overrides })).toBeNull();
  });
});
