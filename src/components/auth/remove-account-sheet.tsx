import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { ConfirmationSheet } from "@/components/ui/confirmation-sheet";
import { Sheet } from "@/components/ui/sheet";
import type { AccountRemoval } from "@/hooks/auth/use-account-removal";

interface RemoveAccountSheetProps {
  name: string;
  removal: AccountRemoval;
}

export function RemoveAccountSheet({ name, removal }: RemoveAccountSheetProps): ReactElement {
  const { t } = useTranslation();
  if (removal.step === "refused") {
    return (
      <Sheet
        isOpen
        onClose={removal.close}
        title={t("auth.remove.refusedTitle")}
        message={t("auth.remove.refusedMessage", { name })}
      >
        <Button variant="secondary" label={t("auth.remove.keep")} onPress={removal.close} />
      </Sheet>
    );
  }
  return (
    <ConfirmationSheet
      isOpen={removal.step !== "closed"}
      onClose={removal.close}
      title={t("auth.remove.title", { name })}
      message={t("auth.remove.message")}
      confirmLabel={t("auth.remove.confirm")}
      isDestructive
      isConfirming={removal.step === "removing"}
      onConfirm={removal.confirm}
    />
  );
}
