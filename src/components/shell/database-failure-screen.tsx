import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { ErrorMessage } from "@/components/ui/status-message";
import { TabScreen } from "@/components/ui/tab-screen";
import { useAppServices } from "@/hooks/use-app-services";

export function DatabaseFailureScreen(): ReactElement {
  const { t } = useTranslation();
  const { auth } = useAppServices();
  return (
    <TabScreen>
      <ErrorMessage
        title={t("system.databaseFailure.title")}
        message={t("system.databaseFailure.message")}
        onRetry={() => void auth.start()}
      />
      <Button
        variant="text"
        label={t("system.databaseFailure.signOut")}
        onPress={() => void auth.signOut()}
      />
    </TabScreen>
  );
}
