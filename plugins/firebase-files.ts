import { existsSync } from "node:fs";
import path from "node:path";

export const FIREBASE_FILES = {
  android: "./google-services.json",
  ios: "./GoogleService-Info.plist",
};

/** Throws if only one file exists, so that no platform goes without crash reports unnoticed. */
export function hasFirebaseFiles(projectDirectory: string): boolean {
  const files = Object.values(FIREBASE_FILES);
  const missingFiles = files.filter((file) => !existsSync(path.join(projectDirectory, file)));
  if (missingFiles.length === 1) {
    throw new Error(`Crash reports need both Firebase files, but ${missingFiles[0]} is missing`);
  }
  return missingFiles.length === 0;
}
