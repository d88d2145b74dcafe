import { Router } from "express";
import { z } from "zod";

import type { Dependencies } from "../dependencies.js";
import { MAX_ENTRY_BODY_BYTES } from "../limits.js";
import { getUser } from "../middleware/authentication.js";
import { createJsonParser } from "../middleware/body-parsers.js";
import { sendProblem } from "../middleware/error-handler.js";
import { parseInput } from "../validation/parse-input.js";
import { batchEnvelopeSchema } from "./batch-schemas.js";
import { ENTRY_PATH_BY_KIND } from "./schemas.js";
import { submitEntries } from "./submit-entries.js";

export function createEntriesRouter({ database }: Dependencies): Router {
  const router = Router();
  const parseBody = createJsonParser(MAX_ENTRY_BODY_BYTES);

  router.post("/entries/batch", parseBody, async (request, response) => {
    const { entries, predecessorId } = parseInput(batchEnvelopeSchema, request.body);
    const results = await submitEntries(
      database,
      getUser(request),
      entries,
      new Date(),
      predecessorId,
    );
    response.json({ results });
  });

  for (const [kind, path] of Object.entries(ENTRY_PATH_BY_KIND)) {
    const kindSchema = z.looseObject({ kind: z.literal(kind) });
    router.post(path, parseBody, async (request, response) => {
      const entry = parseInput(kindSchema, request.body);
      const [result] = await submitEntries(database, getUser(request), [entry], new Date());
      if (result?.problem) sendProblem(response, result.problem);
      else response.status(201).json(result?.acknowledgement);
    });
  }
  return router;
}
