import { useEffect, useRef } from "react";

import { announceMessage } from "@/utils/announce-message";

/** Speaks `message` on mount and on each change. VoiceOver ignores the alert role. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) announceMessage(message);
  }, [message]);
}

/** Speaks `message` on each change, but not on mount. It replaces `aria-live`, which iOS ignores. */
export function useChangeAnnouncement(message: string | null | undefined): void {
  const previousMessageRef = useRef(message);
  useEffect(() => {
    if (message && message !== previousMessageRef.current) announceMessage(message);
    previousMessageRef.current = message;
  }, [message]);
}
