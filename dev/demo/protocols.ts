import type { FacilityConfiguration } from "./configuration-types";

export const DEMO_PROTOCOLS: FacilityConfiguration["protocols"] = [
  {
    name: "Quarterly review",
    scaleMin: 1,
    scaleMax: 5,
    scoreDirection: "higherIsBetter",
    scoreLabels: ["Poor", "Fair", "Adequate", "Good", "Excellent"],
    intervalDays: 90,
    criteria: [
      { label: "Nutrition", weight: 1 },
      { label: "Environment", weight: 1 },
      { label: "Physical health", weight: 2 },
      { label: "Behavior", weight: 1 },
    ],
  },
  {
    name: "Quick check",
    scaleMin: 0,
    scaleMax: 2,
    scoreDirection: "lowerIsBetter",
    scoreLabels: ["No concern", "Monitor", "Act today"],
    criteria: [
      { label: "Body condition", weight: 1 },
      { label: "Skin, scales or feathers", weight: 1 },
      { label: "Movement", weight: 1 },
    ],
  },
  {
    name: "Five domains",
    scaleMin: 1,
    scaleMax: 10,
    scoreDirection: "lowerIsBetter",
    scoreLabels: ["Best", "", "", "", "", "", "", "", "", "Worst"],
    criteria: [
      { label: "Nutrition", weight: 1 },
      { label: "Environment", weight: 1 },
      { label: "Physical health", weight: 1.5 },
      { label: "Behavior", weight: 1 },
      { label: "Mental state", weight: 1.5 },
    ],
  },
];
