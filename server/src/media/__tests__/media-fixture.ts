import { createHash, randomBytes, randomUUID } from "node:crypto";
import { existsSync, readdirSync } from "node:fs";
import { rm } from "node:fs/promises";
import { request as createRequest } from "node:http";

import { onTestFinished } from "vitest";

import { setUpFacility } from "../../../test/entries.js";
import type { MediaAttachmentInput } from "../schemas.js";

export function createJpeg(byteCount = 4096) {
  return Buffer.concat([Buffer.from("ffd8ff", "hex"), randomBytes(byteCount - 3)]);
}

/** A facility with one synced reading, and a photo that can be attached to it. */
export async function setUpMedia(
  content: Buffer = createJpeg(),
  overrides: Partial<MediaAttachmentInput> = {},
) {
  const facility = await setUpFacility();
  const { app, api, user } = facility;
  const { mediaDirectory, publicUrl } = app.config;
  onTestFinished(() => rm(mediaDirectory, { recursive: true, force: true }));
  const reading = facility.buildReading();
  await facility.postEntry(reading).expect(201);

  const attachment: MediaAttachmentInput = {
    id: randomUUID(),
    userId: user.id,
    parentType: "reading",
    parentId: reading.id,
    mediaKind: "photo",
    mimeType: "image/jpeg",
    bytes: content.length,
    sha256: createHash("sha256").update(content).digest("hex"),
    durationMs: null,
    recordedAt: reading.recordedAt,
    ...overrides,
  };

  const register = (changes: Partial<MediaAttachmentInput> = {}, sender = api) =>
    sender.post("/media").send({ ...attachment, ...changes });
  const getUploadUrl = async (): Promise<string> => (await register().expect(201)).body.uploadUrl;
  const putContent = (uploadUrl: string, body = content) =>
    app.api.put(uploadUrl.replace(publicUrl, "")).type(attachment.mimeType).send(body);

  return {
    ...facility,
    attachment,
    content,
    register,
    getUploadUrl,
    putContent,
    upload: async (body = content) => putContent(await getUploadUrl(), body),
    /** Opens a PUT request whose body the test writes. Without `Content-Length` it is chunked. */
    openUpload: async (headers = {}) =>
      createRequest((await getUploadUrl()).replace(publicUrl, app.url), { method: "PUT", headers }),
    listMediaChanges: async () =>
      (await facility.listChanges()).filter(({ kind }: { kind: string }) => kind === "media"),
    countFiles: () =>
      existsSync(mediaDirectory)
        ? readdirSync(mediaDirectory, { recursive: true, withFileTypes: true }).filter((entry) =>
            entry.isFile(),
          ).length
        : 0,
  };
}
