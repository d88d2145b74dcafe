import type { FacilityConfiguration } from "./configuration-types";

export const DEMO_PARAMETERS: FacilityConfiguration["parameters"] = [
  { name: "Temperature", unit: "°C", decimals: 1, measurementType: "temperature" },
  { name: "pH", unit: "", decimals: 2, measurementType: "ph" },
  { name: "Salinity", unit: "ppt", decimals: 1, measurementType: "salinity" },
  { name: "Total ammonia", unit: "mg/L", decimals: 2, measurementType: "totalAmmonia" },
  { name: "Nitrite", unit: "mg/L", decimals: 3 },
  { name: "Nitrate", unit: "mg/L", decimals: 1 },
  { name: "Alkalinity", unit: "dKH", decimals: 1 },
  { name: "Dissolved oxygen", unit: "%", decimals: 0 },
  { name: "Free chlorine", unit: "mg/L", decimals: 2 },
  { name: "Coliforms", unit: "MPN/100 mL", decimals: 0 },
  { name: "Air temperature", unit: "°C", decimals: 1 },
  { name: "Humidity", unit: "%", decimals: 0 },
  { name: "UV index", unit: "", decimals: 1 },
];
