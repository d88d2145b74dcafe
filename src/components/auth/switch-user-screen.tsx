import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { CurrentUserCard } from "@/components/auth/current-user-card";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { FormScreen } from "@/components/ui/form-screen";
import { NoticeBanner } from "@/components/ui/notice-banner";
import { SkeletonList } from "@/components/ui/skeleton";
import { ErrorMessage } from "@/components/ui/status-message";
import { spacing } from "@/constants/layout";
import type { UserWorkCounts } from "@/db/repositories/queue";
import { useActiveAccount } from "@/hooks/auth/use-active-account";
import { useSwitchUser } from "@/hooks/auth/use-switch-user";
import { useAnnouncement } from "@/hooks/use-announcement";

function UnsyncedWarning({ entryCount, mediaCount }: UserWorkCounts): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const title =
    entryCount > 0
      ? t("auth.switch.unsyncedEntries", { count: entryCount })
      : t("auth.switch.unsyncedMedia", { count: mediaCount });
  useAnnouncement(title);
  return (
    <NoticeBanner
      tone="warning"
      icon="cloud-alert"
      title={title}
      message={t("auth.switch.unsyncedMessage")}
      onPress={() => router.navigate("/sync")}
    />
  );
}

export function SwitchUserScreen(): ReactElement {
  const { t } = useTranslation();
  const { pinRefusal } = useActiveAccount();
  const { status, counts, reloadCounts, signOut } = useSwitchUser();
  // If the queue cannot be read, it is assumed to hold entries.
  const mayHaveQueue = status === "unsynced" || status === "error";

  return (
    <FormScreen
      title={t("auth.switch.title")}
      footer={
        <Button
          label={t(mayHaveQueue ? "auth.switch.keepQueued" : "auth.switch.title")}
          isLoading={status === "loading" || status === "syncing"}
          onPress={signOut}
        />
      }
    >
      <CurrentUserCard />
      {status === "loading" && <SkeletonList rowCount={1} />}
      {status === "error" && <ErrorMessage onRetry={reloadCounts} />}
      {status === "syncing" && (
        <NoticeBanner tone="accent" icon="cloud-sync" title={t("auth.switch.syncing")} />
      )}
      {status === "unsynced" && counts && <UnsyncedWarning {...counts} />}
      {status === "synced" && (
        <NoticeBanner
          tone="success"
          title={t("auth.switch.syncedTitle")}
          message={t("auth.switch.syncedMessage")}
        />
      )}
      {counts && counts.draftCount > 0 && (
        <NoticeBanner
          tone="neutral"
          icon="pencil-outline"
          title={t("auth.switch.drafts", { count: counts.draftCount })}
          message={t("auth.switch.draftsMessage")}
        />
      )}
      {pinRefusal && (
        <NoticeBanner
          tone="warning"
          icon="wifi-alert"
          title={t("auth.switch.connectionNeededTitle")}
          message={t("auth.switch.connectionNeededMessage")}
        />
      )}
      <AppText variant="caption" color="textSecondary" align="center" style={styles.hint}>
        {t("auth.switch.hint")}
      </AppText>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: spacing.xl, paddingTop: spacing.xs },
});
