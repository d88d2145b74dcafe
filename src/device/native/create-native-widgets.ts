import { ExtensionStorage } from "@bacons/apple-targets";
import { Platform } from "react-native";
import { registerWidgetTaskHandler, requestWidgetUpdate } from "react-native-android-widget";

import type { Widgets } from "@/device/system-services";
import { renderAndroidWidget } from "@/widgets/android-widget";
import { ANDROID_WIDGET_NAME, APP_GROUP, SNAPSHOT_KEY } from "@/widgets/widget-settings";

const androidWidgets: Widgets = {
  publish: (snapshot) =>
    requestWidgetUpdate({
      widgetName: ANDROID_WIDGET_NAME,
      renderWidget: ({ width }) => renderAndroidWidget(snapshot, width, Date.now()),
    }),
  setSnapshotSource(getSnapshot) {
    registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) => {
      renderWidget(renderAndroidWidget(await getSnapshot(), widgetInfo.width, Date.now()));
    });
  },
};

const iosWidgets: Widgets = {
  async publish(snapshot) {
    new ExtensionStorage(APP_GROUP).set(SNAPSHOT_KEY, JSON.stringify(snapshot));
    ExtensionStorage.reloadWidget();
  },
  // The extension runs no JavaScript. It reads the last published snapshot.
  setSnapshotSource() {},
};

export function createNativeWidgets(): Widgets {
  return Platform.OS === "android" ? androidWidgets : iosWidgets;
}
