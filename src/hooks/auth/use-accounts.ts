import { useValue } from "@legendapp/state/react";
import { useEffect, useState } from "react";

import type { Account } from "@/auth/account-registry";
import { findPinRefusal, type PinRefusal } from "@/auth/pin-access";
import type { UserWorkCounts } from "@/db/repositories/queue";
import { useAppServices } from "@/hooks/use-app-services";
import { useClockValue } from "@/hooks/use-clock-value";

export function useAccounts(): Account[] {
  return useValue(useAppServices().auth.accounts$);
}

export function usePinRefusal(account: Account | undefined): PinRefusal | null {
  const { device } = useAppServices();
  const refusal = useClockValue(
    () => (account && findPinRefusal(account, device.clock.now())) ?? "none",
  );
  return refusal === "none" ? null : refusal;
}

/** For an account that is not signed in, whose queue cannot change. Null until it has been read. */
export function useWorkCounts(accountId: string): UserWorkCounts | null {
  const { auth, reportError } = useAppServices();
  const [counts, setCounts] = useState<UserWorkCounts | null>(null);
  useEffect(() => {
    auth.getWorkCounts(accountId).then(setCounts, reportError);
  }, [auth, accountId, reportError]);
  return counts;
}
