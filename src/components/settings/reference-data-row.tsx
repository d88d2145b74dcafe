import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { IconBadge } from "@/components/ui/icon-badge";
import { ListRow } from "@/components/ui/list-row";
import { useReferenceRefresh } from "@/hooks/settings/use-reference-refresh";
import { useColorTokens } from "@/hooks/use-color-tokens";
import { useFormatters } from "@/hooks/use-formatters";

export function ReferenceDataRow(): ReactElement {
  const { t } = useTranslation();
  const colors = useColorTokens();
  const { formatTimestamp } = useFormatters();
  const { fetchedAt, isRefreshing, refresh } = useReferenceRefresh();
  return (
    <ListRow
      title={t("settings.data.title")}
      subtitle={t("settings.data.asOf", { time: formatTimestamp(fetchedAt) })}
      leading={<IconBadge tone="accent" icon="database-sync-outline" />}
      trailing={
        isRefreshing ? (
          <ActivityIndicator aria-label={t("settings.data.refreshing")} color={colors.accent} />
        ) : (
          <AppText variant="bodyStrong" color="accent">
            {t("settings.data.refresh")}
          </AppText>
        )
      }
      onPress={refresh}
    />
  );
}
