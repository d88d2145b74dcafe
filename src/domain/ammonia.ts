import { isOutOfRange, type ValueRange } from "@/domain/range";

export interface WaterConditions {
  temperatureCelsius: number;
  pH: number;
  /** 0 for fresh water. */
  salinityPpt: number;
}

const KELVIN_OFFSET = 273.15;

const FORMULA_RANGES: [keyof WaterConditions, ValueRange][] = [
  ["temperatureCelsius", { min: 0, max: 50 }],
  ["pH", { min: 0, max: 14 }],
  ["salinityPpt", { min: 0, max: 45 }],
];

export function isWithinFormulaRange(conditions: WaterConditions): boolean {
  return FORMULA_RANGES.every(
    ([name, range]) => !isOutOfRange({ value: conditions[name], qualifier: null }, range),
  );
}

/**
 * The share of total ammonia that is un-ionized NH₃, from 0 to 1. The freshwater pKa is from
 * Emerson et al. (1975) and the salinity term from Khoo et al. (1977).
 */
export function calculateUnionizedFraction({
  temperatureCelsius,
  pH,
  salinityPpt,
}: WaterConditions): number {
  const freshwaterPKa = 0.09018 + 2729.92 / (temperatureCelsius + KELVIN_OFFSET);
  const ionicStrength = (19.9273 * salinityPpt) / (1000 - 1.005109 * salinityPpt);
  const pKa = freshwaterPKa + (0.1552 - 0.0003142 * temperatureCelsius) * ionicStrength;
  return 1 / (10 ** (pKa - pH) + 1);
}

export function convertFahrenheitToCelsius(fahrenheit: number): number {
  return ((fahrenheit - 32) * 5) / 9;
}
