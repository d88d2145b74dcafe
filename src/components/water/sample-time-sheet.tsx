import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/button";
import { Chip } from "@/components/ui/chip";
import { Sheet } from "@/components/ui/sheet";
import { SampleTimeField } from "@/components/water/sample-time-field";
import { spacing } from "@/constants/layout";
import type { Enclosure } from "@/domain/reference";
import { useReference } from "@/hooks/session/use-reference";
import { useAppServices } from "@/hooks/use-app-services";
import { useLastSampleTime, useSampledAt } from "@/hooks/water/use-sample-time";
import type { WaterTest } from "@/hooks/water/use-water-test";

interface SampleTimeSheetProps {
  test: WaterTest;
  enclosure: Enclosure;
  /** The rows of the grid, which can all take the chosen time. */
  allEnclosures?: Enclosure[];
  onClose: () => void;
}

/** Open while it is mounted. */
export function SampleTimeSheet({
  test,
  enclosure,
  allEnclosures = [],
  onClose,
}: SampleTimeSheetProps): ReactElement {
  const { t } = useTranslation();
  const { clock } = useAppServices();
  const { facility } = useReference();
  const { formatTimestamp } = test.formatters;
  const [openedAt] = useState(() => clock.now());
  const sampledAt = useSampledAt(test, enclosure.id) ?? openedAt;
  const lastSampleTime = useLastSampleTime(enclosure);

  function chooseAndClose(enclosures: Enclosure[], time: number): void {
    test.chooseSampleTime(
      enclosures.map(({ id }) => id),
      time,
    );
    onClose();
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t("water.sampleTime.title")}
      message={t("water.sampleTime.message", {
        enclosure: enclosure.name,
        facility: facility.name,
      })}
    >
      <SampleTimeField
        value={sampledAt}
        onChange={(time) => test.chooseSampleTime([enclosure.id], time)}
      />
      <View style={styles.shortcuts}>
        <Chip
          icon="clock-outline"
          label={t("water.sampleTime.now")}
          onPress={() => chooseAndClose([enclosure], clock.now())}
        />
        {lastSampleTime !== null && (
          <Chip
            icon="test-tube"
            label={t("water.sampleTime.sameSample", { time: formatTimestamp(lastSampleTime) })}
            onPress={() => chooseAndClose([enclosure], lastSampleTime)}
          />
        )}
      </View>
      <Button label={t("common.done")} onPress={onClose} />
      {allEnclosures.length > 1 && (
        <Button
          variant="secondary"
          label={t("water.sampleTime.useForAll")}
          onPress={() => chooseAndClose(allEnclosures, sampledAt)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  shortcuts: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
});
