import { useState } from "react";
import { useTranslation } from "react-i18next";

import { type ActiveAccount, useActiveAccount } from "@/hooks/auth/use-active-account";
import { type PinInput, usePinInput } from "@/hooks/auth/use-pin-input";
import { useAppServices } from "@/hooks/use-app-services";
import { useGoBack } from "@/hooks/use-go-back";
import { useToast } from "@/hooks/use-toast";

export interface ChangePinForm {
  account: ActiveAccount;
  step: "currentPin" | "newPin" | "locked";
  currentPinInput: PinInput;
  savePin(pin: string): Promise<void>;
}

/** Asks for the current PIN first, since anyone may pick up a device that is signed in. */
export function useChangePinForm(): ChangePinForm {
  const { t } = useTranslation();
  const { auth } = useAppServices();
  const account = useActiveAccount();
  const goBack = useGoBack();
  const showToast = useToast();
  const [isVerified, setIsVerified] = useState(false);

  const currentPinInput = usePinInput(async (pin) => {
    const verification = await auth.verifyPin(account.id, pin);
    setIsVerified(verification.status === "correct");
    if (verification.status !== "incorrect") return null;
    return t("auth.pin.incorrect", { count: verification.remainingAttemptCount });
  });

  async function savePin(pin: string): Promise<void> {
    await auth.changePin(account.id, pin);
    showToast({ message: t("auth.pin.changed") });
    goBack();
  }

  const unlockedStep = isVerified ? "newPin" : "currentPin";
  const step = account.pinRefusal === "tooManyAttempts" ? "locked" : unlockedStep;
  return { account, step, currentPinInput, savePin };
}
