import { useRouter } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { DeliveryPill } from "@/components/water/delivery-pill";
import { rangeStatusIcons } from "@/components/water/range-status-pill";
import { ReadingValue } from "@/components/water/reading-value";
import { spacing } from "@/constants/layout";
import { getChainId } from "@/domain/entries";
import { getReadingStatus, type StoredReading } from "@/domain/readings";
import type { Parameter } from "@/domain/reference";
import { useAuthorName } from "@/hooks/use-author-name";
import { useFormatters } from "@/hooks/use-formatters";
import { capitalize } from "@/utils/formatters";

interface ReadingRowProps {
  stored: StoredReading;
  parameter: Parameter;
  children?: ReactNode;
}

/** A saved reading with its time, author and note. It opens the reading's screen. */
export function ReadingRow({ stored, parameter, children }: ReadingRowProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatDay, formatTime } = useFormatters();
  const getAuthorName = useAuthorName();
  const { entry, occurredAt } = stored;
  const status = entry.isVoid ? "inRange" : getReadingStatus(entry);
  const statusIcon = rangeStatusIcons[status];

  return (
    <ListRow
      title={`${capitalize(formatDay(occurredAt))}, ${formatTime(occurredAt)}`}
      titleColor={stored.isCurrent ? "text" : "textSecondary"}
      subtitle={getAuthorName(entry.userId)}
      trailing={
        <View style={styles.value}>
          {statusIcon && (
            <View role="img" aria-label={t(`water.status.${status}`)}>
              <Icon name={statusIcon} size={16} color="danger" />
            </View>
          )}
          <ReadingValue reading={entry} parameter={parameter} variant="value" />
        </View>
      }
      hasChevron
      onPress={() => router.push(`/water/reading/${getChainId(entry)}`)}
    >
      {entry.note ? <AppText numberOfLines={3}>{entry.note}</AppText> : null}
      {children}
      {stored.syncState !== "synced" && (
        <View style={styles.pill}>
          <DeliveryPill stored={stored} />
        </View>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  value: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  pill: { alignItems: "flex-start" },
});
