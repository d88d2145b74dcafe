import { z } from "zod";

import { facilitySchema } from "../reference/schemas.js";
import { createTextSchema } from "../validation/scalars.js";

export const resolveQuerySchema = z.object({ name: createTextSchema(200).min(1) });

export const resolvedFacilitySchema = facilitySchema
  .extend({
    signInUrl: z.url().describe("Carries `facility_id`. Append the other OAuth parameters to it."),
  })
  .meta({ id: "ResolvedFacility" });

export type ResolvedFacility = z.infer<typeof resolvedFacilitySchema>;
