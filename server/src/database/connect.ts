import { Sequelize } from "sequelize";

import type { DatabaseConfig } from "../config.js";
import { defineModels, type Models } from "../models/define-models.js";

// With the default of 10 s, each burst of requests waits for new connections with empty caches.
// Some gateways drop a connection that has been idle for 4 minutes.
const IDLE_CONNECTION_TIMEOUT_MS = 3 * 60_000;

export interface Database {
  sequelize: Sequelize;
  models: Models;
}

/** The pool connects on the first query. Release it with `database.sequelize.close()`. */
export function connectDatabase(config: DatabaseConfig): Database {
  const sequelize = new Sequelize(config.url, {
    logging: false,
    pool: { max: config.poolSize, idle: IDLE_CONNECTION_TIMEOUT_MS },
    define: { underscored: true, timestamps: false },
  });
  return { sequelize, models: defineModels(sequelize) };
}
