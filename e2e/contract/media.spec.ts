import { createHash, randomUUID } from "node:crypto";

import { expect } from "@playwright/test";

import type { Schemas } from "../../dev/api-types";
import { toLocalUrl } from "../support/api-client";
import { buildNote } from "../support/entry-builders";
import { test as base } from "./contract-fixtures";

const JPEG_BYTES = Buffer.from("ffd8ffe000104a46494600010100000100010000ffd9", "hex");

const test = base.extend<{ attachment: Schemas["MediaAttachment"]; uploadUrl: string }>({
  attachment: async ({ api, target }, provide) => {
    const note = buildNote(target.definitions, {
      user: "aquarist",
      enclosure: "Coral Reef",
      text: "Fed",
    });
    await api.POST("/enclosure-notes", { body: note });
    await provide({
      id: randomUUID(),
      userId: note.userId,
      parentType: "note",
      parentId: note.id,
      mediaKind: "photo",
      mimeType: "image/jpeg",
      bytes: JPEG_BYTES.length,
      sha256: createHash("sha256").update(JPEG_BYTES).digest("hex"),
      durationMs: null,
      recordedAt: note.recordedAt,
    });
  },

  uploadUrl: async ({ api, target, attachment }, provide) => {
    const { data } = await api.POST("/media", { body: attachment });
    await provide(toLocalUrl(target.url, data!.uploadUrl));
  },
});

function uploadFile(uploadUrl: string, body = JPEG_BYTES) {
  return fetch(uploadUrl, { method: "PUT", body, headers: { "Content-Type": "image/jpeg" } });
}

test("serves an uploaded file", async ({ api, attachment, uploadUrl }) => {
  await uploadFile(uploadUrl);

  const params = { path: { id: attachment.id } };
  const { data } = await api.GET("/media/{id}", { params, parseAs: "arrayBuffer" });

  expect(Buffer.from(data!)).toEqual(JPEG_BYTES);
});

test("adds a finished upload to the changes", async ({ api, attachment, uploadUrl }) => {
  await uploadFile(uploadUrl);

  const { data } = await api.GET("/changes");

  expect(data?.changes.at(-1)).toMatchObject({ kind: "media", ...attachment, sequence: 2 });
});

test("reports a finished upload when it is registered again", async ({
  api,
  attachment,
  uploadUrl,
}) => {
  await uploadFile(uploadUrl);

  const { data } = await api.POST("/media", { body: attachment });

  expect(data).toMatchObject({ id: attachment.id, status: "uploaded" });
});

test("refuses a file with another checksum", async ({ uploadUrl }) => {
  const response = await uploadFile(
    uploadUrl,
    Buffer.from(JPEG_BYTES).fill(0, JPEG_BYTES.length - 4),
  );

  expect(await response.json()).toMatchObject({ status: 422, code: "checksum_mismatch" });
});

test("refuses an attachment of an unknown entry", async ({ api, attachment }) => {
  const { error } = await api.POST("/media", { body: { ...attachment, parentId: randomUUID() } });

  expect(error).toMatchObject({ status: 422, code: "unknown_reference" });
});
