import { useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { SaveFooter } from "@/components/forms/save-footer";
import { AttachmentStrip } from "@/components/media/attachment-strip";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { FormScreen } from "@/components/ui/form-screen";
import type { ScrollHandle } from "@/components/ui/screen-body";
import { AnimalThumbnail } from "@/components/welfare/animal-thumbnail";
import { CriterionCard } from "@/components/welfare/criterion-card";
import { ScoringActions } from "@/components/welfare/scoring-actions";
import type { ScoringProps } from "@/components/welfare/scoring-props";
import { TotalBlock } from "@/components/welfare/total-block";
import { spacing } from "@/constants/layout";
import { useReference } from "@/hooks/session/use-reference";
import { useChangeAnnouncement } from "@/hooks/use-announcement";
import { useFormatters } from "@/hooks/use-formatters";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import type { AssessmentForm } from "@/hooks/welfare/use-assessment-form";
import { usePreviousTotals } from "@/hooks/welfare/use-assessment-queries";
import { useAnimalTotal, useScoreProgress } from "@/hooks/welfare/use-score-cell";
import { useWelfareText } from "@/hooks/welfare/use-welfare-text";
import { announceMessage } from "@/utils/announce-message";

interface AnimalProps {
  form: AssessmentForm;
  animalId: string;
}

function AnimalSummary({
  form,
  animalId,
  assessedAt,
}: AnimalProps & { assessedAt?: number }): ReactElement {
  const { t } = useTranslation();
  const { describeAnimal, formatTotal, getIdentifier } = useWelfareText();
  const { formatDay } = useFormatters();
  const isLargeText = useIsLargeText();
  const animal = useReference().animalsById.get(animalId);
  const previous = usePreviousTotals(form.protocol, [animalId], assessedAt).data?.get(animalId);
  return (
    <Card style={isLargeText ? styles.stackedSummary : styles.summary}>
      {!isLargeText && <AnimalThumbnail animalId={animalId} size={52} />}
      <View style={!isLargeText && styles.names}>
        <AppText variant="titleSmall">{getIdentifier(animalId)}</AppText>
        <AppText variant="caption" color="textSecondary">
          {animal && describeAnimal(animal)}
        </AppText>
      </View>
      {previous && (
        <TotalBlock>
          <AppText variant="label" color="textSecondary">
            {t("welfare.form.last")}
          </AppText>
          <AppText variant="value">{formatTotal(previous.total)}</AppText>
          <AppText variant="caption" color="textSecondary">
            {formatDay(previous.occurredAt)}
          </AppText>
        </TotalBlock>
      )}
    </Card>
  );
}

function LiveTotal({ form, animalId }: AnimalProps): ReactElement {
  const { t } = useTranslation();
  const { describeTotal, formatTotal } = useWelfareText();
  const total = useAnimalTotal(form, animalId);
  const progress = useScoreProgress(form);
  useChangeAnnouncement(
    total === null ? null : `${t("welfare.total")} ${describeTotal(form.protocol, total)}`,
  );
  return (
    <View accessible>
      <AppText variant="label" color="textSecondary">
        {t("welfare.total")}
      </AppText>
      {total === null ? (
        <AppText color="textSecondary" style={styles.totalLine}>
          {t("welfare.form.progress", progress)}
        </AppText>
      ) : (
        <AppText variant="caption" color="textSecondary" style={styles.totalLine}>
          <AppText variant="valueDisplay">{formatTotal(total)}</AppText>{" "}
          {t("welfare.ofMax", { max: form.protocol.scaleMax })}
        </AppText>
      )}
    </View>
  );
}

/** The form for one animal. While a criterion is invalid, Save scrolls to it. */
export function AnimalScoring({
  form,
  animalId,
  title,
  subtitle = form.protocol.name,
  saveBlocker,
  entryId,
  assessedAt,
  onSave,
  onDiscard,
  children,
}: ScoringProps & AnimalProps): ReactElement {
  const { t } = useTranslation();
  const { describeScale } = useWelfareText();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollHandle>(null);
  const cardHeights = useRef(new Map<string, number>());
  const criteriaTop = useRef(0);
  const { protocol, draft } = form;

  function handleSave(): void {
    const invalidCell = form.validateScores();
    if (!invalidCell) return onSave();
    const index = protocol.criteria.findIndex(({ id }) => id === invalidCell.criterionId);
    const y = protocol.criteria
      .slice(0, index)
      .reduce(
        (top, { id }) => top + (cardHeights.current.get(id) ?? 0) + spacing.md,
        criteriaTop.current,
      );
    scrollRef.current?.scrollTo({ y, animated: !isMotionReduced });
    announceMessage(
      t(`welfare.form.${invalidCell.problem}`, { name: protocol.criteria[index]?.label }),
    );
  }

  return (
    <FormScreen
      title={title}
      subtitle={subtitle}
      actions={<ScoringActions form={form} entryId={entryId} onDiscard={onDiscard} />}
      scrollRef={scrollRef}
      footer={
        <SaveFooter
          label={t("common.save")}
          hint={saveBlocker}
          isDisabled={saveBlocker !== undefined}
          isSaving={draft.isSaving}
          hasSaveFailed={draft.hasSaveFailed}
          onSave={handleSave}
        >
          <LiveTotal form={form} animalId={animalId} />
        </SaveFooter>
      }
    >
      <View
        onLayout={({ nativeEvent }) => {
          criteriaTop.current = nativeEvent.layout.height;
        }}
        style={styles.introduction}
      >
        <AnimalSummary form={form} animalId={animalId} assessedAt={assessedAt} />
        <AppText variant="caption" color="textSecondary" style={styles.scale}>
          {t("welfare.form.scale", { scale: describeScale(protocol) })}
        </AppText>
      </View>
      {protocol.criteria.map((criterion) => (
        <View
          key={criterion.id}
          onLayout={({ nativeEvent }) =>
            void cardHeights.current.set(criterion.id, nativeEvent.layout.height)
          }
        >
          <CriterionCard form={form} animalId={animalId} criterion={criterion} />
        </View>
      ))}
      {entryId && <AttachmentStrip parentId={entryId} draftKey={draft.draftKey} />}
      {children}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.md },
  summary: { flexDirection: "row", alignItems: "center", paddingVertical: spacing.md },
  stackedSummary: { gap: spacing.xs },
  names: { flex: 1 },
  scale: { paddingHorizontal: spacing.xs },
  totalLine: { lineHeight: 34 },
});
