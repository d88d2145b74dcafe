import { useTranslation } from "react-i18next";

import { MAX_NOTE_LENGTH } from "@/domain/corrections";
import { countExcessCharacters } from "@/domain/notes";

/** Why a note with `text` cannot be saved, or null if it can. */
export function useNoteProblem(text: string): string | null {
  const { t } = useTranslation();
  if (text.trim() === "") return t("notes.textRequired");
  return countExcessCharacters(text) > 0 ? t("notes.limit", { limit: MAX_NOTE_LENGTH }) : null;
}
