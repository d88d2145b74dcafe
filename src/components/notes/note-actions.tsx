import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CorrectionActions } from "@/components/corrections/correction-actions";
import { CorrectionSheet } from "@/components/corrections/correction-sheet";
import { TextField } from "@/components/ui/text-field";
import type { StoredNote } from "@/db/repositories/notes";
import { MAX_NOTE_LENGTH } from "@/domain/corrections";
import { useCorrection } from "@/hooks/corrections/use-correction";
import { useGoBack } from "@/hooks/use-go-back";

export function NoteActions({ head }: { head: StoredNote }): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const [editedText, setEditedText] = useState<string | null>(null);
  const controller = useCorrection(head, { onSaved: () => setEditedText(null), onDeleted: goBack });
  const text = editedText ?? head.entry.text;
  return (
    <>
      <CorrectionActions
        controller={controller}
        voidReasonStarters={[t("notes.reasons.wrongEnclosure"), t("notes.reasons.outdated")]}
      />
      <CorrectionSheet
        controller={controller}
        name="correct"
        reasonStarters={[t("notes.reasons.typo"), t("notes.reasons.moreDetail")]}
        blockedReason={text.trim() === "" ? t("notes.textRequired") : null}
        onSave={() => controller.saveCorrection({ text: text.trim() })}
      >
        <TextField
          multiline
          label={t("notes.label")}
          value={text}
          maxLength={MAX_NOTE_LENGTH}
          onChangeText={setEditedText}
        />
      </CorrectionSheet>
    </>
  );
}
