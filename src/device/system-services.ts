import type { Unsubscribe } from "@/device/core-services";
import type { Shortcut } from "@/domain/shortcuts";
import type { WidgetSnapshot } from "@/widgets/widget-snapshot";

export interface Widgets {
  publish(snapshot: WidgetSnapshot): Promise<void>;
  /** Android asks for a snapshot when a widget is added, resized or due for its periodic update. */
  setSnapshotSource(getSnapshot: () => Promise<WidgetSnapshot>): void;
}

export interface Shortcuts {
  /** On Android this needs a mounted screen. */
  setItems(shortcuts: (Shortcut & { title: string })[]): Promise<void>;
  /** Covers a running app. A shortcut that starts the app arrives as the initial URL. */
  subscribe(listener: (url: string) => void): Unsubscribe;
}

export interface Links {
  getInitialUrl(): Promise<string | null>;
  subscribe(listener: (url: string) => void): Unsubscribe;
}

/** What the app does outside its own screens. */
export interface SystemServices {
  /** Sends `error` to the crash reporter. It must come from `redactError`. */
  recordError(error: Error): void;
  /** Must be called while the entry point loads. `task` resolves with false if it failed. */
  registerBackgroundTask(task: () => Promise<boolean>): Promise<void>;
  widgets: Widgets;
  shortcuts: Shortcuts;
  links: Links;
}
