import { useRouter } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/button";
import { NoticeBanner } from "@/components/ui/notice-banner";
import { spacing } from "@/constants/layout";
import type { OpenAlert } from "@/hooks/alerts/use-open-alerts";
import { useFollowUps, useStartFollowUp } from "@/hooks/notes/use-follow-ups";
import { usePermission, useReference } from "@/hooks/session/use-reference";
import { useAuthorName } from "@/hooks/use-author-name";
import { useFormatters } from "@/hooks/use-formatters";

interface AlertFollowUpProps {
  alert: OpenAlert;
  /** The alert's main action, drawn beside "I’m on it". */
  children: ReactNode;
}

/** Says who is following up the alert, and lets the user start a follow-up. */
export function AlertFollowUp({ alert, children }: AlertFollowUpProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatTimestamp } = useFormatters();
  const getAuthorName = useAuthorName();
  const { user } = useReference();
  const canWriteNotes = usePermission("note.write");
  const followUps = useFollowUps()(alert);
  const { isSaving, startFollowUp } = useStartFollowUp(alert);
  return (
    <>
      {followUps.map(({ noteId, userId, notedAt }) => (
        <NoticeBanner
          key={noteId}
          tone="accent"
          icon="account-wrench-outline"
          title={
            userId === user.id
              ? t("notes.followUp.mine")
              : t("notes.followUp.colleague", { name: getAuthorName(userId) })
          }
          message={t("notes.followUp.since", { time: formatTimestamp(notedAt) })}
          onPress={() => router.push(`/note/${noteId}`)}
        />
      ))}
      <View style={styles.actions}>
        {canWriteNotes && !followUps.some(({ userId }) => userId === user.id) && (
          <Button
            variant="secondary"
            icon="hand-back-right-outline"
            label={t("notes.followUp.action")}
            isLoading={isSaving}
            onPress={startFollowUp}
            style={styles.action}
          />
        )}
        {children && <View style={styles.action}>{children}</View>}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  action: { flexGrow: 1 },
});
