import { copyFileSync } from "node:fs";
import path from "node:path";

import { type ConfigPlugin, withDangerousMod, withPlugins } from "expo/config-plugins";
import type { WithAndroidWidgetsParams } from "react-native-android-widget";

import { ANDROID_WIDGET_NAME, APP_GROUP } from "../src/widgets/widget-settings";
import { FONTS } from "./with-fonts";

const FONT_PATHS = [FONTS.title.path, FONTS.value.path];
const MIN_UPDATE_PERIOD_MS = 30 * 60_000;

const ANDROID_OPTIONS: WithAndroidWidgetsParams = {
  fonts: FONT_PATHS,
  widgets: [
    {
      name: ANDROID_WIDGET_NAME,
      label: "Tidefern",
      previewImage: "./assets/widget-preview.png",
      minWidth: "140dp",
      minHeight: "140dp",
      targetCellWidth: 2,
      targetCellHeight: 2,
      resizeMode: "horizontal|vertical",
      updatePeriodMillis: MIN_UPDATE_PERIOD_MS,
    },
  ],
};

/** An iOS extension is a bundle of its own, built from the files in its directory. */
const withExtensionFonts: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    "ios",
    (modConfig) => {
      const { projectRoot } = modConfig.modRequest;
      for (const fontPath of FONT_PATHS) {
        const destination = path.join(projectRoot, "targets/widget", path.basename(fontPath));
        copyFileSync(path.join(projectRoot, fontPath), destination);
      }
      return modConfig;
    },
  ]);

const withWidgets: ConfigPlugin = (config) => {
  // Only an entitlement: with `AppGroupIdentifier` in Info.plist, MMKV would move its files there.
  const entitlements = { "com.apple.security.application-groups": [APP_GROUP] };
  return withPlugins({ ...config, ios: { ...config.ios, entitlements } }, [
    ["react-native-android-widget", ANDROID_OPTIONS],
    withExtensionFonts,
    "@bacons/apple-targets",
  ]);
};

export default withWidgets;
