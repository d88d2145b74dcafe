import { useTranslation } from "react-i18next";

import { isTooLong, MAX_NOTE_LENGTH } from "@/domain/text-limits";

/** Why a note with `text` cannot be saved, or null if it can. */
export function useNoteProblem(text: string): string | null {
  const { t } = useTranslation();
  if (text.trim() === "") return t("notes.textRequired");
  return isTooLong(text, MAX_NOTE_LENGTH) ? t("notes.tooLong") : null;
}
