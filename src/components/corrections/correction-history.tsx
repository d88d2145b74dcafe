import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { spacing } from "@/constants/layout";
import type { CorrectionChain } from "@/domain/corrections";
import type { CorrectableEntry, StoredEntry } from "@/domain/entries";
import { useAuthorName } from "@/hooks/use-author-name";
import { useFormatters } from "@/hooks/use-formatters";

export interface CorrectionHistoryProps<Payload extends CorrectableEntry> {
  chain: CorrectionChain<Payload>;
  /** A version's content in a few words, such as "8.70". */
  describeEntry: (entry: Payload) => string;
}

const VERSION_ICONS = {
  recorded: "circle-medium",
  corrected: "pencil-outline",
  voided: "cancel",
  rejected: "alert-circle-outline",
} as const;

function getVersionType({ entry, isRejected }: StoredEntry<CorrectableEntry>) {
  if (isRejected) return "rejected";
  if (entry.rootEntryId === null) return "recorded";
  return entry.isVoid ? "voided" : "corrected";
}

/** Every version with its author and reason. It renders nothing for an entry never corrected. */
export function CorrectionHistory<Payload extends CorrectableEntry>({
  chain,
  describeEntry,
}: CorrectionHistoryProps<Payload>): ReactElement | null {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatters();
  const getAuthorName = useAuthorName();
  if (chain.versions.every(({ entry }) => entry.rootEntryId === null)) return null;

  return (
    <View style={styles.list}>
      {chain.versions.map((version) => {
        const { entry, isCurrent } = version;
        const type = getVersionType(version);
        return (
          <View key={entry.id} style={styles.version}>
            <Icon
              name={VERSION_ICONS[type]}
              size={18}
              color={isCurrent ? "accent" : "textSecondary"}
            />
            <View style={styles.text}>
              <AppText variant="captionStrong" color={isCurrent ? "text" : "textSecondary"}>
                {t(`corrections.version.${type}`)}
                {!entry.isVoid && (
                  <>
                    {" "}
                    <AppText
                      variant="captionStrong"
                      color={isCurrent ? "text" : "textSecondary"}
                      style={!isCurrent && styles.replaced}
                    >
                      {describeEntry(entry)}
                    </AppText>
                  </>
                )}
              </AppText>
              <AppText variant="caption" color="textSecondary">
                {[
                  getAuthorName(entry.userId),
                  formatTimestamp(entry.recordedAt),
                  entry.correctionReason,
                ]
                  .filter(Boolean)
                  .join(" · ")}
              </AppText>
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  version: { flexDirection: "row", gap: spacing.sm },
  text: { flex: 1 },
  replaced: { textDecorationLine: "line-through" },
});
