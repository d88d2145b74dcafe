// Lets this file and the config plugins import TypeScript.
import "tsx/cjs";

import type { ExpoConfig } from "expo/config";

import permissionTexts from "./assets/permission-texts.json";
import { version } from "./package.json";
import { hasFirebaseFiles } from "./plugins/firebase-files";
import { colorTokens, featureColors } from "./src/constants/color-tokens";
import { URL_SCHEME } from "./src/constants/links";
import { SHORTCUTS } from "./src/domain/shortcuts";

const APP_ID = "app.tidefern";

const buildNumber = process.env.BUILD_NUMBER ?? "1";
const isDevelopmentBuild = process.env.APP_VARIANT === "development";

const shortcutIcons = Object.fromEntries(
  SHORTCUTS.map(({ feature }) => [
    `shortcut_${feature}`,
    {
      foregroundImage: `./assets/shortcut-${feature}.png`,
      backgroundColor: featureColors[feature],
    },
  ]),
);

export default {
  name: "Tidefern",
  slug: "tidefern",
  version,
  scheme: URL_SCHEME,
  platforms: ["ios", "android"],
  orientation: "default",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  primaryColor: colorTokens.light.accent,
  locales: { en: { ios: permissionTexts.en }, es: { ios: permissionTexts.es } },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber,
    appleTeamId: process.env.APPLE_TEAM_ID,
    supportsTablet: true,
    icon: {
      light: "./assets/icon.png",
      dark: "./assets/icon-dark.png",
      tinted: "./assets/icon-tinted.png",
    },
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      ...permissionTexts.en,
      // Metro and the development server use plain HTTP on the local network.
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: isDevelopmentBuild,
      },
    },
  },
  android: {
    package: APP_ID,
    versionCode: Number(buildNumber),
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-foreground.png",
      backgroundImage: "./assets/adaptive-background.png",
      monochromeImage: "./assets/adaptive-monochrome.png",
    },
    // The template and libraries declare these. The system's photo picker needs no permission.
    blockedPermissions: [
      "android.permission.ACCESS_WIFI_STATE",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.WRITE_EXTERNAL_STORAGE",
    ],
  },
  plugins: [
    ["expo-router", { sitemap: false }],
    ["expo-dev-client", { addGeneratedScheme: false }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash.png",
        imageWidth: 160,
        backgroundColor: colorTokens.light.page,
        dark: { image: "./assets/splash.png", backgroundColor: colorTokens.dark.page },
      },
    ],
    ["expo-localization", { supportedLocales: Object.keys(permissionTexts) }],
    ["expo-secure-store", { faceIDPermission: false }],
    "expo-sqlite",
    "expo-camera",
    ["expo-audio", { enableBackgroundPlayback: false, enableBackgroundRecording: false }],
    "expo-image-picker",
    ["expo-video", { supportsBackgroundPlayback: false, supportsPictureInPicture: false }],
    "expo-background-task",
    "./plugins/without-background-fetch.ts",
    ["expo-quick-actions", { androidIcons: shortcutIcons }],
    "./plugins/with-launch-links.ts",
    "./plugins/with-fonts.ts",
    "./plugins/with-widgets.ts",
    ...(hasFirebaseFiles(__dirname) ? ["./plugins/with-crashlytics.ts"] : []),
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
} satisfies ExpoConfig;
