import { AccessibilityInfo } from "react-native";

/** react-native-web lacks the function with options. */
export function installAnnouncements(): void {
  AccessibilityInfo.announceForAccessibilityWithOptions = (message) =>
    AccessibilityInfo.announceForAccessibility(message);
}
