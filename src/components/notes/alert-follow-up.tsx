import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { NoticeBanner } from "@/components/ui/notice-banner";
import type { OpenAlert } from "@/hooks/alerts/use-open-alerts";
import { useFollowUps, useStartFollowUp } from "@/hooks/notes/use-follow-ups";
import { usePermission, useReference } from "@/hooks/session/use-reference";
import { useAuthorName } from "@/hooks/use-author-name";
import { useFormatters } from "@/hooks/use-formatters";

/** Says who is following up the alert, and lets the user pick it up. */
export function AlertFollowUp({ alert }: { alert: OpenAlert }): ReactElement {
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
      {canWriteNotes && !followUps.some(({ userId }) => userId === user.id) && (
        <Button
          variant="secondary"
          icon="hand-back-right-outline"
          label={t("notes.followUp.action")}
          isLoading={isSaving}
          onPress={startFollowUp}
        />
      )}
    </>
  );
}
