import { readdirSync } from "node:fs";
import path from "node:path";

import { groupBy } from "@/domain/group-by";

import { ROOT_DIRECTORY } from "../../dev/tooling/paths";
import { type CaptureRecord, readCaptureRecords } from "../support/capture-records";
import { SCENE_VARIANTS } from "../support/scene-variants";
import { SCENE_STATES, type SceneState, STATES_BY_ROUTE } from "./route-states";

const NOT_FOUND_ROUTE = "/+not-found";
/** These replace the whole app, so they do not show the route in their URL. */
const FAILURE_SCENE_NAMES = ["crash", "database-failure"];

/** Turns `(signed-in)/water/index.tsx` into `/water`. */
function listAppRoutes(): string[] {
  return readdirSync(path.join(ROOT_DIRECTORY, "src/app"), { recursive: true, encoding: "utf8" })
    .filter((file) => file.endsWith(".tsx") && !file.endsWith("_layout.tsx"))
    .map((file) => `/${file.replace(/\([^)]+\)\/|\/?index\.tsx$|\.tsx$/g, "")}`)
    .sort();
}

function findRoute(pathname: string): string {
  const matchesPath = (route: string): boolean =>
    new RegExp(`^${route.replace(/\[\w+\]/g, "[^/]+")}$`).test(pathname);
  return Object.keys(STATES_BY_ROUTE).find(matchesPath) ?? NOT_FOUND_ROUTE;
}

function hasState(records: CaptureRecord[], state: SceneState): boolean {
  if (state !== "full") return records.some(({ sceneName }) => sceneName.includes(state));
  const scenes = groupBy(records, ({ feature, sceneName }) => `${feature}/${sceneName}`);
  return [...scenes.values()].some(({ length }) => length === Object.keys(SCENE_VARIANTS).length);
}

/** Prints a table of routes by states for the pictures in screenshots/, and fails on a gap. */
async function checkCoverage(): Promise<void> {
  const routeRecords = (await readCaptureRecords()).filter(
    ({ sceneName }) => !FAILURE_SCENE_NAMES.includes(sceneName),
  );
  const recordsByRoute = groupBy(routeRecords, ({ pathname }) => findRoute(pathname));
  const table: Record<string, Record<string, string>> = {};
  const gaps: string[] = [];

  for (const route of listAppRoutes()) {
    const expectedStates = STATES_BY_ROUTE[route];
    if (!expectedStates) throw new Error(`Route ${route} is missing from STATES_BY_ROUTE`);
    const records = recordsByRoute.get(route) ?? [];
    const missingStates = expectedStates.filter((state) => !hasState(records, state));
    if (missingStates.length > 0) gaps.push(`${route}: ${missingStates.join(", ")}`);
    table[route] = Object.fromEntries(
      SCENE_STATES.map((state) => {
        if (!expectedStates.includes(state)) return [state, ""];
        return [state, missingStates.includes(state) ? "MISSING" : "yes"];
      }),
    );
  }

  console.table(table);
  if (gaps.length > 0) {
    console.error(`States without a screenshot:\n${gaps.join("\n")}`);
    process.exitCode = 1;
  }
}

void checkCoverage();
