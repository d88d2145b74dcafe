import { Image } from "expo-image";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from "react-native-gesture-handler";
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

import { ANIMATION_DURATION_MS } from "@/constants/layout";

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 3;

/** Zooms on a pinch or, for one hand, a double tap. */
export function ZoomablePhoto({ uri }: { uri: string }): ReactElement {
  const { t } = useTranslation();
  const size = useSharedValue({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  // The shift of the photo's center, in unscaled points.
  const offset = useSharedValue({ x: 0, y: 0 });

  function clampOffset(x: number, y: number): { x: number; y: number } {
    "worklet";
    const hiddenFraction = (1 - 1 / scale.get()) / 2;
    const maxX = size.get().width * hiddenFraction;
    const maxY = size.get().height * hiddenFraction;
    return { x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
  }

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE)),
  });
  const pan = usePanGesture({
    onUpdate: ({ changeX, changeY }) =>
      offset.set(
        clampOffset(offset.get().x + changeX / scale.get(), offset.get().y + changeY / scale.get()),
      ),
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    onActivate: ({ x, y }) => {
      const isZoomed = scale.get() > 1;
      if (!isZoomed) offset.set({ x: size.get().width / 2 - x, y: size.get().height / 2 - y });
      scale.set(withTiming(isZoomed ? 1 : DOUBLE_TAP_SCALE, { duration: ANIMATION_DURATION_MS }));
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);
  const zoomStyle = useAnimatedStyle(() => {
    const { x, y } = clampOffset(offset.get().x, offset.get().y);
    return { transform: [{ scale: scale.get() }, { translateX: x }, { translateY: y }] };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        onLayout={({ nativeEvent }) => size.set(nativeEvent.layout)}
        style={styles.fill}
      >
        <Animated.View style={[styles.fill, zoomStyle]}>
          <Image
            accessible
            accessibilityLabel={t("media.kinds.photo")}
            source={uri}
            contentFit="contain"
            allowDownscaling={false}
            cachePolicy="none"
            style={styles.fill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
