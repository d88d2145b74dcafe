import { Router } from "express";

import type { Dependencies } from "../dependencies.js";
import { getUser } from "../middleware/authentication.js";
import { parseInput } from "../validation/parse-input.js";
import { readHistory } from "./read-history.js";
import { historyQuerySchema } from "./schemas.js";

export function createHistoryRouter({ database }: Dependencies): Router {
  return Router().get("/history", async (request, response) => {
    const query = parseInput(historyQuerySchema, request.query);
    const history = await readHistory(database, getUser(request).facilityId, query);
    response.type("json").send(history);
  });
}
