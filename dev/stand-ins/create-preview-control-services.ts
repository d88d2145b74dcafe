import type { ControlServices } from "@/device/control-services";

import { createTabKeyProps } from "./create-tab-key-props";
import { PreviewDateTimePicker } from "./preview-date-time-picker";
import { PreviewTabNavigator } from "./preview-tab-navigator";

export function createPreviewControlServices(): ControlServices {
  return {
    TabNavigator: PreviewTabNavigator,
    DateTimePicker: PreviewDateTimePicker,
    createTabKeyProps,
  };
}
