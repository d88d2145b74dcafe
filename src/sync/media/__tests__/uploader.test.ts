import { MAX_VIDEO_BYTES } from "@/domain/media";

import {
  answerWithPortalPage,
  answerWithProblem,
  interceptRequests,
  loseResponse,
  recordRequestPaths,
  resetConnection,
} from "../../../../test/fixtures/network-faults";
import {
  getServerIds,
  readAllEntries,
  readQueue,
  saveAndSync,
} from "../../../../test/fixtures/sync-queries";
import { createTestFacility, type TestSession } from "../../../../test/fixtures/test-facility";
import {
  attachPhoto,
  computeSha256,
  CONTENT_PATH,
  listServerMedia,
  listStoredPaths,
  readOnlyAttachment,
  saveWithPhoto,
  syncAll,
  waitForUploads,
} from "./media-fixture";

async function setUp({ isOnline = true } = {}) {
  const facility = createTestFacility();
  const user = await facility.openSession({ isOnline });
  return { facility, server: facility.server, user, ...user };
}

/** Holds the next upload at 60% until the test breaks it, or the uploader aborts it. */
function holdNextUpload({ device }: TestSession, bytes: number) {
  return new Promise<{ breakUpload(): void; signal: AbortSignal }>((resolve) => {
    jest.spyOn(device.media.files, "upload").mockImplementationOnce(
      (_path, { onProgress, signal }) =>
        new Promise((_resolve, reject) => {
          const breakUpload = () => reject(new Error("Connection reset"));
          signal.addEventListener("abort", breakUpload);
          onProgress(bytes * 0.6);
          resolve({ breakUpload, signal });
        }),
    );
  });
}

afterEach(() => jest.useRealTimers());

it("uploads a photo after its entry", async () => {
  const { user, session, server } = await setUp();

  const { entry, photo } = await saveWithPhoto(user);
  await waitForUploads(session);

  expect(getServerIds(server)).toEqual([entry.id, photo.id]);
  expect(await readOnlyAttachment(session)).toMatchObject({ uploadState: "uploaded" });
});

it("uploads a photo that is added to a synced entry", async () => {
  const { user, session, server } = await setUp();
  const reading = user.buildReading();
  await saveAndSync(session, reading);

  const photo = await attachPhoto(user, reading);
  await waitForUploads(session);

  expect(listServerMedia(server)).toMatchObject([photo]);
});

it("does not upload the photo of a draft", async () => {
  const { user, session, device } = await setUp();
  const paths = recordRequestPaths(device);

  await attachPhoto(user, user.buildReading(), { draftKey: "draft" });
  await syncAll(session);

  expect(paths).not.toContain("/media");
});

it("does not upload the photo of a rejected entry", async () => {
  const { user, session, device, server } = await setUp();
  const paths = recordRequestPaths(device);
  server.state.switches.forbidden = true;

  await saveWithPhoto(user);
  await syncAll(session);

  expect(paths).not.toContain("/media");
});

it("leaves another user's photo queued on a shared device", async () => {
  const { facility, user, session, device, server } = await setUp();
  interceptRequests(device, CONTENT_PATH, resetConnection);
  await saveWithPhoto(user);
  await waitForUploads(session);

  const keeper = await facility.openSession({ username: "keeper", device });
  await syncAll(keeper.session);

  expect(listServerMedia(server)).toEqual([]);
});

it("retries after 30 s, 2 m, 10 m and then every 30 m", async () => {
  jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask", "setImmediate"] });
  const { user, session, device } = await setUp();
  const attemptTimes: number[] = [];
  interceptRequests(device, CONTENT_PATH, (forward, url) => {
    attemptTimes.push(Date.now());
    return resetConnection(forward, url);
  });

  await saveWithPhoto(user);
  while (attemptTimes.length < 6) {
    await waitForUploads(session);
    await jest.advanceTimersToNextTimerAsync();
  }

  const delaysInSeconds = attemptTimes
    .slice(1)
    .map((time, index) => (time - attemptTimes[index]!) / 1000);
  expect(delaysInSeconds).toEqual([30, 120, 600, 1800, 1800]);
});

it.each([
  ["a captive portal's page", answerWithPortalPage],
  ["an expired URL", answerWithProblem(410, "upload_url_expired")],
  ["a truncated body", answerWithProblem(422, "upload_incomplete")],
  ["a server error", answerWithProblem(500, "internal_error")],
  ["a lost response", loseResponse],
])("stores one attachment when it retries after %s", async (_title, handler) => {
  const { user, session, device, server } = await setUp();
  const restore = interceptRequests(device, CONTENT_PATH, handler);
  const { photo } = await saveWithPhoto(user);
  await waitForUploads(session);
  expect(await readOnlyAttachment(session)).toMatchObject({
    uploadState: "failed",
    lastError: "unreachable",
  });

  restore();
  await syncAll(session);

  expect(listServerMedia(server)).toMatchObject([photo]);
  expect(await readOnlyAttachment(session)).toMatchObject({ uploadState: "uploaded" });
});

it.each([
  [403, "forbidden", "forbidden"],
  [422, "checksum_mismatch", "fileDamaged"],
  [415, "unsupported_media_type", "rejected"],
])("does not retry by itself after %d %s", async (status, code, lastError) => {
  const { user, session, device } = await setUp();
  const restore = interceptRequests(device, CONTENT_PATH, answerWithProblem(status, code));
  await saveWithPhoto(user);
  await waitForUploads(session);

  restore();
  await syncAll(session);

  expect(await readOnlyAttachment(session)).toMatchObject({ uploadState: "failed", lastError });
});

it("sends a refused photo again when the user retries", async () => {
  const { user, session, device, server } = await setUp();
  const restore = interceptRequests(device, /^\/media$/, answerWithProblem(403, "forbidden"));
  const { photo } = await saveWithPhoto(user);
  await waitForUploads(session);
  restore();

  await session.media.retryUpload(photo.id);
  await waitForUploads(session);

  expect(listServerMedia(server)).toMatchObject([photo]);
});

it("fails an upload that makes no progress for a minute", async () => {
  jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask", "setImmediate"] });
  const { user, session } = await setUp();
  const heldUpload = holdNextUpload(user, 64);
  await saveWithPhoto(user);
  await heldUpload;

  await jest.advanceTimersByTimeAsync(60_000);
  await waitForUploads(session);

  expect(await readOnlyAttachment(session)).toMatchObject({ lastError: "unreachable" });
});

it("aborts the upload of a photo that is removed", async () => {
  const { user, session } = await setUp();
  const heldUpload = holdNextUpload(user, 64);
  const { photo } = await saveWithPhoto(user);
  const { signal } = await heldUpload;

  await session.media.removeAttachment(photo.id);

  expect(signal.aborted).toBe(true);
});

it("keeps a photo queued when the session closes during its upload", async () => {
  const { user, session } = await setUp();
  const heldUpload = holdNextUpload(user, 64);
  await saveWithPhoto(user);
  await heldUpload;

  await session.close();

  expect(await readOnlyAttachment(session)).toMatchObject({ uploadState: "pending" });
});

it("uploads a photo again after the server is restored from an older backup", async () => {
  const { user, session, server } = await setUp();
  const { entry, photo } = await saveWithPhoto(user);
  await waitForUploads(session);
  await syncAll(session);

  server.state.changes.length = 0;
  await syncAll(session);

  expect(getServerIds(server)).toEqual([entry.id, photo.id]);
});

it("failure scenario 3: a queued photo displays and uploads after the directory moves and the cache is emptied", async () => {
  const { facility, user, device, server } = await setUp({ isOnline: false });
  const { files } = device.media;
  const { photo } = await saveWithPhoto(user);

  files.moveDocumentDirectory();
  files.emptyCacheDirectory();
  const { session } = await facility.openSession({ device });
  await waitForUploads(session);

  const uri = await session.media.getFileUri(await readOnlyAttachment(session));
  expect(computeSha256(files.readFile(uri!))).toBe(photo.sha256);
  expect(listServerMedia(server)).toMatchObject([photo]);
});

it("failure scenario 19: a rejected entry and a missing photo file block nothing, and nothing is deleted", async () => {
  const { user, session, device, server } = await setUp({ isOnline: false });
  const rejectedReading = user.buildReading();
  const otherReadings = [user.buildReading(), user.buildReading(), user.buildReading()];
  await session.saveEntries({ entries: [rejectedReading] });
  const { entry } = await saveWithPhoto(user);
  await session.saveEntries({ entries: otherReadings });
  await device.media.files.deleteFile((await listStoredPaths(user))[0]!);

  user.setOnline(true);
  // A refused batch is sent singly, and the first of those requests is refused again.
  const refuse = answerWithProblem(422, "unknown_reference");
  let refusalCount = 0;
  interceptRequests(device, /^\/(entries|water-readings)/, (forward, url) =>
    refusalCount++ < 2 ? refuse(forward, url) : forward(),
  );
  await syncAll(session);

  expect(getServerIds(server)).toEqual([entry.id, ...otherReadings.map(({ id }) => id)]);
  expect(await readQueue(session)).toMatchObject([
    { entry: rejectedReading, lastError: "unknown_reference" },
  ]);
  expect(await readOnlyAttachment(session)).toMatchObject({
    uploadState: "failed",
    lastError: "fileMissing",
  });
  expect(await readAllEntries(session)).toHaveLength(5);
});

it("failure scenario 20: a reading saved during a 100 MB upload that breaks at 60% syncs before its retry", async () => {
  const { user, session, server } = await setUp();
  const heldUpload = holdNextUpload(user, MAX_VIDEO_BYTES);
  const { entry, photo } = await saveWithPhoto(
    user,
    user.buildReading(),
    new Uint8Array(MAX_VIDEO_BYTES),
  );
  const { breakUpload } = await heldUpload;
  const laterReading = user.buildReading();

  await saveAndSync(session, laterReading);
  expect(session.media.activeUpload$.peek()).toEqual({ attachmentId: photo.id, percent: 60 });
  breakUpload();
  await waitForUploads(session);
  await syncAll(session);

  expect(getServerIds(server)).toEqual([entry.id, laterReading.id, photo.id]);
}, 60_000);
