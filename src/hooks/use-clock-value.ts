import { useCallback, useSyncExternalStore } from "react";

import { useAppServices } from "@/hooks/use-app-services";

const MINUTE_MS = 60_000;

/**
 * Derives a value from the corrected time, and re-renders only when that value changes. It is
 * checked on each minute, when the server corrects the clock, and on return to the foreground,
 * because timers pause in the background.
 */
export function useClockValue<Value extends string | number>(
  select: (nowMs: number) => Value,
): Value {
  const { clock, device } = useAppServices();

  const subscribe = useCallback(
    (notify: () => void) => {
      let timer: ReturnType<typeof setTimeout>;
      const scheduleTick = () => {
        timer = setTimeout(handleTick, MINUTE_MS - (clock.now() % MINUTE_MS));
      };
      const handleTick = () => {
        clearTimeout(timer);
        scheduleTick();
        notify();
      };
      scheduleTick();
      const subscriptions = [device.lifecycle.subscribe(handleTick), clock.subscribe(handleTick)];
      return () => {
        clearTimeout(timer);
        subscriptions.forEach((unsubscribe) => unsubscribe());
      };
    },
    [clock, device],
  );

  return useSyncExternalStore(subscribe, () => select(clock.now()));
}

/** The start of the current minute, in milliseconds since the Unix epoch. */
export function useCurrentMinute(): number {
  return useClockValue((nowMs) => nowMs - (nowMs % MINUTE_MS));
}
