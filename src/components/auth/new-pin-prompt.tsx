import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { PinPrompt } from "@/components/auth/pin-prompt";
import { useNewPinForm } from "@/hooks/auth/use-new-pin-form";

interface NewPinPromptProps {
  name: string;
  onSave: (pin: string) => Promise<void>;
}

export function NewPinPrompt({ name, onSave }: NewPinPromptProps): ReactElement {
  const { t } = useTranslation();
  const { isConfirming, input } = useNewPinForm(onSave);
  return (
    <PinPrompt
      name={name}
      title={t(isConfirming ? "auth.pin.confirmTitle" : "auth.pin.chooseTitle")}
      message={t("auth.pin.chooseMessage")}
      input={input}
    />
  );
}
