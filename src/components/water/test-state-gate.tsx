import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { SkeletonList } from "@/components/ui/skeleton";
import { ErrorMessage, NoPermissionMessage } from "@/components/ui/status-message";
import { usePermission } from "@/hooks/session/use-reference";
import type { WaterTest } from "@/hooks/water/use-water-test";

/** Renders the inputs of a water test only once the user may type into them. */
export function TestStateGate({
  test,
  children,
}: {
  test: WaterTest;
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const canWrite = usePermission("water.write");
  if (!canWrite) return <NoPermissionMessage title={t("water.noPermission")} />;
  if (test.draft.status === "loading") return <SkeletonList rowCount={5} />;
  if (test.draft.status === "error") return <ErrorMessage onRetry={test.draft.reload} />;
  return <>{children}</>;
}
