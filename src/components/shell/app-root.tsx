import { ExpoRoot } from "expo-router";
import { useState, type ReactElement } from "react";

import { CrashBoundary } from "@/components/shell/crash-boundary";
import { AppServicesContext } from "@/hooks/use-app-services";
import type { AppServices } from "@/services/app-services";

const routes = require.context("../../app");

export function AppRoot({ services }: { services: AppServices }): ReactElement {
  const [restartCount, setRestartCount] = useState(0);
  // A restart opens Home, because the link that started the app may be what crashed it.
  const location = restartCount > 0 ? "/" : undefined;
  return (
    <AppServicesContext value={services}>
      <CrashBoundary
        key={restartCount}
        onError={services.reportError}
        onRestart={() => setRestartCount(restartCount + 1)}
      >
        <ExpoRoot context={routes} location={location} />
      </CrashBoundary>
    </AppServicesContext>
  );
}
