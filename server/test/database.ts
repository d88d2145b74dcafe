import { inject } from "vitest";

import { connectDatabase } from "../src/database/connect.js";

/** Shared by all test files of a run. Tests stay independent by creating their own facility. */
export const database = connectDatabase({ url: inject("databaseUrl"), poolSize: 5 });
