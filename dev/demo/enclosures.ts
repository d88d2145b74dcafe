import type { FacilityConfiguration } from "./configuration-types";

/** In walking order. */
export const DEMO_ENCLOSURES: FacilityConfiguration["enclosures"] = [
  {
    name: "Coral Reef",
    type: "exhibit",
    habitat: "reef",
    assignedUsers: ["aquarist", "curator", "relief", "volunteer"],
  },
  {
    name: "Open Ocean",
    type: "exhibit",
    habitat: "ocean",
    assignedUsers: ["curator", "relief"],
  },
  {
    name: "Amazon River",
    type: "exhibit",
    habitat: "river",
    assignedUsers: ["aquarist", "curator", "relief"],
  },
  {
    name: "Moon Jellies",
    type: "tank",
    habitat: "jelly",
    assignedUsers: ["aquarist", "relief", "volunteer"],
  },
  {
    name: "Kelp Forest",
    type: "exhibit",
    habitat: "kelp",
    assignedUsers: ["curator"],
  },
  {
    name: "Penguin Cove",
    type: "exhibit",
    habitat: "polar",
    assignedUsers: ["aquarist", "curator", "relief"],
  },
  {
    name: "Quarantine 1",
    type: "holding",
    habitat: "reef",
    assignedUsers: ["curator"],
  },
  {
    name: "Lorikeet Aviary",
    type: "exhibit",
    habitat: "aviary",
    assignedUsers: ["keeper"],
  },
  {
    name: "Sea Lion Point",
    type: "exhibit",
    habitat: "coast",
    assignedUsers: ["keeper"],
  },
  {
    name: "Turtle Creek",
    type: "exhibit",
    habitat: "river",
    assignedUsers: ["keeper"],
  },
  {
    name: "Amphibian Room",
    type: "holding",
    habitat: "forest",
    assignedUsers: ["keeper"],
  },
  {
    name: "Desert Reptiles",
    type: "exhibit",
    habitat: "desert",
    assignedUsers: ["keeper"],
  },
];
