import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SyncStatePill } from "@/components/entries/sync-state-pill";
import { AttachmentStrip } from "@/components/media/attachment-strip";
import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { IconBadge } from "@/components/ui/icon-badge";
import { ListRow } from "@/components/ui/list-row";
import { LARGE_FONT_SCALE, spacing } from "@/constants/layout";
import type { StoredEntry } from "@/domain/entries";
import { getEntryHref } from "@/hooks/entries/entry-href";
import { useEntryDescription } from "@/hooks/entries/use-entry-description";
import { useAuthorName } from "@/hooks/use-author-name";
import { useFontScale } from "@/hooks/use-font-scale";
import { useFormatters } from "@/hooks/use-formatters";

/** A longer value is a sentence, which goes on its own line. */
const MAX_TRAILING_VALUE_LENGTH = 12;

export function TimelineRow({ stored }: { stored: StoredEntry }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatTime } = useFormatters();
  const iconScale = useFontScale(LARGE_FONT_SCALE);
  const getAuthorName = useAuthorName();
  const { entry, isCurrent, isRejected, syncState, occurredAt } = stored;
  const { feature, title, subject, value, revision } = useEntryDescription()(entry);

  const valueText = value ?? subject;
  const isShortValue = valueText.length <= MAX_TRAILING_VALUE_LENGTH;
  const isAlert = isCurrent && entry.kind === "reading" && entry.outOfRange;
  const currentColor = isAlert ? "danger" : "text";
  const valueProps = {
    color: isCurrent ? currentColor : "textSecondary",
    style: !isCurrent && styles.replaced,
  } as const;
  const state = revision ?? (!isCurrent && !isRejected && t("enclosures.timeline.replaced"));
  const subtitle = [getAuthorName(entry.userId), formatTime(occurredAt), state]
    .filter(Boolean)
    .join(" · ");
  const accessibleName = [
    title,
    valueText,
    isAlert && t("enclosures.timeline.outOfRange"),
    subtitle,
    t(`queue.states.${syncState}`),
  ]
    .filter(Boolean)
    .join(", ");

  return (
    <View>
      <ListRow
        aria-label={accessibleName}
        title={title}
        titleAccessory={
          <>
            {isAlert && <Icon name="alert-circle" size={17 * iconScale} color="danger" />}
            {syncState === "synced" && (
              <Icon name="cloud-check-outline" size={14 * iconScale} color="textSecondary" />
            )}
          </>
        }
        subtitle={subtitle}
        leading={<IconBadge feature={feature} size={34} />}
        trailing={
          isShortValue && (
            <AppText variant="value" {...valueProps}>
              {valueText}
            </AppText>
          )
        }
        onPress={() => router.push(getEntryHref(entry))}
      >
        {!isShortValue && (
          <AppText numberOfLines={3} {...valueProps}>
            {valueText}
          </AppText>
        )}
        {syncState !== "synced" && (
          <View style={styles.pill}>
            <SyncStatePill stored={stored} />
          </View>
        )}
      </ListRow>
      <AttachmentStrip parentId={entry.id} style={styles.attachments} />
    </View>
  );
}

const styles = StyleSheet.create({
  replaced: { textDecorationLine: "line-through" },
  pill: { alignItems: "flex-start" },
  attachments: {
    paddingTop: 0,
    paddingLeft: 62,
    paddingRight: spacing.lg,
    paddingBottom: spacing.md,
  },
});
