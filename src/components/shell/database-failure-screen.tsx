import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { FailureScreen } from "@/components/shell/failure-screen";
import { useAppServices } from "@/hooks/use-app-services";

export function DatabaseFailureScreen(): ReactElement {
  const { t } = useTranslation();
  const { auth, reportError } = useAppServices();
  return (
    <FailureScreen
      title={t("system.databaseFailure.title")}
      message={t("system.databaseFailure.message")}
      retryLabel={t("common.tryAgain")}
      onRetry={() => void auth.start()}
      onSignOut={() => void auth.signOut().catch(reportError)}
    />
  );
}
