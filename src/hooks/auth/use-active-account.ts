import { type AccountProfile, createAccountProfile } from "@/auth/account-registry";
import type { PinRefusal } from "@/auth/pin-access";
import { useAccounts, usePinRefusal } from "@/hooks/auth/use-accounts";
import { useReference } from "@/hooks/session/use-reference";

export interface ActiveAccount extends AccountProfile {
  /** Why the user's PIN would not sign them in again. It does not end their current session. */
  pinRefusal: PinRefusal | null;
}

export function useActiveAccount(): ActiveAccount {
  const profile = createAccountProfile(useReference());
  const account = useAccounts().find(({ id }) => id === profile.id);
  return { ...profile, pinRefusal: usePinRefusal(account) };
}
