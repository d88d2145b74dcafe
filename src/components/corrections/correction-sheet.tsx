import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { TextStarters } from "@/components/corrections/text-starters";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { NoticeBanner } from "@/components/ui/notice-banner";
import { Sheet } from "@/components/ui/sheet";
import { TextField } from "@/components/ui/text-field";
import { MAX_NOTE_LENGTH } from "@/domain/corrections";
import type { CorrectionController } from "@/hooks/corrections/use-correction";

interface CorrectionSheetProps {
  controller: CorrectionController;
  name: "correct" | "void";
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
  const isReasonMissing = controller.reason.trim() === "";
  const hint = blockedReason ?? (isReasonMissing ? t("corrections.reasonRequired") : null);
  return (
    <Sheet
      isOpen={controller.openSheetName === name}
      onClose={controller.closeSheet}
      title={t(`corrections.${name}.title`)}
      message={t(`corrections.${name}.message`)}
    >
      {children}
      <View>
        <TextField
          label={t("corrections.reason")}
          value={controller.reason}
          onChangeText={controller.setReason}
          maxLength={MAX_NOTE_LENGTH}
        />
        {isReasonMissing && (
          <TextStarters starters={reasonStarters} onSelect={controller.setReason} />
        )}
      </View>
      {controller.hasFailed && <NoticeBanner tone="danger" title={t("corrections.failed")} />}
      {hint && (
        <AppText variant="caption" color="textSecondary" align="center">
          {hint}
        </AppText>
      )}
      <Button
        variant={name === "void" ? "danger" : "primary"}
        label={t(`corrections.${name}.save`)}
        isDisabled={hint !== null}
        isLoading={controller.isSaving}
        onPress={onSave}
      />
    </Sheet>
  );
}
