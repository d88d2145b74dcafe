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
    const { rejectedCount } = session.syncStatus$.peek();
    const detail = t("queue.keptOnDevice");
    if (!isComplete) {
      showToast({ tone: "warning", message: t("queue.syncIncomplete"), detail });
    } else if (rejectedCount > 0) {
      const message = t("home.rejectedCount", { count: rejectedCount });
      showToast({ tone: "warning", message, detail });
    } else {
      showToast({ message: t("queue.syncComplete") });
    }
  }

  function syncNow(): void {
    void session.syncNow().then(announceSyncResult);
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
    syncNow,
    retryEntry: (entryId) => void session.retryEntry(entryId).then(syncNow, handleFailure),
    retryConflict: (entryId) => void session.retryConflict(entryId).then(syncNow, handleFailure),
    deleteEntry: (entryId) => removeEntry(entryId, t("queue.delete.done")),
    discardConflict: (entryId) => removeEntry(entryId, t("queue.conflict.discarded")),
  };
}
