import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AnimalScoring } from "@/components/welfare/animal-scoring";
import { GroupScoring } from "@/components/welfare/group-scoring";
import { MemberPicker } from "@/components/welfare/member-picker";
import { WelfareGuard } from "@/components/welfare/welfare-guard";
import {
  WelfareLoadingScreen,
  WelfareNotFoundScreen,
} from "@/components/welfare/welfare-status-screen";
import type { WelfareProtocol } from "@/domain/reference";
import { getDraftKey, getTargetName, type AssessmentTarget } from "@/domain/welfare/subjects";
import { useReference } from "@/hooks/session/use-reference";
import { useNewAssessment } from "@/hooks/welfare/use-new-assessment";

interface NewAssessmentProps {
  protocol: WelfareProtocol;
  target: AssessmentTarget;
  targetName: string;
  startsWithDue: boolean;
}

function NewAssessment({
  protocol,
  target,
  targetName,
  startsWithDue,
}: NewAssessmentProps): ReactElement {
  const { t } = useTranslation();
  const { form, entryId, isClosing, saveAssessment } = useNewAssessment(protocol, target);
  const { status, reload } = form.draft;
  if (status !== "ready" || isClosing) {
    return <WelfareLoadingScreen hasFailed={status === "error"} onRetry={reload} />;
  }

  const scoringProps = { form, entryId, onSave: () => void saveAssessment() };
  if (target.animalId)
    return (
      <AnimalScoring title={t("welfare.title")} animalId={target.animalId} {...scoringProps} />
    );
  if (form.animalIds.length > 0) return <GroupScoring title={targetName} {...scoringProps} />;
  return (
    <MemberPicker
      title={targetName}
      protocol={protocol}
      target={target}
      startsWithDue={startsWithDue}
      onStart={form.setAnimalIds}
    />
  );
}

/** Its parameters are an `AssessmentTarget`, and `members=due` to start with the animals that are due. */
export function AssessmentScreen(): ReactElement {
  const { protocolId, animalId, enclosureId, taxon, members } = useLocalSearchParams<
    AssessmentTarget & { members?: "due" }
  >();
  const reference = useReference();
  const target = { protocolId, animalId, enclosureId, taxon };
  const protocol = reference.protocolsById.get(protocolId);
  const targetName = getTargetName(target, reference);
  return (
    <WelfareGuard>
      {protocol && targetName ? (
        <NewAssessment
          key={getDraftKey(target)}
          protocol={protocol}
          target={target}
          targetName={targetName}
          startsWithDue={members === "due"}
        />
      ) : (
        <WelfareNotFoundScreen />
      )}
    </WelfareGuard>
  );
}
