import { createHash, randomBytes } from "node:crypto";

import { attachments } from "@/db/schema";
import type { Entry } from "@/domain/entries";
import type { Session } from "@/sync/open-session";

import type { FakeServer } from "../../../../dev/fake-server/create-fake-server";
import type { TestSession } from "../../../../test/fixtures/test-facility";

export const CONTENT_PATH = /^\/media\/.+\/content$/;

export function computeSha256(content: Uint8Array | undefined) {
  return content && createHash("sha256").update(content).digest("hex");
}

export async function attachPhoto(
  { session, device }: TestSession,
  parent: Entry,
  { draftKey, content = randomBytes(64) }: { draftKey?: string; content?: Uint8Array } = {},
) {
  const uri = device.media.files.writeCacheFile(content);
  const id = await session.media.addAttachment(
    { parentType: parent.kind, parentId: parent.id, draftKey },
    { kind: "photo", uri, mimeType: "image/jpeg", durationMs: null },
  );
  return { id, sha256: computeSha256(content) };
}

/** Attaches a photo to a draft and saves it, as a form does. */
export async function saveWithPhoto(
  user: TestSession,
  entry: Entry = user.buildReading(),
  content?: Uint8Array,
) {
  const photo = await attachPhoto(user, entry, { draftKey: "draft", content });
  await user.session.saveEntries({ entries: [entry], draftKey: "draft" });
  return { entry, photo };
}

export async function waitForUploads(session: Session) {
  await session.waitUntilIdle();
  await session.media.waitUntilIdle();
}

export async function syncAll(session: Session) {
  await session.syncNow();
  await waitForUploads(session);
}

export function readAttachments(session: Session) {
  return session.database.read((connection) => connection.select().from(attachments));
}

export async function readOnlyAttachment(session: Session) {
  const rows = await readAttachments(session);
  expect(rows).toHaveLength(1);
  return rows[0]!;
}

export function listServerMedia(server: FakeServer) {
  return server.state.changes.filter((change) => change.kind === "media");
}

export function listStoredPaths({ session, device }: TestSession) {
  return device.media.files.listPaths(session.facilityId);
}
