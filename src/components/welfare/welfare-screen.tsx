import { useLocalSearchParams, useRouter } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ExhibitScopeControl } from "@/components/exhibits/exhibit-scope-control";
import { SectionLabel } from "@/components/ui/section-label";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { SkeletonList } from "@/components/ui/skeleton";
import { StackScreen } from "@/components/ui/stack-screen";
import { EmptyMessage, ErrorMessage } from "@/components/ui/status-message";
import { DraftRows } from "@/components/welfare/draft-rows";
import { DueTab } from "@/components/welfare/due-tab";
import { ProtocolTiles } from "@/components/welfare/protocol-tiles";
import { ReviewTab } from "@/components/welfare/review-tab";
import { WelfareGuard } from "@/components/welfare/welfare-guard";
import { useReference } from "@/hooks/session/use-reference";
import { useIsTablet } from "@/hooks/use-is-tablet";
import { useAnimalScope, type AnimalScope } from "@/hooks/welfare/use-animal-scope";
import { countDueAnimals, useDueAssessments } from "@/hooks/welfare/use-due-assessments";

type WelfareTab = "assess" | "due" | "review";

function AssessTab({ scope }: { scope: AnimalScope }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { protocols } = useReference();
  const scopeParams = scope.enclosure
    ? { enclosureId: scope.enclosure.id }
    : { scope: scope.exhibitScope.scope };
  return (
    <>
      <DraftRows />
      {protocols.length === 0 ? (
        <EmptyMessage
          habitat="polar"
          title={t("welfare.noProtocols")}
          message={t("welfare.noProtocolsMessage")}
        />
      ) : (
        <>
          <SectionLabel title={t("welfare.chooseProtocol")} />
          <ProtocolTiles
            onSelect={({ id }) =>
              router.push({
                pathname: "/welfare/subjects",
                params: { protocolId: id, ...scopeParams },
              })
            }
          />
        </>
      )}
    </>
  );
}

function WelfareTabs(): ReactElement {
  const { t } = useTranslation();
  const { enclosureId } = useLocalSearchParams<{ enclosureId?: string }>();
  const scope = useAnimalScope(enclosureId);
  // Like alerts, a low score concerns a supervisor wherever it occurs.
  const reviewScope = useAnimalScope(enclosureId, "all");
  const { dueAssessments, isError, refetch } = useDueAssessments(scope.animals);
  const [tab, setTab] = useState<WelfareTab>("assess");
  const dueCount = countDueAnimals(dueAssessments ?? []);
  const isTablet = useIsTablet();
  const { exhibitScope } = tab === "review" ? reviewScope : scope;
  const scopeControl = tab !== "assess" && !scope.enclosure && (
    <ExhibitScopeControl isCompact={isTablet} state={exhibitScope} />
  );
  const dueFallback = isError ? <ErrorMessage onRetry={() => void refetch()} /> : <SkeletonList />;
  return (
    <StackScreen
      title={t("welfare.title")}
      subtitle={scope.enclosure?.name}
      actions={isTablet && scopeControl}
      isScrollable={tab === "assess"}
    >
      <SegmentedControl
        label={t("welfare.title")}
        options={[
          { value: "assess", label: t("welfare.tabs.assess") },
          {
            value: "due",
            label:
              dueCount > 0 ? t("welfare.tabs.dueWithCount", { dueCount }) : t("welfare.tabs.due"),
          },
          { value: "review", label: t("welfare.tabs.review") },
        ]}
        value={tab}
        onChange={setTab}
      />
      {!isTablet && scopeControl}
      {tab === "assess" && <AssessTab scope={scope} />}
      {tab === "due" && (dueAssessments ? <DueTab dueAssessments={dueAssessments} /> : dueFallback)}
      {tab === "review" && <ReviewTab scope={reviewScope} />}
    </StackScreen>
  );
}

/** The `enclosureId` parameter limits every tab to one enclosure. */
export function WelfareScreen(): ReactElement {
  return (
    <WelfareGuard>
      <WelfareTabs />
    </WelfareGuard>
  );
}
