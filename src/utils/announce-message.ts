import { AccessibilityInfo } from "react-native";

/** Without `queue`, VoiceOver's own speech after a tap or a screen change cuts the message off. */
export function announceMessage(message: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
}
