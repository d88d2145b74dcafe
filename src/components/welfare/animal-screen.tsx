import { useLocalSearchParams, useRouter } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { FormScreen } from "@/components/ui/form-screen";
import { RowGroup } from "@/components/ui/row-group";
import { SectionLabel } from "@/components/ui/section-label";
import { Sheet } from "@/components/ui/sheet";
import { SkeletonList } from "@/components/ui/skeleton";
import { EmptyMessage, ErrorMessage } from "@/components/ui/status-message";
import { AnimalProfile } from "@/components/welfare/animal-profile";
import { AssessmentRow } from "@/components/welfare/assessment-row";
import { ProtocolTiles } from "@/components/welfare/protocol-tiles";
import { TrendCard } from "@/components/welfare/trend-card";
import { WelfareNotFoundScreen } from "@/components/welfare/welfare-status-screen";
import type { WelfareProtocol } from "@/domain/reference";
import { listTotalTrends } from "@/domain/welfare/results";
import { usePermission, useReference } from "@/hooks/session/use-reference";
import { useAnimalAssessments } from "@/hooks/welfare/use-assessment-queries";

function AnimalHistory({ animalId }: { animalId: string }): ReactElement {
  const { t } = useTranslation();
  const { protocolsById } = useReference();
  const { data: chains, isError, refetch } = useAnimalAssessments(animalId);
  if (isError) return <ErrorMessage onRetry={() => void refetch()} />;
  if (!chains) return <SkeletonList />;
  if (chains.length === 0)
    return (
      <EmptyMessage
        habitat="kelp"
        icon="heart-pulse"
        title={t("welfare.review.empty")}
        message={t("welfare.animal.emptyMessage")}
      />
    );

  const trends = listTotalTrends(
    chains.map(({ head }) => head),
    protocolsById,
    animalId,
  );
  return (
    <>
      {trends.map((trend) => (
        <TrendCard key={trend.protocol.id} {...trend} />
      ))}
      <SectionLabel title={t("welfare.animal.assessments")} count={chains.length} />
      <RowGroup>
        {chains.map((chain) => (
          <AssessmentRow key={chain.id} chain={chain} animalId={animalId} />
        ))}
      </RowGroup>
    </>
  );
}

/** An animal's welfare history, which every user may read. */
export function AnimalScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { animalId } = useLocalSearchParams<{ animalId: string }>();
  const { animalsById, protocols } = useReference();
  const canWrite = usePermission("welfare.write");
  const [isChoosingProtocol, setIsChoosingProtocol] = useState(false);
  const animal = animalsById.get(animalId);
  if (!animal) return <WelfareNotFoundScreen />;

  function openForm({ id }: WelfareProtocol): void {
    setIsChoosingProtocol(false);
    router.push({ pathname: "/welfare/score", params: { protocolId: id, animalId } });
  }

  const onlyProtocol = protocols.length === 1 ? protocols[0] : undefined;
  const canAssess = canWrite && !animal.isArchived && protocols.length > 0;
  return (
    <FormScreen
      title={animal.identifier}
      subtitle={t("welfare.animal.history")}
      footer={
        canAssess && (
          <Button
            icon="plus"
            label={t("welfare.animal.assess")}
            onPress={() => (onlyProtocol ? openForm(onlyProtocol) : setIsChoosingProtocol(true))}
          />
        )
      }
    >
      <AnimalProfile animal={animal} />
      <AnimalHistory animalId={animalId} />
      <Sheet
        isOpen={isChoosingProtocol}
        onClose={() => setIsChoosingProtocol(false)}
        title={t("welfare.chooseProtocol")}
      >
        <ProtocolTiles onSelect={openForm} />
      </Sheet>
    </FormScreen>
  );
}
