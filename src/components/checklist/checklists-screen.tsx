import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ChecklistFormScreen } from "@/components/checklist/checklist-form-screen";
import { ChecklistGridScreen } from "@/components/checklist/checklist-grid-screen";
import { NoEnclosuresMessage } from "@/components/checklist/empty-messages";
import { SkeletonList } from "@/components/ui/skeleton";
import { StackScreen } from "@/components/ui/stack-screen";
import { ErrorMessage, NoPermissionMessage } from "@/components/ui/status-message";
import { findFirstUnfinished } from "@/domain/checklist";
import { useChecklistRound } from "@/hooks/checklist/use-checklist-round";
import { usePermission } from "@/hooks/session/use-reference";
import { useExhibitScope } from "@/hooks/use-exhibit-scope";
import { useFacilityDate } from "@/hooks/use-facility-date";
import { useIsTablet } from "@/hooks/use-is-tablet";

/** Opens the form of the first unfinished enclosure, and stays on it when a colleague finishes it. */
function FirstUnfinishedChecklist(): ReactElement {
  const { t } = useTranslation();
  const { status, rows, retry } = useChecklistRound(
    useExhibitScope().enclosures,
    useFacilityDate(),
  );
  const [enclosureId, setEnclosureId] = useState<string>();
  const firstRow =
    findFirstUnfinished(rows) ?? rows.find(({ hasChecklist }) => hasChecklist) ?? rows[0];
  if (enclosureId === undefined && firstRow) setEnclosureId(firstRow.enclosure.id);

  if (enclosureId !== undefined) return <ChecklistFormScreen initialEnclosureId={enclosureId} />;
  return (
    <StackScreen title={t("checklist.title")}>
      {status === "pending" && <SkeletonList />}
      {status === "error" && <ErrorMessage onRetry={retry} />}
      {status === "success" && <NoEnclosuresMessage />}
    </StackScreen>
  );
}

export function ChecklistsScreen(): ReactElement {
  const { t } = useTranslation();
  const isTablet = useIsTablet();
  if (!usePermission("checklist.write")) {
    return (
      <StackScreen title={t("checklist.title")}>
        <NoPermissionMessage />
      </StackScreen>
    );
  }
  return isTablet ? <ChecklistGridScreen /> : <FirstUnfinishedChecklist />;
}
