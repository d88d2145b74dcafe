import { hide as hideSplashScreen } from "expo-splash-screen";
import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { FailureScreen } from "@/components/shell/failure-screen";
import { useAppServices } from "@/hooks/use-app-services";

export function CrashScreen({ onRestart }: { onRestart: () => void }): ReactElement {
  const { t } = useTranslation();
  const { auth, reportError } = useAppServices();

  // The error may have come before the first screen.
  useEffect(() => hideSplashScreen(), []);

  return (
    <FailureScreen
      title={t("system.crash.title")}
      message={t("system.crash.message")}
      retryLabel={t("system.crash.restart")}
      onRetry={onRestart}
      onSignOut={() => void auth.signOut().then(onRestart, reportError)}
    />
  );
}
