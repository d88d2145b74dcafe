/** Checks the text of the generated native projects. It needs no SDK. */
import assert from "node:assert/strict";
import { after, before, describe, test } from "node:test";

import { AndroidConfig, IOSConfig } from "expo/config-plugins";

import { URL_SCHEME } from "@/constants/links";
import { fontFamilies } from "@/constants/text-variants";
import { APP_GROUP, SNAPSHOT_KEY, WIDGET_FONTS } from "@/widgets/widget-settings";

import permissionTexts from "../../assets/permission-texts.json";
import { version } from "../../package.json";
import {
  ANDROID_MAIN,
  copyProject,
  generateNativeProjects,
  listAndroidPermissions,
  listLinkedLibraries,
  projectDirectory,
  readApplication,
  readAppManifest,
  readPlist,
  readText,
  removeProject,
} from "./temporary-project";

const ANDROID_PERMISSIONS = [
  "ACCESS_NETWORK_STATE",
  "CAMERA",
  "INTERNET",
  "MODIFY_AUDIO_SETTINGS",
  "RECEIVE_BOOT_COMPLETED",
  "RECORD_AUDIO",
  "VIBRATE",
];

const readMainActivity = () => readText(`${ANDROID_MAIN}/java/app/tidefern/MainActivity.kt`);

function defineChecks(hasFirebase: boolean): void {
  before(() => generateNativeProjects(hasFirebase));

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
    const targets = IOSConfig.Target.getNativeTargets(
      IOSConfig.XcodeUtils.getPbxproj(projectDirectory),
    );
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
    assert.deepEqual(
      await listAndroidPermissions(),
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
      { ...(NSAppTransportSecurity as object) },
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
    const iosFonts = readPlist("ios/Tidefern/Info.plist").UIAppFonts as string[];
    assert.equal(iosFonts.length, families.length);
  });

  void test("a shortcut becomes a link before React Native starts", () => {
    assert.match(readMainActivity(), /intent = convertShortcutToLink\(intent\)[^]*super\.onCreate/);
    assert.match(readText("ios/Tidefern/SceneDelegate.swift"), /shortcutItem[^]*super\.scene/);
  });

  void test("a restored Android activity takes the new intent as its initial URL", () => {
    assert.match(
      readMainActivity(),
      /onNewIntent.*\s+setIntent\(convertShortcutToLink\(intent\)\)/,
    );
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
  after(removeProject);
  void describe("without Firebase files", () => defineChecks(false));
  void describe("with Firebase files", () => defineChecks(true));
});
