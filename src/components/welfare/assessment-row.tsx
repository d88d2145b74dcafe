import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SyncStatePill } from "@/components/entries/sync-state-pill";
import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { AnimalThumbnail } from "@/components/welfare/animal-thumbnail";
import { DetailLine } from "@/components/welfare/detail-line";
import { ResultDetails } from "@/components/welfare/result-details";
import { TotalBlock } from "@/components/welfare/total-block";
import { LARGE_FONT_SCALE } from "@/constants/layout";
import { findAnimalResult, listAnimalResults } from "@/domain/welfare/results";
import { useReference } from "@/hooks/session/use-reference";
import { useAuthorName } from "@/hooks/use-author-name";
import { useFontScale } from "@/hooks/use-font-scale";
import { useFormatters } from "@/hooks/use-formatters";
import type { AssessmentChain } from "@/hooks/welfare/use-assessment-queries";
import { useWelfareText } from "@/hooks/welfare/use-welfare-text";

interface AssessmentRowProps {
  chain: AssessmentChain;
  /** Shows this animal's result instead of the worst one, for its history. */
  animalId?: string;
}

export function AssessmentRow({ chain, animalId }: AssessmentRowProps): ReactElement | null {
  const { t } = useTranslation();
  const router = useRouter();
  const iconScale = useFontScale(LARGE_FONT_SCALE);
  const getAuthorName = useAuthorName();
  const { formatTimestamp } = useFormatters();
  const { describeSubject, formatTotal } = useWelfareText();
  const { head, versions } = chain;
  const { entry } = head;
  // A colleague's assessment can arrive before the reference data that defines its protocol.
  const protocol = useReference().protocolsById.get(entry.protocolId);
  const results = protocol && !animalId ? listAnimalResults(entry, protocol) : [];
  const result = protocol && animalId ? findAnimalResult(entry, protocol, animalId) : results[0];
  const flaggedCount = results.filter(
    ({ worstCriterionIds }) => worstCriterionIds.length > 0,
  ).length;
  const isSynced = head.syncState === "synced";
  const isGroup = results.length > 1;
  const protocolName = protocol?.name ?? t("welfare.title");
  const byline = `${getAuthorName((versions.at(-1) ?? head).entry.userId)} · ${formatTimestamp(head.occurredAt)}`;
  const details = [
    !animalId && protocolName,
    isGroup && t("welfare.animalCount", { count: results.length }),
    protocol?.scoreDirection === "lowerIsBetter" && t("welfare.scale.lowerIsBetter"),
  ]
    .filter(Boolean)
    .join(" · ");

  return (
    <ListRow
      title={animalId ? protocolName : describeSubject(entry.animalIds)}
      subtitle={animalId ? [byline, details].filter(Boolean).join(" · ") : `${details}\n${byline}`}
      leading={
        !animalId && (
          <AnimalThumbnail
            animalId={entry.animalIds[0]}
            hasHabitatIcon={entry.animalIds.length > 1}
          />
        )
      }
      trailing={
        protocol && (
          <TotalBlock>
            {isGroup && (
              <AppText variant="label" color="textSecondary">
                {t("welfare.scale.worst")}
              </AppText>
            )}
            <AppText
              variant="valueLarge"
              color={entry.isVoid ? "textSecondary" : "text"}
              style={entry.isVoid && styles.voided}
            >
              {formatTotal(result?.total)}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {t("welfare.ofMax", { max: protocol.scaleMax })}
            </AppText>
          </TotalBlock>
        )
      }
      titleAccessory={
        isSynced && (
          <View accessible role="img" aria-label={t("queue.states.synced")}>
            <Icon name="cloud-check-outline" size={16 * iconScale} color="success" />
          </View>
        )
      }
      onPress={() => router.push(`/welfare/assessment/${chain.id}`)}
    >
      {!isSynced && (
        <View style={styles.pill}>
          <SyncStatePill stored={head} />
        </View>
      )}
      {entry.rootEntryId !== null && (
        <DetailLine
          icon={entry.isVoid ? "cancel" : "pencil-outline"}
          color="textSecondary"
          text={t(entry.isVoid ? "welfare.review.voided" : "welfare.review.corrected")}
        />
      )}
      {!entry.isVoid && isGroup && flaggedCount > 0 && (
        <DetailLine
          icon="alert"
          color="warning"
          text={t("welfare.review.flaggedCount", { count: flaggedCount })}
        />
      )}
      {!entry.isVoid && !isGroup && protocol && result && (
        <ResultDetails protocol={protocol} result={result} />
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  pill: { alignItems: "flex-start" },
  voided: { textDecorationLine: "line-through" },
});
