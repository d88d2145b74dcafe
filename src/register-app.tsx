import "@expo/metro-runtime";

import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";

import { AppRoot } from "@/components/shell/app-root";
import type { DeviceServices } from "@/device/device-services";
import { createAppServices } from "@/services/create-app-services";

/** Runs once per process. Sync starts here, so that it also runs when no screen is mounted. */
export function registerApp(device: DeviceServices): void {
  const services = createAppServices(device);
  preventAutoHideAsync().catch(services.reportError);
  services.preferences$.theme.onChange(
    ({ value: theme }) => device.overrideColorScheme(theme === "system" ? "auto" : theme),
    { initial: true },
  );
  void services.auth.start();
  registerRootComponent(() => <AppRoot services={services} />);
}
