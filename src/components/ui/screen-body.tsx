import type { ReactElement, ReactNode, Ref } from "react";
import { Platform, StyleSheet, View } from "react-native";
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";

import { useContentStyle } from "@/components/ui/use-content-style";
import { spacing } from "@/constants/layout";

export type ScrollHandle = KeyboardAwareScrollViewRef;

export interface ScreenBodyProps {
  children: ReactNode;
  /** Set to false when a child scrolls by itself, such as a FlashList or a grid. */
  isScrollable?: boolean;
  /** Uses the full width of a tablet, for grids and two-column layouts. */
  isWide?: boolean;
  scrollRef?: Ref<ScrollHandle>;
}

interface InsetProps {
  /** The safe area below the scrolled content. */
  bottomInset?: number;
  /** The height of what floats between the keyboard and the content. */
  keyboardOffset?: number;
}

export function ScreenBody({
  children,
  isScrollable = true,
  isWide,
  scrollRef,
  bottomInset = 0,
  keyboardOffset = 0,
}: ScreenBodyProps & InsetProps): ReactElement {
  const contentStyle = [styles.content, useContentStyle(isWide)];
  if (!isScrollable) return <View style={[styles.fill, contentStyle]}>{children}</View>;
  // On iOS, the automatic content inset already covers the safe area.
  const paddingBottom = spacing.xl + (Platform.OS === "ios" ? 0 : bottomInset);
  return (
    <KeyboardAwareScrollView
      ref={scrollRef}
      bottomOffset={keyboardOffset + spacing.xl}
      contentInsetAdjustmentBehavior="automatic"
      keyboardShouldPersistTaps="handled"
      style={styles.fill}
      contentContainerStyle={[contentStyle, { flexGrow: 1, paddingBottom }]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { gap: spacing.md, paddingTop: spacing.sm },
});
