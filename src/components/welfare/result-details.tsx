import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { DetailLine } from "@/components/welfare/detail-line";
import type { WelfareProtocol } from "@/domain/reference";
import type { AnimalResult } from "@/domain/welfare/results";
import { useWelfareText } from "@/hooks/welfare/use-welfare-text";

/** What a total does not show: any worst-possible score, and the comments. */
export function ResultDetails({
  protocol,
  result,
}: {
  protocol: WelfareProtocol;
  result: AnimalResult;
}): ReactElement {
  const { t } = useTranslation();
  const { describeCriteria } = useWelfareText();
  return (
    <>
      {result.worstCriterionIds.length > 0 && (
        <DetailLine
          icon="alert"
          color="warning"
          text={t("welfare.worstScore", {
            criteria: describeCriteria(protocol, result.worstCriterionIds),
          })}
        />
      )}
      {result.scores.map(
        ({ criterionId, comment }) =>
          comment && (
            <DetailLine
              key={criterionId}
              icon="message-text-outline"
              color="textSecondary"
              text={`${describeCriteria(protocol, [criterionId])}: ${comment}`}
            />
          ),
      )}
    </>
  );
}
