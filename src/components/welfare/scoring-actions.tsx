import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { DiscardFormButton } from "@/components/forms/discard-form-button";
import { AttachButton } from "@/components/media/attach-button";
import type { ScoringProps } from "@/components/welfare/scoring-props";
import { useDraftAttachmentCounts } from "@/hooks/media/use-attachments";

/** The header's buttons: discard the draft, once there is one, and attach media. */
export function ScoringActions({
  form: { draft, hasChanges, protocol },
  entryId,
  onDiscard = draft.discard,
}: Pick<ScoringProps, "form" | "entryId" | "onDiscard">): ReactElement {
  const { t } = useTranslation();
  const hasAttachments = useDraftAttachmentCounts(draft.draftKey).size > 0;
  return (
    <>
      {(hasChanges || hasAttachments) && (
        <DiscardFormButton
          draft={{ discard: onDiscard }}
          title={t("welfare.discard.title")}
          message={t("welfare.discard.message")}
          cancelLabel={t("welfare.discard.cancel")}
        />
      )}
      {entryId && (
        <AttachButton
          icon="paperclip"
          subject={protocol.name}
          target={{ parentType: "welfare", parentId: entryId, draftKey: draft.draftKey }}
        />
      )}
    </>
  );
}
