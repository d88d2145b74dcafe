import type { ComponentProps, ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { TextField } from "@/components/ui/text-field";
import { countExcessCharacters } from "@/domain/notes";

type NoteTextFieldProps = Omit<ComponentProps<typeof TextField>, "label" | "error"> & {
  value: string;
};

/** Has no `maxLength`, which would truncate pasted text without a message. */
export function NoteTextField(props: NoteTextFieldProps): ReactElement {
  const { t } = useTranslation();
  const excessCount = countExcessCharacters(props.value);
  return (
    <TextField
      multiline
      label={t("notes.label")}
      placeholder={t("notes.placeholder")}
      error={excessCount > 0 ? t("notes.tooLong", { count: excessCount }) : null}
      {...props}
    />
  );
}
