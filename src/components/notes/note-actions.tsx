import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CorrectionActions } from "@/components/corrections/correction-actions";
import { CorrectionSheet } from "@/components/corrections/correction-sheet";
import { NoteTextField } from "@/components/notes/note-text-field";
import type { StoredNote } from "@/db/repositories/notes";
import type { EnclosureNote } from "@/domain/entries";
import { useCorrection } from "@/hooks/corrections/use-correction";
import { useNoteProblem } from "@/hooks/notes/use-note-problem";
import { useGoBack } from "@/hooks/use-go-back";

export function NoteActions({ head }: { head: StoredNote }): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const controller = useCorrection<EnclosureNote, { text: string }>(head, { onDeleted: goBack });
  const text = controller.edits.text ?? head.entry.text;
  const problem = useNoteProblem(text);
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
        blockedReason={problem}
        onSave={() => controller.saveCorrection({ text: text.trim() })}
      >
        <NoteTextField
          value={text}
          onChangeText={(nextText) => controller.editFields({ text: nextText })}
        />
      </CorrectionSheet>
    </>
  );
}
