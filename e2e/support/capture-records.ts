import { mkdir, readdir, readFile, writeFile } from "node:fs/promises";
import path from "node:path";

import { ROOT_DIRECTORY } from "../../dev/tooling/paths";

export const SCREENSHOT_DIRECTORY = path.join(ROOT_DIRECTORY, "screenshots");
const RECORD_DIRECTORY = path.join(SCREENSHOT_DIRECTORY, ".records");

/** What one screenshot shows, for the coverage check. */
export interface CaptureRecord {
  feature: string;
  sceneName: string;
  variant: string;
  /** The path of the app's URL at the time of the capture. */
  pathname: string;
}

export async function writeCaptureRecord(record: CaptureRecord): Promise<void> {
  const fileName = `${record.feature}-${record.sceneName}-${record.variant}.json`;
  await mkdir(RECORD_DIRECTORY, { recursive: true });
  await writeFile(path.join(RECORD_DIRECTORY, fileName), JSON.stringify(record));
}

export async function readCaptureRecords(): Promise<CaptureRecord[]> {
  const fileNames = await readdir(RECORD_DIRECTORY);
  const texts = await Promise.all(
    fileNames.map((fileName) => readFile(path.join(RECORD_DIRECTORY, fileName), "utf8")),
  );
  return texts.map((text) => JSON.parse(text) as CaptureRecord);
}
