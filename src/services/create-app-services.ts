import { createAuthService } from "@/auth/auth-service";
import type { DeviceServices } from "@/device/device-services";
import type { AppServices } from "@/services/app-services";
import { loadPreferences } from "@/state/preferences";
import { createServerClock } from "@/sync/server-clock";

export function createAppServices(device: DeviceServices): AppServices {
  const clock = createServerClock(device);
  const reportError = (error: unknown): void => console.error(error);
  return {
    device,
    clock,
    reportError,
    preferences$: loadPreferences(device.keyValueStorage),
    auth: createAuthService({ device, clock, reportError }),
  };
}
