import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SyncStatePill } from "@/components/entries/sync-state-pill";
import { AppText } from "@/components/ui/app-text";
import { Chip } from "@/components/ui/chip";
import { IconBadge } from "@/components/ui/icon-badge";
import { ListRow } from "@/components/ui/list-row";
import { spacing } from "@/constants/layout";
import { useEntryDescription } from "@/hooks/entries/use-entry-description";
import { useFailureText } from "@/hooks/queue/use-failure-text";
import { useQueueActions } from "@/hooks/queue/use-queue-actions";
import type { QueueEntry } from "@/hooks/queue/use-sync-queue";
import { useFormatters } from "@/hooks/use-formatters";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import { useWidthClass } from "@/hooks/use-width-class";

interface QueueEntryRowProps {
  queueEntry: QueueEntry;
  onPress: () => void;
}

export function QueueEntryRow({ queueEntry, onPress }: QueueEntryRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatters();
  const { retryEntry } = useQueueActions();
  const { entry, syncState } = queueEntry;
  const { feature, title, subject, revision } = useEntryDescription()(entry);
  const failureText = useFailureText(queueEntry);
  const isLargeText = useIsLargeText();
  // A cramped row gives its width to the text. Its section's label already names the state.
  const isCramped = useWidthClass() !== "regular" || isLargeText;
  const subtitle = [revision, subject, formatTimestamp(entry.recordedAt)]
    .filter(Boolean)
    .join(" · ");
  const accessibleName = [title, subtitle, t(`queue.states.${syncState}`), failureText]
    .filter(Boolean)
    .join(", ");

  return (
    <View style={!isCramped && styles.row}>
      <View style={!isCramped && styles.fill}>
        <ListRow
          aria-label={accessibleName}
          title={title}
          subtitle={subtitle}
          leading={<IconBadge feature={feature} />}
          trailing={failureText === null && !isCramped && <SyncStatePill stored={queueEntry} />}
          hasChevron={isCramped}
          onPress={onPress}
        >
          {failureText !== null && (
            <AppText
              variant="caption"
              color={queueEntry.isRejected ? "danger" : "warning"}
              style={styles.failure}
            >
              {failureText}
            </AppText>
          )}
        </ListRow>
      </View>
      {failureText !== null && (
        <View style={[styles.retry, isCramped && styles.retryBelow]}>
          <Chip
            tone="accent"
            label={t("queue.retry")}
            aria-label={t("queue.retryEntry", { title })}
            onPress={() => retryEntry(entry.id)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  fill: { flex: 1 },
  failure: { marginTop: -spacing.xs },
  retry: { paddingRight: spacing.lg },
  retryBelow: { alignItems: "flex-end", marginTop: -spacing.md, paddingBottom: spacing.xs },
});
