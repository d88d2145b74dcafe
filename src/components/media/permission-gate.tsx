import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { EmptyMessage } from "@/components/ui/status-message";
import { type DevicePermission, useDevicePermission } from "@/hooks/media/use-device-permission";

interface PermissionGateProps {
  permission: DevicePermission;
  /** Replaces the explanation of what the app uses the permission for. */
  message?: string;
  children: ReactNode;
}

const PERMISSION_ICONS = { camera: "camera-off", microphone: "microphone-off" } as const;

/** Renders its children once the permission is granted, and an explanation while it is denied. */
export function PermissionGate({
  permission,
  message,
  children,
}: PermissionGateProps): ReactElement | null {
  const { t } = useTranslation();
  const { status, openSettings } = useDevicePermission(permission);
  if (status === "checking") return null;
  if (status === "granted") return <>{children}</>;
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyMessage
        icon={PERMISSION_ICONS[permission]}
        title={t(`media.permission.${permission}.title`)}
        message={message ?? t(`media.permission.${permission}.message`)}
        action={{ label: t("media.permission.openSettings"), onPress: openSettings }}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
