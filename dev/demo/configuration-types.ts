import type { Configuration } from "../../server/src/configuration/schema";

/** The document that the admin CLI's `import-json` reads, with every section present. */
export type FacilityConfiguration = Required<Configuration>;
