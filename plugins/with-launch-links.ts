import { readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import {
  type ConfigPlugin,
  IOSConfig,
  withDangerousMod,
  withMainActivity,
  withPlugins,
} from "expo/config-plugins";

import { insertCode } from "./insert-code";

const TAG = "launch-links";

const ON_CREATE_CODE = "    intent = convertShortcutToLink(intent)";

const ACTIVITY_METHODS_CODE = `  private fun convertShortcutToLink(source: android.content.Intent): android.content.Intent {
    if (source.action != "expo.modules.quickactions.SHORTCUT") return source
    val shortcut = source.getParcelableExtra<android.os.PersistableBundle>("shortcut_data")
    val url = shortcut?.getString("id") ?: return source
    return android.content.Intent(android.content.Intent.ACTION_VIEW, android.net.Uri.parse(url))
  }

  override fun onNewIntent(intent: android.content.Intent) {
    setIntent(convertShortcutToLink(intent))
    super.onNewIntent(intent)
  }
`;

const SCENE_CODE = `  override func scene(
    _ scene: UIScene,
    willConnectTo session: UISceneSession,
    options connectionOptions: UIScene.ConnectionOptions
  ) {
    if let shortcut = connectionOptions.shortcutItem, let url = URL(string: shortcut.type) {
      _ = UIApplication.shared.delegate?.application?(UIApplication.shared, open: url, options: [:])
    }
    super.scene(scene, willConnectTo: session, options: connectionOptions)
  }`;

/**
 * expo-quick-actions reads the launch shortcut once per process, which a widget may have started.
 * After Android has killed the process, it restores the activity with its old intent and passes the
 * new one to `onNewIntent` before JavaScript listens. `setIntent` makes that one the initial URL.
 */
const withAndroidLaunchLinks: ConfigPlugin = (config) =>
  withMainActivity(config, (modConfig) => {
    const source = insertCode(modConfig.modResults.contents, {
      tag: `${TAG}-methods`,
      anchor: /override fun onCreate\(/,
      code: ACTIVITY_METHODS_CODE,
    });
    modConfig.modResults.contents = insertCode(source, {
      tag: `${TAG}-on-create`,
      anchor: /super\.onCreate\(/,
      code: ON_CREATE_CODE,
    });
    return modConfig;
  });

/** expo-quick-actions reads the launch shortcut from launch options, which scenes do not have. */
const withIosLaunchLinks: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    "ios",
    (modConfig) => {
      const sourceDirectory = IOSConfig.Paths.getSourceRoot(modConfig.modRequest.projectRoot);
      const file = path.join(sourceDirectory, "SceneDelegate.swift");
      const source = insertCode(readFileSync(file, "utf8"), {
        tag: `${TAG}-import`,
        anchor: /import Expo/,
        code: "import UIKit",
      });
      writeFileSync(
        file,
        insertCode(source, { tag: `${TAG}-scene`, anchor: /Extension point/, code: SCENE_CODE }),
      );
      return modConfig;
    },
  ]);

/** Makes the shortcut or link that starts the app its initial URL. A shortcut's id is its URL. */
const withLaunchLinks: ConfigPlugin = (config) =>
  withPlugins(config, [withAndroidLaunchLinks, withIosLaunchLinks]);

export default withLaunchLinks;
