import type { ControlServices } from "@/device/control-services";

export function createTestControlServices(): ControlServices {
  return {};
}
