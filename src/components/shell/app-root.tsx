import { ExpoRoot } from "expo-router";
import type { ReactElement } from "react";

import { AppServicesContext } from "@/hooks/use-app-services";
import type { AppServices } from "@/services/app-services";

const routes = require.context("../../app");

export function AppRoot({ services }: { services: AppServices }): ReactElement {
  return (
    <AppServicesContext value={services}>
      <ExpoRoot context={routes} />
    </AppServicesContext>
  );
}
