import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { TextStarters } from "@/components/corrections/text-starters";
import { SaveFooter } from "@/components/forms/save-footer";
import { Sheet } from "@/components/ui/sheet";
import { TextField } from "@/components/ui/text-field";
import { MAX_NOTE_LENGTH } from "@/domain/text-limits";
import type { CorrectionController, RevisionType } from "@/hooks/corrections/use-correction";
import { useLengthError } from "@/hooks/forms/use-length-error";

interface CorrectionSheetProps {
  controller: CorrectionController;
  name: RevisionType;
  reasonStarters: string[];
  /** Why the fields in `children` cannot be saved yet. */
  blockedReason?: string | null;
  onSave: () => void;
  children?: ReactNode;
}

/** Asks for the reason below the fields that the entry's kind supplies. */
export function CorrectionSheet({
  controller,
  name,
  reasonStarters,
  blockedReason,
  onSave,
  children,
}: CorrectionSheetProps): ReactElement {
  const { t } = useTranslation();
  const reason = controller.reasons[name];
  const setReason = (text: string): void => controller.setReason(name, text);
  const isReasonMissing = reason.trim() === "";
  const reasonError = useLengthError(reason, MAX_NOTE_LENGTH);

  function getHint(): string | null {
    if (blockedReason) return blockedReason;
    if (isReasonMissing) return t("corrections.reasonRequired");
    return reasonError && t("corrections.reasonTooLong");
  }

  const hint = getHint();
  return (
    <Sheet
      isOpen={controller.openSheetName === name}
      onClose={controller.closeSheet}
      title={t(`corrections.${name}.title`)}
      message={t(`corrections.${name}.message`)}
      footer={
        <SaveFooter
          variant={name === "void" ? "danger" : "primary"}
          label={t(`corrections.${name}.save`)}
          hint={hint}
          isDisabled={hint !== null}
          isSaving={controller.draft.isSaving}
          hasSaveFailed={controller.draft.hasSaveFailed}
          onSave={onSave}
        />
      }
    >
      {children}
      <View>
        <TextField
          label={t("corrections.reason")}
          placeholder={t("corrections.reasonPlaceholder")}
          value={reason}
          onChangeText={setReason}
          error={reasonError}
        />
        {isReasonMissing && <TextStarters starters={reasonStarters} onSelect={setReason} />}
      </View>
    </Sheet>
  );
}
