import { ApiError } from "@/api/api-error";
import { getQueueSummary } from "@/db/repositories/queue";
import type { AppLifecycle } from "@/device/core-services";
import { type PassContext, type PassOptions, runMaintenance, runSyncPass } from "@/sync/sync-pass";

const POLL_INTERVAL_MS = 60_000;
const PROBE_INTERVAL_MS = 30_000;
const MAX_CLOCK_SKEW_MS = 300_000;

export interface EngineContext extends PassContext {
  lifecycle: AppLifecycle;
  reportError(error: unknown): void;
}

export interface SyncEngine {
  /** Starts a pass soon, unless the server has asked for a pause. */
  requestPass(options?: Partial<PassOptions>): void;
  /** Resolves when a pass that starts after this call has ended: true if that pass completed. */
  syncNow(): Promise<boolean>;
  /** Resolves when no pass, history download or pruning is running. */
  waitUntilIdle(): Promise<void>;
  stop(): Promise<void>;
}

interface PassRequest extends PassOptions {
  listeners: ((isComplete: boolean) => void)[];
}

/** Decides when passes run, one at a time. Requests that arrive during a pass merge into the next. */
export function startSyncEngine(context: EngineContext): SyncEngine {
  const { database, clock, userId, network, lifecycle, status } = context;
  let nextRequest: PassRequest | null = null;
  let runningLoop: Promise<void> | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  /** The `Retry-After` in force, or 0. The timer ends it. */
  let pauseMs = 0;
  let isStopped = false;

  function handleFailure(error: unknown): false {
    if (error instanceof ApiError) {
      status.update({ isOnline: false });
      pauseMs = error.retryAfterMs;
    }
    // Failures of the network are routine. The rest, such as a full disk, are not.
    if (!isStopped && !(error instanceof ApiError && !error.isRejection)) {
      context.reportError(error);
    }
    return false;
  }

  async function runPass(request: PassRequest): Promise<boolean> {
    const isComplete = await runSyncPass(context, request).catch(handleFailure);
    const queueSummary = await database
      .read((connection) => getQueueSummary(connection, userId))
      .catch(handleFailure);
    const skewMs = -clock.getOffsetMs();
    status.update({
      ...queueSummary,
      isSyncing: false,
      clockSkewMs: Math.abs(skewMs) > MAX_CLOCK_SKEW_MS ? skewMs : null,
    });
    request.listeners.forEach((listener) => listener(isComplete));
    return isComplete;
  }

  function getTimerDelayMs(passStartedAt: number): number {
    if (pauseMs > 0) return pauseMs;
    const { isOnline, pendingCount, rejectedCount, pendingMediaCount, nextAttemptAt } =
      status.syncStatus$.peek();
    const isWaiting = pendingCount > rejectedCount || pendingMediaCount > 0;
    const intervalMs = isWaiting && !isOnline ? PROBE_INTERVAL_MS : POLL_INTERVAL_MS;
    // A retry that was already due could not be sent in the last pass, and waits for the interval.
    if (nextAttemptAt === null || nextAttemptAt <= passStartedAt) return intervalMs;
    return Math.min(intervalMs, Math.max(0, nextAttemptAt - clock.now()));
  }

  function handleTimer(): void {
    pauseMs = 0;
    // Returning to the foreground starts a pass, and with it the timer.
    if (lifecycle.isInForeground()) enqueuePass({ probesServer: true });
  }

  async function runLoop(): Promise<void> {
    let passStartedAt = 0;
    while (nextRequest && !isStopped && (pauseMs === 0 || nextRequest.listeners.length > 0)) {
      const request = nextRequest;
      nextRequest = null;
      pauseMs = 0;
      passStartedAt = clock.now();
      if (await runPass(request)) {
        await runMaintenance(context, () => nextRequest !== null).catch(handleFailure);
      }
    }
    runningLoop = null;
    if (!isStopped) timer = setTimeout(handleTimer, getTimerDelayMs(passStartedAt));
  }

  function enqueuePass(options: Partial<PassOptions>, listener?: (isComplete: boolean) => void) {
    nextRequest ??= { resetsBackoff: false, probesServer: false, listeners: [] };
    nextRequest.resetsBackoff ||= options.resetsBackoff ?? false;
    nextRequest.probesServer ||= options.probesServer ?? false;
    if (listener) nextRequest.listeners.push(listener);
    if (runningLoop || isStopped || (pauseMs > 0 && !listener)) return;
    clearTimeout(timer);
    runningLoop = runLoop();
  }

  const subscriptions = [
    network.subscribe((isConnected) => {
      if (isConnected) enqueuePass({ resetsBackoff: true });
      else status.update({ isOnline: false });
    }),
    lifecycle.subscribe((isInForeground) => {
      if (isInForeground) enqueuePass({ resetsBackoff: true });
    }),
  ];
  enqueuePass({ resetsBackoff: true });

  return {
    requestPass: (options = {}) => enqueuePass(options),

    syncNow() {
      if (isStopped) return Promise.resolve(false);
      return new Promise((resolve) =>
        enqueuePass({ resetsBackoff: true, probesServer: true }, resolve),
      );
    },

    async waitUntilIdle() {
      while (runningLoop) await runningLoop;
    },

    async stop() {
      isStopped = true;
      clearTimeout(timer);
      subscriptions.forEach((unsubscribe) => unsubscribe());
      await runningLoop;
      nextRequest?.listeners.forEach((listener) => listener(false));
    },
  };
}
