import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { Icon } from "@/components/ui/icon";
import { Touchable } from "@/components/ui/touchable";
import { ANIMATION_DURATION_MS, MIN_TOUCH_TARGET } from "@/constants/layout";
import type { ChecklistCell } from "@/hooks/checklist/use-checklist-cell";

const ICON_SIZE = 26;

/** The round mark of an item. Once the item has an answer, pressing the mark clears it. */
export function ItemStatusControl({ cell }: { cell: ChecklistCell }): ReactElement {
  const { t } = useTranslation();
  const { item, status, isReadOnly, setInput } = cell;
  const isAnswered = status !== "open";
  const markStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isAnswered ? 1 : 0, { duration: ANIMATION_DURATION_MS }),
    transform: [{ scale: withTiming(isAnswered ? 1 : 0.4, { duration: ANIMATION_DURATION_MS }) }],
  }));

  const statusText = t(`checklist.status.${status}`);
  const canClear = isAnswered && !isReadOnly;
  return (
    <View style={styles.target}>
      <View
        accessible={!canClear}
        aria-hidden={canClear}
        role="img"
        aria-label={`${item.label}: ${statusText}`}
        style={styles.layer}
      >
        {!isAnswered && <Icon name="circle-outline" size={ICON_SIZE} color="textSecondary" />}
        <Animated.View style={[styles.layer, markStyle]}>
          {status === "unexpected" ? (
            <Icon name="alert" size={ICON_SIZE} color="warning" />
          ) : (
            <Icon name="check-circle" size={ICON_SIZE} color="success" />
          )}
        </Animated.View>
      </View>
      {canClear && (
        <Touchable
          aria-label={t("checklist.clearAnswerOf", { item: item.label, status: statusText })}
          onPress={() => setInput("")}
          style={styles.layer}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  target: { width: MIN_TOUCH_TARGET, height: MIN_TOUCH_TARGET },
  layer: { position: "absolute", inset: 0, alignItems: "center", justifyContent: "center" },
});
