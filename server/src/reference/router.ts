import { Router } from "express";

import type { Dependencies } from "../dependencies.js";
import { getUser } from "../middleware/authentication.js";
import { parseInput } from "../validation/parse-input.js";
import { readReferenceData } from "./read-reference-data.js";
import { referenceQuerySchema } from "./schemas.js";

export function createReferenceRouter({ database }: Dependencies): Router {
  return Router().get("/reference", async (request, response) => {
    const { since } = parseInput(referenceQuerySchema, request.query);
    const referenceData = await readReferenceData(database, getUser(request), since);
    if (referenceData) response.json(referenceData);
    else response.sendStatus(204);
  });
}
