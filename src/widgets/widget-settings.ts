export const ANDROID_WIDGET_NAME = "Counts";

/** The iOS app group and its key, which targets/widget/Snapshot.swift reads. */
export const APP_GROUP = "group.app.tidefern";
export const SNAPSHOT_KEY = "snapshot";

/** Font file names without the extension, by which the Android widget finds a font. */
export const WIDGET_FONTS = { title: "Solway_700Bold", value: "SpaceMono_700Bold" };
