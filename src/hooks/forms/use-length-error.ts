import { useTranslation } from "react-i18next";

import { countExcessCharacters } from "@/domain/text-limits";

/** The message for a field whose `text` exceeds `maxLength`, or null if it fits. */
export function useLengthError(text: string, maxLength: number): string | null {
  const { t } = useTranslation();
  const count = countExcessCharacters(text, maxLength);
  return count > 0 ? t("forms.tooLong", { count, limit: maxLength }) : null;
}
