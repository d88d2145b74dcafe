import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ChoiceButtons } from "@/components/ui/choice-buttons";
import { Icon } from "@/components/ui/icon";
import { Sheet } from "@/components/ui/sheet";
import { Touchable } from "@/components/ui/touchable";
import { MIN_TOUCH_TARGET, radii, spacing } from "@/constants/layout";
import { getFacilityDate, getStartOfDate } from "@/domain/facility-time";
import type { ExportPeriod } from "@/domain/record-export";
import type { ExportForm } from "@/hooks/export/use-export-form";
import { useReference } from "@/hooks/session/use-reference";
import { useAppServices } from "@/hooks/use-app-services";
import { useColorTokens } from "@/hooks/use-color-tokens";
import { useFormatters } from "@/hooks/use-formatters";

type PeriodEnd = keyof ExportPeriod;

const PERIOD_ENDS: PeriodEnd[] = ["from", "to"];
const PRESETS = [
  { name: "week", dayCount: 7 },
  { name: "month", dayCount: 30 },
  { name: "year", dayCount: 366 },
] as const;

interface DateButtonProps {
  label: string;
  dateText: string;
  onPress: () => void;
}

function DateButton({ label, dateText, onPress }: DateButtonProps): ReactElement {
  const colors = useColorTokens();
  return (
    <Touchable
      role="button"
      aria-label={`${label}: ${dateText}`}
      onPress={onPress}
      style={[styles.dateButton, { borderColor: colors.border }]}
    >
      <View style={styles.dateText}>
        <AppText variant="caption" color="textSecondary">
          {label}
        </AppText>
        <AppText variant="bodyStrong">{dateText}</AppText>
      </View>
      <Icon name="calendar-blank-outline" size={20} color="accent" />
    </Touchable>
  );
}

interface DateSheetProps {
  title: string;
  initialDate: string;
  onConfirm: (date: string) => void;
  onClose: () => void;
}

/** Holds the picked date until it is confirmed, since a wheel passes through other dates. */
function DateSheet({ title, initialDate, onConfirm, onClose }: DateSheetProps): ReactElement {
  const { t } = useTranslation();
  const { DateTimePicker } = useAppServices().device.controls;
  const { timezone } = useReference().facility;
  const [timestamp, setTimestamp] = useState(() => getStartOfDate(initialDate, timezone).getTime());

  function confirmDate(): void {
    onConfirm(getFacilityDate(new Date(timestamp), timezone));
    onClose();
  }

  return (
    <Sheet isOpen title={title} onClose={onClose}>
      <DateTimePicker
        mode="date"
        label={title}
        value={timestamp}
        timeZone={timezone}
        onChange={setTimestamp}
      />
      <Button label={t("common.done")} onPress={confirmDate} />
    </Sheet>
  );
}

export function ExportPeriodFields({ form }: { form: ExportForm }): ReactElement {
  const { t } = useTranslation();
  const { timezone } = useReference().facility;
  const { formatMonthDay } = useFormatters();
  const [editedEnd, setEditedEnd] = useState<PeriodEnd | null>(null);

  return (
    <Card>
      <ChoiceButtons
        label={t("export.period.title")}
        options={PRESETS.map(({ name, dayCount }) => ({
          value: dayCount,
          label: t(`export.period.${name}`),
        }))}
        value={form.endsToday ? form.dayCount : null}
        onChange={form.selectRecentDays}
      />
      <View style={styles.dates}>
        {PERIOD_ENDS.map((end) => (
          <DateButton
            key={end}
            label={t(`export.period.${end}`)}
            dateText={formatMonthDay(getStartOfDate(form.period[end], timezone))}
            onPress={() => setEditedEnd(end)}
          />
        ))}
      </View>
      {editedEnd && (
        <DateSheet
          title={t(`export.period.${editedEnd}Title`)}
          initialDate={form.period[editedEnd]}
          onConfirm={(date) => form.selectDate(editedEnd, date)}
          onClose={() => setEditedEnd(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  dates: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  dateButton: {
    flexGrow: 1,
    flexBasis: 120,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
    borderWidth: 1,
  },
  dateText: { flex: 1 },
});
