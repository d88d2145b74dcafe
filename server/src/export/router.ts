import { Readable } from "node:stream";
import { pipeline } from "node:stream/promises";

import { type Request, type Response, Router } from "express";

import type { Dependencies } from "../dependencies.js";
import { ProblemError } from "../errors.js";
import { getUser, requirePermission } from "../middleware/authentication.js";
import { parseInput } from "../validation/parse-input.js";
import { exportRecords } from "./export-records.js";
import { exportParamsSchema, exportQuerySchema } from "./schemas.js";

const RETRY_AFTER_SECONDS = 10;
const POOL_SHARE = 1 / 3;

function ignoreClientAbort(error: NodeJS.ErrnoException): void {
  if (error.code !== "ERR_STREAM_PREMATURE_CLOSE") throw error;
}

export function createExportRouter({ config, database }: Dependencies): Router {
  // A download holds a connection for as long as it takes, and must leave the rest for sync.
  const maxActiveCount = Math.max(1, Math.floor(config.database.poolSize * POOL_SHARE));
  let activeCount = 0;

  async function assertEnclosuresExist(facilityId: string, ids: string[]): Promise<void> {
    const count = await database.models.Enclosure.count({ where: { facilityId, id: ids } });
    if (count < new Set(ids).size) {
      throw new ProblemError("unknown_reference", "enclosureIds: names an unknown enclosure");
    }
  }

  async function sendExport(request: Request, response: Response): Promise<void> {
    const { facilityId } = getUser(request);
    const { kind } = parseInput(exportParamsSchema, request.params);
    const query = parseInput(exportQuerySchema, request.query);
    if (query.enclosureIds) await assertEnclosuresExist(facilityId, query.enclosureIds);
    const facility = await database.models.Facility.findByPk(facilityId, { rejectOnEmpty: true });

    if (activeCount >= maxActiveCount) {
      response.set("Retry-After", String(RETRY_AFTER_SECONDS));
      throw new ProblemError("rate_limited", `The limit is ${maxActiveCount} exports at a time.`);
    }
    activeCount += 1;
    const chunks = exportRecords(database, facility, kind, query);
    try {
      response.attachment(`${kind}-${query.from}-to-${query.to}.csv`);
      await pipeline(Readable.from(chunks, { highWaterMark: 1 }), response).catch(
        ignoreClientAbort,
      );
    } finally {
      // After an abort, the connection is in use until the running statement ends.
      await chunks.return(undefined).finally(() => (activeCount -= 1));
    }
  }

  return Router().get("/exports/:kind", requirePermission("records.export"), sendExport);
}
