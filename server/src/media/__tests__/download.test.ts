import { expect, test } from "vitest";

import { setUpMedia } from "./media-fixture.js";

async function setUpUploadedPhoto() {
  const media = await setUpMedia();
  await media.upload();
  return { ...media, path: `/media/${media.attachment.id}` };
}

test("a colleague downloads the uploaded bytes", async () => {
  const { app, facilityId, path, content } = await setUpUploadedPhoto();
  const colleague = await app.signIn({ facilityId, permissions: ["field.access"] });

  const response = await colleague.api.get(path);

  expect(response.body).toEqual(content);
});

test("a download can be neither rendered as a page nor cached", async () => {
  const { api, path } = await setUpUploadedPhoto();

  expect((await api.get(path)).headers).toMatchObject({
    "content-type": "image/jpeg",
    "content-disposition": "attachment",
    "content-security-policy": "default-src 'none'; sandbox",
    "x-content-type-options": "nosniff",
    "cache-control": "no-store",
  });
});

test("a Range request returns that range", async () => {
  const { api, path, content } = await setUpUploadedPhoto();

  const response = await api.get(path).set("Range", "bytes=100-199");

  expect(response.status).toBe(206);
  expect(response.body).toEqual(content.subarray(100, 200));
});

test("refuses a range beyond the end of the file", async () => {
  const { api, path } = await setUpUploadedPhoto();

  const response = await api.get(path).set("Range", "bytes=999999-");

  expect(response.body.code).toBe("range_not_satisfiable");
});

test("refuses a request without a token", async () => {
  const { app, path } = await setUpUploadedPhoto();

  expect((await app.api.get(path)).status).toBe(401);
});

test("another facility's token finds nothing", async () => {
  const { app, path } = await setUpUploadedPhoto();
  const otherFacility = await app.signIn();

  expect((await otherFacility.api.get(path)).status).toBe(404);
});

test("an unfinished upload is not found", async () => {
  const { api, register, attachment } = await setUpMedia();
  await register();

  expect((await api.get(`/media/${attachment.id}`)).status).toBe(404);
});
