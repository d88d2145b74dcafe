import { when } from "@legendapp/state";
import { Mutex } from "async-mutex";

import type { AuthState } from "@/auth/auth-state";
import type { Unsubscribe } from "@/device/core-services";
import { createI18n, type Language } from "@/i18n/create-i18n";
import type { AppServices } from "@/services/app-services";
import type { Session } from "@/sync/open-session";
import { buildMessageSnapshot, buildWidgetSnapshot } from "@/widgets/build-widget-snapshot";
import type { WidgetSnapshot } from "@/widgets/widget-snapshot";

/** Merges the commits of a pull, and lets the screen's own queries run first after a save. */
const UPDATE_DELAY_MS = 500;

export interface WidgetUpdater {
  /** Resolves once the current counts are published, and never rejects. */
  updateNow(): Promise<void>;
}

function subscribeToCounts({ database, reference$ }: Session, listener: () => void): Unsubscribe {
  const subscriptions = [
    reference$.onChange(listener),
    database.subscribe((topics) => {
      if (topics.has("checklist") || topics.has("reading")) listener();
    }),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

/** Keeps the widgets current for the life of the process. */
export function startWidgetUpdater(
  { device, auth, clock, reportError }: AppServices,
  getLanguage: () => Language,
): WidgetUpdater {
  // Updates run in order, so that a slow query cannot publish the previous user's counts last.
  const mutex = new Mutex();
  let publishedJson = "";
  let timer: ReturnType<typeof setTimeout> | undefined;
  let unsubscribeFromSession: Unsubscribe | undefined;

  async function getSnapshot(): Promise<WidgetSnapshot> {
    await when(() => auth.state$.get().status !== "starting");
    const authState = auth.state$.peek() as AuthState;
    const i18n = createI18n(getLanguage());
    return buildWidgetSnapshot(authState, clock, i18n).catch((error: unknown) => {
      reportError(error);
      // Without a new snapshot, the widget would keep showing counts that may no longer be true.
      return buildMessageSnapshot("outdated", i18n);
    });
  }

  async function publishIfChanged(): Promise<void> {
    const snapshot = await getSnapshot();
    const json = JSON.stringify(snapshot);
    // iOS limits how often a widget can be reloaded from the background.
    if (json === publishedJson) return;
    await device.system.widgets.publish(snapshot);
    publishedJson = json;
  }

  function updateNow(): Promise<void> {
    clearTimeout(timer);
    timer = undefined;
    return mutex.runExclusive(publishIfChanged).catch(reportError);
  }

  function scheduleUpdate(): void {
    timer ??= setTimeout(() => void updateNow(), UPDATE_DELAY_MS);
  }

  auth.state$.onChange(({ value: state }) => {
    unsubscribeFromSession?.();
    unsubscribeFromSession =
      state.status === "signedIn" ? subscribeToCounts(state.session, scheduleUpdate) : undefined;
    if (state.status === "signedIn") scheduleUpdate();
    else void updateNow();
  });
  // Timers stop in the background. This also picks up a new date or language as the app is left.
  device.lifecycle.subscribe((isInForeground) => {
    if (!isInForeground) void updateNow();
  });
  device.system.widgets.setSnapshotSource(getSnapshot);

  return { updateNow };
}
