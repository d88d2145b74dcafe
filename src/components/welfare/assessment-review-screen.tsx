import { useLocalSearchParams, useRouter } from "expo-router";
import { useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ChainAttachButton } from "@/components/corrections/chain-attach-button";
import { Button } from "@/components/ui/button";
import { NoticeBanner } from "@/components/ui/notice-banner";
import { RowGroup } from "@/components/ui/row-group";
import { RowList } from "@/components/ui/row-list";
import { SectionLabel } from "@/components/ui/section-label";
import { Sheet } from "@/components/ui/sheet";
import { StackScreen } from "@/components/ui/stack-screen";
import { AssessmentLoader } from "@/components/welfare/assessment-loader";
import { AssessmentSummary } from "@/components/welfare/assessment-summary";
import { ResultRow } from "@/components/welfare/result-row";
import { ScoreList } from "@/components/welfare/score-list";
import type { WelfareProtocol } from "@/domain/reference";
import { listAnimalResults, type AnimalResult } from "@/domain/welfare/results";
import { usePermission } from "@/hooks/session/use-reference";
import { usePreviousTotals, type AssessmentChain } from "@/hooks/welfare/use-assessment-queries";
import { useWelfareText } from "@/hooks/welfare/use-welfare-text";

function AssessmentReview({
  chain,
  protocol,
}: {
  chain: AssessmentChain;
  protocol: WelfareProtocol;
}): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { describeSubject, describeTotal, getIdentifier } = useWelfareText();
  const { entry, occurredAt } = chain.head;
  const results = useMemo(() => listAnimalResults(entry, protocol), [entry, protocol]);
  const previousTotals = usePreviousTotals(
    protocol,
    entry.isVoid ? [] : entry.animalIds,
    occurredAt,
  ).data;
  const [openResult, setOpenResult] = useState<AnimalResult | null>(null);
  const canAttach = usePermission("welfare.write");
  const onlyResult = results.length === 1 ? results[0] : undefined;
  const headerProps = {
    title: describeSubject(entry.animalIds),
    subtitle: protocol.name,
    actions: canAttach && <ChainAttachButton chain={chain} subject={protocol.name} />,
  };
  const voidNotice = entry.isVoid && (
    <NoticeBanner
      tone="neutral"
      icon="cancel"
      title={t("welfare.review.voided")}
      message={t("welfare.review.voidedMessage")}
    />
  );
  const summary = <AssessmentSummary chain={chain} protocol={protocol} />;

  function openHistory(animalId: string): void {
    setOpenResult(null);
    router.push(`/animal/${animalId}`);
  }

  if (onlyResult) {
    const { animalId } = onlyResult;
    return (
      <StackScreen {...headerProps}>
        {voidNotice}
        <RowGroup>
          <ResultRow
            protocol={protocol}
            result={onlyResult}
            previousTotal={previousTotals?.get(animalId)?.total}
            hasDetails={false}
            onPress={() => openHistory(animalId)}
          />
        </RowGroup>
        <ScoreList protocol={protocol} result={onlyResult} />
        {summary}
      </StackScreen>
    );
  }
  return (
    <StackScreen isScrollable={false} {...headerProps}>
      {voidNotice}
      <RowList
        header={summary}
        sections={[
          {
            key: "results",
            header: <SectionLabel title={t("welfare.review.worstFirst")} count={results.length} />,
            items: results,
          },
        ]}
        getItemKey={({ animalId }) => animalId}
        renderItem={(result) => (
          <ResultRow
            hasDetails
            protocol={protocol}
            result={result}
            previousTotal={previousTotals?.get(result.animalId)?.total}
            onPress={() => setOpenResult(result)}
          />
        )}
      />
      {openResult && (
        <Sheet
          isOpen
          onClose={() => setOpenResult(null)}
          title={getIdentifier(openResult.animalId)}
          message={`${t("welfare.total")} ${describeTotal(protocol, openResult.total)}`}
        >
          <ScoreList protocol={protocol} result={openResult} />
          <Button
            variant="secondary"
            icon="history"
            label={t("welfare.animal.history")}
            onPress={() => openHistory(openResult.animalId)}
          />
        </Sheet>
      )}
    </StackScreen>
  );
}

export function AssessmentReviewScreen(): ReactElement {
  const { assessmentId } = useLocalSearchParams<{ assessmentId: string }>();
  return (
    <AssessmentLoader assessmentId={assessmentId}>
      {(chain, protocol) => <AssessmentReview chain={chain} protocol={protocol} />}
    </AssessmentLoader>
  );
}
