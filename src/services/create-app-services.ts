import { createAuthService } from "@/auth/auth-service";
import type { DeviceServices } from "@/device/device-services";
import type { AppServices } from "@/services/app-services";
import { loadPreferences } from "@/state/preferences";
import { createServerClock } from "@/sync/server-clock";
import { redactError } from "@/utils/redact-error";

export function createAppServices(device: DeviceServices): AppServices {
  const clock = createServerClock(device);

  function reportError(error: unknown): void {
    if (device.buildSettings.isDevelopment) console.error(error);
    else device.system.recordError(redactError(error));
  }

  return {
    device,
    clock,
    reportError,
    preferences$: loadPreferences(device.keyValueStorage),
    auth: createAuthService({ device, clock, reportError }),
  };
}
