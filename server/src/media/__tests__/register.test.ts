import { randomUUID } from "node:crypto";
import { rm } from "node:fs/promises";

import { expect, test } from "vitest";

import { MEDIA_LIMITS } from "../../limits.js";
import { setUpMedia } from "./media-fixture.js";

test("a repeated registration returns the same remoteKey", async () => {
  const { register } = await setUpMedia();

  const responses = await Promise.all([register(), register(), register()]);

  expect(responses.map(({ body }) => body.status)).toEqual(["pending", "pending", "pending"]);
  expect(new Set(responses.map(({ body }) => body.remoteKey)).size).toBe(1);
});

test("a finished upload is confirmed after the user has lost the permission", async () => {
  const { register, upload, user } = await setUpMedia();
  await upload();
  await user.update({ permissions: ["field.access"] });

  expect((await register()).body.status).toBe("uploaded");
});

test("a finished upload whose file is gone is reported as pending", async () => {
  const { register, upload, app } = await setUpMedia();
  await upload();
  await rm(app.config.mediaDirectory, { recursive: true });

  expect((await register()).body.status).toBe("pending");
});

test("an id cannot be registered with other content", async () => {
  const { register } = await setUpMedia();
  await register();

  expect((await register({ sha256: "0".repeat(64) })).body.code).toBe("id_reused");
});

test("the id of an entry cannot be registered", async () => {
  const { register, attachment } = await setUpMedia();

  expect((await register({ id: attachment.parentId })).body.code).toBe("id_reused");
});

test.each([
  ["an unknown parent", { parentId: randomUUID() }, "unknown_reference"],
  ["a parent of another kind", { parentType: "welfare" }, "unknown_reference"],
  ["another user's userId", { userId: randomUUID() }, "forbidden"],
  ["an HTML page", { mimeType: "text/html" }, "unsupported_media_type"],
  ["an SVG image", { mimeType: "image/svg+xml" }, "unsupported_media_type"],
  ["a type of another kind", { mimeType: "video/mp4" }, "unsupported_media_type"],
  ["an empty file", { bytes: 0 }, "validation_failed"],
  [
    "a video over 100 MB",
    { mediaKind: "video", mimeType: "video/mp4", bytes: MEDIA_LIMITS.video.maxBytes + 1 },
    "payload_too_large",
  ],
  [
    "a video over 60 seconds",
    { mediaKind: "video", mimeType: "video/mp4", durationMs: 61_000 },
    "validation_failed",
  ],
  [
    "audio over 5 minutes",
    { mediaKind: "audio", mimeType: "audio/mp4", durationMs: 301_000 },
    "validation_failed",
  ],
] as const)("refuses %s", async (_title, changes, expectedCode) => {
  const { register } = await setUpMedia();

  expect((await register(changes)).body.code).toBe(expectedCode);
});

test("refuses a user without the parent's write permission", async () => {
  const { register, user } = await setUpMedia();
  await user.update({ permissions: ["field.access"] });

  expect((await register()).body.code).toBe("forbidden");
});

test("refuses an attachment on a colleague's entry", async () => {
  const { register, app, facilityId } = await setUpMedia();
  const colleague = await app.signIn({ facilityId });

  const response = await register({ userId: colleague.user.id }, colleague.api);

  expect(response.body.code).toBe("forbidden");
});

test("treats another facility's entry as unknown", async () => {
  const { register, app } = await setUpMedia();
  const otherFacility = await app.signIn();

  const response = await register({ userId: otherFacility.user.id }, otherFacility.api);

  expect(response.body.code).toBe("unknown_reference");
});
