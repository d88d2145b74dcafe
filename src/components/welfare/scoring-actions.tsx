import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { DiscardDraftButton } from "@/components/forms/discard-draft-button";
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

  async function discard(): Promise<void> {
    await form.draft.discard();
    goBack();
  }

  return (
    <>
      <DiscardDraftButton
        isCompact
        label={t("welfare.discard.action")}
        confirmation={{
          title: t("welfare.discard.title"),
          message: t("welfare.discard.message"),
          confirmLabel: t("welfare.discard.action"),
          cancelLabel: t("welfare.discard.cancel"),
        }}
        onDiscard={() => void discard()}
      />
      {entryId && (
        <AttachButton
          icon="paperclip"
          subject={form.protocol.name}
          target={{ parentType: "welfare", parentId: entryId, draftKey: form.draft.draftKey }}
        />
      )}
    </>
  );
}
