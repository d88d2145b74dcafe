import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { CorrectionSheet } from "@/components/corrections/correction-sheet";
import { Button } from "@/components/ui/button";
import { ConfirmationSheet } from "@/components/ui/confirmation-sheet";
import { NoticeBanner } from "@/components/ui/notice-banner";
import { spacing } from "@/constants/layout";
import type { CorrectionController } from "@/hooks/corrections/use-correction";

interface CorrectionActionsProps {
  controller: CorrectionController;
  voidReasonStarters: string[];
  /** Replaces the default, which opens the caller's `CorrectionSheet` named "correct". */
  onCorrect?: () => void;
}

/** Correct, Void and Delete, with the sheets that are the same for every kind of entry. */
export function CorrectionActions({
  controller,
  voidReasonStarters,
  onCorrect = () => controller.openSheet("correct"),
}: CorrectionActionsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <Button
        variant="secondary"
        icon="pencil-outline"
        label={t("corrections.correct.action")}
        onPress={onCorrect}
        style={styles.button}
      />
      {!controller.isVoid && (
        <Button
          variant="secondary"
          icon="cancel"
          label={t("corrections.void.action")}
          onPress={() => controller.openSheet("void")}
          style={styles.button}
        />
      )}
      {controller.canRequestDeletion && (
        <Button
          variant="danger"
          icon="trash-can-outline"
          label={t(
            controller.isCorrection ? "corrections.delete.correctionAction" : "common.delete",
          )}
          onPress={() => controller.openSheet("delete")}
          style={styles.button}
        />
      )}
      <CorrectionSheet
        controller={controller}
        name="void"
        reasonStarters={voidReasonStarters}
        onSave={controller.saveVoid}
      />
      <ConfirmationSheet
        isOpen={controller.openSheetName === "delete"}
        onClose={controller.closeSheet}
        title={t(
          controller.isCorrection
            ? "corrections.delete.correctionTitle"
            : "corrections.delete.title",
        )}
        message={t("corrections.delete.message")}
        confirmLabel={t("corrections.delete.confirm")}
        isDestructive
        isConfirming={controller.isSaving}
        onConfirm={controller.deleteEntry}
      >
        {controller.hasFailed && <NoticeBanner tone="danger" title={t("corrections.failed")} />}
      </ConfirmationSheet>
      <ConfirmationSheet
        isOpen={controller.openSheetName === "deleteRefused"}
        onClose={controller.closeSheet}
        title={t("corrections.deleteRefused.title")}
        message={t("corrections.deleteRefused.message")}
        confirmLabel={t("corrections.deleteRefused.confirm")}
        onConfirm={() => {
          controller.closeSheet();
          onCorrect();
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  button: { flexGrow: 1, flexBasis: 136 },
});
