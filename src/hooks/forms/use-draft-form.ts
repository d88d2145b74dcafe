import { useCallback, useEffect, useLayoutEffect, useRef, useState } from "react";
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { Entry } from "@/domain/entries";
import {
  createDraftStore,
  deriveEntryId,
  type DraftIdentity,
  type DraftPart,
} from "@/hooks/forms/draft-store";
import { useSession } from "@/hooks/session/use-session";
import { useAppServices } from "@/hooks/use-app-services";
import { useToast } from "@/hooks/use-toast";
import { playLightHaptic } from "@/utils/haptics";

/** Only the first render's options are used: give the component a `key` per draft. */
export interface DraftFormOptions<Values> {
  draftKey: string;
  /** Raw input, which must survive JSON serialization. */
  defaultValues: Values;
  /** An empty form without attachments leaves no draft behind. */
  isEmpty(values: Values): boolean;
}

export interface DraftForm<Values extends FieldValues> {
  draftKey: string;
  form: UseFormReturn<Values>;
  /** Inputs must not be shown before it is "ready". */
  status: "loading" | "ready" | "error";
  reload(): void;
  /** The uuid that the entry for `fieldKey` will be saved under. It survives a restart. */
  getEntryId(fieldKey: string): string;
  isSaving: boolean;
  hasSaveFailed: boolean;
  /**
   * Stores `entries` and, in the same transaction, deletes the draft or replaces it with
   * `remainingValues`. Resolves with false if nothing was saved; the form then keeps its values.
   * An edit made during the transaction stays in the form as a draft.
   */
  save(entries: Entry[], remainingValues?: Values): Promise<boolean>;
  /** Deletes the draft, or only `part` of it, with its attachments. */
  discard(part?: DraftPart<Values>): Promise<void>;
}

/** A react-hook-form whose every change is stored as the active user's draft. */
export function useDraftForm<Values extends FieldValues>({
  draftKey,
  defaultValues,
  isEmpty,
}: DraftFormOptions<Values>): DraftForm<Values> {
  const { t } = useTranslation();
  const { device, clock, reportError } = useAppServices();
  const session = useSession();
  const showToast = useToast();
  const form = useForm<Values>({ defaultValues: defaultValues as DefaultValues<Values> });
  const [identity, setIdentity] = useState<DraftIdentity | null>(null);
  const [hasLoadFailed, setHasLoadFailed] = useState(false);
  const [saveState, setSaveState] = useState<"idle" | "saving" | "failed">("idle");
  // A second tap can arrive before the render that disables Save.
  const isSavingRef = useRef(false);

  const [store] = useState(() =>
    createDraftStore<Values>({
      session,
      clock,
      random: device.random,
      draftKey,
      defaultValues,
      getValues: form.getValues,
      isEmpty,
      onReplace(nextIdentity, values) {
        form.reset(values);
        setIdentity(nextIdentity);
      },
      onWriteError(error) {
        reportError(error);
        showToast({
          tone: "danger",
          message: t("forms.draftFailed"),
          detail: t("forms.freeUpStorage"),
        });
      },
    }),
  );

  const reload = useCallback(() => {
    store.load().catch((error: unknown) => {
      reportError(error);
      setHasLoadFailed(true);
    });
  }, [store, reportError]);

  useEffect(() => {
    reload();
    return store.subscribe();
  }, [store, reload]);

  useLayoutEffect(
    () => form.subscribe({ formState: { values: true }, callback: store.scheduleWrite }),
    [form, store],
  );

  const getEntryId = useCallback(
    (fieldKey: string) => (identity ? deriveEntryId(identity, fieldKey) : ""),
    [identity],
  );

  async function saveEntries(entries: Entry[], remainingValues?: Values): Promise<boolean> {
    if (isSavingRef.current || entries.length === 0) return false;
    isSavingRef.current = true;
    setSaveState("saving");
    const isSaved = await store.save(entries, remainingValues).then(
      () => true,
      (error: unknown) => {
        reportError(error);
        return false;
      },
    );
    isSavingRef.current = false;
    setSaveState(isSaved ? "idle" : "failed");
    if (isSaved) playLightHaptic();
    return isSaved;
  }

  function handleDiscardError(error: unknown): void {
    reportError(error);
    showToast({ tone: "danger", message: t("forms.discardFailed") });
  }

  const unloadedStatus = hasLoadFailed ? "error" : "loading";
  return {
    draftKey,
    form,
    status: identity ? "ready" : unloadedStatus,
    reload,
    getEntryId,
    isSaving: saveState === "saving",
    hasSaveFailed: saveState === "failed",
    save: saveEntries,
    discard: (part) => store.discard(part).catch(handleDiscardError),
  };
}
