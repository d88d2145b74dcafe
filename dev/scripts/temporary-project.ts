/** A copy of the app without dev/, in which `expo prebuild` runs, and readers of its output. */
import { execFileSync } from "node:child_process";
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import plist from "@expo/plist";
import { AndroidConfig, type InfoPlist } from "expo/config-plugins";

import { FIREBASE_FILES } from "../../plugins/firebase-files";
import { ROOT_DIRECTORY } from "../tooling/paths";

export const ANDROID_MAIN = "android/app/src/main";
const PROJECT_PATHS = [
  "app.config.ts",
  "assets",
  "firebase.json",
  "package.json",
  "plugins",
  "react-native.config.js",
  "src",
  "targets",
  "tsconfig.json",
];

type LinkedLibraries = Record<string, { root: string }>;

const { getMainApplicationOrThrow, readAndroidManifestAsync } = AndroidConfig.Manifest;

// Every prebuild uses this directory, so that a later one finds the resized icons in the cache.
export const projectDirectory = mkdtempSync(path.join(tmpdir(), "tidefern-prebuild-"));

function resolvePath(file: string): string {
  return path.join(projectDirectory, file);
}

function runNode(script: string, ...scriptArguments: string[]): string {
  return execFileSync(process.execPath, [require.resolve(script), ...scriptArguments], {
    cwd: projectDirectory,
    encoding: "utf8",
    env: { ...process.env, APP_VARIANT: "", CI: "1", EXPO_OFFLINE: "1" },
    stdio: "pipe",
  });
}

function runAutolinking<Output>(command: string, platform: string): Output {
  return JSON.parse(
    runNode("expo/bin/autolinking", command, "--json", "--platform", platform),
  ) as Output;
}

export function copyProject(): void {
  for (const file of PROJECT_PATHS) {
    cpSync(path.join(ROOT_DIRECTORY, file), resolvePath(file), { recursive: true });
  }
  symlinkSync(path.join(ROOT_DIRECTORY, "node_modules"), resolvePath("node_modules"));
}

export function removeProject(): void {
  rmSync(projectDirectory, { recursive: true, force: true });
}

export function generateNativeProjects(addsFirebaseFiles: boolean): void {
  if (addsFirebaseFiles) {
    writeFileSync(resolvePath(FIREBASE_FILES.android), "{}");
    writeFileSync(resolvePath(FIREBASE_FILES.ios), plist.build({ BUNDLE_ID: "app.tidefern" }));
  }
  runNode("expo/bin/cli", "prebuild", "--clean", "--no-install");
}

export function readText(file: string): string {
  return readFileSync(resolvePath(file), "utf8");
}

export function readPlist(file: string): InfoPlist {
  // The parser's objects have no prototype, so they would never be strictly equal to a literal.
  return { ...plist.parse(readText(file)) };
}

export function readAppManifest(): Promise<AndroidConfig.Manifest.AndroidManifest> {
  return readAndroidManifestAsync(resolvePath(`${ANDROID_MAIN}/AndroidManifest.xml`));
}

export async function readApplication(): Promise<AndroidConfig.Manifest.ManifestApplication> {
  return getMainApplicationOrThrow(await readAppManifest());
}

export function listLinkedLibraries(platform: string): LinkedLibraries {
  return runAutolinking<{ dependencies: LinkedLibraries }>("react-native-config", platform)
    .dependencies;
}

/** The permissions that remain once the packages' manifests are merged into the app's, sorted. */
export async function listAndroidPermissions(): Promise<string[]> {
  const expoModules = runAutolinking<Record<string, { path: string }>>("search", "android");
  const libraryManifestPaths = [
    ...Object.values(expoModules).map((library) => library.path),
    ...Object.values(listLinkedLibraries("android")).map(({ root }) => root),
  ]
    .map((root) => path.join(root, "android/src/main/AndroidManifest.xml"))
    .filter(existsSync);
  const manifests = await Promise.all([
    readAppManifest(),
    ...libraryManifestPaths.map(readAndroidManifestAsync),
  ]);
  const permissions = manifests.flatMap(({ manifest }) => manifest["uses-permission"] ?? []);
  const names = new Set(permissions.map(({ $ }) => $["android:name"]));
  for (const { $ } of permissions) {
    if ($["tools:node"] === "remove") names.delete($["android:name"]);
  }
  return [...names].sort();
}
