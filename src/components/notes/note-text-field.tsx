import type { ComponentProps, ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { TextField } from "@/components/ui/text-field";
import { MAX_NOTE_LENGTH } from "@/domain/text-limits";
import { useLengthError } from "@/hooks/forms/use-length-error";

type NoteTextFieldProps = Omit<ComponentProps<typeof TextField>, "label" | "error"> & {
  value: string;
};

export function NoteTextField(props: NoteTextFieldProps): ReactElement {
  const { t } = useTranslation();
  const error = useLengthError(props.value, MAX_NOTE_LENGTH);
  return (
    <TextField
      multiline
      label={t("notes.label")}
      placeholder={t("notes.placeholder")}
      error={error}
      {...props}
    />
  );
}
