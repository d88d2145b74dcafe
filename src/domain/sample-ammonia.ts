import {
  calculateUnionizedFraction,
  convertFahrenheitToCelsius,
  isWithinFormulaRange,
} from "@/domain/ammonia";
import type { Measurement } from "@/domain/number-input";
import type { Parameter } from "@/domain/reference";

export interface UnionizedAmmonia {
  /** The share of total ammonia, from 0 to 1. */
  fraction: number;
  /** In `unit`, rounded to `decimals`. */
  concentration: Measurement;
  decimals: number;
  unit: string;
}

/** NH₃ is a few percent of total ammonia, so it needs more decimals than the total. */
const EXTRA_DECIMALS = 2;
const CELSIUS_PATTERN = /^(?:[°º˚]|deg\w*)?\s*(?:c|celsius|℃)$/i;
const FAHRENHEIT_PATTERN = /^(?:[°º˚]|deg\w*)?\s*(?:f|fahrenheit|℉)$/i;
/** Excludes specific gravity and conductivity, which are on other scales. */
const PARTS_PER_THOUSAND_PATTERN = /^(?:ppt|psu|‰|g\/l|g\/kg)$/i;

interface SampleInput extends Measurement {
  parameter: Parameter;
}

function getCelsius({ value, parameter }: SampleInput): number | null {
  if (CELSIUS_PATTERN.test(parameter.unit)) return value;
  return FAHRENHEIT_PATTERN.test(parameter.unit) ? convertFahrenheitToCelsius(value) : null;
}

function getPartsPerThousand({ value, parameter }: SampleInput): number | null {
  return PARTS_PER_THOUSAND_PATTERN.test(parameter.unit) ? value : null;
}

/**
 * `parameters` are those that the enclosure tests, and `measurements` is keyed by their ids. Returns
 * null when an input is missing, ambiguous, only a limit or outside the formula's range.
 */
export function calculateSampleAmmonia(
  parameters: Parameter[],
  measurements: Record<string, Measurement | undefined>,
): UnionizedAmmonia | null {
  function findInput(type: Parameter["measurementType"]): SampleInput | null {
    const [input, ...otherInputs] = parameters.flatMap((parameter) => {
      const measurement = measurements[parameter.id];
      return measurement && parameter.measurementType === type ? { ...measurement, parameter } : [];
    });
    const isUsable = input && (input.qualifier === null || type === "totalAmmonia");
    return isUsable && otherInputs.length === 0 ? input : null;
  }

  const total = findInput("totalAmmonia");
  const pH = findInput("ph");
  const temperature = findInput("temperature");
  const salinity = findInput("salinity");
  const isFreshWater = parameters.every(({ measurementType }) => measurementType !== "salinity");
  const temperatureCelsius = temperature && getCelsius(temperature);
  const salinityPpt = isFreshWater ? 0 : salinity && getPartsPerThousand(salinity);
  if (!total || total.value < 0 || !pH || temperatureCelsius === null || salinityPpt === null) {
    return null;
  }

  const conditions = { temperatureCelsius, pH: pH.value, salinityPpt };
  if (!isWithinFormulaRange(conditions)) return null;

  const fraction = calculateUnionizedFraction(conditions);
  const decimals = total.parameter.decimals + EXTRA_DECIMALS;
  // A limit is rounded outward, so that it stays true.
  const roundValue = { "<": Math.ceil, ">": Math.floor, exact: Math.round }[
    total.qualifier ?? "exact"
  ];
  const value = roundValue(total.value * fraction * 10 ** decimals) / 10 ** decimals;
  return {
    fraction,
    concentration: { value, qualifier: total.qualifier },
    decimals,
    unit: total.parameter.unit,
  };
}
