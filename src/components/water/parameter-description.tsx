import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { Touchable } from "@/components/ui/touchable";
import { RangeGauge } from "@/components/water/range-gauge";
import { MIN_TOUCH_TARGET } from "@/constants/layout";
import type { IconName } from "@/constants/icons";
import type { Measurement } from "@/domain/number-input";
import type { TestedParameter } from "@/domain/tested-parameters";
import { useIsLargeText } from "@/hooks/use-is-large-text";
import { useWidthClass } from "@/hooks/use-width-class";
import type { ParameterCaption } from "@/hooks/water/use-parameter-caption";

interface ParameterDescriptionProps {
  parameter: TestedParameter;
  caption: ParameterCaption;
  /** The typed value, if it is valid. */
  measurement: Measurement | null;
  isEmpty: boolean;
  isDue: boolean;
  /** Set while the typed value can take a note and shows no field for it. */
  onRequestNote?: () => void;
}

interface DescriptionAction {
  icon: IconName;
  hint: string;
  onPress: () => void;
}

/** Beside an empty input it opens today's reading, and beside a typed value it adds a note. */
export function ParameterDescription({
  parameter,
  caption,
  measurement,
  isEmpty,
  isDue,
  onRequestNote,
}: ParameterDescriptionProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const isLargeText = useIsLargeText();
  const separator = useWidthClass() === "regular" ? " · " : "\n";
  const { rangeText, latest } = caption;

  function getAction(): DescriptionAction | null {
    if (onRequestNote) {
      return { icon: "comment-plus-outline", hint: t("water.note.add"), onPress: onRequestNote };
    }
    if (!isEmpty || !latest?.isToday) return null;
    return {
      icon: "chevron-right",
      hint: t("alerts.openReading"),
      onPress: () => router.push(`/water/reading/${latest.id}`),
    };
  }

  const action = getAction();
  const Container = action ? Touchable : View;
  return (
    <Container
      accessibilityHint={action?.hint}
      onPress={action?.onPress}
      style={[styles.description, !isLargeText && styles.fill]}
    >
      <View style={styles.titleLine}>
        <AppText variant="heading" style={styles.title}>
          {parameter.name}
        </AppText>
        {isDue && (
          <AppText variant="captionStrong" color="warning">
            {t("water.due")}
          </AppText>
        )}
        {action && <Icon name={action.icon} size={17} color="textSecondary" />}
      </View>
      <AppText variant="caption" color="textSecondary">
        {rangeText}
        {latest && separator}
        {latest && (
          <AppText
            variant={latest.isOutOfRange ? "captionStrong" : "caption"}
            color={latest.isOutOfRange ? "danger" : "textSecondary"}
          >
            {latest.text}
          </AppText>
        )}
      </AppText>
      <RangeGauge range={parameter} measurement={measurement} />
    </Container>
  );
}

const styles = StyleSheet.create({
  description: { justifyContent: "center", minHeight: MIN_TOUCH_TARGET, gap: 1 },
  fill: { flex: 1 },
  titleLine: { flexDirection: "row", alignItems: "center", gap: 6 },
  title: { flexShrink: 1 },
});
