import type { ExpoConfig } from "expo/config";

import { version } from "../package.json";

export default {
  name: "Tidefern",
  slug: "tidefern-preview",
  version,
  scheme: "app.tidefern",
  platforms: ["web"],
  userInterfaceStyle: "automatic",
  web: { output: "single" },
  experiments: { reactCompiler: true },
} satisfies ExpoConfig;
