import { Op } from "sequelize";

import type { Database } from "../database/connect.js";
import { HOUR_MS } from "../durations.js";
import { deleteTemporaryFiles } from "./media-storage.js";

const ABANDONED_AFTER_MS = 24 * HOUR_MS;

/**
 * Deletes partial files, and registrations whose file never arrived. A device that comes back later
 * registers its attachment again, so nothing is lost.
 */
export async function deleteAbandonedUploads(
  { models }: Database,
  mediaDirectory: string,
): Promise<void> {
  const cutoff = new Date(Date.now() - ABANDONED_AFTER_MS);
  await models.MediaAttachment.destroy({
    where: { uploadedAt: null, registeredAt: { [Op.lt]: cutoff } },
  });
  await deleteTemporaryFiles(mediaDirectory, cutoff);
}
