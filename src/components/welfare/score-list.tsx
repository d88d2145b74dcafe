import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/app-text";
import { ListRow } from "@/components/ui/list-row";
import { RowGroup } from "@/components/ui/row-group";
import { DetailLine } from "@/components/welfare/detail-line";
import type { WelfareProtocol } from "@/domain/reference";
import type { AnimalResult } from "@/domain/welfare/results";
import { getScoreLabel } from "@/domain/welfare/scale";

/** One animal's score and comment for each criterion. */
export function ScoreList({
  protocol,
  result,
}: {
  protocol: WelfareProtocol;
  result: AnimalResult;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {protocol.criteria.map(({ id, label }) => {
        const record = result.scores.find(({ criterionId }) => criterionId === id);
        const isWorst = result.worstCriterionIds.includes(id);
        return (
          record && (
            <ListRow
              key={id}
              title={label}
              subtitle={getScoreLabel(protocol, record.score) ?? undefined}
              trailing={
                <AppText variant="caption" color="textSecondary">
                  <AppText variant="valueLarge" color={isWorst ? "warning" : "text"}>
                    {record.score}
                  </AppText>{" "}
                  {t("welfare.ofMax", { max: protocol.scaleMax })}
                </AppText>
              }
            >
              {isWorst && (
                <DetailLine icon="alert" color="warning" text={t("welfare.worstPossible")} />
              )}
              {record.comment && (
                <DetailLine
                  icon="message-text-outline"
                  color="textSecondary"
                  text={record.comment}
                />
              )}
            </ListRow>
          )
        );
      })}
    </RowGroup>
  );
}
