import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { Sheet, type SheetProps } from "@/components/ui/sheet";

interface ConfirmationSheetProps extends SheetProps {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isConfirming?: boolean;
  /** The owner closes the sheet when its action is complete. */
  onConfirm: () => void;
}

export function ConfirmationSheet({
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isConfirming,
  onConfirm,
  children,
  ...sheetProps
}: ConfirmationSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet {...sheetProps}>
      {children}
      <Button
        variant={isDestructive ? "danger" : "primary"}
        label={confirmLabel}
        isLoading={isConfirming}
        onPress={onConfirm}
      />
      <Button
        variant="text"
        label={cancelLabel ?? t("common.cancel")}
        onPress={sheetProps.onClose}
      />
    </Sheet>
  );
}
