import { useState } from "react";
import { useTranslation } from "react-i18next";

import { type PinInput, usePinInput } from "@/hooks/auth/use-pin-input";

export interface NewPinForm {
  isConfirming: boolean;
  input: PinInput;
}

/** Asks for a PIN twice, and starts over if the two differ. */
export function useNewPinForm(savePin: (pin: string) => Promise<void>): NewPinForm {
  const { t } = useTranslation();
  const [firstPin, setFirstPin] = useState<string | null>(null);

  const input = usePinInput(async (pin) => {
    if (firstPin === null) {
      setFirstPin(pin);
      return null;
    }
    if (pin !== firstPin) {
      setFirstPin(null);
      return t("auth.pin.mismatch");
    }
    await savePin(pin);
    return null;
  });

  return { isConfirming: firstPin !== null, input };
}
