import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { CorrectionSheet } from "@/components/corrections/correction-sheet";
import { DiscardDraftButton } from "@/components/forms/discard-draft-button";
import { Button } from "@/components/ui/button";
import { ConfirmationSheet } from "@/components/ui/confirmation-sheet";
import { NoticeBanner } from "@/components/ui/notice-banner";
import { ErrorMessage } from "@/components/ui/status-message";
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
}: CorrectionActionsProps): ReactElement | null {
  const { t } = useTranslation();
  const { draft, unsavedType } = controller;
  if (draft.status === "loading") return null;
  if (draft.status === "error") return <ErrorMessage onRetry={draft.reload} />;

  return (
    <View style={styles.row}>
      {unsavedType && (
        <View style={styles.draft}>
          <View style={styles.banner}>
            <NoticeBanner
              tone="warning"
              icon="pencil-outline"
              title={t("common.notSaved")}
              message={t(`corrections.${unsavedType}.finish`)}
              onPress={unsavedType === "correct" ? onCorrect : () => controller.openSheet("void")}
            />
          </View>
          <DiscardDraftButton
            isCompact
            label={t("forms.discard")}
            confirmation={{
              title: t("corrections.discard.title"),
              message: t("corrections.discard.message"),
              confirmLabel: t("forms.discard"),
            }}
            onDiscard={() => void draft.discard()}
          />
        </View>
      )}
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
        isConfirming={controller.isDeleting}
        onConfirm={controller.deleteEntry}
      >
        {controller.hasDeletionFailed && (
          <NoticeBanner tone="danger" title={t("corrections.failed")} />
        )}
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
  draft: { flexDirection: "row", alignItems: "center", gap: spacing.xs, width: "100%" },
  banner: { flex: 1 },
  button: { flexGrow: 1, flexBasis: 136 },
});
