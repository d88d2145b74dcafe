import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Chip } from "@/components/ui/chip";
import { ListRow } from "@/components/ui/list-row";
import { RowList } from "@/components/ui/row-list";
import { SectionLabel } from "@/components/ui/section-label";
import { EmptyMessage } from "@/components/ui/status-message";
import { AnimalThumbnail } from "@/components/welfare/animal-thumbnail";
import { useReference } from "@/hooks/session/use-reference";
import { useFormatters } from "@/hooks/use-formatters";
import type { DueAssessment } from "@/hooks/welfare/use-due-assessments";
import { useWelfareText } from "@/hooks/welfare/use-welfare-text";

interface DueGroup {
  protocolId: string;
  enclosureId: string;
  items: DueAssessment[];
}

function groupByProtocolAndEnclosure(dueAssessments: DueAssessment[]): Map<string, DueGroup> {
  const groups = new Map<string, DueGroup>();
  for (const due of dueAssessments) {
    const key = `${due.protocol.id}/${due.animal.enclosureId}`;
    const group = groups.get(key) ?? {
      protocolId: due.protocol.id,
      enclosureId: due.animal.enclosureId,
      items: [],
    };
    group.items.push(due);
    groups.set(key, group);
  }
  return groups;
}

function DueGroupHeader({ protocolId, enclosureId, items }: DueGroup): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { enclosuresById, protocolsById } = useReference();
  const title = `${enclosuresById.get(enclosureId)?.name} · ${protocolsById.get(protocolId)?.name}`;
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
                params: { protocolId, enclosureId, members: "due" },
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
  const sections = [...groupByProtocolAndEnclosure(dueAssessments)].map(([key, group]) => ({
    key,
    header: <DueGroupHeader {...group} />,
    items: group.items,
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
