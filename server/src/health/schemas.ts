import { z } from "zod";

import { instantSchema } from "../validation/scalars.js";

export const healthSchema = z
  .object({ status: z.literal("ok"), time: instantSchema })
  .meta({ id: "Health" });

export type Health = z.infer<typeof healthSchema>;
