import type { Transaction } from "sequelize";

import type { Database } from "../database/connect.js";
import type { MediaAttachment } from "../models/media-attachment.js";
import type { MediaAttachmentInput } from "./schemas.js";

/** Devices choose the ids, so an id is unique within a facility only. */
export type AttachmentKey = Pick<MediaAttachment, "id" | "facilityId">;

export function findAttachment(
  { models }: Database,
  { id, facilityId }: AttachmentKey,
  transaction?: Transaction,
): Promise<MediaAttachment | null> {
  return models.MediaAttachment.findOne({ where: { id, facilityId }, raw: true, transaction });
}

export function convertToInput(attachment: MediaAttachment): MediaAttachmentInput {
  const { id, userId, parentType, parentId, mediaKind, mimeType, bytes, sha256, durationMs } =
    attachment;
  const recordedAt = attachment.recordedAt.toISOString();
  return {
    id,
    userId,
    parentType,
    parentId,
    mediaKind,
    mimeType,
    bytes,
    sha256,
    durationMs,
    recordedAt,
  };
}
