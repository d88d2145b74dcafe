import { z } from "zod";

import { changeSchema } from "../changes/schemas.js";
import { MAX_HISTORY_ENCLOSURE_COUNT } from "../limits.js";
import { createUuidListSchema } from "../validation/scalars.js";

export const historyQuerySchema = z.object({
  enclosureIds: createUuidListSchema(MAX_HISTORY_ENCLOSURE_COUNT).meta({
    description: "Repeated, or separated by commas.",
    param: { required: true },
  }),
});

export const historySchema = z.object({ changes: z.array(changeSchema) }).meta({ id: "History" });

export type History = z.infer<typeof historySchema>;
