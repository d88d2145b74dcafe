const INITIAL_RETRY_DELAYS_MS = [30_000, 120_000, 600_000];
const MAX_RETRY_DELAY_MS = 1_800_000;

/** The delay after the failure of attempt number `attemptCount`, which starts at 1. */
export function getRetryDelayMs(attemptCount: number, retryAfterMs = 0): number {
  const delayMs = INITIAL_RETRY_DELAYS_MS[Math.max(attemptCount, 1) - 1] ?? MAX_RETRY_DELAY_MS;
  return Math.max(delayMs, retryAfterMs);
}
