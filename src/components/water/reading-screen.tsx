import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ChainAttachButton } from "@/components/corrections/chain-attach-button";
import { CorrectionSection } from "@/components/corrections/correction-section";
import { AttachmentStrip } from "@/components/media/attachment-strip";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { SkeletonList } from "@/components/ui/skeleton";
import { StackScreen } from "@/components/ui/stack-screen";
import { ErrorMessage } from "@/components/ui/status-message";
import { StatusPill } from "@/components/ui/status-pill";
import { AmmoniaResult } from "@/components/water/ammonia-result";
import { DeliveryPill } from "@/components/water/delivery-pill";
import { RangeGauge } from "@/components/water/range-gauge";
import { RangeStatusPill } from "@/components/water/range-status-pill";
import { ReadingActions } from "@/components/water/reading-actions";
import { ReadingTrend } from "@/components/water/reading-trend";
import { ReadingValue } from "@/components/water/reading-value";
import { WaterNotFoundScreen } from "@/components/water/water-not-found-screen";
import { spacing } from "@/constants/layout";
import type { CorrectionChain } from "@/domain/corrections";
import type { WaterReading } from "@/domain/entries";
import { hasBound } from "@/domain/range";
import { getReadingStatus, getRecordedRange } from "@/domain/readings";
import type { Enclosure, Parameter } from "@/domain/reference";
import { useCorrectionChain } from "@/hooks/corrections/use-correction-chain";
import { usePermission, useReference } from "@/hooks/session/use-reference";
import { useAuthorName } from "@/hooks/use-author-name";
import { useFormatters } from "@/hooks/use-formatters";
import { useSampleAmmonia } from "@/hooks/water/use-sample-ammonia";

function ReadingStatusPill({ reading }: { reading: WaterReading }): ReactElement {
  const { t } = useTranslation();
  if (reading.isVoid) {
    return <StatusPill tone="neutral" icon="cancel" label={t("corrections.version.voided")} />;
  }
  const status = getReadingStatus(reading);
  if (status === "inRange" && hasBound(getRecordedRange(reading))) {
    return <StatusPill tone="success" icon="check" label={t("water.status.inRange")} />;
  }
  return <RangeStatusPill status={status} />;
}

interface ReadingDetailsProps {
  chain: CorrectionChain<WaterReading>;
  enclosure: Enclosure;
  parameter: Parameter;
}

function ReadingDetails({ chain, enclosure, parameter }: ReadingDetailsProps): ReactElement {
  const { t } = useTranslation();
  const { formatMeasurement, formatRange, formatTimestamp } = useFormatters();
  const getAuthorName = useAuthorName();
  const canWrite = usePermission("water.write");
  const { head, versions } = chain;
  const { entry } = head;
  const ammonia = useSampleAmmonia(enclosure, head.occurredAt, { [parameter.id]: entry });
  const range = getRecordedRange(entry);
  const rangeText = formatRange(range, parameter.unit);

  return (
    <StackScreen
      title={parameter.name}
      subtitle={enclosure.name}
      actions={canWrite && <ChainAttachButton chain={chain} subject={parameter.name} />}
    >
      <Card>
        <View style={styles.valueLine}>
          <ReadingValue reading={entry} parameter={parameter} variant="valueDisplay" />
          <ReadingStatusPill reading={entry} />
        </View>
        <View style={styles.lines}>
          <RangeGauge range={range} measurement={entry.isVoid ? null : entry} />
          <AppText variant="caption" color="textSecondary">
            {rangeText ? t("water.range", { range: rangeText }) : t("water.noRange")}
          </AppText>
        </View>
        {entry.note ? <AppText selectable>{entry.note}</AppText> : null}
        <AttachmentStrip
          parentId={entry.id}
          relatedIds={versions.map((version) => version.entry.id)}
        />
        <View style={styles.valueLine}>
          <AppText variant="caption" color="textSecondary">
            {`${getAuthorName(entry.userId)} · ${t("water.sampled", { time: formatTimestamp(head.occurredAt) })}`}
          </AppText>
          <DeliveryPill stored={head} />
        </View>
      </Card>
      {parameter.measurementType === "totalAmmonia" && head.isCurrent && (
        <AmmoniaResult ammonia={ammonia} />
      )}
      {canWrite && <ReadingActions key={chain.id} head={head} parameter={parameter} />}
      <CorrectionSection
        chain={chain}
        describeEntry={(version) => formatMeasurement(version, parameter.decimals, parameter.unit)}
      />
      <ReadingTrend enclosure={enclosure} parameterId={parameter.id} />
    </StackScreen>
  );
}

/** `readingId` is the id of a reading or of one of its corrections. */
export function ReadingScreen({ readingId }: { readingId: string }): ReactElement {
  const { t } = useTranslation();
  const { enclosuresById, parametersById } = useReference();
  const { data: chain, status, refetch } = useCorrectionChain("reading", readingId);
  if (status !== "success") {
    return (
      <StackScreen title={t("water.title")}>
        {status === "error" ? (
          <ErrorMessage onRetry={() => void refetch()} />
        ) : (
          <SkeletonList rowCount={2} />
        )}
      </StackScreen>
    );
  }

  const enclosure = chain && enclosuresById.get(chain.head.entry.enclosureId);
  const parameter = chain && parametersById.get(chain.head.entry.parameterId);
  if (!chain || !enclosure || !parameter) return <WaterNotFoundScreen subject="reading" />;
  return <ReadingDetails chain={chain} enclosure={enclosure} parameter={parameter} />;
}

const styles = StyleSheet.create({
  valueLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.sm,
  },
  lines: { gap: spacing.xs },
});
