import { useLocalSearchParams, useRouter } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { FormScreen } from "@/components/ui/form-screen";
import { RowGroup } from "@/components/ui/row-group";
import { SectionLabel } from "@/components/ui/section-label";
import { Sheet } from "@/components/ui/sheet";
import { SkeletonList } from "@/components/ui/skeleton";
import { EmptyMessage, ErrorMessage, NotFoundMessage } from "@/components/ui/status-message";
import { StatusPill } from "@/components/ui/status-pill";
import { AnimalThumbnail } from "@/components/welfare/animal-thumbnail";
import { AssessmentRow } from "@/components/welfare/assessment-row";
import { ProtocolTiles } from "@/components/welfare/protocol-tiles";
import { TrendCard } from "@/components/welfare/trend-card";
import { WelfareStatusScreen } from "@/components/welfare/welfare-gate";
import { spacing } from "@/constants/layout";
import type { Animal } from "@/domain/reference";
import { listTotalTrends } from "@/domain/welfare/results";
import { usePermission, useReference } from "@/hooks/session/use-reference";
import { useAnimalAssessments } from "@/hooks/welfare/use-assessment-queries";
import { useDueAssessments } from "@/hooks/welfare/use-due-assessments";
import { useWelfareText } from "@/hooks/welfare/use-welfare-text";

function AnimalProfile({ animal }: { animal: Animal }): ReactElement {
  const { t } = useTranslation();
  const { enclosuresById } = useReference();
  const { describeSpecies } = useWelfareText();
  const { dueAssessments = [] } = useDueAssessments(animal.isArchived ? [] : [animal]);
  return (
    <Card style={styles.profile}>
      <AnimalThumbnail animalId={animal.id} size={76} />
      <View style={styles.names}>
        <AppText variant="titleSmall">{describeSpecies(animal)}</AppText>
        {animal.commonName !== null && (
          <AppText variant="caption" color="textSecondary" style={styles.taxon}>
            {animal.taxon}
          </AppText>
        )}
        <AppText variant="caption" color="textSecondary">
          {enclosuresById.get(animal.enclosureId)?.name}
        </AppText>
        {animal.isArchived && (
          <StatusPill tone="neutral" icon="archive-outline" label={t("welfare.animal.archived")} />
        )}
        {dueAssessments.map(({ protocol }) => (
          <StatusPill
            key={protocol.id}
            tone="warning"
            icon="clock-outline"
            label={t("welfare.animal.due", { protocol: protocol.name })}
          />
        ))}
      </View>
    </Card>
  );
}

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
  if (!animal) {
    return (
      <WelfareStatusScreen>
        <NotFoundMessage />
      </WelfareStatusScreen>
    );
  }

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
            onPress={() => setIsChoosingProtocol(true)}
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
        <ProtocolTiles
          onSelect={({ id }) => {
            setIsChoosingProtocol(false);
            router.push({ pathname: "/welfare/score", params: { protocolId: id, animalId } });
          }}
        />
      </Sheet>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  profile: { flexDirection: "row", alignItems: "center", gap: spacing.lg },
  names: { flex: 1, alignItems: "flex-start", gap: 2 },
  taxon: { fontStyle: "italic" },
});
