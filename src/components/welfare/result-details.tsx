import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import type { ColorName } from "@/constants/color-tokens";
import type { IconName } from "@/constants/icons";
import type { WelfareProtocol } from "@/domain/reference";
import type { AnimalResult } from "@/domain/welfare/results";
import { useWelfareText } from "@/hooks/welfare/use-welfare-text";

interface DetailLineProps {
  icon: IconName;
  color: ColorName;
  text: string;
}

export function DetailLine({ icon, color, text }: DetailLineProps): ReactElement {
  return (
    <View style={styles.line}>
      <Icon name={icon} size={16} color={color} style={styles.icon} />
      <AppText variant="caption" color={color} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

/** What a total does not show: any worst-possible score, and the comments. */
export function ResultDetails({
  protocol,
  result,
}: {
  protocol: WelfareProtocol;
  result: AnimalResult;
}): ReactElement {
  const { t } = useTranslation();
  const { listCriterionLabels } = useWelfareText();
  return (
    <>
      {result.worstCriterionIds.length > 0 && (
        <DetailLine
          icon="alert"
          color="warning"
          text={t("welfare.worstScore", {
            criteria: listCriterionLabels(protocol, result.worstCriterionIds),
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
              text={`${listCriterionLabels(protocol, [criterionId])}: ${comment}`}
            />
          ),
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", gap: 6 },
  icon: { marginTop: 1 },
  text: { flex: 1 },
});
