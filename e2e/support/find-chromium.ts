import { existsSync } from "node:fs";
import path from "node:path";

// The headless shell has no browser interface to draw, and so takes much less CPU.
const EXECUTABLE_NAMES = [
  "chromium-headless-shell",
  "chromium",
  "chromium-browser",
  "google-chrome",
];

export function findChromium(): string {
  if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH;
  const directories = (process.env.PATH ?? "").split(path.delimiter);
  const executablePath = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  ).find((candidate) => existsSync(candidate));
  if (executablePath) return executablePath;
  throw new Error("Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.");
}
