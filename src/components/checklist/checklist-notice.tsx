import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { NoticeBanner } from "@/components/ui/notice-banner";
import type { ChecklistEditor } from "@/hooks/checklist/use-checklist-editor";
import { useFormatters } from "@/hooks/use-formatters";

/** Says that the checklist is read-only, or that its answers count for another day than today. */
export function ChecklistNotice({ editor }: { editor: ChecklistEditor }): ReactElement | null {
  const { t } = useTranslation();
  const { formatLongDate } = useFormatters();
  const { readOnlyReason, isToday, date } = editor;

  if (readOnlyReason) {
    const message = t(
      readOnlyReason === "date" ? "checklist.readOnlyMessage" : "checklist.readOnlyPermission",
    );
    return (
      <NoticeBanner
        tone="neutral"
        icon="lock-outline"
        title={t("checklist.readOnly")}
        message={message}
      />
    );
  }
  if (isToday) return null;
  return (
    <NoticeBanner
      tone="warning"
      icon="calendar-alert"
      title={t("checklist.pastDate", { date: formatLongDate(date) })}
      message={t("checklist.pastDateMessage")}
    />
  );
}
