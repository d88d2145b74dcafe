import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { AttachmentTarget } from "@/domain/media";
import { createNote, getNoteDraftKey } from "@/domain/notes";
import { useDraftForm, type DraftForm } from "@/hooks/forms/use-draft-form";
import { useHasNoteDraft } from "@/hooks/notes/use-has-note-draft";
import { useNoteProblem } from "@/hooks/notes/use-note-problem";
import { useSession } from "@/hooks/session/use-session";
import { useAppServices } from "@/hooks/use-app-services";
import { useGoBack } from "@/hooks/use-go-back";
import { useToast } from "@/hooks/use-toast";

export interface NoteForm {
  draft: DraftForm<{ text: string }>;
  text: string;
  setText(text: string): void;
  /** Why the note cannot be saved, or null if it can. */
  problem: string | null;
  canDiscard: boolean;
  attachmentTarget: AttachmentTarget;
  save(): Promise<void>;
}

export function useNoteForm(enclosureId: string): NoteForm {
  const { t } = useTranslation();
  const { clock } = useAppServices();
  const { userId } = useSession();
  const goBack = useGoBack();
  const showToast = useToast();
  const draft = useDraftForm({
    draftKey: getNoteDraftKey(enclosureId),
    defaultValues: { text: "" },
    isEmpty: (values) => values.text.trim() === "",
  });
  const text = useWatch({ control: draft.form.control, name: "text" });
  const problem = useNoteProblem(text);
  const hasDraft = useHasNoteDraft(enclosureId);
  const id = draft.getEntryId("note");

  return {
    draft,
    text,
    setText: (nextText) => draft.form.setValue("text", nextText),
    problem,
    canDiscard: hasDraft && draft.status === "ready",
    attachmentTarget: { parentType: "note", parentId: id, draftKey: draft.draftKey },
    async save() {
      const note = createNote({ id, userId, enclosureId, text, readingId: null }, clock.now());
      if (!(await draft.save([note]))) return;
      goBack();
      showToast({ message: t("common.savedOnDevice") });
    },
  };
}
