import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmationSheet } from "@/components/ui/confirmation-sheet";
import { IconButton } from "@/components/ui/icon-button";
import { AttachButton } from "@/components/media/attach-button";
import type { ScoringProps } from "@/components/welfare/scoring-props";
import { useGoBack } from "@/hooks/use-go-back";

/** The header's buttons: discard the draft, and attach media. */
export function ScoringActions({
  form,
  entryId,
}: Pick<ScoringProps, "form" | "entryId">): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const [isConfirming, setIsConfirming] = useState(false);

  async function discard(): Promise<void> {
    setIsConfirming(false);
    await form.draft.discard();
    goBack();
  }

  return (
    <>
      <IconButton
        icon="trash-can-outline"
        iconSize={22}
        color="textSecondary"
        label={t("welfare.discard.action")}
        onPress={() => setIsConfirming(true)}
      />
      {entryId && (
        <AttachButton
          icon="paperclip"
          subject={form.protocol.name}
          target={{ parentType: "welfare", parentId: entryId, draftKey: form.draft.draftKey }}
        />
      )}
      <ConfirmationSheet
        isDestructive
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t("welfare.discard.title")}
        message={t("welfare.discard.message")}
        confirmLabel={t("welfare.discard.action")}
        cancelLabel={t("welfare.discard.cancel")}
        onConfirm={() => void discard()}
      />
    </>
  );
}
