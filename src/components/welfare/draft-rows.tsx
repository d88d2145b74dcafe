import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ui/list-row";
import { RowGroup } from "@/components/ui/row-group";
import { SectionLabel } from "@/components/ui/section-label";
import { StatusPill } from "@/components/ui/status-pill";
import { AnimalThumbnail } from "@/components/welfare/animal-thumbnail";
import { listUnscoredCells } from "@/domain/welfare/score-sheet";
import { useReference } from "@/hooks/session/use-reference";
import type { AssessmentValues } from "@/hooks/welfare/use-assessment-form";
import { useAssessmentDrafts } from "@/hooks/welfare/use-assessment-queries";
import { useWelfareText } from "@/hooks/welfare/use-welfare-text";

function DraftRow({ values }: { values: AssessmentValues }): ReactElement | null {
  const { t } = useTranslation();
  const router = useRouter();
  const { describeSubject } = useWelfareText();
  const { target, animalIds } = values;
  const protocol = useReference().protocolsById.get(target.protocolId);
  if (!protocol) return null;

  const cellCount = animalIds.length * protocol.criteria.length;
  const scoredCount = cellCount - listUnscoredCells(values, protocol.criteria).length;
  const progress = target.correctedEntryId
    ? t("welfare.correction.title")
    : t("welfare.form.progress", { scoredCount, cellCount });
  return (
    <ListRow
      title={describeSubject(animalIds)}
      subtitle={`${protocol.name} · ${progress}`}
      leading={<AnimalThumbnail animalId={animalIds[0]} hasHabitatIcon={animalIds.length > 1} />}
      trailing={<StatusPill tone="warning" label={t("common.notSaved")} />}
      onPress={() =>
        router.push(
          target.correctedEntryId
            ? `/welfare/correct/${target.correctedEntryId}`
            : { pathname: "/welfare/score", params: target },
        )
      }
    />
  );
}

/** The user's unfinished assessments. Renders nothing when there are none. */
export function DraftRows(): ReactElement | null {
  const { t } = useTranslation();
  const drafts = useAssessmentDrafts().data ?? [];
  if (drafts.length === 0) return null;
  return (
    <>
      <SectionLabel title={t("welfare.drafts")} count={drafts.length} />
      <RowGroup>
        {drafts.map((draft) => (
          <DraftRow key={draft.key} values={draft.values.values} />
        ))}
      </RowGroup>
    </>
  );
}
