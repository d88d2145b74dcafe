import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import type { Schemas } from "../api-types";
import type { Backend } from "../tooling/open-backend";
import { DEMO_PASSWORD } from "./accounts";
import type { FacilityConfiguration } from "./configuration-types";
import type { FacilityDefinitions } from "./facility-definitions";
import { createDemoHistory } from "./history/create-demo-history";
import { groupIntoBatches } from "./history/group-into-batches";

/** An earlier run stored the entry with another time, or a developer has answered the item. */
const ALREADY_RECORDED_CODES = ["id_reused", "version_conflict"];

export async function importConfiguration(
  backend: Backend,
  configuration: FacilityConfiguration,
  importFlags: string[] = [],
): Promise<void> {
  const directory = await mkdtemp(path.join(tmpdir(), "tidefern-demo-"));
  try {
    const filePath = path.join(directory, "facility.json");
    await writeFile(filePath, JSON.stringify(configuration));
    await backend.runAdminCommand(["import-json", filePath, ...importFlags]);
  } finally {
    await rm(directory, { recursive: true });
  }
}

/** Imports `configuration` with the admin CLI, and gives every user the demo password. */
export async function loadDemoConfiguration(
  backend: Backend,
  configuration: FacilityConfiguration,
  importFlags: string[] = [],
): Promise<FacilityDefinitions> {
  await importConfiguration(backend, configuration, importFlags);
  const facilityName = configuration.facility.name;
  const usernames = configuration.users.map(({ username }) => username);
  await backend.runAdminCommand(
    ["set-password", ...usernames, "--facility", facilityName],
    `${DEMO_PASSWORD}\n`.repeat(usernames.length),
  );
  return backend.readDefinitions(facilityName);
}

/** Throws on a rejection, unless the server already has the entry or its checklist cell. */
export async function submitGeneratedEntries(
  backend: Backend,
  author: Schemas["CurrentUser"],
  entries: Schemas["Entry"][],
  receivedAt: Date,
): Promise<void> {
  for (const { id, problem } of await backend.submitEntries(author, entries, receivedAt)) {
    if (problem && !ALREADY_RECORDED_CODES.includes(problem.code)) {
      throw new Error(`Generated entry ${id} was rejected: ${problem.detail}`);
    }
  }
}

/** Stores the demo entries that the facility lacks. It changes no stored entry. */
export async function loadDemoHistory(
  backend: Backend,
  definitions: FacilityDefinitions,
  now: Date,
): Promise<void> {
  const batches = groupIntoBatches(createDemoHistory(definitions, now));
  for (const { userId, entries, receivedAt } of batches) {
    const author = definitions.users.find(({ id }) => id === userId);
    if (!author) throw new Error(`Demo author ${userId} is not a user of the facility`);
    await submitGeneratedEntries(backend, author, entries, receivedAt);
  }
}
