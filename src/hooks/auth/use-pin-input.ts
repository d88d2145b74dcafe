import { useState } from "react";
import { useTranslation } from "react-i18next";

import { PIN_LENGTH } from "@/auth/pin-store";
import { useAppServices } from "@/hooks/use-app-services";
import { playLightHaptic, playWarningHaptic } from "@/utils/haptics";

export interface PinInput {
  digitCount: number;
  errorMessage: string | null;
  /** The error is about the entered PIN, and not a failure of the device or the network. */
  isPinWrong: boolean;
  appendDigit(digit: string): void;
  deleteDigit(): void;
}

interface PinError {
  message: string;
  isPinWrong: boolean;
}

/** `submitPin` runs on the last digit, and resolves with a message if the PIN is wrong, or null. */
export function usePinInput(submitPin: (pin: string) => Promise<string | null>): PinInput {
  const { t } = useTranslation();
  const { reportError } = useAppServices();
  const [digits, setDigits] = useState("");
  const [error, setError] = useState<PinError | null>(null);
  const isSubmitting = digits.length === PIN_LENGTH;

  async function handleCompletePin(pin: string): Promise<void> {
    const nextError = await submitPin(pin).then(
      (message) => (message ? { message, isPinWrong: true } : null),
      (cause: unknown) => {
        reportError(cause);
        return { message: t("auth.errors.deviceFailure"), isPinWrong: false };
      },
    );
    if (nextError) playWarningHaptic();
    setError(nextError);
    setDigits("");
  }

  return {
    digitCount: digits.length,
    errorMessage: error?.message ?? null,
    isPinWrong: error?.isPinWrong ?? false,

    appendDigit(digit) {
      if (isSubmitting) return;
      const pin = digits + digit;
      playLightHaptic();
      setError(null);
      setDigits(pin);
      if (pin.length === PIN_LENGTH) void handleCompletePin(pin);
    },

    deleteDigit() {
      if (!isSubmitting) setDigits(digits.slice(0, -1));
    },
  };
}
