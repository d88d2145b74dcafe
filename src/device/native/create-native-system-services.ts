import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import Constants from "expo-constants";
import * as Linking from "expo-linking";
import * as QuickActions from "expo-quick-actions";
import { defineTask } from "expo-task-manager";
import { Platform } from "react-native";

import { createNativeWidgets } from "@/device/native/create-native-widgets";
import { startCrashlytics } from "@/device/native/start-crashlytics";
import type { Links, Shortcuts, SystemServices } from "@/device/system-services";
import type { Shortcut } from "@/domain/shortcuts";

const BACKGROUND_TASK_NAME = "sync";
const BACKGROUND_INTERVAL_MINUTES = 15;

const IOS_SHORTCUT_ICONS: Record<Shortcut["feature"], string> = {
  water: "symbol:drop",
  checklist: "symbol:checklist",
  welfare: "symbol:heart",
};

const shortcuts: Shortcuts = {
  setItems: (items) =>
    QuickActions.setItems(
      items.map(({ feature, title, url }) => ({
        // plugins/with-launch-links.ts opens the id as a link when a shortcut starts the app.
        id: url,
        title,
        icon: Platform.OS === "ios" ? IOS_SHORTCUT_ICONS[feature] : `shortcut_${feature}`,
      })),
    ),
  subscribe(listener) {
    const subscription = QuickActions.addListener(({ id }) => listener(id));
    return () => subscription.remove();
  },
};

const links: Links = {
  // The same sources as the router's. On Android the process can outlive the activity and its URL.
  getInitialUrl: async () =>
    Platform.OS === "ios" ? Linking.getLinkingURL() : Linking.getInitialURL(),
  subscribe(listener) {
    const subscription = Linking.addEventListener("url", ({ url }) => listener(url));
    return () => subscription.remove();
  },
};

function registerBackgroundTask(task: () => Promise<boolean>): Promise<void> {
  defineTask(BACKGROUND_TASK_NAME, async () =>
    (await task()) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed,
  );
  return registerTaskAsync(BACKGROUND_TASK_NAME, { minimumInterval: BACKGROUND_INTERVAL_MINUTES });
}

export function createNativeSystemServices(): SystemServices {
  const sendsCrashReports = !__DEV__ && Constants.expoConfig?.extra?.hasFirebase === true;
  return {
    recordError: sendsCrashReports ? startCrashlytics() : console.error,
    registerBackgroundTask,
    widgets: createNativeWidgets(),
    shortcuts,
    links,
  };
}
