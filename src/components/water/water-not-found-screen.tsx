import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { StackScreen } from "@/components/ui/stack-screen";
import { NotFoundMessage } from "@/components/ui/status-message";

export function WaterNotFoundScreen({ subject }: { subject: "exhibit" | "reading" }): ReactElement {
  const { t } = useTranslation();
  return (
    <StackScreen title={t("water.title")}>
      <NotFoundMessage title={t(`water.notFound.${subject}`)} />
    </StackScreen>
  );
}
