import type { ControlServices } from "@/device/control-services";
import type { CoreServices } from "@/device/core-services";
import type { DocumentServices } from "@/device/document-services";
import type { MediaServices } from "@/device/media-services";
import type { SystemServices } from "@/device/system-services";

/** Everything that differs between a phone, the browser preview and a test. Entry points hand it in. */
export interface DeviceServices extends CoreServices {
  /** Makes native controls and system bars use `colorScheme`; "auto" follows the system. */
  overrideColorScheme(colorScheme: "light" | "dark" | "auto"): void;
  controls: ControlServices;
  documents: DocumentServices;
  media: MediaServices;
  system: SystemServices;
}
