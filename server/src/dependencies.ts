import type { Logger } from "pino";

import type { Config } from "./config.js";
import type { Database } from "./database/connect.js";

export interface Dependencies {
  config: Config;
  database: Database;
  logger: Logger;
}
