import type { Observable } from "@legendapp/state";

import type { AuthService } from "@/auth/auth-service";
import type { DeviceServices } from "@/device/device-services";
import type { Preferences } from "@/state/preferences";
import type { ServerClock } from "@/sync/server-clock";

/** The objects that live as long as the process does. */
export interface AppServices {
  device: DeviceServices;
  auth: AuthService;
  clock: ServerClock;
  preferences$: Observable<Preferences>;
  /** Records an unexpected error that the app has recovered from. */
  reportError(error: unknown): void;
}
