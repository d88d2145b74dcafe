import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { ConfirmationSheet } from "@/components/ui/confirmation-sheet";
import { IconButton } from "@/components/ui/icon-button";
import type { ChecklistEditor } from "@/hooks/checklist/use-checklist-editor";
import { useChecklistSave } from "@/hooks/checklist/use-checklist-save";

interface DiscardChangesButtonProps {
  editor: ChecklistEditor;
  isCompact?: boolean;
}

export function DiscardChangesButton({
  editor,
  isCompact = false,
}: DiscardChangesButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const { changeCount, discard } = useChecklistSave(editor);
  const [isConfirming, setIsConfirming] = useState(false);
  if (changeCount === 0) return null;

  const buttonProps = {
    label: t("checklist.discard.action"),
    onPress: () => setIsConfirming(true),
  };
  return (
    <>
      {isCompact ? (
        <IconButton icon="trash-can-outline" color="textSecondary" {...buttonProps} />
      ) : (
        <Button variant="text" {...buttonProps} />
      )}
      <ConfirmationSheet
        isDestructive
        isOpen={isConfirming}
        title={t("checklist.discard.title")}
        message={t("checklist.discard.message")}
        confirmLabel={t("checklist.discard.action")}
        onClose={() => setIsConfirming(false)}
        onConfirm={() => {
          setIsConfirming(false);
          void discard();
        }}
      />
    </>
  );
}
