import { listEntryAttachments } from "@/db/repositories/attachments";
import { deleteDraft } from "@/db/repositories/drafts";
import { attachments } from "@/db/schema";
import { MAX_CACHED_MEDIA_BYTES } from "@/sync/media/attachment-files";
import type { Session } from "@/sync/open-session";

import {
  answerWithPortalPage,
  interceptRequests,
  recordRequestPaths,
} from "../../../../test/fixtures/network-faults";
import { createTestFacility } from "../../../../test/fixtures/test-facility";
import {
  attachPhoto,
  computeSha256,
  listServerMedia,
  listStoredPaths,
  readAttachments,
  readOnlyAttachment,
  saveWithPhoto,
  syncAll,
  waitForUploads,
} from "./media-fixture";

describe("a photo in a draft", () => {
  async function setUp() {
    const facility = createTestFacility();
    const user = await facility.openSession({ isOnline: false });
    const reading = user.buildReading();
    await attachPhoto(user, reading, { draftKey: "draft" });
    return { facility, user, reading, ...user };
  }

  it("survives a restart and the clean-up", async () => {
    const { facility, device } = await setUp();

    const { session } = await facility.openSession({ device, isOnline: false });
    await session.media.cleanUpFiles();

    expect(await session.media.getFileUri(await readOnlyAttachment(session))).not.toBeNull();
  });

  it("is hidden from other users of the device", async () => {
    const { facility, device, reading } = await setUp();

    const { session } = await facility.openSession({ username: "keeper", device });

    expect(
      await session.database.read((connection) =>
        listEntryAttachments(connection, session.userId, [reading.id]),
      ),
    ).toEqual([]);
  });

  it("loses its file when the draft is discarded", async () => {
    const { user, session } = await setUp();

    await session.database.write((transaction) =>
      deleteDraft(transaction, { userId: session.userId, key: "draft" }),
    );
    await session.media.cleanUpFiles();

    expect(await listStoredPaths(user)).toEqual([]);
  });
});

describe("adding a photo", () => {
  it("queues it if the draft was saved in the meantime", async () => {
    const user = await createTestFacility().openSession({ isOnline: false });
    const reading = user.buildReading();
    await user.session.saveEntries({ entries: [reading], draftKey: "draft" });

    await attachPhoto(user, reading, { draftKey: "draft" });

    expect(await readOnlyAttachment(user.session)).toMatchObject({ uploadState: "pending" });
  });

  it("refuses a colleague's entry", async () => {
    const facility = createTestFacility();
    const reading = facility.getEntryFactory("keeper").buildReading();
    facility.server.commitEntry(reading);
    const user = await facility.openSession();

    await expect(attachPhoto(user, reading)).rejects.toThrow(/is no entry of user/);
  });

  it("keeps the captured file if the row cannot be stored", async () => {
    const { session, device, buildReading } = await createTestFacility().openSession();
    const uri = device.media.files.writeCacheFile(Uint8Array.of(1));
    jest.spyOn(session.database, "write").mockRejectedValueOnce(new Error("disk full"));

    const result = session.media.addAttachment(
      { parentType: "reading", parentId: buildReading().id, draftKey: "draft" },
      { kind: "photo", uri, mimeType: "image/jpeg", durationMs: null },
    );

    await expect(result).rejects.toThrow("disk full");
    expect(device.media.files.readFile(uri)).toEqual(Uint8Array.of(1));
  });

  it("keeps a file whose row is not committed yet from the clean-up", async () => {
    const user = await createTestFacility().openSession();
    const { files } = user.device.media;
    const { importFile } = files;
    files.importFile = async (path, uri) => {
      const digest = await importFile(path, uri);
      await user.session.media.cleanUpFiles();
      return digest;
    };

    await attachPhoto(user, user.buildReading(), { draftKey: "draft" });

    expect(await listStoredPaths(user)).toHaveLength(1);
  });
});

describe("a photo on a conflicted answer", () => {
  async function setUp() {
    const facility = createTestFacility();
    const user = await facility.openSession({ isOnline: false });
    const { entry } = await saveWithPhoto(user, user.buildAnswer({ value: true }));
    facility.server.commitEntry(facility.getEntryFactory("keeper").buildAnswer({ value: false }));
    user.setOnline(true);
    await syncAll(user.session);
    return { server: facility.server, user, session: user.session, entry };
  }

  it("uploads after the user keeps their value", async () => {
    const { server, session, entry } = await setUp();

    await session.retryConflict(entry.id);
    await waitForUploads(session);

    expect(listServerMedia(server)).toMatchObject([{ parentId: entry.id }]);
  });

  it("is removed with the discarded version", async () => {
    const { user, session, entry } = await setUp();

    await session.deleteEntry(entry.id);
    await session.media.cleanUpFiles();

    expect(await readAttachments(session)).toEqual([]);
    expect(await listStoredPaths(user)).toEqual([]);
  });
});

describe("eviction", () => {
  async function cleanUpBeyondLimit({ database, media }: Session) {
    await database.write((transaction) =>
      transaction.update(attachments).set({ bytes: MAX_CACHED_MEDIA_BYTES + 1 }),
    );
    await media.cleanUpFiles();
  }

  it("keeps a file that has not been uploaded", async () => {
    const user = await createTestFacility().openSession({ isOnline: false });
    await saveWithPhoto(user);

    await cleanUpBeyondLimit(user.session);

    expect(await listStoredPaths(user)).toHaveLength(1);
  });

  it("keeps an uploaded file until the change feed confirms it", async () => {
    const user = await createTestFacility().openSession();
    await saveWithPhoto(user);
    await waitForUploads(user.session);

    await cleanUpBeyondLimit(user.session);

    expect(await listStoredPaths(user)).toHaveLength(1);
  });

  it("deletes a confirmed file and keeps its row", async () => {
    const user = await createTestFacility().openSession();
    await saveWithPhoto(user);
    await waitForUploads(user.session);
    await syncAll(user.session);

    await cleanUpBeyondLimit(user.session);

    expect(await listStoredPaths(user)).toEqual([]);
    expect(await readOnlyAttachment(user.session)).toMatchObject({ localPath: null });
  });
});

describe("a colleague's photo", () => {
  async function setUp() {
    const facility = createTestFacility();
    const author = await facility.openSession();
    const { photo } = await saveWithPhoto(author);
    await waitForUploads(author.session);
    const curator = await facility.openSession({ username: "curator" });
    const attachment = await readOnlyAttachment(curator.session);
    return { server: facility.server, photo, attachment, ...curator };
  }

  it("arrives without its file", async () => {
    const { session, attachment } = await setUp();

    expect(await session.media.getFileUri(attachment)).toBeNull();
  });

  it("downloads on demand, also with an expired token", async () => {
    const { server, session, device, attachment, photo } = await setUp();
    server.state.accessTokens.clear();

    await session.media.downloadFile(attachment);

    const uri = await session.media.getFileUri(await readOnlyAttachment(session));
    expect(computeSha256(device.media.files.readFile(uri!))).toBe(photo.sha256);
  });

  it("downloads once for simultaneous requests", async () => {
    const { session, device, attachment } = await setUp();
    const paths = recordRequestPaths(device);

    await Promise.all([
      session.media.downloadFile(attachment),
      session.media.downloadFile(attachment),
    ]);

    expect(paths).toEqual([`/media/${attachment.id}`]);
  });

  it("does not keep a captive portal's page as the file", async () => {
    const { session, device, attachment } = await setUp();
    interceptRequests(device, /^\/media\//, answerWithPortalPage);

    await expect(session.media.downloadFile(attachment)).rejects.toThrow(/SHA-256/);

    expect(await readOnlyAttachment(session)).toMatchObject({ localPath: null });
  });

  it("does not replace a lost file with a captive portal's page", async () => {
    const { session, device, attachment } = await setUp();
    await session.media.downloadFile(attachment);
    const downloaded = await readOnlyAttachment(session);
    await device.media.files.deleteFile(downloaded.localPath!);
    interceptRequests(device, /^\/media\//, answerWithPortalPage);

    await expect(session.media.downloadFile(downloaded)).rejects.toThrow(/SHA-256/);

    expect(await session.media.getFileUri(downloaded)).toBeNull();
  });

  it("cannot be removed", async () => {
    const { session, attachment } = await setUp();

    await session.media.removeAttachment(attachment.id);

    expect(await readAttachments(session)).toHaveLength(1);
  });
});
