import type { ControlServices } from "@/device/control-services";

export function createNativeControlServices(): ControlServices {
  return {};
}
