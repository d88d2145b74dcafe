import { useState } from "react";
import { useTranslation } from "react-i18next";

import { PIN_LENGTH } from "@/auth/pin-store";
import { useAppServices } from "@/hooks/use-app-services";
import { playLightHaptic, playWarningHaptic } from "@/utils/haptics";

export interface PinInput {
  digitCount: number;
  errorMessage: string | null;
  appendDigit(digit: string): void;
  deleteDigit(): void;
}

/** `submitPin` runs on the last digit, and resolves with an error message or null. */
export function usePinInput(submitPin: (pin: string) => Promise<string | null>): PinInput {
  const { t } = useTranslation();
  const { reportError } = useAppServices();
  const [digits, setDigits] = useState("");
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const isSubmitting = digits.length === PIN_LENGTH;

  async function handleCompletePin(pin: string): Promise<void> {
    const message = await submitPin(pin).catch((error: unknown) => {
      reportError(error);
      return t("auth.errors.deviceFailure");
    });
    if (message) playWarningHaptic();
    setErrorMessage(message);
    setDigits("");
  }

  return {
    digitCount: digits.length,
    errorMessage,

    appendDigit(digit) {
      if (isSubmitting) return;
      const pin = digits + digit;
      playLightHaptic();
      setErrorMessage(null);
      setDigits(pin);
      if (pin.length === PIN_LENGTH) void handleCompletePin(pin);
    },

    deleteDigit() {
      if (!isSubmitting) setDigits(digits.slice(0, -1));
    },
  };
}
