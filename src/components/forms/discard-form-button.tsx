import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { DiscardDraftButton } from "@/components/forms/discard-draft-button";
import { useGoBack } from "@/hooks/use-go-back";

interface DiscardFormButtonProps {
  draft: { discard(): Promise<void> };
  title: string;
  message: string;
  cancelLabel: string;
}

/** A header button that discards the whole draft after a confirmation, and closes the form. */
export function DiscardFormButton({ draft, ...texts }: DiscardFormButtonProps): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <DiscardDraftButton
      isCompact
      label={t("forms.discard")}
      confirmation={{ ...texts, confirmLabel: t("forms.discard") }}
      onDiscard={() => void draft.discard().then(goBack)}
    />
  );
}
