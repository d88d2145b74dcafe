import type { Language } from "@/i18n/create-i18n";
import type { AppServices } from "@/services/app-services";
import { startWidgetUpdater } from "@/widgets/widget-updater";

/**
 * Starts sync and the widgets, which also run when no screen is mounted. The system's background
 * task and widget requests use these same services, so a process has one sync engine.
 */
export function startBackgroundWork(services: AppServices, getLanguage: () => Language): void {
  const { auth, device, reportError } = services;
  const widgetUpdater = startWidgetUpdater(services, getLanguage);

  async function syncActiveUser(): Promise<boolean> {
    await auth.start();
    const state = auth.state$.peek();
    if (state.status !== "signedIn") return true;

    const isComplete = await state.session.syncNow();
    await widgetUpdater.updateNow();
    // The system suspends the process once the task resolves.
    await state.session.media.waitUntilIdle();
    return isComplete;
  }

  device.system.registerBackgroundTask(syncActiveUser).catch(reportError);
  void auth.start();
}
