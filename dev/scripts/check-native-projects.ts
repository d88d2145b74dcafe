/** Generates the native projects in a temporary directory, and checks their text. It needs no SDK. */
import assert from "node:assert/strict";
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
import { after, before, describe, test } from "node:test";

import plist from "@expo/plist";
import { AndroidConfig, IOSConfig } from "expo/config-plugins";

import { URL_SCHEME } from "@/constants/links";
import { fontFamilies } from "@/constants/text-variants";
import { APP_GROUP, SNAPSHOT_KEY, WIDGET_FONTS } from "@/widgets/widget-settings";

import permissionTexts from "../../assets/permission-texts.json";
import { version } from "../../package.json";
import { FIREBASE_FILES } from "../../plugins/firebase-files";
import { ROOT_DIRECTORY } from "../tooling/paths";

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
const ANDROID_MAIN = "android/app/src/main";
const ANDROID_PERMISSIONS = [
  "ACCESS_NETWORK_STATE",
  "CAMERA",
  "INTERNET",
  "MODIFY_AUDIO_SETTINGS",
  "RECEIVE_BOOT_COMPLETED",
  "RECORD_AUDIO",
  "VIBRATE",
];

interface LinkedLibraries {
  dependencies: Record<string, { root: string; platforms: Record<string, unknown> }>;
}

// Both configurations use one directory, so that the second finds the resized icons in the cache.
const directory = mkdtempSync(path.join(tmpdir(), "tidefern-prebuild-"));
const resolvePath = (file: string) => path.join(directory, file);
const readText = (file: string) => readFileSync(resolvePath(file), "utf8");
const readPlist = (file: string) => ({ ...plist.parse(readText(file)) });
const readManifest = (file: string) => AndroidConfig.Manifest.readAndroidManifestAsync(file);
const readAppManifest = () => readManifest(resolvePath(`${ANDROID_MAIN}/AndroidManifest.xml`));
const readApplication = async () =>
  AndroidConfig.Manifest.getMainApplicationOrThrow(await readAppManifest());

function runNode(script: string, ...scriptArguments: string[]): string {
  return execFileSync(process.execPath, [require.resolve(script), ...scriptArguments], {
    cwd: directory,
    encoding: "utf8",
    env: { ...process.env, APP_VARIANT: "", CI: "1", EXPO_OFFLINE: "1" },
    stdio: "pipe",
  });
}

function listLinkedLibraries(platform: string): LinkedLibraries["dependencies"] {
  const output = runNode(
    "expo/bin/autolinking",
    "react-native-config",
    "--json",
    "--platform",
    platform,
  );
  return (JSON.parse(output) as LinkedLibraries).dependencies;
}

function copyProject(): void {
  for (const file of PROJECT_PATHS) {
    cpSync(path.join(ROOT_DIRECTORY, file), resolvePath(file), { recursive: true });
  }
  symlinkSync(path.join(ROOT_DIRECTORY, "node_modules"), resolvePath("node_modules"));
}

function defineChecks(hasFirebase: boolean): void {
  before(() => {
    if (hasFirebase) {
      writeFileSync(resolvePath(FIREBASE_FILES.android), "{}");
      writeFileSync(resolvePath(FIREBASE_FILES.ios), plist.build({ BUNDLE_ID: "app.tidefern" }));
    }
    runNode("expo/bin/cli", "prebuild", "--clean", "--no-install");
  });

  void test("Android declares the widget's receiver, with its fonts", async () => {
    const { receiver = [] } = await readApplication();
    assert.deepEqual(
      receiver.map(({ $ }) => $["android:name"]),
      [".widget.Counts"],
    );
    for (const name of Object.values(WIDGET_FONTS)) {
      assert.ok(readText(`${ANDROID_MAIN}/assets/fonts/${name}.ttf`));
    }
  });

  void test("iOS has the widget's target", () => {
    const targets = IOSConfig.Target.getNativeTargets(IOSConfig.XcodeUtils.getPbxproj(directory));
    assert.deepEqual(targets.map(([, { name }]) => name).sort(), ["Tidefern", "TidefernWidget"]);
  });

  void test("the app group is the only entitlement of the app and of the widget", () => {
    const expected = { "com.apple.security.application-groups": [APP_GROUP] };
    assert.deepEqual(readPlist("ios/Tidefern/Tidefern.entitlements"), expected);
    assert.deepEqual(readPlist("ios/.targets/TidefernWidget/generated.entitlements"), expected);
  });

  void test("the iOS widget reads where the app writes", () => {
    const expected = `UserDefaults(suiteName: "${APP_GROUP}")?.string(forKey: "${SNAPSHOT_KEY}")`;
    assert.ok(readText("targets/widget/Snapshot.swift").includes(expected));
  });

  void test("Info.plist does not move MMKV's files into the app group", () => {
    assert.equal(readPlist("ios/Tidefern/Info.plist").AppGroupIdentifier, undefined);
  });

  void test("both platforms register only the app's URL scheme", async () => {
    const iosSchemes = IOSConfig.Scheme.getSchemesFromPlist(readPlist("ios/Tidefern/Info.plist"));
    assert.deepEqual([...new Set(iosSchemes)], [URL_SCHEME]);
    assert.deepEqual(AndroidConfig.Scheme.getSchemesFromManifest(await readAppManifest()), [
      URL_SCHEME,
    ]);
  });

  void test("Android has only the permissions in use, including those that packages declare", async () => {
    const output = runNode("expo/bin/autolinking", "search", "--json", "--platform", "android");
    const libraryManifests = [
      ...Object.values(JSON.parse(output) as Record<string, { path: string }>).map(
        (library) => library.path,
      ),
      ...Object.values(listLinkedLibraries("android")).map(({ root }) => root),
    ]
      .map((root) => path.join(root, "android/src/main/AndroidManifest.xml"))
      .filter(existsSync);
    const manifests = [
      await readAppManifest(),
      ...(await Promise.all(libraryManifests.map(readManifest))),
    ];
    const permissions = manifests
      .flatMap(({ manifest }) => manifest["uses-permission"] ?? [])
      .map(({ $ }) => $);
    const removedNames = permissions
      .filter((permission) => permission["tools:node"] === "remove")
      .map((permission) => permission["android:name"]);
    const names = permissions
      .map((permission) => permission["android:name"])
      .filter((name) => !removedNames.includes(name));
    assert.deepEqual(
      [...new Set(names)].sort(),
      ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`),
    );
  });

  void test("iOS has only the permissions in use, each in both languages", () => {
    const infoPlist = readPlist("ios/Tidefern/Info.plist");
    const usageTexts = Object.entries(infoPlist).filter(([key]) =>
      key.endsWith("UsageDescription"),
    );
    assert.deepEqual(Object.fromEntries(usageTexts), permissionTexts.en);
    const spanishTexts = readText("ios/Tidefern/Supporting/es.lproj/InfoPlist.strings");
    for (const [key] of usageTexts) assert.ok(spanishTexts.includes(key), key);
  });

  void test("the only iOS background mode is that of background sync", () => {
    assert.deepEqual(readPlist("ios/Tidefern/Info.plist").UIBackgroundModes, ["processing"]);
  });

  void test("a release build allows no cleartext traffic", async () => {
    const { NSAppTransportSecurity } = readPlist("ios/Tidefern/Info.plist");
    assert.deepEqual(
      { ...NSAppTransportSecurity },
      { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: false },
    );
    assert.equal((await readApplication()).$["android:usesCleartextTraffic"], undefined);
  });

  void test("Android backs nothing up", async () => {
    assert.equal((await readApplication()).$["android:allowBackup"], "false");
  });

  void test("both platforms have the version of package.json", () => {
    assert.equal(readPlist("ios/Tidefern/Info.plist").CFBundleShortVersionString, version);
    assert.ok(readText("android/app/build.gradle").includes(`versionName "${version}"`));
  });

  void test("both platforms embed the fonts", () => {
    const families = Object.values(fontFamilies);
    const mainApplication = readText(`${ANDROID_MAIN}/java/app/tidefern/MainApplication.kt`);
    for (const family of families) assert.ok(mainApplication.includes(`"${family}"`), family);
    assert.equal(readPlist("ios/Tidefern/Info.plist").UIAppFonts.length, families.length);
  });

  void test("a shortcut becomes a link before React Native starts", () => {
    assert.match(
      readText(`${ANDROID_MAIN}/java/app/tidefern/MainActivity.kt`),
      /quickactions\.SHORTCUT[^]*super\.onCreate/,
    );
    assert.match(readText("ios/Tidefern/SceneDelegate.swift"), /shortcutItem[^]*super\.scene/);
  });

  void test(`Firebase ${hasFirebase ? "starts once" : "does not start"}`, () => {
    const appDelegate = readText("ios/Tidefern/AppDelegate.swift");
    assert.deepEqual(
      appDelegate.match(/import FirebaseCore|FirebaseApp\.configure\(\)/g),
      hasFirebase ? ["import FirebaseCore", "FirebaseApp.configure()"] : null,
    );
    const buildScript = readText("android/app/build.gradle");
    assert.equal(buildScript.includes("com.google.gms.google-services"), hasFirebase);
    assert.equal(buildScript.includes("com.google.firebase.crashlytics"), hasFirebase);
  });

  void test(`Firebase ${hasFirebase ? "is" : "is not"} linked`, () => {
    for (const platform of ["android", "ios"]) {
      assert.deepEqual(
        Object.keys(listLinkedLibraries(platform))
          .filter((name) => name.includes("firebase"))
          .sort(),
        hasFirebase ? ["@react-native-firebase/app", "@react-native-firebase/crashlytics"] : [],
      );
    }
  });
}

void describe("expo prebuild", () => {
  before(copyProject);
  after(() => rmSync(directory, { recursive: true, force: true }));
  void describe("without Firebase files", () => defineChecks(false));
  void describe("with Firebase files", () => defineChecks(true));
});
