import { BackHandler } from "react-native";

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

/** The Escape key stands in for Android's Back, whose latest listener runs first. */
export function installBackHandler(): void {
  let listeners: BackListener[] = [];

  BackHandler.addEventListener = (_eventName, listener) => {
    listeners = [listener, ...listeners];
    return {
      remove() {
        listeners = listeners.filter((other) => other !== listener);
      },
    };
  };

  function handleKeyDown({ key, timeStamp }: KeyboardEvent): void {
    if (key !== "Escape") return;
    for (const listener of listeners) {
      if (listener({ type: "hardwareBackPress", timeStamp })) return;
    }
  }
  // A text input stops the propagation of its key events.
  addEventListener("keydown", handleKeyDown, { capture: true });
}
