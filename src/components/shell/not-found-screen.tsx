import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { StackScreen } from "@/components/ui/stack-screen";
import { EmptyMessage } from "@/components/ui/status-message";

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <StackScreen title={t("common.notFound.title")}>
      <EmptyMessage
        habitat="ocean"
        icon="compass-outline"
        title={t("system.notFound.title")}
        message={t("system.notFound.message")}
        action={{ label: t("system.notFound.goHome"), onPress: () => router.dismissTo("/") }}
      />
    </StackScreen>
  );
}
