import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AttachmentStrip } from "@/components/media/attachment-strip";
import { EntryValueCard } from "@/components/queue/entry-value-card";
import { Button } from "@/components/ui/button";
import { ConfirmationSheet } from "@/components/ui/confirmation-sheet";
import { Sheet } from "@/components/ui/sheet";
import { spacing } from "@/constants/layout";
import type { ChecklistConflict, Entry } from "@/domain/entries";
import { useEntryDescription } from "@/hooks/entries/use-entry-description";
import { useAttachments } from "@/hooks/media/use-attachments";
import { useQueueActions } from "@/hooks/queue/use-queue-actions";
import type { QueueEntry } from "@/hooks/queue/use-sync-queue";
import { useAuthorName } from "@/hooks/use-author-name";
import { useFormatters } from "@/hooks/use-formatters";

interface ConflictSheetProps {
  queueEntry: QueueEntry;
  conflict: ChecklistConflict;
  onClose: () => void;
}

function VersionCard({ label, entry }: { label: string; entry: Entry }): ReactElement {
  const { formatTimestamp } = useFormatters();
  const getAuthorName = useAuthorName();
  return (
    <EntryValueCard
      label={label}
      entry={entry}
      caption={`${getAuthorName(entry.userId)} · ${formatTimestamp(entry.recordedAt)}`}
    />
  );
}

export function ConflictSheet({
  queueEntry: { entry },
  conflict,
  onClose,
}: ConflictSheetProps): ReactElement {
  const { t } = useTranslation();
  const { retryConflict, discardConflict } = useQueueActions();
  const { title, subject } = useEntryDescription()(entry);
  const hasAttachments = useAttachments({ parentId: entry.id }).length > 0;
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function resolveConflict(applyChoice: (entryId: string) => void): void {
    onClose();
    applyChoice(entry.id);
  }

  if (isConfirmingDiscard) {
    return (
      <ConfirmationSheet
        isOpen
        isDestructive
        title={t("queue.conflict.discardTitle")}
        message={t("queue.conflict.discardMessage")}
        confirmLabel={t("queue.conflict.discard")}
        onConfirm={() => resolveConflict(discardConflict)}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    );
  }
  return (
    <Sheet
      isOpen
      title={t("queue.conflict.title")}
      message={t("queue.conflict.message", { item: title, enclosure: subject })}
      onClose={onClose}
    >
      <View style={styles.versions}>
        <VersionCard label={t("queue.conflict.mine")} entry={entry} />
        {entry.kind === "checklist" && (
          <VersionCard label={t("queue.conflict.theirs")} entry={{ ...entry, ...conflict }} />
        )}
      </View>
      <AttachmentStrip parentId={entry.id} />
      <Button
        variant="secondary"
        label={t("queue.conflict.retry")}
        onPress={() => resolveConflict(retryConflict)}
      />
      <Button
        variant="secondary"
        label={t("queue.conflict.discard")}
        onPress={() =>
          hasAttachments ? setIsConfirmingDiscard(true) : resolveConflict(discardConflict)
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  versions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.md },
});
