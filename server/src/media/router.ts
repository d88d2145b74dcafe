import { Router } from "express";

import type { Dependencies } from "../dependencies.js";
import { ProblemError } from "../errors.js";
import { getUser } from "../middleware/authentication.js";
import { createJsonParser } from "../middleware/body-parsers.js";
import { parseInput } from "../validation/parse-input.js";
import { completeUpload } from "./complete-upload.js";
import { checkByteCount, hasStoredFile, storeFile } from "./media-storage.js";
import { registerAttachment } from "./register-attachment.js";
import {
  mediaAttachmentSchema,
  mediaParamsSchema,
  uploadQuerySchema,
  type UploadTarget,
} from "./schemas.js";
import { findAttachment } from "./stored-attachments.js";
import { createUploadUrl, verifyUploadUrl } from "./upload-url.js";

/** With the global `nosniff`, these keep a browser from ever rendering a file as a page. */
const DOWNLOAD_HEADERS = {
  "Content-Disposition": "attachment",
  "Content-Security-Policy": "default-src 'none'; sandbox",
};

/** Takes no token: the signed URL is the authorization. */
export function createMediaUploadRouter({ config, database }: Dependencies): Router {
  return Router().put("/media/:id/content", async (request, response) => {
    const { id } = parseInput(mediaParamsSchema, request.params);
    const query = parseInput(uploadQuerySchema, request.query);
    verifyUploadUrl(config, id, query);
    const attachment = await findAttachment(database, { id, facilityId: query.facilityId });
    if (!attachment) throw new ProblemError("upload_url_invalid", `id (${id}) is not registered.`);

    const contentLength = request.get("Content-Length");
    if (contentLength !== undefined) checkByteCount(Number(contentLength), attachment);
    // The request must outlive a refused body, so that the client receives the problem document.
    const body = request.iterator({ destroyOnReturn: false }) as AsyncIterable<Buffer>;
    await storeFile(config.mediaDirectory, body, attachment).catch((error: unknown) => {
      if (request.readableAborted) {
        throw new ProblemError("upload_incomplete", "The connection closed before the body ended.");
      }
      if (!request.complete) response.set("Connection", "close");
      throw error;
    });
    await completeUpload(database, attachment);
    response.status(204).end();
  });
}

export function createMediaRouter({ config, database }: Dependencies): Router {
  return Router()
    .post("/media", createJsonParser(), async (request, response) => {
      const input = parseInput(mediaAttachmentSchema, request.body);
      const attachment = await registerAttachment(database, getUser(request), input);
      // After a restore, the database can know of a file that the media directory lacks.
      const isUploaded =
        attachment.uploadedAt !== null &&
        hasStoredFile(config.mediaDirectory, attachment.remoteKey);
      response.status(201).json({
        id: attachment.id,
        remoteKey: attachment.remoteKey,
        uploadUrl: createUploadUrl(config, attachment),
        status: isUploaded ? "uploaded" : "pending",
      } satisfies UploadTarget);
    })
    .get("/media/:id", async (request, response) => {
      const { id } = parseInput(mediaParamsSchema, request.params);
      const attachment = await findAttachment(database, {
        id,
        facilityId: getUser(request).facilityId,
      });
      if (!attachment?.uploadedAt) {
        throw new ProblemError("not_found", `id (${id}) is not an uploaded attachment.`);
      }
      response.sendFile(attachment.remoteKey, {
        root: config.mediaDirectory,
        headers: { ...DOWNLOAD_HEADERS, "Content-Type": attachment.mimeType },
      });
    });
}
