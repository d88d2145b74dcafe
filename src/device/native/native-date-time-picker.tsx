import { DateTimePicker } from "@expo/ui/community/datetime-picker";
import { use, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/button";
import { spacing } from "@/constants/layout";
import type { DateTimePickerProps } from "@/device/control-services";
import { ColorSchemeContext, useColorTokens } from "@/hooks/use-color-tokens";
import { convertFromDeviceDate, convertToDeviceDate } from "@/utils/wall-clock";

function usePickerAppearance(): {
  accentColor: string;
  themeVariant: "light" | "dark";
  locale: string;
} {
  const { i18n } = useTranslation();
  return {
    accentColor: useColorTokens().accent,
    themeVariant: use(ColorSchemeContext),
    locale: i18n.language,
  };
}

function IosDateTimePicker({
  label,
  value,
  timeZone,
  mode = "datetime",
  onChange,
}: DateTimePickerProps): ReactElement {
  const appearance = usePickerAppearance();
  return (
    <View role="group" aria-label={label}>
      <DateTimePicker
        mode={mode}
        display="spinner"
        value={new Date(value)}
        timeZoneName={timeZone}
        onValueChange={(_, date) => onChange(date.getTime())}
        {...appearance}
      />
    </View>
  );
}

/** Android has separate date and time dialogs, and both work only in the device's zone. */
function AndroidDateTimePicker({
  label,
  value,
  timeZone,
  mode = "datetime",
  onChange,
}: DateTimePickerProps): ReactElement {
  const appearance = usePickerAppearance();
  // With only a date to pick, its dialog opens at once.
  const [openMode, setOpenMode] = useState<"date" | "time" | null>(mode === "date" ? mode : null);
  const deviceDate = convertToDeviceDate(value, timeZone);
  const dateLabel = deviceDate.toLocaleDateString(appearance.locale, { dateStyle: "medium" });
  const timeLabel = deviceDate.toLocaleTimeString(appearance.locale, { timeStyle: "short" });

  function handlePick(pickedDate: Date): void {
    const [day, time] = openMode === "date" ? [pickedDate, deviceDate] : [deviceDate, pickedDate];
    setOpenMode(null);
    onChange(convertFromDeviceDate(day, time, timeZone));
  }

  return (
    <View role="group" aria-label={label} style={styles.row}>
      <Button
        variant="secondary"
        icon="calendar"
        label={dateLabel}
        onPress={() => setOpenMode("date")}
        style={styles.button}
      />
      {mode === "datetime" && (
        <Button
          variant="secondary"
          icon="clock-outline"
          label={timeLabel}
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

export const NativeDateTimePicker =
  Platform.OS === "ios" ? IosDateTimePicker : AndroidDateTimePicker;

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  button: { flexGrow: 1 },
});
