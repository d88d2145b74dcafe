import { ExpoRoot } from "expo-router";
import { useState, type ReactElement } from "react";

import { CrashBoundary } from "@/components/shell/crash-boundary";
import { HasRestartedContext } from "@/hooks/system/restart-context";
import { AppServicesContext } from "@/hooks/use-app-services";
import type { AppServices } from "@/services/app-services";

const routes = require.context("../../app");

export function AppRoot({ services }: { services: AppServices }): ReactElement {
  const [restartCount, setRestartCount] = useState(0);
  const hasRestarted = restartCount > 0;
  return (
    <AppServicesContext value={services}>
      <CrashBoundary
        key={restartCount}
        onError={services.reportError}
        onRestart={() => setRestartCount(restartCount + 1)}
      >
        <HasRestartedContext value={hasRestarted}>
          <ExpoRoot context={routes} location={hasRestarted ? "/" : undefined} />
        </HasRestartedContext>
      </CrashBoundary>
    </AppServicesContext>
  );
}
