import { buildChangeLogWrites, findChanges, lockChangeLog } from "../changes/change-log.js";
import type { Change } from "../changes/schemas.js";
import type { Database } from "../database/connect.js";
import { executeWrites } from "../database/queries.js";
import { ProblemError } from "../errors.js";
import type { MediaAttachment } from "../models/media-attachment.js";
import { convertToInput } from "./stored-attachments.js";

/** Publishes a stored file in the change feed, once, however many uploads of it finish. */
export function completeUpload(database: Database, attachment: MediaAttachment): Promise<void> {
  const { id, facilityId, remoteKey } = attachment;
  return database.sequelize.transaction(async (transaction) => {
    const lastSequence = await lockChangeLog(database, facilityId, transaction);
    const existing = (await findChanges(database, facilityId, [id], transaction)).get(id);
    if (existing?.kind === "media") return;
    if (existing) throw new ProblemError("id_reused", `id (${id}) is the id of an entry.`);

    const uploadedAt = new Date();
    await database.models.MediaAttachment.update(
      { uploadedAt },
      { where: { id, facilityId }, transaction },
    );
    const change: Change = {
      kind: "media",
      ...convertToInput(attachment),
      remoteKey,
      sequence: lastSequence + 1,
      receivedAt: uploadedAt.toISOString(),
    };
    await executeWrites(
      database,
      buildChangeLogWrites(database, facilityId, [change]),
      transaction,
    );
  });
}
