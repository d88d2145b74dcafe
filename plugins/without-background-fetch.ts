import { type ConfigPlugin, withInfoPlist } from "expo/config-plugins";

/** expo-task-manager always adds the `fetch` mode, but background sync uses only `processing`. */
const withoutBackgroundFetch: ConfigPlugin = (config) =>
  withInfoPlist(config, (modConfig) => {
    const { modResults: infoPlist } = modConfig;
    infoPlist.UIBackgroundModes = infoPlist.UIBackgroundModes?.filter((mode) => mode !== "fetch");
    return modConfig;
  });

export default withoutBackgroundFetch;
