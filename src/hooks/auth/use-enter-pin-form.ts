import { useTranslation } from "react-i18next";

import type { Account } from "@/auth/account-registry";
import type { PinRefusal } from "@/auth/pin-access";
import { usePinRefusal } from "@/hooks/auth/use-accounts";
import { useBrowserSignIn } from "@/hooks/auth/use-browser-sign-in";
import { type PinInput, usePinInput } from "@/hooks/auth/use-pin-input";
import { useAppServices } from "@/hooks/use-app-services";

export interface EnterPinForm {
  refusal: PinRefusal | null;
  input: PinInput;
  isSignInPagePending: boolean;
  signInPageError: string | null;
  openSignInPage(): void;
  resetPin(): void;
}

export function useEnterPinForm(account: Account): EnterPinForm {
  const { t } = useTranslation();
  const { auth } = useAppServices();
  const refusal = usePinRefusal(account);
  const { isPending, error, clearError, signIn } = useBrowserSignIn();
  const request = { facilityName: account.facility.name, username: account.username };

  const input = usePinInput(async (pin) => {
    clearError();
    const result = await auth.signInWithPin(account.id, pin);
    // A refusal needs no message here: it changes the account, which replaces the keypad.
    if (result.status !== "incorrect") return null;
    return t("auth.pin.incorrect", { count: result.remainingAttemptCount });
  });

  const signInPageError = error && t(`auth.errors.${error === "offline" ? "pageOffline" : error}`);
  return {
    refusal,
    input: signInPageError ? { ...input, errorMessage: signInPageError, isPinWrong: false } : input,
    isSignInPagePending: isPending,
    signInPageError,
    openSignInPage: () => signIn(request),
    resetPin: () => signIn({ ...request, pinResetAccountId: account.id }),
  };
}
