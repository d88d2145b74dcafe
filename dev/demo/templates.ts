import type { FacilityConfiguration } from "./configuration-types";

type Template = FacilityConfiguration["checklists"][number];
type Item = Template["items"][number];

const WEDNESDAY = 3;

function defineCheck(label: string, expectedValue = true): Item {
  return { label, kind: "bool", required: true, expectedValue };
}

function defineNumber(label: string, unit: string | null, min?: number, max?: number): Item {
  return { label, kind: "number", required: true, unit, min, max };
}

const ANIMALS_SEEN = defineCheck("All animals seen");
const PUMPS_RUNNING = defineCheck("Pumps running");
const WINDOWS_CLEANED = defineCheck("Windows cleaned");
const TEMPERATURE = defineNumber("Temperature", "°C");
const APPETITE: Item = {
  label: "Appetite",
  kind: "choice",
  required: true,
  choices: ["Poor", "Normal", "Keen"],
};
const REMARKS: Item = { label: "Remarks", kind: "text", required: false };

export const DEMO_TEMPLATES: Template[] = [
  {
    name: "Morning round",
    enclosures: ["Coral Reef", "Open Ocean", "Kelp Forest", "Quarantine 1"],
    items: [
      ANIMALS_SEEN,
      PUMPS_RUNNING,
      TEMPERATURE,
      APPETITE,
      WINDOWS_CLEANED,
      defineCheck("Skimmer emptied"),
      defineNumber("Filter pressure", "psi", 8, 18),
      REMARKS,
    ],
  },
  {
    name: "Freshwater round",
    enclosures: ["Amazon River", "Turtle Creek"],
    items: [
      ANIMALS_SEEN,
      PUMPS_RUNNING,
      TEMPERATURE,
      APPETITE,
      defineCheck("Leaks found", false),
      WINDOWS_CLEANED,
      REMARKS,
    ],
  },
  {
    name: "Jelly round",
    enclosures: ["Moon Jellies"],
    items: [
      PUMPS_RUNNING,
      TEMPERATURE,
      defineCheck("Brine shrimp fed"),
      defineCheck("Screens rinsed"),
      WINDOWS_CLEANED,
      REMARKS,
    ],
  },
  {
    name: "Pool round",
    enclosures: ["Penguin Cove", "Sea Lion Point"],
    items: [
      defineNumber("Head count", null),
      APPETITE,
      PUMPS_RUNNING,
      defineCheck("Deck hosed down"),
      defineCheck("Enrichment given"),
      defineNumber("Freezer temperature", "°C", -25, -18),
      REMARKS,
    ],
  },
  {
    name: "Aviary round",
    enclosures: ["Lorikeet Aviary"],
    items: [
      ANIMALS_SEEN,
      defineCheck("Nectar replaced"),
      defineCheck("Water changed"),
      defineCheck("Perches cleaned"),
      defineCheck("Mesh intact"),
      defineCheck("Enrichment given"),
      defineCheck("Locks checked"),
    ],
  },
  {
    name: "Terrarium round",
    enclosures: ["Amphibian Room", "Desert Reptiles"],
    items: [
      ANIMALS_SEEN,
      defineCheck("Lamps working"),
      APPETITE,
      defineCheck("Water changed"),
      REMARKS,
    ],
  },
  {
    name: "Closing round",
    enclosures: ["Open Ocean", "Kelp Forest", "Sea Lion Point", "Turtle Creek"],
    items: [ANIMALS_SEEN, defineCheck("Night lights on"), defineCheck("Locks checked"), REMARKS],
  },
  {
    name: "Weekly maintenance",
    enclosures: ["Open Ocean", "Kelp Forest", "Sea Lion Point"],
    weekdays: [WEDNESDAY],
    items: [defineCheck("Filters backwashed"), defineCheck("Alarms tested"), REMARKS],
  },
];
