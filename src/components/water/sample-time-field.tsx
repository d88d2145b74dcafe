import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { FieldError } from "@/components/ui/field-error";
import { useReference } from "@/hooks/session/use-reference";
import { useAppServices } from "@/hooks/use-app-services";

interface SampleTimeFieldProps {
  /** Epoch milliseconds. */
  value: number;
  onChange: (value: number) => void;
}

/** The platform's picker, in the facility's zone. A time in the future becomes the current time. */
export function SampleTimeField({ value, onChange }: SampleTimeFieldProps): ReactElement {
  const { t } = useTranslation();
  const { clock, device } = useAppServices();
  const { DateTimePicker } = device.controls;
  const { timezone } = useReference().facility;
  const [wasInFuture, setWasInFuture] = useState(false);

  function handleChange(pickedMs: number): void {
    const nowMs = clock.now();
    setWasInFuture(pickedMs > nowMs);
    onChange(Math.min(pickedMs, nowMs));
  }

  return (
    <>
      <DateTimePicker
        label={t("water.sampleTime.title")}
        mode="datetime"
        value={value}
        timeZone={timezone}
        onChange={handleChange}
      />
      {wasInFuture && <FieldError message={t("water.sampleTime.inFuture")} />}
    </>
  );
}
