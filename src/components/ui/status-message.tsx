import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { HabitatThumbnail } from "@/components/ui/habitat-thumbnail";
import { IconBadge } from "@/components/ui/icon-badge";
import type { IconName } from "@/constants/icons";
import { spacing } from "@/constants/layout";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useGoBack } from "@/hooks/use-go-back";

interface MessageProps {
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
}

type MessageOverrides = Partial<Pick<MessageProps, "title" | "message">>;

const PICTURE_SIZE = 88;

/** A centered heading with an explanation below it. */
export function MessageText({ title, message }: Omit<MessageProps, "action">): ReactElement {
  return (
    <View style={styles.text}>
      <AppText role="heading" variant="title" align="center">
        {title}
      </AppText>
      {message ? (
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      ) : null}
    </View>
  );
}

function StatusMessage({
  picture,
  action,
  ...textProps
}: MessageProps & { picture: ReactNode }): ReactElement {
  return (
    <View style={styles.container}>
      {picture}
      <MessageText {...textProps} />
      {action && (
        <Button
          variant="secondary"
          label={action.label}
          onPress={action.onPress}
          style={styles.action}
        />
      )}
    </View>
  );
}

export function EmptyMessage({
  habitat = "reef",
  icon,
  ...messageProps
}: MessageProps & { habitat?: string; icon?: IconName }): ReactElement {
  return (
    <StatusMessage
      picture={<HabitatThumbnail enclosure={{ habitat }} icon={icon} size={PICTURE_SIZE} />}
      {...messageProps}
    />
  );
}

export function ErrorMessage({
  title,
  message,
  onRetry,
}: MessageOverrides & { onRetry?: () => void }): ReactElement {
  const { t } = useTranslation();
  const displayedTitle = title ?? t("common.error.title");
  useAnnouncement(displayedTitle);
  return (
    <StatusMessage
      picture={<IconBadge tone="danger" icon="alert-circle-outline" size={PICTURE_SIZE} />}
      title={displayedTitle}
      message={message ?? t("common.error.message")}
      action={onRetry && { label: t("common.tryAgain"), onPress: onRetry }}
    />
  );
}

export function NoPermissionMessage({ title, message }: MessageOverrides): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <StatusMessage
      picture={<IconBadge tone="warning" icon="lock-outline" size={PICTURE_SIZE} />}
      title={title ?? t("common.noPermission.title")}
      message={message ?? t("common.noPermission.message")}
      action={{ label: t("common.goBack"), onPress: goBack }}
    />
  );
}

export function NotFoundMessage({ title, message }: MessageOverrides): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <EmptyMessage
      habitat="ocean"
      icon="compass-outline"
      title={title ?? t("common.notFound.title")}
      message={message ?? t("common.notFound.message")}
      action={{ label: t("common.goBack"), onPress: goBack }}
    />
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  text: { gap: spacing.sm, maxWidth: 360 },
  action: { minWidth: 160, marginTop: spacing.xs },
});
