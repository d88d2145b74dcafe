import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Chip } from "@/components/ui/chip";
import { ListRow } from "@/components/ui/list-row";
import { RowList } from "@/components/ui/row-list";
import { SectionLabel } from "@/components/ui/section-label";
import { EmptyMessage } from "@/components/ui/status-message";
import { AnimalThumbnail } from "@/components/welfare/animal-thumbnail";
import { groupBy } from "@/domain/group-by";
import { useReference } from "@/hooks/session/use-reference";
import { useFormatters } from "@/hooks/use-formatters";
import type { DueAssessment } from "@/hooks/welfare/use-due-assessments";
import { useWelfareText } from "@/hooks/welfare/use-welfare-text";

function DueGroupHeader({ items }: { items: [DueAssessment, ...DueAssessment[]] }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { enclosuresById } = useReference();
  const { protocol, animal } = items[0];
  const { enclosureId } = animal;
  const title = `${enclosuresById.get(enclosureId)?.name} · ${protocol.name}`;
  const label = t("welfare.due.scoreAll", { count: items.length });
  return (
    <SectionLabel
      title={title}
      trailing={
        items.length > 1 && (
          <Chip
            tone="accent"
            label={label}
            aria-label={`${label}, ${title}`}
            onPress={() =>
              router.push({
                pathname: "/welfare/score",
                params: { protocolId: protocol.id, enclosureId, members: "due" },
              })
            }
          />
        )
      }
    />
  );
}

function DueRow({ animal, protocol, lastAssessedAt }: DueAssessment): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatDay } = useFormatters();
  const { describeSpecies } = useWelfareText();
  const lastAssessed =
    lastAssessedAt === undefined
      ? t("welfare.due.never")
      : t("welfare.due.last", { day: formatDay(lastAssessedAt) });
  return (
    <ListRow
      hasChevron
      title={animal.identifier}
      subtitle={`${describeSpecies(animal)} · ${lastAssessed}`}
      leading={<AnimalThumbnail animalId={animal.id} />}
      onPress={() =>
        router.push({
          pathname: "/welfare/score",
          params: { protocolId: protocol.id, animalId: animal.id },
        })
      }
    />
  );
}

export function DueTab({ dueAssessments }: { dueAssessments: DueAssessment[] }): ReactElement {
  const { t } = useTranslation();
  const groups = groupBy(
    dueAssessments,
    ({ protocol, animal }) => `${protocol.id}/${animal.enclosureId}`,
  );
  const sections = [...groups].map(([key, items]) => ({
    key,
    header: <DueGroupHeader items={items} />,
    items,
  }));
  return (
    <RowList
      sections={sections}
      getItemKey={({ animal }) => animal.id}
      renderItem={(due) => <DueRow {...due} />}
      emptyMessage={
        <EmptyMessage
          habitat="kelp"
          icon="check-bold"
          title={t("welfare.due.empty")}
          message={t("welfare.due.emptyMessage")}
        />
      }
    />
  );
}
