import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyMessage } from "@/components/ui/status-message";

export function NoParametersMessage(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyMessage
      icon="flask-empty-outline"
      title={t("water.noParameters.title")}
      message={t("water.noParameters.message")}
    />
  );
}
