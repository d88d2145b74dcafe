import { TextInput } from "react-native";

import type { ControlServices, DateTimePickerProps } from "@/device/control-services";

import { PreviewTabNavigator } from "../../dev/stand-ins/preview-tab-navigator";
import { formatWallClock, parseWallClock } from "../../dev/stand-ins/wall-clock-text";

/** Driven with `fireEvent.changeText(input, "2027-01-10T08:30")`, in the picker's time zone. */
function TestDateTimePicker({ label, value, timeZone, mode, onChange }: DateTimePickerProps) {
  return (
    <TextInput
      aria-label={label}
      value={formatWallClock(value, timeZone, mode)}
      onChangeText={(text) => onChange(parseWallClock(text, timeZone, mode) ?? value)}
    />
  );
}

export function createTestControlServices(): ControlServices {
  return { TabNavigator: PreviewTabNavigator, DateTimePicker: TestDateTimePicker };
}
