import type { ServerContact } from "@/api/api-client";
import type { Clock, CoreServices, Unsubscribe } from "@/device/core-services";

/** The device's clock, corrected by the offset measured at the last server contact. */
export interface ServerClock extends Clock {
  /** Server time minus device time. It is 0 until a contact shows otherwise. */
  getOffsetMs(): number;
  recordContact(contact: ServerContact): void;
  /** Calls `listener` when a contact has changed the offset. */
  subscribe(listener: () => void): Unsubscribe;
}

export function createServerClock(device: Pick<CoreServices, "clock" | "lifecycle">): ServerClock {
  const listeners = new Set<() => void>();
  let offsetMs = 0;

  // The user may have set the device's clock while the app was in the background.
  device.lifecycle.subscribe((isInForeground) => {
    if (isInForeground) offsetMs = 0;
  });

  return {
    now: () => device.clock.now() + offsetMs,
    getOffsetMs: () => offsetMs,

    // The server read its clock at some instant during the request, which bounds the offset. Moving
    // only as far as those bounds require keeps latency from making `now()` jitter.
    recordContact({ sentAt, receivedAt, serverTime }) {
      const minOffsetMs = serverTime - receivedAt;
      const maxOffsetMs = serverTime - sentAt;
      const previousOffsetMs = offsetMs;
      offsetMs = Math.min(Math.max(offsetMs, minOffsetMs), maxOffsetMs);
      if (offsetMs !== previousOffsetMs) listeners.forEach((listener) => listener());
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
