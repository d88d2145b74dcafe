import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AccountPanel } from "@/components/auth/account-panel";
import { NewPinPrompt } from "@/components/auth/new-pin-prompt";
import { PinPrompt } from "@/components/auth/pin-prompt";
import { Button } from "@/components/ui/button";
import { StackScreen } from "@/components/ui/stack-screen";
import { useChangePinForm } from "@/hooks/auth/use-change-pin-form";

export function ChangePinScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { account, step, currentPinInput, savePin } = useChangePinForm();
  const name = account.displayName;

  return (
    <StackScreen title={t("auth.pin.change")} subtitle={name}>
      {step === "currentPin" && (
        <PinPrompt
          name={name}
          title={t("auth.pin.currentTitle")}
          message={t("auth.pin.currentMessage")}
          input={currentPinInput}
        />
      )}
      {step === "newPin" && <NewPinPrompt name={name} onSave={savePin} />}
      {step === "locked" && (
        <AccountPanel
          name={name}
          title={t("auth.refusals.tooManyAttempts.title")}
          message={t("auth.pin.lockedWhileSignedIn")}
        >
          <Button
            variant="secondary"
            label={t("auth.switch.title")}
            onPress={() => router.replace("/switch-user")}
          />
        </AccountPanel>
      )}
    </StackScreen>
  );
}
