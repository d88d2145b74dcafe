import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { CorrectionActions } from "@/components/corrections/correction-actions";
import { CorrectionHistory } from "@/components/corrections/correction-history";
import { SyncStatePill } from "@/components/entries/sync-state-pill";
import { AttachmentStrip } from "@/components/media/attachment-strip";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { spacing } from "@/constants/layout";
import type { WelfareAssessment } from "@/domain/entries";
import type { WelfareProtocol } from "@/domain/reference";
import { getCorrectedAnimalIds, listAnimalResults } from "@/domain/welfare/results";
import { usePermission } from "@/hooks/session/use-reference";
import { useAuthorName } from "@/hooks/use-author-name";
import { useFormatters } from "@/hooks/use-formatters";
import { useGoBack } from "@/hooks/use-go-back";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import { useAssessmentCorrection } from "@/hooks/welfare/use-assessment-correction";
import type { AssessmentChain } from "@/hooks/welfare/use-assessment-queries";
import { useWelfareText } from "@/hooks/welfare/use-welfare-text";

const MAX_NAMED_ANIMAL_COUNT = 3;

/** Who assessed and when, the media, the corrections, and the actions that correct it. */
export function AssessmentSummary({
  chain,
  protocol,
}: {
  chain: AssessmentChain;
  protocol: WelfareProtocol;
}): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const goBack = useGoBack();
  const getAuthorName = useAuthorName();
  const { formatTimestamp } = useFormatters();
  const { describeScale, formatTotal, getIdentifier } = useWelfareText();
  const isLargeText = useIsLargeText();
  const canCorrect = usePermission("welfare.write");
  const { head, versions } = chain;
  const correction = useAssessmentCorrection(head, {
    onDeleted: versions.length === 1 ? goBack : undefined,
  });
  const original = versions.at(-1) ?? head;

  const correctedIds = getCorrectedAnimalIds(versions.map(({ entry }) => entry));

  /** A group's range of totals would hide a small correction, so that names its animals instead. */
  function describeVersion(entry: WelfareAssessment): string {
    const results = listAnimalResults(entry, protocol);
    if (
      results.length > 1 &&
      correctedIds.size > 0 &&
      correctedIds.size <= MAX_NAMED_ANIMAL_COUNT
    ) {
      return results
        .filter(({ animalId }) => correctedIds.has(animalId))
        .map(({ animalId, total }) => `${formatTotal(total)} (${getIdentifier(animalId)})`)
        .join(", ");
    }
    const totals = new Set(
      [results[0], results.at(-1)].map((result) => formatTotal(result?.total)),
    );
    return [...totals].join("–");
  }

  return (
    <Card>
      <View style={styles.authorRow}>
        <View style={[styles.author, isLargeText && styles.fullWidth]}>
          <AppText variant="heading">{`${getAuthorName(original.entry.userId)} · ${formatTimestamp(head.occurredAt)}`}</AppText>
          <AppText variant="caption" color="textSecondary">
            {t("welfare.review.scale", { scale: describeScale(protocol) })}
          </AppText>
        </View>
        <SyncStatePill stored={head} />
      </View>
      <AttachmentStrip
        parentId={head.entry.id}
        relatedIds={versions.map(({ entry }) => entry.id)}
      />
      <CorrectionHistory chain={chain} describeEntry={describeVersion} />
      {canCorrect && (
        <CorrectionActions
          controller={correction}
          voidReasonStarters={[
            t("welfare.correction.wrongAnimal"),
            t("welfare.correction.duplicate"),
          ]}
          onCorrect={() => router.push(`/welfare/correct/${chain.id}`)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  authorRow: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.sm },
  author: { flexGrow: 1, flexShrink: 1, flexBasis: 160 },
  fullWidth: { flexBasis: "100%" },
});
