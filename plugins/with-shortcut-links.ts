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

const TAG = "shortcut-links";

const ACTIVITY_CODE = `    if (intent.action == "expo.modules.quickactions.SHORTCUT") {
      val url = intent.getParcelableExtra<android.os.PersistableBundle>("shortcut_data")?.getString("id")
      if (url != null) {
        intent = android.content.Intent(android.content.Intent.ACTION_VIEW, android.net.Uri.parse(url))
      }
    }`;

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

/** The library reads the launch shortcut once per process, which a widget may have started earlier. */
const withAndroidShortcutLinks: ConfigPlugin = (config) =>
  withMainActivity(config, (modConfig) => {
    modConfig.modResults.contents = insertCode(modConfig.modResults.contents, {
      tag: TAG,
      anchor: /super\.onCreate\(/,
      code: ACTIVITY_CODE,
    });
    return modConfig;
  });

/** The library reads the launch shortcut from launch options, which a scene-based app never gets. */
const withIosShortcutLinks: ConfigPlugin = (config) =>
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

/** Turns a shortcut that starts the app into a deep link. A shortcut's id is its URL. */
const withShortcutLinks: ConfigPlugin = (config) =>
  withPlugins(config, [withAndroidShortcutLinks, withIosShortcutLinks]);

export default withShortcutLinks;
