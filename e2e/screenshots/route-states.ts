/** The states that a scene's name can hold. A scene with every variant counts as "full". */
export const SCENE_STATES = [
  "full",
  "loading",
  "empty",
  "offline",
  "error",
  "no-permission",
  "not-found",
  "long-names",
] as const;

export type SceneState = (typeof SCENE_STATES)[number];

const READS_DATABASE: SceneState[] = ["full", "loading", "offline", "error", "long-names"];

/** The states that each route in src/app can reach. The first matching route gets a capture. */
export const STATES_BY_ROUTE: Record<string, SceneState[]> = {
  "/": [...READS_DATABASE, "empty"],
  "/about": ["full"],
  "/alerts": [...READS_DATABASE, "empty"],
  "/animal/[animalId]": [...READS_DATABASE, "empty", "not-found"],
  "/change-pin": ["full", "error"],
  "/checklists": [...READS_DATABASE, "empty", "no-permission"],
  "/checklists/[enclosureId]": [...READS_DATABASE, "empty", "no-permission", "not-found"],
  "/choose-pin": ["full", "error"],
  "/enclosure/[enclosureId]": [...READS_DATABASE, "empty", "not-found"],
  "/enclosures": [...READS_DATABASE, "empty"],
  "/enter-pin": ["full", "error", "long-names"],
  "/export": ["full", "loading", "offline", "error", "no-permission", "long-names"],
  "/licenses": ["full"],
  "/note/new": [...READS_DATABASE, "no-permission", "not-found"],
  "/note/[noteId]": [...READS_DATABASE, "not-found"],
  "/scan": ["full", "offline", "no-permission"],
  "/settings": ["full", "offline", "long-names"],
  "/sign-in": ["full", "offline", "error", "no-permission", "not-found", "long-names"],
  "/switch-user": ["full", "offline", "long-names"],
  "/sync": [...READS_DATABASE, "empty"],
  "/tag/[facilityId]/[enclosureId]": ["full", "not-found"],
  "/tags": ["full", "empty", "offline", "error", "long-names"],
  "/water": [...READS_DATABASE, "empty", "no-permission"],
  "/water/[enclosureId]": [...READS_DATABASE, "empty", "no-permission", "not-found"],
  "/water/history/[enclosureId]/[parameterId]": [...READS_DATABASE, "empty", "not-found"],
  "/water/reading/[readingId]": [...READS_DATABASE, "not-found"],
  "/welfare": [...READS_DATABASE, "empty", "no-permission"],
  "/welfare/assessment/[assessmentId]": [...READS_DATABASE, "not-found"],
  "/welfare/correct/[assessmentId]": [...READS_DATABASE, "no-permission", "not-found"],
  "/welfare/score": [...READS_DATABASE, "no-permission", "not-found"],
  "/welfare/subjects": ["full", "empty", "offline", "no-permission", "not-found", "long-names"],
  "/+not-found": ["full"],
};
