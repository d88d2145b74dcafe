import { useTranslation } from "react-i18next";

import { useSession } from "@/hooks/session/use-session";
import { useAppServices } from "@/hooks/use-app-services";
import { useToast } from "@/hooks/use-toast";

export interface QueueActions {
  syncNow(): void;
  retryEntry(entryId: string): void;
  retryConflict(entryId: string): void;
  deleteEntry(entryId: string): void;
  discardConflict(entryId: string): void;
}

/** Each action reports its result, or its failure, in a toast. */
export function useQueueActions(): QueueActions {
  const { t } = useTranslation();
  const session = useSession();
  const { reportError } = useAppServices();
  const showToast = useToast();

  function handleFailure(error: unknown): void {
    reportError(error);
    showToast({ tone: "danger", message: t("queue.actionFailed") });
  }

  function announceSyncResult(isComplete: boolean): void {
    showToast(
      isComplete
        ? { message: t("queue.syncComplete") }
        : { tone: "warning", message: t("queue.syncIncomplete"), detail: t("queue.keptOnDevice") },
    );
  }

  function removeEntry(entryId: string, successMessage: string): void {
    session
      .deleteEntry(entryId)
      .then((isDeleted) =>
        showToast(
          isDeleted
            ? { message: successMessage }
            : { tone: "warning", message: t("queue.delete.refused") },
        ),
      )
      .catch(handleFailure);
  }

  return {
    syncNow: () => void session.syncNow().then(announceSyncResult),
    retryEntry: (entryId) => void session.retryEntry(entryId).catch(handleFailure),
    retryConflict: (entryId) => void session.retryConflict(entryId).catch(handleFailure),
    deleteEntry: (entryId) => removeEntry(entryId, t("queue.delete.done")),
    discardConflict: (entryId) => removeEntry(entryId, t("queue.conflict.discarded")),
  };
}
