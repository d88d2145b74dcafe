import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AccountPanel } from "@/components/auth/account-panel";
import { Button } from "@/components/ui/button";
import { NoticeBanner } from "@/components/ui/notice-banner";
import { SkeletonList } from "@/components/ui/skeleton";
import { StackScreen } from "@/components/ui/stack-screen";
import { spacing } from "@/constants/layout";
import type { UserWorkCounts } from "@/db/repositories/queue";
import { useActiveAccount } from "@/hooks/auth/use-active-account";
import { useSwitchUser, type SwitchUser } from "@/hooks/auth/use-switch-user";
import { useSyncStatus } from "@/hooks/session/use-sync-status";
import { useAnnouncement } from "@/hooks/use-announcement";

function UnsyncedWarning({ entryCount, mediaCount }: UserWorkCounts): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { rejectedCount } = useSyncStatus();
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
      message={t(rejectedCount > 0 ? "auth.switch.rejectedMessage" : "auth.switch.unsyncedMessage")}
      onPress={() => router.navigate("/sync")}
    />
  );
}

function SwitchNotices({ status, counts, reloadCounts }: SwitchUser): ReactElement {
  const { t } = useTranslation();
  const { pinRefusal } = useActiveAccount();
  return (
    <View style={styles.notices}>
      {status === "loading" && <SkeletonList rowCount={1} />}
      {status === "error" && (
        <NoticeBanner
          tone="warning"
          title={t("auth.switch.countFailed")}
          message={t("common.tryAgain")}
          onPress={reloadCounts}
        />
      )}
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
    </View>
  );
}

export function SwitchUserScreen(): ReactElement {
  const { t } = useTranslation();
  const { displayName, facility } = useActiveAccount();
  const switchUser = useSwitchUser();
  const { status } = switchUser;
  // If the queue cannot be read, it is assumed to hold entries.
  const mayHaveQueue = status === "unsynced" || status === "error";

  return (
    <StackScreen title={t("auth.switch.title")} subtitle={facility.name}>
      <AccountPanel
        name={displayName}
        title={displayName}
        message={t("auth.switch.hint")}
        status={<SwitchNotices {...switchUser} />}
      >
        <Button
          label={t(mayHaveQueue ? "auth.switch.keepQueued" : "auth.switch.title")}
          isLoading={status === "loading" || status === "syncing"}
          onPress={switchUser.signOut}
        />
      </AccountPanel>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  notices: { alignSelf: "stretch", gap: spacing.md, paddingVertical: spacing.sm },
});
