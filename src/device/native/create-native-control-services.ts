import type { ControlServices } from "@/device/control-services";
import { NativeDateTimePicker } from "@/device/native/native-date-time-picker";
import { NativeTabNavigator } from "@/device/native/native-tab-navigator";

export function createNativeControlServices(): ControlServices {
  return { TabNavigator: NativeTabNavigator, DateTimePicker: NativeDateTimePicker };
}
