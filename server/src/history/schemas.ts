import { z } from "zod";

import { changeSchema } from "../changes/schemas.js";
import { MAX_HISTORY_ENCLOSURE_COUNT } from "../limits.js";
import { uuidSchema } from "../validation/scalars.js";

export const historyQuerySchema = z.object({
  enclosureIds: z
    .preprocess(
      (value) => (typeof value === "string" ? value.split(",") : value),
      z.array(uuidSchema).min(1).max(MAX_HISTORY_ENCLOSURE_COUNT),
    )
    .meta({ description: "Repeated, or separated by commas.", param: { required: true } }),
});

export const historySchema = z.object({ changes: z.array(changeSchema) }).meta({ id: "History" });

export type History = z.infer<typeof historySchema>;
