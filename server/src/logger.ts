import type { IncomingMessage, ServerResponse } from "node:http";

import type { RequestHandler } from "express";
import { type DestinationStream, type Logger, pino } from "pino";
import { pinoHttp } from "pino-http";

// Each serializer lists the fields to keep. Headers and query strings hold tokens, authorization
// codes and URL signatures; a Sequelize error holds the SQL statement with users' values.
const serializers = {
  req: (request: IncomingMessage & { originalUrl?: string }) => ({
    method: request.method,
    path: (request.originalUrl ?? request.url)?.split("?")[0],
  }),
  res: (response: ServerResponse) => ({ statusCode: response.statusCode }),
  err: (error: Error) => ({ type: error.name, message: error.message, stack: error.stack }),
};

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers }, destination);
}

/** Logs one line per response and adds `request.log`. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp({ logger, serializers, wrapSerializers: false });
}
