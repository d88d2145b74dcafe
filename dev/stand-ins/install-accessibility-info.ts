import { AccessibilityInfo } from "react-native";

/** react-native-web lacks these two. The preview speaks no announcements and moves no reader focus. */
export function installAccessibilityInfo(): void {
  AccessibilityInfo.announceForAccessibilityWithOptions = () => {};
  AccessibilityInfo.sendAccessibilityEvent = () => {};
}
