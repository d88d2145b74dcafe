import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { Account } from "@/auth/account-registry";
import { useAppServices } from "@/hooks/use-app-services";
import { useToast } from "@/hooks/use-toast";

export interface AccountRemoval {
  step: "closed" | "confirming" | "removing" | "refused";
  open(): void;
  close(): void;
  confirm(): void;
}

export function useAccountRemoval(account: Pick<Account, "id" | "displayName">): AccountRemoval {
  const { t } = useTranslation();
  const { auth, reportError } = useAppServices();
  const showToast = useToast();
  const [step, setStep] = useState<AccountRemoval["step"]>("closed");

  async function chooseFirstStep(): Promise<void> {
    const { entryCount, mediaCount } = await auth.getWorkCounts(account.id);
    setStep(entryCount + mediaCount > 0 ? "refused" : "confirming");
  }

  async function removeAccount(): Promise<void> {
    setStep("removing");
    const isRemoved = (await auth.removeAccount(account.id)) === "removed";
    setStep(isRemoved ? "closed" : "refused");
    if (isRemoved) showToast({ message: t("auth.remove.done", { name: account.displayName }) });
  }

  function handleError(error: unknown): void {
    reportError(error);
    setStep("closed");
    showToast({ message: t("auth.errors.deviceFailure"), tone: "danger" });
  }

  return {
    step,
    open: () => void chooseFirstStep().catch(handleError),
    close: () => setStep("closed"),
    confirm: () => void removeAccount().catch(handleError),
  };
}
