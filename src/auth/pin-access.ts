import type { Account } from "@/auth/account-registry";
import type { LoginRejection } from "@/auth/auth-state";

const OFFLINE_LOGIN_DURATION_MS = 7 * 24 * 60 * 60 * 1000;

/** Network time corrections move a clock backwards by seconds, which must lock nobody out. */
const CLOCK_ROLLBACK_TOLERANCE_MS = 5 * 60 * 1000;

/** Why an account needs the institution's sign-in page instead of its PIN. */
export type PinRefusal = LoginRejection | "tooManyAttempts" | "offlinePeriodEnded" | "clockSetBack";

type LoginHistory = Pick<Account, "confirmedAt" | "latestObservedAt" | "rejection" | "isPinLocked">;

/** In device time. */
export function getOfflineDeadline({ confirmedAt }: Pick<Account, "confirmedAt">): number {
  return confirmedAt + OFFLINE_LOGIN_DURATION_MS;
}

/** Returns null if a PIN may resume the account's cached login at `deviceTime`. */
export function findPinRefusal(account: LoginHistory, deviceTime: number): PinRefusal | null {
  if (account.rejection) return account.rejection;
  if (account.isPinLocked) return "tooManyAttempts";
  if (deviceTime < account.latestObservedAt - CLOCK_ROLLBACK_TOLERANCE_MS) return "clockSetBack";

  const latestTime = Math.max(deviceTime, account.latestObservedAt);
  return latestTime < getOfflineDeadline(account) ? null : "offlinePeriodEnded";
}
