import { Router } from "express";

import type { Dependencies } from "../dependencies.js";
import { getUser } from "../middleware/authentication.js";
import { parseInput } from "../validation/parse-input.js";
import { readChangePage } from "./read-change-page.js";
import { changesQuerySchema } from "./schemas.js";

export function createChangesRouter({ database }: Dependencies): Router {
  return Router().get("/changes", async (request, response) => {
    const query = parseInput(changesQuerySchema, request.query);
    const page = await readChangePage(database, getUser(request).facilityId, query);
    response.type("json").send(page);
  });
}
