import { isUtf8 } from "node:buffer";
import { readFile, stat } from "node:fs/promises";
import path from "node:path";

import { AdminError } from "../admin-error.js";

export const MAX_FILE_BYTES = 10 * 1024 * 1024;

/** Reads UTF-8 text, without its byte-order mark and with LF line ends. */
export async function readTextFile(filePath: string): Promise<string> {
  const fileName = path.basename(filePath);
  const { size } = await stat(filePath);
  if (size > MAX_FILE_BYTES) {
    throw new AdminError(
      `${fileName}: has ${size} bytes, but the limit is ${MAX_FILE_BYTES} (10 MB)`,
    );
  }
  const bytes = await readFile(filePath);
  const text = new TextDecoder().decode(bytes).replace(/\r\n?/g, "\n");
  if (isUtf8(bytes) && !bytes.includes(0)) return text;

  const lines = text.split("\n");
  const lineIndex = lines.findIndex((line) => line.includes("\ufffd") || line.includes("\0"));
  const excerpt = JSON.stringify(lines[lineIndex]?.replaceAll("\0", "").slice(0, 80));
  throw new AdminError(
    `${fileName} line ${lineIndex + 1}, text ${excerpt}: is not UTF-8. Save the file with the UTF-8 encoding ("CSV UTF-8" in Excel).`,
  );
}

export function createRejection(problems: string[]): AdminError {
  const count = problems.length === 1 ? "1 problem" : `${problems.length} problems`;
  return new AdminError([...problems, `Found ${count}. Nothing was written.`].join("\n"));
}
