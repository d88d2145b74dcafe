import { DateTimePicker } from "@expo/ui/community/datetime-picker";
import { use, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/button";
import { spacing } from "@/constants/layout";
import type { DateTimePickerProps } from "@/device/control-services";
import { ColorSchemeContext, useColorTokens } from "@/hooks/use-color-tokens";
import { useZoneFormatters } from "@/hooks/use-zone-formatters";
import { convertFromDeviceDate, convertToDeviceDate } from "@/utils/wall-clock";

type PickerProps = Required<Omit<DateTimePickerProps, "label">>;

interface PickerAppearance {
  accentColor: string;
  themeVariant: "light" | "dark";
  locale: string;
}

function usePickerAppearance(): PickerAppearance {
  const { i18n } = useTranslation();
  return {
    accentColor: useColorTokens().accent,
    themeVariant: use(ColorSchemeContext),
    locale: i18n.language,
  };
}

function IosPicker({ value, timeZone, mode, onChange }: PickerProps): ReactElement {
  const appearance = usePickerAppearance();
  return (
    <DateTimePicker
      mode={mode}
      display="spinner"
      value={new Date(value)}
      timeZoneName={timeZone}
      onValueChange={(_, date) => onChange(date.getTime())}
      {...appearance}
    />
  );
}

/** Android has separate date and time dialogs, and both work only in the device's zone. */
function AndroidPicker({ value, timeZone, mode, onChange }: PickerProps): ReactElement {
  const appearance = usePickerAppearance();
  const { formatMonthDay, formatTime } = useZoneFormatters(timeZone);
  // With only a date to pick, its dialog opens at once.
  const [openMode, setOpenMode] = useState<"date" | "time" | null>(mode === "date" ? mode : null);
  const deviceDate = convertToDeviceDate(value, timeZone);

  function handlePick(pickedDate: Date): void {
    const [day, time] = openMode === "date" ? [pickedDate, deviceDate] : [deviceDate, pickedDate];
    setOpenMode(null);
    onChange(convertFromDeviceDate(day, time, timeZone));
  }

  return (
    <View style={styles.row}>
      <Button
        variant="secondary"
        icon="calendar"
        label={formatMonthDay(value)}
        onPress={() => setOpenMode("date")}
        style={styles.button}
      />
      {mode === "datetime" && (
        <Button
          variant="secondary"
          icon="clock-outline"
          label={formatTime(value)}
          onPress={() => setOpenMode("time")}
          style={styles.button}
        />
      )}
      {openMode && (
        <DateTimePicker
          mode={openMode}
          value={deviceDate}
          onValueChange={(_, date) => handlePick(date)}
          onDismiss={() => setOpenMode(null)}
          {...appearance}
        />
      )}
    </View>
  );
}

export function NativeDateTimePicker({
  label,
  mode = "datetime",
  ...pickerProps
}: DateTimePickerProps): ReactElement {
  const Picker = Platform.OS === "ios" ? IosPicker : AndroidPicker;
  return (
    <View role="group" aria-label={label}>
      <Picker mode={mode} {...pickerProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  button: { flexGrow: 1 },
});
