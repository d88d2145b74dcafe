import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Speaks `message` whenever it changes. VoiceOver ignores live regions and the alert role. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
