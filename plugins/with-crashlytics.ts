import { type ConfigPlugin, withAppDelegate, withPlugins } from "expo/config-plugins";

import { FIREBASE_FILES } from "./firebase-files";
import { insertCode } from "./insert-code";

/** Firebase's plugin adds the import, but finds no anchor for this call in a scene-based app. */
const withFirebaseStartUp: ConfigPlugin = (config) =>
  withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = insertCode(modConfig.modResults.contents, {
      tag: "firebase-start-up",
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      code: "    FirebaseApp.configure()",
    });
    return modConfig;
  });

const withCrashlytics: ConfigPlugin = (config) =>
  withPlugins(
    {
      ...config,
      android: { ...config.android, googleServicesFile: FIREBASE_FILES.android },
      ios: { ...config.ios, googleServicesFile: FIREBASE_FILES.ios },
      extra: { ...config.extra, hasFirebase: true },
    },
    [
      // Firebase's pods must be frameworks, and its Swift packages cannot be linked statically.
      ["@react-native-firebase/app", { ios: { disableSPM: true } }],
      [
        "expo-build-properties",
        { ios: { useFrameworks: "static", forceStaticLinking: ["RNFBApp", "RNFBCrashlytics"] } },
      ],
      "@react-native-firebase/crashlytics",
      withFirebaseStartUp,
    ],
  );

export default withCrashlytics;
