import { DEMO_ACCOUNTS, DEMO_FACILITY_NAME } from "./accounts";
import { DEMO_ANIMALS } from "./animals";
import type { FacilityConfiguration } from "./configuration-types";
import { DEMO_ENCLOSURES } from "./enclosures";
import { DEMO_PARAMETERS } from "./parameters";
import { DEMO_PROTOCOLS } from "./protocols";
import { DEMO_RANGES } from "./ranges";
import { DEMO_TEMPLATES } from "./templates";

/** Returns a copy that the caller may modify. */
export function createDemoConfiguration(timezone: string): FacilityConfiguration {
  const configuration: FacilityConfiguration = {
    facility: { name: DEMO_FACILITY_NAME, timezone },
    users: Object.entries(DEMO_ACCOUNTS).map(([username, { displayName, role, permissions }]) => ({
      username,
      displayName,
      roles: [role],
      permissions,
    })),
    enclosures: DEMO_ENCLOSURES,
    animals: DEMO_ANIMALS,
    parameters: DEMO_PARAMETERS,
    ranges: DEMO_RANGES,
    checklists: DEMO_TEMPLATES,
    protocols: DEMO_PROTOCOLS,
  };
  // Unlike structuredClone, this also separates the items that several checklists share.
  return JSON.parse(JSON.stringify(configuration)) as FacilityConfiguration;
}
