import { ConnectionError } from "sequelize";

import { AdminError } from "./admin-error.js";
import { ConfigError } from "./config.js";

/** A message for failures of the environment, and the stack trace for defects. */
export function describeFatalError(error: unknown): string {
  if (error instanceof AdminError || error instanceof ConfigError) return error.message;
  if (error instanceof ConnectionError) {
    return `Cannot connect to the database that DATABASE_URL names: ${error.message || error.name}`;
  }
  if (!(error instanceof Error)) return String(error);
  return "syscall" in error ? error.message : `${error.message}\n${error.stack}`;
}
