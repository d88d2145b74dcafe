import { createHash, randomUUID } from "node:crypto";
import { existsSync } from "node:fs";
import { mkdir, open, readdir, rename, rm, stat } from "node:fs/promises";
import path from "node:path";

import { ProblemError } from "../errors.js";
import { FILE_SIGNATURE_BYTES, matchesFileSignature } from "./media-types.js";

/** Inside the media directory, because a rename is atomic only within one file system. */
const TEMPORARY_DIRECTORY_NAME = "incoming";

export interface ExpectedFile {
  remoteKey: string;
  mimeType: string;
  bytes: number;
  sha256: string;
}

/**
 * The middle level keeps directories small in a facility with years of media. It is the end of
 * `id`, because the start is a time.
 */
export function createRemoteKey(facilityId: string, id: string): string {
  return `${facilityId}/${id.slice(-2)}/${id}`;
}

export function hasStoredFile(mediaDirectory: string, remoteKey: string): boolean {
  return existsSync(path.join(mediaDirectory, remoteKey));
}

export function checkByteCount(byteCount: number, expected: ExpectedFile): void {
  if (byteCount === expected.bytes) return;
  throw byteCount > expected.bytes
    ? new ProblemError("payload_too_large", `The body is longer than bytes (${expected.bytes}).`)
    : new ProblemError(
        "upload_incomplete",
        `The body has ${byteCount} of ${expected.bytes} bytes.`,
      );
}

async function writeVerifiedFile(
  filePath: string,
  body: AsyncIterable<Buffer>,
  expected: ExpectedFile,
): Promise<void> {
  const file = await open(filePath, "wx+");
  try {
    const hash = createHash("sha256");
    let byteCount = 0;
    for await (const chunk of body) {
      byteCount += chunk.length;
      if (byteCount > expected.bytes) break;
      hash.update(chunk);
      await file.appendFile(chunk);
    }
    checkByteCount(byteCount, expected);

    const sha256 = hash.digest("hex");
    if (sha256 !== expected.sha256) {
      throw new ProblemError(
        "checksum_mismatch",
        `The body has SHA-256 ${sha256}, not ${expected.sha256}.`,
      );
    }
    const { buffer } = await file.read({ buffer: Buffer.alloc(FILE_SIGNATURE_BYTES), position: 0 });
    if (!matchesFileSignature(expected.mimeType, buffer)) {
      throw new ProblemError("unsupported_media_type", `The body is not ${expected.mimeType}.`);
    }
    await file.sync();
  } finally {
    await file.close();
  }
}

async function syncDirectory(directoryPath: string): Promise<void> {
  // Windows cannot flush a directory.
  if (process.platform === "win32") return;
  const directory = await open(directoryPath);
  await directory.sync().finally(() => directory.close());
}

/** Resolves once the file is durable, because the device may then evict the only other copy. */
export async function storeFile(
  mediaDirectory: string,
  body: AsyncIterable<Buffer>,
  expected: ExpectedFile,
): Promise<void> {
  const temporaryPath = path.join(mediaDirectory, TEMPORARY_DIRECTORY_NAME, randomUUID());
  const finalPath = path.join(mediaDirectory, expected.remoteKey);
  await mkdir(path.dirname(temporaryPath), { recursive: true });
  try {
    await writeVerifiedFile(temporaryPath, body, expected);
    await mkdir(path.dirname(finalPath), { recursive: true });
    await rename(temporaryPath, finalPath);
    await syncDirectory(path.dirname(finalPath));
  } finally {
    await rm(temporaryPath, { force: true });
  }
}

/** Deletes the partial uploads that a killed process left behind. */
export async function deleteTemporaryFiles(
  mediaDirectory: string,
  modifiedBefore: Date,
): Promise<void> {
  const directoryPath = path.join(mediaDirectory, TEMPORARY_DIRECTORY_NAME);
  await mkdir(directoryPath, { recursive: true });
  for (const fileName of await readdir(directoryPath)) {
    const filePath = path.join(directoryPath, fileName);
    // A running upload can rename its file between `readdir` and `stat`.
    const stats = await stat(filePath).catch(() => null);
    if (stats && stats.mtime < modifiedBefore) await rm(filePath, { force: true });
  }
}
