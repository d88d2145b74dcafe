import { Sequelize } from "sequelize";

import type { DatabaseConfig } from "../config.js";
import { defineModels, type Models } from "../models/define-models.js";

export interface Database {
  sequelize: Sequelize;
  models: Models;
}

/** The pool connects on the first query. Release it with `database.sequelize.close()`. */
export function connectDatabase(config: DatabaseConfig): Database {
  const sequelize = new Sequelize(config.url, {
    logging: false,
    pool: { max: config.poolSize },
    define: { underscored: true, timestamps: false },
  });
  return { sequelize, models: defineModels(sequelize) };
}
