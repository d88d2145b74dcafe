import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { NoEnclosuresMessage } from "@/components/checklist/empty-messages";
import { EnclosureProgressRow } from "@/components/checklist/enclosure-progress-row";
import { RowGroup } from "@/components/ui/row-group";
import { SectionLabel } from "@/components/ui/section-label";
import { SkeletonList } from "@/components/ui/skeleton";
import { ErrorMessage } from "@/components/ui/status-message";
import type { Home } from "@/hooks/home/use-home";
import { usePermission } from "@/hooks/session/use-reference";

function EnclosureRows({ home }: { home: Home }): ReactElement {
  const router = useRouter();
  const canWriteChecklists = usePermission("checklist.write");
  const { round, draftEnclosureIds, openAlerts } = home;

  if (round.status === "pending") return <SkeletonList />;
  if (round.status === "error") return <ErrorMessage onRetry={home.retry} />;
  if (round.rows.length === 0) return <NoEnclosuresMessage />;
  return (
    <RowGroup>
      {round.rows.map((row) => {
        const enclosureId = row.enclosure.id;
        const hasDraft = draftEnclosureIds.has(enclosureId);
        return (
          <EnclosureProgressRow
            key={enclosureId}
            row={row}
            hasDraft={hasDraft}
            hasAlert={openAlerts.enclosureIds.has(enclosureId)}
            onPress={() =>
              router.navigate(
                hasDraft || (row.hasChecklist && canWriteChecklists)
                  ? `/checklists/${enclosureId}`
                  : `/enclosure/${enclosureId}`,
              )
            }
          />
        );
      })}
    </RowGroup>
  );
}

export function HomeEnclosures({ home }: { home: Home }): ReactElement {
  const { t } = useTranslation();
  const { doneCount, requiredCount } = home.totalProgress;
  return (
    <>
      <SectionLabel
        title={t("home.myEnclosures")}
        count={requiredCount > 0 ? `${doneCount}/${requiredCount}` : undefined}
      />
      <EnclosureRows home={home} />
    </>
  );
}
