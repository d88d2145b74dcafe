import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from "@gorhom/bottom-sheet";
import { useEffect, useRef, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText, MaxFontScaleContext } from "@/components/ui/app-text";
import { IconButton } from "@/components/ui/icon-button";
import { useSheetRegistration } from "@/components/ui/sheet-host";
import { IsInSheetContext } from "@/components/ui/use-input-text";
import { ANIMATION_DURATION_MS, LARGE_FONT_SCALE, radii, spacing } from "@/constants/layout";
import { useAndroidBackButton } from "@/hooks/use-android-back-button";
import { useColorTokens } from "@/hooks/use-color-tokens";
import { useIsFooterHidden } from "@/hooks/use-is-footer-hidden";
import { useKeyboardHeight } from "@/hooks/use-keyboard-height";

export interface SheetProps {
  isOpen: boolean;
  /** The user dismissed the sheet. The owner must set `isOpen` to false. */
  onClose: () => void;
  title: string;
  message?: string;
  /** Rendered in the nearest SheetHost, so contexts that the screen provides do not reach them. */
  children?: ReactNode;
  /** Holds Save. It stays below the scrolling content and above the keyboard. */
  footer?: ReactNode;
}

const MAX_SHEET_WIDTH = 560;
const HANDLE_HEIGHT = 25;
const GUTTER = 20;
const ANIMATION_CONFIG = { duration: ANIMATION_DURATION_MS };

// By default the library presents each of its parts as a slider with an English label. The content
// is a dialog with its own Close button instead.
const NO_ACCESSIBILITY_ROLE = {
  accessible: false,
  accessibilityRole: null,
  accessibilityLabel: null,
  accessibilityHint: null,
};

function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  const colors = useColorTokens();
  return <View style={[style, styles.background, { backgroundColor: colors.card }]} />;
}

function Handle(): ReactElement {
  const colors = useColorTokens();
  return (
    <View style={styles.handle}>
      <View style={[styles.handleBar, { backgroundColor: colors.border }]} />
    </View>
  );
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      {...NO_ACCESSIBILITY_ROLE}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.45}
    />
  );
}

function Dialog({
  onClose,
  title,
  message,
  children,
  footer,
  maxHeight,
}: SheetProps & { maxHeight: number }): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isFooterHidden = useIsFooterHidden();
  // Padding lifts the content over the keyboard. The library's `bottomInset` cannot: an open sheet
  // ignores a change of it.
  const paddingBottom = Math.max(useKeyboardHeight(), insets.bottom);
  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onClose}
      style={{ maxHeight, paddingBottom }}
    >
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <View>
          <View style={styles.titleRow}>
            <AppText role="heading" variant="title" style={styles.title}>
              {title}
            </AppText>
            <IconButton
              icon="close"
              color="textSecondary"
              label={t("common.close")}
              onPress={onClose}
            />
          </View>
          {message ? <AppText color="textSecondary">{message}</AppText> : null}
        </View>
        <IsInSheetContext value>{children}</IsInSheetContext>
      </ScrollView>
      {footer && !isFooterHidden ? (
        <View style={styles.footer}>
          <MaxFontScaleContext value={LARGE_FONT_SCALE}>{footer}</MaxFontScaleContext>
        </View>
      ) : null}
    </View>
  );
}

function OpenSheet(props: SheetProps): ReactElement {
  const { onClose } = props;
  const { width, height } = useWindowDimensions();
  const topInset = useSafeAreaInsets().top + spacing.xl;
  const modalRef = useRef<BottomSheetModal>(null);
  useSheetRegistration();
  useAndroidBackButton(onClose);
  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
  }, []);

  // The library also reports the exit animation that follows an unmount. By then the owner may
  // have opened the sheet again, and must not be told to close it.
  const handleDismiss = (): void => {
    if (modalRef.current) onClose();
  };

  return (
    <BottomSheetModal
      ref={modalRef}
      {...NO_ACCESSIBILITY_ROLE}
      stackBehavior="push"
      topInset={topInset}
      // Dragging the content would take the gesture from a date wheel or a horizontal list.
      enableContentPanningGesture={false}
      animationConfigs={ANIMATION_CONFIG}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      style={{ marginHorizontal: Math.max(0, (width - MAX_SHEET_WIDTH) / 2) }}
      onDismiss={handleDismiss}
    >
      <BottomSheetView>
        <Dialog {...props} maxHeight={height - topInset - HANDLE_HEIGHT} />
      </BottomSheetView>
    </BottomSheetModal>
  );
}

/** A bottom sheet as tall as its content, which scrolls when needed and stays above the keyboard. */
export function Sheet(props: SheetProps): ReactElement | null {
  return props.isOpen ? <OpenSheet {...props} /> : null;
}

const styles = StyleSheet.create({
  background: {
    pointerEvents: "none",
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  handle: { alignItems: "center", justifyContent: "center", height: HANDLE_HEIGHT },
  handleBar: { width: 40, height: 5, borderRadius: radii.pill },
  content: { gap: spacing.md, paddingHorizontal: GUTTER, paddingBottom: spacing.lg },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: GUTTER,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
  titleRow: { flexDirection: "row", alignItems: "center", marginRight: -spacing.md },
  title: { flex: 1 },
});
