import "@expo/metro-runtime";

import { registerRootComponent } from "expo";
import { getLocales } from "expo-localization";
import { preventAutoHideAsync } from "expo-splash-screen";

import { AppRoot } from "@/components/shell/app-root";
import type { DeviceServices } from "@/device/device-services";
import { selectLanguage } from "@/i18n/create-i18n";
import { createAppServices } from "@/services/create-app-services";
import { startBackgroundWork } from "@/services/start-background-work";

/** Runs once per process, also when the system starts it only for a widget or background task. */
export function registerApp(device: DeviceServices): void {
  const services = createAppServices(device);
  preventAutoHideAsync().catch(services.reportError);
  services.preferences$.theme.onChange(
    ({ value: theme }) => device.overrideColorScheme(theme === "system" ? "auto" : theme),
    { initial: true },
  );
  startBackgroundWork(services, () =>
    selectLanguage(
      services.preferences$.language.peek(),
      getLocales().map(({ languageCode }) => languageCode),
    ),
  );
  registerRootComponent(() => <AppRoot services={services} />);
}
