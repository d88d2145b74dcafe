import { randomBytes, randomUUID } from "node:crypto";
import { once } from "node:events";
import { mkdir, utimes, writeFile } from "node:fs/promises";
import path from "node:path";

import { expect, test } from "vitest";

import { database } from "../../../test/database.js";
import { MEDIA_LIMITS } from "../../limits.js";
import { deleteAbandonedUploads } from "../delete-abandoned-uploads.js";
import { createUploadUrl, UPLOAD_URL_LIFETIME_MS } from "../upload-url.js";
import { createJpeg, setUpMedia } from "./media-fixture.js";

const TWO_DAYS_AGO = new Date(Date.now() - 48 * 60 * 60 * 1000);

test("a finished upload appears in the change feed", async () => {
  const { upload, attachment, listMediaChanges } = await setUpMedia();

  expect((await upload()).status).toBe(204);

  expect(await listMediaChanges()).toMatchObject([{ ...attachment, sequence: 2 }]);
});

test("a finished upload appears in the history of its parent's enclosure", async () => {
  const { upload, attachment, api, enclosure } = await setUpMedia();
  await upload();

  const { body } = await api.get("/history").query({ enclosureIds: enclosure.id });

  expect(body.changes).toContainEqual(expect.objectContaining({ kind: "media", ...attachment }));
});

test("a registration alone does not appear in the change feed", async () => {
  const { register, listMediaChanges } = await setUpMedia();

  await register();

  expect(await listMediaChanges()).toEqual([]);
});

test("parallel uploads of one attachment give one change and one file", async () => {
  const { upload, listMediaChanges, countFiles } = await setUpMedia();

  const responses = await Promise.all([upload(), upload(), upload()]);

  expect(responses.map(({ status }) => status)).toEqual([204, 204, 204]);
  expect(await listMediaChanges()).toHaveLength(1);
  expect(countFiles()).toBe(1);
});

test("refuses an expired URL", async () => {
  const { register, putContent, app, attachment, facilityId } = await setUpMedia();
  await register();
  const expiredUrl = createUploadUrl(
    app.config,
    { id: attachment.id, facilityId },
    Date.now() - UPLOAD_URL_LIFETIME_MS,
  );

  expect((await putContent(expiredUrl)).body).toMatchObject({
    status: 410,
    code: "upload_url_expired",
  });
});

test.each([
  ["expires", "9999999999999"],
  ["facilityId", randomUUID()],
  ["signature", "short"],
])("refuses a URL whose %s was changed", async (name, value) => {
  const { getUploadUrl, putContent } = await setUpMedia();
  const url = new URL(await getUploadUrl());
  url.searchParams.set(name, value);

  expect((await putContent(url.href)).body.code).toBe("upload_url_invalid");
});

test.each([
  ["a truncated body", createJpeg(4095), "upload_incomplete"],
  ["an oversized body", createJpeg(4097), "payload_too_large"],
  ["a wrong checksum", createJpeg(4096), "checksum_mismatch"],
])("refuses %s and stores nothing", async (_title, body, expectedCode) => {
  const { upload, listMediaChanges, countFiles } = await setUpMedia(createJpeg(4096));

  expect((await upload(body)).body.code).toBe(expectedCode);

  expect(await listMediaChanges()).toEqual([]);
  expect(countFiles()).toBe(0);
});

test("refuses an oversized chunked body before it ends", async () => {
  const { openUpload, countFiles } = await setUpMedia(createJpeg(4096));
  const request = await openUpload();

  request.write(createJpeg(4097));
  const [response] = await once(request, "response");
  request.destroy();

  expect(response.statusCode).toBe(413);
  expect(countFiles()).toBe(0);
});

test("refuses a page that is declared as a photo", async () => {
  const { upload, countFiles } = await setUpMedia(Buffer.from("<html><body>Hello</body></html>"));

  expect((await upload()).body.code).toBe("unsupported_media_type");
  expect(countFiles()).toBe(0);
});

test(
  "failure scenario 20: a 100 MB upload that breaks at 60% is stored once after its retry",
  { timeout: 120_000 },
  async () => {
    const video = Buffer.alloc(MEDIA_LIMITS.video.maxBytes, randomBytes(1021));
    video.write("ftyp", 4);
    const { openUpload, upload, listMediaChanges, countFiles } = await setUpMedia(video, {
      mediaKind: "video",
      mimeType: "video/mp4",
      durationMs: 60_000,
    });
    const request = await openUpload({ "Content-Length": video.length });
    await new Promise((resolve) => request.write(video.subarray(0, video.length * 0.6), resolve));
    await once(request.destroy(), "error");
    await expect.poll(countFiles, { timeout: 30_000 }).toBe(0);

    expect((await upload()).status).toBe(204);

    expect(await listMediaChanges()).toHaveLength(1);
    expect(countFiles()).toBe(1);
  },
);

test("the clean-up deletes old partial files and keeps recent ones", async () => {
  const { app, countFiles } = await setUpMedia();
  const directory = path.join(app.config.mediaDirectory, "incoming");
  await mkdir(directory, { recursive: true });
  await writeFile(path.join(directory, "recent"), "");
  await writeFile(path.join(directory, "old"), "");
  await utimes(path.join(directory, "old"), TWO_DAYS_AGO, TWO_DAYS_AGO);

  await deleteAbandonedUploads(database, app.config.mediaDirectory);

  expect(countFiles()).toBe(1);
});

test("the clean-up deletes old registrations and keeps finished uploads", async () => {
  const { app, upload, register, attachment, facilityId } = await setUpMedia();
  const { MediaAttachment } = database.models;
  await upload();
  await register({ id: randomUUID() });
  await MediaAttachment.update({ registeredAt: TWO_DAYS_AGO }, { where: { facilityId } });

  await deleteAbandonedUploads(database, app.config.mediaDirectory);

  expect(await MediaAttachment.findAll({ where: { facilityId } })).toMatchObject([
    { id: attachment.id },
  ]);
});
