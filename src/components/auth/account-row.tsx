import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { Account } from "@/auth/account-registry";
import { getOfflineDeadline } from "@/auth/pin-access";
import { AppText } from "@/components/ui/app-text";
import { Avatar } from "@/components/ui/avatar";
import { ListRow } from "@/components/ui/list-row";
import { spacing } from "@/constants/layout";
import { usePinRefusal, useWorkCounts } from "@/hooks/auth/use-accounts";
import { useCurrentMinute } from "@/hooks/use-clock-value";
import { useZoneFormatters } from "@/hooks/use-zone-formatters";

interface AccountRowProps {
  account: Account;
  hasFacilityName: boolean;
}

/** Within this time, the deadline is shown with its time of day. */
const NEAR_DEADLINE_MS = 48 * 3_600_000;

export function AccountRow({ account, hasFacilityName }: AccountRowProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatMonthDay, formatTime } = useZoneFormatters(account.facility.timezone);
  const refusal = usePinRefusal(account);
  const counts = useWorkCounts(account.id);

  const deadline = getOfflineDeadline(account);
  const isDeadlineNear = deadline - useCurrentMinute() < NEAR_DEADLINE_MS;
  const deadlineText = isDeadlineNear
    ? `${formatMonthDay(deadline)}, ${formatTime(deadline)}`
    : formatMonthDay(deadline);
  const access = refusal
    ? t(`auth.refusals.${refusal}.title`)
    : t("auth.offlineUntil", { deadline: deadlineText });
  const { entryCount = 0, mediaCount = 0 } = counts ?? {};
  const waitingText =
    entryCount > 0
      ? t("auth.waitingEntries", { count: entryCount })
      : t("auth.waitingMedia", { count: mediaCount });

  return (
    <ListRow
      title={account.displayName}
      subtitle={hasFacilityName ? `${account.facility.name}\n${access}` : access}
      subtitleColor={refusal ? "warning" : "textSecondary"}
      leading={<Avatar name={account.displayName} />}
      hasChevron
      onPress={() => router.navigate({ pathname: "/enter-pin", params: { accountId: account.id } })}
    >
      {entryCount + mediaCount > 0 && (
        <AppText variant="captionStrong" color="warning" style={styles.waiting}>
          {waitingText}
        </AppText>
      )}
    </ListRow>
  );
}

// Cancels the row's gap, so that the line continues the subtitle.
const styles = StyleSheet.create({ waiting: { marginTop: -spacing.sm } });
