import type { FacilityConfiguration } from "./configuration-types";

type Animal = FacilityConfiguration["animals"][number];

/** Individuals get one record each; a group is one record with its count. */
type Population = [
  prefix: string,
  commonName: string,
  taxon: string,
  count: number,
  recordedAs: "individuals" | "group",
];

const POPULATIONS_BY_ENCLOSURE: Record<string, Population[]> = {
  "Coral Reef": [
    ["ANG", "Emperor angelfish", "Pomacanthus imperator", 1, "individuals"],
    ["ANT", "Lyretail anthias", "Pseudanthias squamipinnis", 64, "group"],
    ["CHR", "Blue-green chromis", "Chromis viridis", 110, "group"],
    ["CLO", "Ocellaris clownfish", "Amphiprion ocellaris", 26, "group"],
    ["MOR", "Zebra moray", "Gymnomuraena zebra", 1, "individuals"],
    ["TAN", "Yellow tang", "Zebrasoma flavescens", 10, "group"],
  ],
  "Open Ocean": [
    ["RAY", "Cownose ray", "Rhinoptera bonasus", 4, "individuals"],
    ["SHK", "Sandbar shark", "Carcharhinus plumbeus", 2, "individuals"],
    ["TRE", "Golden trevally", "Gnathanodon speciosus", 38, "group"],
  ],
  "Amazon River": [
    ["ARO", "Silver arowana", "Osteoglossum bicirrhosum", 2, "individuals"],
    ["DOL", "Silver dollar", "Metynnis argenteus", 45, "group"],
    ["STI", "Ocellate river stingray", "Potamotrygon motoro", 2, "individuals"],
  ],
  "Moon Jellies": [["JEL", "Moon jelly", "Aurelia aurita", 140, "group"]],
  "Kelp Forest": [
    ["GAR", "Garibaldi", "Hypsypops rubicundus", 6, "group"],
    ["LEO", "Leopard shark", "Triakis semifasciata", 3, "individuals"],
    ["WOL", "Wolf eel", "Anarrhichthys ocellatus", 1, "individuals"],
  ],
  "Penguin Cove": [["PEN", "African penguin", "Spheniscus demersus", 20, "individuals"]],
  "Quarantine 1": [["BUT", "Copperband butterflyfish", "Chelmon rostratus", 4, "group"]],
  "Lorikeet Aviary": [["LOR", "Rainbow lorikeet", "Trichoglossus moluccanus", 32, "group"]],
  "Sea Lion Point": [["SEA", "California sea lion", "Zalophus californianus", 5, "individuals"]],
  "Turtle Creek": [["TUR", "Painted turtle", "Chrysemys picta", 4, "individuals"]],
  "Amphibian Room": [
    ["DAR", "Dyeing poison frog", "Dendrobates tinctorius", 9, "group"],
    ["PAT", "Lake Pátzcuaro salamander", "Ambystoma dumerilii", 2, "individuals"],
  ],
  "Desert Reptiles": [
    ["CHU", "Common chuckwalla", "Sauromalus ater", 2, "individuals"],
    ["TOR", "Desert tortoise", "Gopherus agassizii", 1, "individuals"],
  ],
};

function createAnimals(enclosure: string, population: Population): Animal[] {
  const [prefix, commonName, taxon, count, recordedAs] = population;
  const species = { enclosure, commonName, taxon };
  if (recordedAs === "group") {
    return [{ ...species, identifier: `${prefix}-G01`, isGroup: true, count }];
  }
  return Array.from({ length: count }, (_, index) => ({
    ...species,
    identifier: `${prefix}-${String(index + 1).padStart(3, "0")}`,
  }));
}

export const DEMO_ANIMALS: Animal[] = Object.entries(POPULATIONS_BY_ENCLOSURE).flatMap(
  ([enclosure, populations]) =>
    populations.flatMap((population) => createAnimals(enclosure, population)),
);
