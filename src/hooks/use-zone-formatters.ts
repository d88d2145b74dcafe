import { useValue } from "@legendapp/state/react";
import { useCalendars, useLocales } from "expo-localization";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { getFacilityDate } from "@/domain/facility-time";
import { useAppServices } from "@/hooks/use-app-services";
import { useClockValue } from "@/hooks/use-clock-value";
import { createFormatters, type Formatters } from "@/utils/formatters";

/** For screens without a session. Signed-in screens use `useFormatters`. */
export function useZoneFormatters(timezone: string): Formatters {
  const { t, i18n } = useTranslation();
  const { preferences$ } = useAppServices();
  const followsSystem = useValue(preferences$.language) === "system";
  const [deviceLocale] = useLocales();
  const [deviceCalendar] = useCalendars();
  const today = useClockValue((nowMs) => getFacilityDate(new Date(nowMs), timezone));

  // The device's region refines its own language: es-MX writes 8.7 where es writes 8,7.
  const isDeviceLanguage = deviceLocale.languageCode === i18n.language;
  const languageTag = isDeviceLanguage ? deviceLocale.languageTag : i18n.language;
  const separator =
    followsSystem || isDeviceLanguage
      ? deviceLocale.decimalSeparator
      : t("format.decimalSeparator");
  const decimalSeparator = separator === "," ? "," : ".";
  const uses24HourClock = deviceCalendar.uses24hourClock ?? true;

  return useMemo(
    () => createFormatters({ t, languageTag, decimalSeparator, uses24HourClock, timezone, today }),
    [t, languageTag, decimalSeparator, uses24HourClock, timezone, today],
  );
}
