import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { FieldError } from "@/components/ui/field-error";
import { spacing } from "@/constants/layout";
import { MAX_EXPORT_ENCLOSURE_COUNT } from "@/domain/record-export";
import type { ExportForm } from "@/hooks/export/use-export-form";
import { useChangeAnnouncement } from "@/hooks/use-announcement";

export function ExportFooter({ form }: { form: ExportForm }): ReactElement {
  const { t } = useTranslation();
  const { isRunning, failure, cancelDownload } = form.download;
  const hint = isRunning ? "preparing" : (form.blocker ?? "ready");
  const hintText = t(`export.hints.${hint}`, { maxCount: MAX_EXPORT_ENCLOSURE_COUNT });
  useChangeAnnouncement(hint === "ready" ? null : hintText);

  return (
    <>
      {failure && !form.blocker ? (
        <FieldError message={t(`export.failures.${failure}`)} />
      ) : (
        <AppText variant="caption" color="textSecondary" align="center">
          {hintText}
        </AppText>
      )}
      <View style={styles.buttons}>
        {isRunning && (
          <Button variant="secondary" label={t("common.cancel")} onPress={cancelDownload} />
        )}
        <Button
          icon="export-variant"
          label={t("export.share")}
          isDisabled={!isRunning && form.blocker !== null}
          isLoading={isRunning}
          onPress={form.submitExport}
          style={styles.share}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", gap: spacing.sm },
  share: { flex: 1 },
});
