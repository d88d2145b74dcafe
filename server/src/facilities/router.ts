import { Router } from "express";

import type { Dependencies } from "../dependencies.js";
import { ProblemError } from "../errors.js";
import { parseInput } from "../validation/parse-input.js";
import { findFacilityByName } from "./manage-facilities.js";
import { type ResolvedFacility, resolveQuerySchema } from "./schemas.js";

export function createFacilitiesRouter({ config, database }: Dependencies): Router {
  return Router().get("/facilities/resolve", async (request, response) => {
    const { name } = parseInput(resolveQuerySchema, request.query);
    const facility = await findFacilityByName(database.models, name);
    if (!facility) throw new ProblemError("facility_not_found", `No facility is named "${name}".`);

    response.json({
      id: facility.id,
      name: facility.name,
      timezone: facility.timezone,
      signInUrl: `${config.publicUrl}/oauth/authorize?facility_id=${facility.id}`,
    } satisfies ResolvedFacility);
  });
}
