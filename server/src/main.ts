import { loadConfig } from "./config.js";
import { connectDatabase } from "./database/connect.js";
import { describeFatalError } from "./fatal-error.js";
import { createLogger } from "./logger.js";
import { startServer } from "./start-server.js";

async function serveUntilSignal(): Promise<void> {
  const config = loadConfig();
  const logger = createLogger(config.logLevel);
  const database = connectDatabase(config.database);
  try {
    const server = await startServer({ config, database, logger });
    const signal = await new Promise((resolve) => {
      process.on("SIGINT", resolve).on("SIGTERM", resolve);
      logger.info({ port: server.port, publicUrl: config.publicUrl }, "Listening");
    });
    logger.info({ signal }, "Shutting down");
    await server.stop();
  } finally {
    await database.sequelize.close();
  }
}

try {
  await serveUntilSignal();
} catch (error) {
  process.stderr.write(`${describeFatalError(error)}\n`);
  process.exitCode = 1;
}
