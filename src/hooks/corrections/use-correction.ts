import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { createCorrection } from "@/domain/corrections";
import { getChainId, type CorrectableEntry, type StoredEntry } from "@/domain/entries";
import { isBlank } from "@/domain/water-test";
import { useDraftForm, type DraftForm } from "@/hooks/forms/use-draft-form";
import { useSession } from "@/hooks/session/use-session";
import { useAppServices } from "@/hooks/use-app-services";
import { useToast } from "@/hooks/use-toast";

/** A correction replaces an entry's content, and a void withdraws the entry. */
export type RevisionType = "correct" | "void";
export type CorrectionSheetName = RevisionType | "delete" | "deleteRefused";

interface CorrectionDraft {
  reasons: Record<RevisionType, string>;
  /** Only the fields that the user has edited, as typed. */
  edits: object;
}

export interface CorrectionController<
  Payload extends CorrectableEntry = CorrectableEntry,
  Fields = unknown,
> {
  draft: DraftForm<CorrectionDraft>;
  /** What the user began and has not saved. */
  unsavedType: RevisionType | null;
  openSheetName: CorrectionSheetName | null;
  openSheet(name: CorrectionSheetName): void;
  closeSheet(): void;
  reasons: Record<RevisionType, string>;
  setReason(type: RevisionType, reason: string): void;
  edits: Partial<Fields>;
  editFields(changes: Partial<Fields>): void;
  isDeleting: boolean;
  hasDeletionFailed: boolean;
  isVoid: boolean;
  isCorrection: boolean;
  /** The entry is the user's own and not known to be on the server. */
  canRequestDeletion: boolean;
  saveCorrection(changes: Partial<Payload>): void;
  saveVoid(): void;
  deleteEntry(): void;
}

interface CorrectionOptions<Payload extends CorrectableEntry> {
  /** Gives the records inside a copied entry, such as welfare scores, ids of their own. */
  renewNestedIds?: (entry: Payload) => Payload;
  onSaved?: (correction: Payload) => void;
  onDeleted?: () => void;
}

function getUnsavedType({ reasons, edits }: CorrectionDraft): RevisionType | null {
  if (Object.keys(edits).length > 0 || !isBlank(reasons.correct)) return "correct";
  return isBlank(reasons.void) ? null : "void";
}

/**
 * Corrects, voids or deletes `head`, the version in force of a reading, assessment or note. What
 * the user types is a draft of the whole chain, so it outlasts a colleague's correction.
 */
export function useCorrection<Payload extends CorrectableEntry, Fields = unknown>(
  head: StoredEntry<Payload>,
  { renewNestedIds = (entry) => entry, onSaved, onDeleted }: CorrectionOptions<Payload> = {},
): CorrectionController<Payload, Fields> {
  const { t } = useTranslation();
  const { clock, reportError } = useAppServices();
  const session = useSession();
  const showToast = useToast();
  const [openSheetName, setOpenSheetName] = useState<CorrectionSheetName | null>(null);
  const draft = useDraftForm<CorrectionDraft>({
    draftKey: `correction/${getChainId(head.entry)}`,
    defaultValues: { reasons: { correct: "", void: "" }, edits: {} },
    isEmpty: (values) => getUnsavedType(values) === null,
  });
  const { control, getValues, setValue } = draft.form;
  const reasons = useWatch({ control, name: "reasons" });
  const edits = useWatch({ control, name: "edits" });
  const isCorrection = head.entry.rootEntryId !== null;

  const deletion = useMutation({
    mutationFn: () => session.deleteEntry(head.entry.id),
    onError: (error) => reportError(error),
    onSuccess(wasDeleted) {
      setOpenSheetName(wasDeleted ? null : "deleteRefused");
      if (!wasDeleted) return;
      if (!isCorrection) void draft.discard();
      showToast({ message: t("corrections.deleted") });
      onDeleted?.();
    },
  });

  async function saveRevision(type: RevisionType, changes: Partial<Payload>): Promise<void> {
    const correction = createCorrection(renewNestedIds({ ...head.entry, ...changes }), {
      id: draft.getEntryId("correction"),
      userId: session.userId,
      recordedAt: new Date(clock.now()).toISOString(),
      correctionReason: reasons[type].trim(),
      isVoid: type === "void",
    });
    if (!(await draft.save([correction]))) return;
    setOpenSheetName(null);
    showToast({ message: t("common.savedOnDevice") });
    onSaved?.(correction);
  }

  return {
    draft,
    unsavedType: getUnsavedType({ reasons, edits }),
    openSheetName: draft.status === "ready" ? openSheetName : null,
    openSheet(name) {
      deletion.reset();
      setOpenSheetName(name);
    },
    closeSheet: () => setOpenSheetName(null),
    reasons,
    setReason: (type, reason) => setValue("reasons", { ...getValues("reasons"), [type]: reason }),
    edits,
    editFields: (changes) => setValue("edits", { ...getValues("edits"), ...changes }),
    isDeleting: deletion.isPending,
    hasDeletionFailed: deletion.isError,
    isVoid: head.entry.isVoid,
    isCorrection,
    canRequestDeletion: head.entry.userId === session.userId && head.syncState !== "synced",
    saveCorrection: (changes) => void saveRevision("correct", changes),
    saveVoid: () => void saveRevision("void", {}),
    deleteEntry: () => deletion.mutate(),
  };
}
