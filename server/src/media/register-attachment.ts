import { isDeepStrictEqual } from "node:util";

import type { Transaction } from "sequelize";

import { findChanges, lockChangeLog } from "../changes/change-log.js";
import type { Database } from "../database/connect.js";
import { WRITE_PERMISSION_BY_KIND } from "../entries/decide-entry.js";
import { ProblemError } from "../errors.js";
import { MEDIA_LIMITS } from "../limits.js";
import { assertPermission, type AuthenticatedUser } from "../middleware/authentication.js";
import type { MediaAttachment } from "../models/media-attachment.js";
import { createRemoteKey } from "./media-storage.js";
import { listMimeTypes } from "./media-types.js";
import type { MediaAttachmentInput } from "./schemas.js";
import { convertToInput, findAttachment } from "./stored-attachments.js";

function checkLimits({ mediaKind, mimeType, bytes, durationMs }: MediaAttachmentInput): void {
  const mimeTypes = listMimeTypes(mediaKind);
  const { maxBytes, maxSeconds } = MEDIA_LIMITS[mediaKind];
  if (!mimeTypes.includes(mimeType)) {
    throw new ProblemError(
      "unsupported_media_type",
      `mimeType of ${mediaKind} must be one of ${mimeTypes.join(", ")}.`,
    );
  }
  if (bytes > maxBytes) {
    throw new ProblemError(
      "payload_too_large",
      `bytes (${bytes}) of ${mediaKind} must be at most ${maxBytes}.`,
    );
  }
  if (Math.round((durationMs ?? 0) / 1000) > maxSeconds) {
    throw new ProblemError(
      "validation_failed",
      `durationMs (${durationMs}) of ${mediaKind} must be at most ${maxSeconds} seconds.`,
    );
  }
}

async function checkParent(
  database: Database,
  user: AuthenticatedUser,
  { id, parentType, parentId }: MediaAttachmentInput,
  transaction: Transaction,
): Promise<void> {
  assertPermission(user, WRITE_PERMISSION_BY_KIND[parentType]);
  const changes = await findChanges(database, user.facilityId, [id, parentId], transaction);
  const parent = changes.get(parentId);
  if (changes.has(id)) throw new ProblemError("id_reused", `id (${id}) is the id of an entry.`);
  if (parent?.kind !== parentType) {
    throw new ProblemError(
      "unknown_reference",
      `parentId (${parentId}) is not a synced entry of kind ${parentType}.`,
    );
  }
  if (parent.userId !== user.id) {
    throw new ProblemError("forbidden", `parentId (${parentId}) is an entry of another user.`);
  }
}

/** Idempotent by `input.id`. A finished upload is confirmed even if the user has since lost the permission. */
export function registerAttachment(
  database: Database,
  user: AuthenticatedUser,
  input: MediaAttachmentInput,
): Promise<MediaAttachment> {
  if (input.userId !== user.id) {
    throw new ProblemError("forbidden", `userId (${input.userId}) is not the token's user.`);
  }
  checkLimits(input);
  const { facilityId } = user;

  return database.sequelize.transaction(async (transaction) => {
    await lockChangeLog(database, facilityId, transaction);
    const existing = await findAttachment(database, { id: input.id, facilityId }, transaction);
    if (existing && !isDeepStrictEqual(convertToInput(existing), input)) {
      throw new ProblemError("id_reused", `id (${input.id}) is registered with other content.`);
    }
    if (existing?.uploadedAt) return existing;

    await checkParent(database, user, input, transaction);
    const attachment = {
      ...input,
      facilityId,
      recordedAt: new Date(input.recordedAt),
      remoteKey: createRemoteKey(facilityId, input.id),
      registeredAt: new Date(),
      uploadedAt: null,
    };
    await database.models.MediaAttachment.upsert(attachment, { transaction });
    return attachment;
  });
}
