import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconBadge } from "@/components/ui/icon-badge";
import { ListRow } from "@/components/ui/list-row";
import { RowList } from "@/components/ui/row-list";
import { SectionLabel } from "@/components/ui/section-label";
import { SkeletonList } from "@/components/ui/skeleton";
import { EmptyMessage, ErrorMessage } from "@/components/ui/status-message";
import { AssessmentRow } from "@/components/welfare/assessment-row";
import { DetailLine } from "@/components/welfare/detail-line";
import type { WorstScoreFlag } from "@/db/repositories/assessments";
import { useReference } from "@/hooks/session/use-reference";
import { useFormatters } from "@/hooks/use-formatters";
import type { AnimalScope } from "@/hooks/welfare/use-animal-scope";
import {
  useAssessmentPages,
  useWorstScoreFlags,
  type AssessmentChain,
} from "@/hooks/welfare/use-assessment-queries";
import { useWelfareText } from "@/hooks/welfare/use-welfare-text";

function FlagRow({ flag }: { flag: WorstScoreFlag }): ReactElement | null {
  const { t } = useTranslation();
  const router = useRouter();
  const { animalsById, protocolsById } = useReference();
  const { formatDay } = useFormatters();
  const { describeAnimal, describeCriteria } = useWelfareText();
  const animal = animalsById.get(flag.animalId);
  const protocol = protocolsById.get(flag.protocolId);
  if (!animal || !protocol) return null;
  return (
    <ListRow
      title={animal.identifier}
      subtitle={`${describeAnimal(animal)}\n${protocol.name} · ${formatDay(flag.occurredAt)}`}
      leading={<IconBadge tone="warning" icon="heart-pulse" size={44} />}
      onPress={() => router.push(`/animal/${animal.id}`)}
    >
      <DetailLine
        icon="alert"
        color="warning"
        text={t("welfare.worstScore", {
          criteria: describeCriteria(protocol, flag.criterionIds),
        })}
      />
    </ListRow>
  );
}

/** The animals whose latest assessment has a worst-possible score, then the recent assessments. */
export function ReviewTab({ scope }: { scope: AnimalScope }): ReactElement {
  const { t } = useTranslation();
  const { user } = useReference();
  const animalIds = scope.animals.map(({ id }) => id);
  // A search lets a user assess an animal outside the scope, and that assessment must be findable.
  const authorId = scope.enclosure ? undefined : user.id;
  const flags = useWorstScoreFlags(animalIds);
  const { query: chains, loadMore } = useAssessmentPages({ animalIds, authorId });
  if (flags.isError || chains.isError)
    return <ErrorMessage onRetry={() => void Promise.all([flags.refetch(), chains.refetch()])} />;
  if (!flags.data || !chains.data) return <SkeletonList />;

  return (
    <RowList<WorstScoreFlag | AssessmentChain>
      sections={[
        {
          key: "flags",
          header: (
            <SectionLabel title={t("welfare.review.needsAttention")} count={flags.data.length} />
          ),
          items: flags.data,
        },
        {
          key: "recent",
          header: <SectionLabel title={t("welfare.review.recent")} />,
          items: chains.data,
        },
      ]}
      getItemKey={(item) => ("head" in item ? item.id : `${item.entryId}/${item.animalId}`)}
      renderItem={(item) =>
        "head" in item ? <AssessmentRow chain={item} /> : <FlagRow flag={item} />
      }
      emptyMessage={
        <EmptyMessage
          habitat="polar"
          title={t("welfare.review.empty")}
          message={t("welfare.review.emptyMessage")}
        />
      }
      onEndReached={loadMore}
    />
  );
}
