import { type Browser, type BrowserContextOptions, expect } from "@playwright/test";

import type { DemoUsername } from "../../dev/demo/accounts";
import type { FacilityConfiguration } from "../../dev/demo/configuration-types";
import { createDevicePool } from "./device-pool";
import { createTestFacility, type TestFacility } from "./test-facility";
import type { TestServer } from "./test-server";

type StorageState = BrowserContextOptions["storageState"];

// Bypasses the import, so `facility.getEnclosureId` and the like still take the short names.
const LENGTHEN_NAMES_SQL = `
  UPDATE enclosures SET name = name || ', Indo-Pacific Mangrove Nursery and Lower Gallery';
  UPDATE animals SET identifier = identifier || ', MIG12-29946873 (left tag)',
                     common_name = common_name || ', south-western subspecies';
  UPDATE parameters SET name = name || ', at the life support outflow';
  UPDATE checklist_templates SET name = name || ', with the life support inspection';
  UPDATE checklist_items SET label = label || ', including the secondary backflow preventer';
  UPDATE welfare_protocols SET name = name || ', with the husbandry and enrichment audit';
  UPDATE welfare_criteria SET label = label || ', during voluntary husbandry training';
  UPDATE users SET display_name = display_name || ', Life Support and Quarantine Systems';`;

export interface SceneData {
  /** Whether the facility has the demo's month of entries. Default: true. */
  hasHistory: boolean;
  /** Whether every name and label has a long suffix on the server. Default: false. */
  hasLongNames: boolean;
  /** Edits the configuration, after the history is loaded and before the user signs in. */
  configure?: (configuration: FacilityConfiguration) => void;
}

interface PreparedFacility extends SceneData {
  facility: TestFacility;
  storageStates: Map<DemoUsername, StorageState>;
  /** The result of `readServerState` before any scene ran. */
  serverState: string;
}

export interface SceneCache {
  prepare(
    user: DemoUsername | null,
    data: SceneData,
  ): Promise<{ facility: TestFacility; storageState: StorageState }>;
}

/** Changes when a scene syncs an entry, edits the configuration, or ends a login. */
async function readServerState(facility: TestFacility): Promise<string> {
  const rows = await facility.query(
    `SELECT (SELECT sum(last_sequence) FROM change_counters) AS sequence,
            (SELECT array_agg(reference_revision) FROM facilities) AS revisions,
            (SELECT array_agg(id ORDER BY id) FROM logins WHERE NOT is_revoked) AS login_ids`,
  );
  return JSON.stringify(rows);
}

async function captureSignedInStorage(
  browser: Browser,
  facility: TestFacility,
  user: DemoUsername,
) {
  const pool = createDevicePool(browser, facility);
  const device = await pool.openDevice({ reducedMotion: "reduce" });
  await device.signIn(user);
  await device.quit();
  const storageState = await device.context.storageState({ opfs: true, indexedDB: true });
  expect(await pool.close(), "console errors during sign-in").toEqual([]);
  return storageState;
}

/** Reuses a facility, and each user's signed-in storage, until a scene changes the server. */
export function createSceneCache(browser: Browser, server: TestServer): SceneCache {
  let cached: PreparedFacility | undefined;

  async function prepareFacility(data: SceneData): Promise<PreparedFacility> {
    if (
      cached?.hasHistory === data.hasHistory &&
      cached.hasLongNames === data.hasLongNames &&
      cached.configure === data.configure &&
      cached.serverState === (await readServerState(cached.facility))
    ) {
      return cached;
    }
    const facility = await createTestFacility(server);
    if (data.hasHistory) await facility.loadHistory();
    if (data.configure) await facility.configure(data.configure);
    if (data.hasLongNames) await facility.query(LENGTHEN_NAMES_SQL);
    return { ...data, facility, storageStates: new Map(), serverState: "" };
  }

  return {
    async prepare(user, data) {
      cached = await prepareFacility(data);
      const { facility, storageStates } = cached;
      if (user && !storageStates.has(user)) {
        storageStates.set(user, await captureSignedInStorage(browser, facility, user));
      }
      cached.serverState = await readServerState(facility);
      return { facility, storageState: user ? storageStates.get(user) : undefined };
    },
  };
}
