import type { ControlServices } from "@/device/control-services";

interface KeyEvent {
  nativeEvent: { key: string; shiftKey?: boolean };
  preventDefault: () => void;
}

/** A browser tabs in DOM order, which in a list of recycled rows is not the order on screen. */
export const createTabKeyProps: ControlServices["createTabKeyProps"] = (onTab) => {
  function handleKey(event: KeyEvent): void {
    const { key, shiftKey } = event.nativeEvent;
    if (key === "Tab" && onTab(shiftKey ? "backward" : "forward")) event.preventDefault();
  }
  // react-native-web calls `onKeyPress` only on a TextInput, and `onKeyDown` only on other views.
  return { onKeyPress: handleKey, onKeyDown: handleKey };
};
