import { useRouter } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AttachmentStrip } from "@/components/media/attachment-strip";
import { EntryValueCard } from "@/components/queue/entry-value-card";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { ConfirmationSheet } from "@/components/ui/confirmation-sheet";
import { NoticeBanner } from "@/components/ui/notice-banner";
import { Sheet } from "@/components/ui/sheet";
import { getEntryHref } from "@/hooks/entries/entry-href";
import { useEntryDescription } from "@/hooks/entries/use-entry-description";
import { useFailureText } from "@/hooks/queue/use-failure-text";
import { useQueueActions } from "@/hooks/queue/use-queue-actions";
import type { QueueEntry } from "@/hooks/queue/use-sync-queue";
import { useFormatters } from "@/hooks/use-formatters";

interface QueueEntrySheetProps {
  queueEntry: QueueEntry;
  onClose: () => void;
}

export function QueueEntrySheet({ queueEntry, onClose }: QueueEntrySheetProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatTimestamp } = useFormatters();
  const { retryEntry, deleteEntry } = useQueueActions();
  const { entry, syncState, isRejected, isDeletable, lastError, errorDetail } = queueEntry;
  const { title, subject } = useEntryDescription()(entry);
  const failureText = useFailureText(queueEntry);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  function closeAndRun(action: (entryId: string) => void): void {
    onClose();
    action(entry.id);
  }

  if (isConfirmingDelete) {
    return (
      <ConfirmationSheet
        isOpen
        isDestructive
        title={t("queue.delete.title")}
        message={t("queue.delete.message")}
        confirmLabel={t("queue.delete.action")}
        onConfirm={() => closeAndRun(deleteEntry)}
        onClose={() => setIsConfirmingDelete(false)}
      />
    );
  }
  return (
    <Sheet isOpen title={title} message={subject} onClose={onClose}>
      <View style={styles.row}>
        <EntryValueCard
          label={t(`queue.states.${syncState}`)}
          entry={entry}
          caption={t("queue.savedAt", { time: formatTimestamp(entry.recordedAt) })}
        />
      </View>
      <AttachmentStrip parentId={entry.id} />
      {failureText !== null && (
        <>
          <NoticeBanner
            tone={isRejected ? "danger" : "warning"}
            title={failureText}
            message={t(lastError === "forbidden" ? "queue.forbiddenHelp" : "queue.keptOnDevice")}
          />
          {errorDetail ? (
            <AppText variant="caption" color="textSecondary">
              {t("queue.serverDetail", { detail: errorDetail })}
            </AppText>
          ) : null}
          <Button label={t("queue.retry")} onPress={() => closeAndRun(retryEntry)} />
        </>
      )}
      {!isDeletable && (
        <AppText variant="caption" color="textSecondary">
          {t(syncState === "synced" ? "queue.delete.synced" : "queue.delete.refused")}
        </AppText>
      )}
      {!isRejected && (
        <Button
          variant="secondary"
          label={t(isDeletable ? "queue.open" : "queue.correct")}
          onPress={() => closeAndRun(() => router.navigate(getEntryHref(entry)))}
        />
      )}
      {isDeletable && (
        <Button
          variant="danger"
          label={t("queue.delete.action")}
          onPress={() => setIsConfirmingDelete(true)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: "row" } });
