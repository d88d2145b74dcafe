import { useTranslation } from "react-i18next";

import type { QueueEntry } from "@/hooks/queue/use-sync-queue";
import { useFormatters } from "@/hooks/use-formatters";

const EXPLAINED_ERROR_CODES = [
  "network",
  "timeout",
  "unexpectedResponse",
  "unavailable",
  "signInRequired",
  "forbidden",
  "unknown_reference",
  "payload_too_large",
] as const;

/** Why the entry failed, and when it is sent again. Null unless it is failed. */
export function useFailureText({
  syncState,
  isRejected,
  lastError,
  nextAttemptAt,
}: QueueEntry): string | null {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  if (syncState !== "failed") return null;

  const code =
    EXPLAINED_ERROR_CODES.find((explainedCode) => explainedCode === lastError) ??
    (isRejected ? "refused" : "unavailable");
  const reason = t(`queue.reasons.${code}`);
  return nextAttemptAt
    ? `${reason}. ${t("queue.nextRetry", { time: formatTime(nextAttemptAt) })}`
    : reason;
}
