export const PERMISSIONS = [
  "field.access",
  "checklist.write",
  "water.write",
  "welfare.write",
  "note.write",
  "exhibits.all",
  "records.export",
] as const;
export type Permission = (typeof PERMISSIONS)[number];

export const ENCLOSURE_TYPES = ["exhibit", "tank", "holding"] as const;
export type EnclosureType = (typeof ENCLOSURE_TYPES)[number];

export const HABITATS = [
  "reef",
  "ocean",
  "coast",
  "jelly",
  "kelp",
  "polar",
  "river",
  "desert",
  "forest",
  "savanna",
  "aviary",
] as const;
export type Habitat = (typeof HABITATS)[number];

export const MEASUREMENT_TYPES = ["temperature", "ph", "salinity", "totalAmmonia"] as const;
export type MeasurementType = (typeof MEASUREMENT_TYPES)[number];

export const CHECKLIST_ITEM_KINDS = ["bool", "number", "text", "choice"] as const;
export type ChecklistItemKind = (typeof CHECKLIST_ITEM_KINDS)[number];

export const SCORE_DIRECTIONS = ["higherIsBetter", "lowerIsBetter"] as const;
export type ScoreDirection = (typeof SCORE_DIRECTIONS)[number];
