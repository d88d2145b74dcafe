import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyMessage } from "@/components/ui/status-message";

export function NoEnclosuresMessage(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyMessage habitat="kelp" title={t("home.empty.title")} message={t("home.empty.message")} />
  );
}

export function NoChecklistMessage(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyMessage
      habitat="kelp"
      icon="clipboard-text-off-outline"
      title={t("checklist.noChecklist")}
      message={t("checklist.noChecklistMessage")}
    />
  );
}
