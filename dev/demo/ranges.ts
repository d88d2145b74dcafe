import type { FacilityConfiguration } from "./configuration-types";

const DAILY = 1;
const WEEKLY = 7;

type RangeRow = [parameter: string, min: number | null, max: number, intervalDays?: number];

/** These values are plausible, but they are not husbandry advice. */
const RANGES_BY_ENCLOSURE: Record<string, RangeRow[]> = {
  "Coral Reef": [
    ["Temperature", 24.5, 26.5],
    ["pH", 7.8, 8.4],
    ["Salinity", 34, 36],
    ["Total ammonia", null, 0.1],
    ["Nitrite", null, 0.2, WEEKLY],
    ["Nitrate", 1, 10, WEEKLY],
    ["Alkalinity", 7, 11, WEEKLY],
  ],
  "Open Ocean": [
    ["Temperature", 22, 25],
    ["pH", 7.9, 8.3],
    ["Salinity", 32, 35],
    ["Total ammonia", null, 0.1],
    ["Nitrite", null, 0.1, WEEKLY],
    ["Nitrate", null, 40, WEEKLY],
    ["Alkalinity", 7, 11, WEEKLY],
  ],
  "Amazon River": [
    ["Temperature", 26, 29],
    ["pH", 6, 7],
    ["Total ammonia", null, 0.1],
    ["Nitrite", null, 0.1],
    ["Nitrate", null, 20, WEEKLY],
  ],
  "Moon Jellies": [
    ["Temperature", 15, 18],
    ["pH", 8, 8.3],
    ["Salinity", 31, 34],
    ["Total ammonia", null, 0.1, WEEKLY],
    ["Nitrite", null, 0.1, WEEKLY],
    ["Nitrate", null, 20, WEEKLY],
  ],
  "Kelp Forest": [
    ["Temperature", 9, 12],
    ["pH", 7.9, 8.3],
    ["Salinity", 28, 35],
    ["Total ammonia", null, 0.1, WEEKLY],
    ["Nitrite", null, 0.1, WEEKLY],
    ["Nitrate", null, 25, WEEKLY],
    ["Dissolved oxygen", 90, 105],
  ],
  "Penguin Cove": [
    ["Temperature", 10, 18],
    ["pH", 7.4, 8.2],
    ["Salinity", 28, 35],
    ["Total ammonia", null, 0.5, WEEKLY],
  ],
  "Quarantine 1": [
    ["Temperature", 24.5, 26.5],
    ["pH", 7.8, 8.4],
    ["Salinity", 33, 36],
    ["Total ammonia", null, 0.1],
    ["Nitrite", null, 0.2],
    ["Nitrate", null, 20, WEEKLY],
    ["Alkalinity", 7, 11, WEEKLY],
  ],
  "Lorikeet Aviary": [
    ["Air temperature", 18, 30],
    ["Humidity", 40, 75],
  ],
  "Sea Lion Point": [
    ["Temperature", 12, 22],
    ["pH", 7.4, 8.2],
    ["Salinity", 25, 35],
    ["Total ammonia", null, 1, WEEKLY],
    ["Free chlorine", null, 0.5],
    ["Coliforms", null, 1000, WEEKLY],
  ],
  "Turtle Creek": [
    ["Temperature", 22, 26],
    ["pH", 6.8, 7.8],
    ["Total ammonia", null, 0.25],
    ["Nitrite", null, 0.1, WEEKLY],
    ["Nitrate", null, 40, WEEKLY],
  ],
  "Amphibian Room": [
    ["Temperature", 18, 23],
    ["pH", 6.5, 7.5],
    ["Total ammonia", null, 0.2, WEEKLY],
    ["Nitrite", null, 0.1, WEEKLY],
    ["Nitrate", null, 50, WEEKLY],
    ["Humidity", 70, 95],
  ],
  "Desert Reptiles": [
    ["Air temperature", 26, 32],
    ["Humidity", 20, 40],
    ["UV index", 1, 2.6, WEEKLY],
  ],
};

export const DEMO_RANGES: FacilityConfiguration["ranges"] = Object.entries(
  RANGES_BY_ENCLOSURE,
).flatMap(([enclosure, rows]) =>
  rows.map(([parameter, min, max, intervalDays = DAILY]) => ({
    enclosure,
    parameter,
    min,
    max,
    intervalDays,
  })),
);
