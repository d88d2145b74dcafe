import type { ReactElement } from "react";

import { AppProviders } from "@/components/shell/app-providers";
import { LauncherIntegration } from "@/components/shell/launcher-integration";
import { RootNavigator } from "@/components/shell/root-navigator";

export default function RootLayout(): ReactElement {
  return (
    <AppProviders>
      <RootNavigator />
      <LauncherIntegration />
    </AppProviders>
  );
}
