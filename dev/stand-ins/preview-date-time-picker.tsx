import { use, type ReactElement } from "react";

import { MIN_TOUCH_TARGET, radii, spacing } from "@/constants/layout";
import { fontFamilies } from "@/constants/text-variants";
import type { DateTimePickerProps } from "@/device/control-services";
import { ColorSchemeContext, useColorTokens } from "@/hooks/use-color-tokens";

import { formatWallClock, parseWallClock } from "./wall-clock-text";

export function PreviewDateTimePicker({
  label,
  value,
  timeZone,
  mode,
  onChange,
}: DateTimePickerProps): ReactElement {
  const colors = useColorTokens();
  const colorScheme = use(ColorSchemeContext);
  return (
    <input
      type={mode === "date" ? "date" : "datetime-local"}
      aria-label={label}
      value={formatWallClock(value, timeZone, mode)}
      onChange={(event) => {
        const timestamp = parseWallClock(event.target.value, timeZone, mode);
        if (timestamp !== null) onChange(timestamp);
      }}
      style={{
        minHeight: MIN_TOUCH_TARGET,
        paddingInline: spacing.md,
        border: "none",
        borderRadius: radii.input,
        background: colors.input,
        color: colors.text,
        colorScheme,
        font: `16px ${fontFamilies.value}`,
      }}
    />
  );
}
