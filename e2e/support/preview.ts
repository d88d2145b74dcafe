import { execFile } from "node:child_process";
import { createHash } from "node:crypto";
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from "node:fs";
import path from "node:path";
import { promisify } from "node:util";

import { getRequestListener } from "@hono/node-server";
import { serveStatic } from "@hono/node-server/serve-static";
import { Hono } from "hono";

import { DATA_DIRECTORY, PREVIEW_DIRECTORY, ROOT_DIRECTORY } from "../../dev/tooling/paths";
import { API_URL } from "./addresses";
import { listenOnFreePort, type RunningServer } from "./listen";

const OUTPUT_DIRECTORY = path.join(DATA_DIRECTORY, "preview");
const FINGERPRINT_FILE = path.join(OUTPUT_DIRECTORY, "fingerprint.txt");

const SOURCE_PATHS = ["src", "assets", "dev", "package-lock.json", "tsconfig.json"];
const UNBUNDLED_PATH =
  /(^|\/)(__tests__|node_modules|\.expo)$|^dev\/(\.data|demo|fake-server|scripts|tooling)$/;

function listSourceFiles(relativePath: string): string[] {
  const absolutePath = path.join(ROOT_DIRECTORY, relativePath);
  const status = statSync(absolutePath, { throwIfNoEntry: false });
  if (!status || UNBUNDLED_PATH.test(relativePath)) return [];
  if (status.isFile()) return [relativePath];
  return readdirSync(absolutePath).flatMap((name) => listSourceFiles(`${relativePath}/${name}`));
}

function computeSourceFingerprint(): string {
  const hash = createHash("sha1").update(API_URL);
  for (const file of SOURCE_PATHS.flatMap(listSourceFiles)) {
    hash.update(file).update(readFileSync(path.join(ROOT_DIRECTORY, file)));
  }
  return hash.digest("hex");
}

/** Exports the browser preview, unless the last export was made from the same sources. */
export async function exportPreview(): Promise<void> {
  const fingerprint = computeSourceFingerprint();
  if (existsSync(FINGERPRINT_FILE) && readFileSync(FINGERPRINT_FILE, "utf8") === fingerprint)
    return;

  const exportArguments = ["--platform", "web", "--no-minify", "--output-dir", OUTPUT_DIRECTORY];
  await promisify(execFile)(
    process.execPath,
    [require.resolve("expo/bin/cli"), "export", ...exportArguments],
    {
      cwd: PREVIEW_DIRECTORY,
      // Metro's cache key includes each EXPO_PUBLIC_ value that a module embeds.
      env: { ...process.env, EXPO_PUBLIC_API_URL: API_URL, EXPO_OFFLINE: "1", FORCE_COLOR: "0" },
    },
  );
  writeFileSync(FINGERPRINT_FILE, fingerprint);
}

export function startPreviewServer(): Promise<RunningServer> {
  const app = new Hono()
    .use(serveStatic({ root: OUTPUT_DIRECTORY }))
    .use(serveStatic({ path: path.join(OUTPUT_DIRECTORY, "index.html") }));
  return listenOnFreePort(getRequestListener(app.fetch, { overrideGlobalObjects: false }));
}
