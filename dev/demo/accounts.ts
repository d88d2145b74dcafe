import type { Schemas } from "../api-types";

export const DEMO_FACILITY_NAME = "Demo Aquarium";
export const DEMO_PASSWORD = "tidefern-demo";

interface DemoAccount {
  displayName: string;
  role: string;
  permissions: Schemas["Permission"][];
  /** Printed by `npm run dev`. */
  purpose: string;
}

const FIELD_PERMISSIONS: Schemas["Permission"][] = [
  "field.access",
  "checklist.write",
  "water.write",
  "welfare.write",
  "note.write",
];

/** By username. */
export const DEMO_ACCOUNTS = {
  aquarist: {
    displayName: "Demo Aquarist",
    role: "Aquarist",
    permissions: FIELD_PERMISSIONS,
    purpose: "four aquatic exhibits, two open alerts",
  },
  keeper: {
    displayName: "Demo Keeper",
    role: "Keeper",
    permissions: FIELD_PERMISSIONS,
    purpose: "birds, sea lions, amphibians and reptiles",
  },
  curator: {
    displayName: "Demo Curator",
    role: "Curator",
    permissions: [...FIELD_PERMISSIONS, "exhibits.all", "records.export"],
    purpose: "all exhibits and export",
  },
  relief: {
    displayName: "Relief Keeper",
    role: "Keeper",
    permissions: FIELD_PERMISSIONS,
    purpose: "shares the aquarist's exhibits",
  },
  volunteer: {
    displayName: "Demo Volunteer",
    role: "Volunteer",
    permissions: FIELD_PERMISSIONS.filter((permission) => permission !== "welfare.write"),
    purpose: "no welfare.write",
  },
  trainee: {
    displayName: "Demo Trainee",
    role: "Trainee",
    permissions: FIELD_PERMISSIONS,
    purpose: "no enclosures",
  },
  registrar: {
    displayName: "Demo Registrar",
    role: "Registrar",
    permissions: ["records.export"],
    purpose: "no access to the field app",
  },
} satisfies Record<string, DemoAccount>;

export type DemoUsername = keyof typeof DEMO_ACCOUNTS;
