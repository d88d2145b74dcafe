import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { createCorrection } from "@/domain/corrections";
import type { CorrectableEntry, StoredEntry } from "@/domain/entries";
import { useSession } from "@/hooks/session/use-session";
import { useAppServices } from "@/hooks/use-app-services";
import { useToast } from "@/hooks/use-toast";
import { playLightHaptic } from "@/utils/haptics";

export type CorrectionSheetName = "correct" | "void" | "delete" | "deleteRefused";

export interface CorrectionController<Payload extends CorrectableEntry = CorrectableEntry> {
  openSheetName: CorrectionSheetName | null;
  openSheet(name: CorrectionSheetName): void;
  closeSheet(): void;
  /** Kept when a sheet is dismissed, so that a stray swipe loses no text. */
  reason: string;
  setReason(reason: string): void;
  isSaving: boolean;
  hasFailed: boolean;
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

/** Corrects, voids or deletes `head`, the version in force of a reading, assessment or note. */
export function useCorrection<Payload extends CorrectableEntry>(
  head: StoredEntry<Payload>,
  { renewNestedIds = (entry) => entry, onSaved, onDeleted }: CorrectionOptions<Payload> = {},
): CorrectionController<Payload> {
  const { t } = useTranslation();
  const { clock, device, reportError } = useAppServices();
  const session = useSession();
  const showToast = useToast();
  const [openSheetName, setOpenSheetName] = useState<CorrectionSheetName | null>(null);
  const [reason, setReason] = useState("");
  // The id exists before the press, so that a double tap saves once.
  const [correctionId, setCorrectionId] = useState(() => device.random.createUuid());

  const saving = useMutation({
    mutationFn: (correction: Payload) => session.saveEntries({ entries: [correction] }),
    onError: (error) => reportError(error),
    onSuccess(_result, correction) {
      setOpenSheetName(null);
      setReason("");
      setCorrectionId(device.random.createUuid());
      playLightHaptic();
      showToast({ message: t("common.savedOnDevice") });
      onSaved?.(correction);
    },
  });

  const deletion = useMutation({
    mutationFn: () => session.deleteEntry(head.entry.id),
    onError: (error) => reportError(error),
    onSuccess(wasDeleted) {
      setOpenSheetName(wasDeleted ? null : "deleteRefused");
      if (!wasDeleted) return;
      showToast({ message: t("corrections.deleted") });
      onDeleted?.();
    },
  });

  function save(changes: Partial<Payload>, isVoid: boolean): void {
    const correction = createCorrection(renewNestedIds({ ...head.entry, ...changes }), {
      id: correctionId,
      userId: session.userId,
      recordedAt: new Date(clock.now()).toISOString(),
      correctionReason: reason.trim(),
      isVoid,
    });
    saving.mutate(correction);
  }

  return {
    openSheetName,
    openSheet(name) {
      saving.reset();
      deletion.reset();
      setOpenSheetName(name);
    },
    closeSheet: () => setOpenSheetName(null),
    reason,
    setReason,
    isSaving: saving.isPending || deletion.isPending,
    hasFailed: saving.isError || deletion.isError,
    isVoid: head.entry.isVoid,
    isCorrection: head.entry.rootEntryId !== null,
    canRequestDeletion: head.entry.userId === session.userId && head.syncState !== "synced",
    saveCorrection: (changes) => save(changes, false),
    saveVoid: () => save({}, true),
    deleteEntry: () => deletion.mutate(),
  };
}
