import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { DiscardDraftButton } from "@/components/forms/discard-draft-button";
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
  if (changeCount === 0) return null;

  return (
    <DiscardDraftButton
      isCompact={isCompact}
      label={t("checklist.discard.action")}
      confirmation={{
        title: t("checklist.discard.title"),
        message: t("checklist.discard.message"),
        confirmLabel: t("checklist.discard.action"),
      }}
      onDiscard={() => void discard()}
    />
  );
}
