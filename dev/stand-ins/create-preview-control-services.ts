import type { ControlServices } from "@/device/control-services";

export function createPreviewControlServices(): ControlServices {
  return {};
}
