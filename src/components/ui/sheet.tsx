import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from "@gorhom/bottom-sheet";
import { observable, type Observable } from "@legendapp/state";
import { useValue } from "@legendapp/state/react";
import {
  use,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
  type ComponentRef,
  type ReactElement,
  type ReactNode,
} from "react";
import { useTranslation } from "react-i18next";
import {
  AccessibilityInfo,
  Keyboard,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type Text,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText, MaxFontScaleContext, type AppTextProps } from "@/components/ui/app-text";
import { IconButton } from "@/components/ui/icon-button";
import { useSheetRegistration } from "@/components/ui/sheet-host";
import { IsInSheetContext } from "@/components/ui/use-input-text";
import { ANIMATION_DURATION_MS, LARGE_FONT_SCALE, radii, spacing } from "@/constants/layout";
import { useAndroidBackButton } from "@/hooks/use-android-back-button";
import { useColorTokens } from "@/hooks/use-color-tokens";
import { useIsFooterHidden } from "@/hooks/use-is-footer-hidden";
import { useKeyboardHeight } from "@/hooks/use-keyboard-height";
import { DismissToastContext } from "@/hooks/use-toast";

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

interface DialogProps extends SheetProps {
  /** True once the sheet has unmounted. The library renders its last props until it has slid out. */
  isClosing$: Observable<boolean>;
  maxHeight: number;
  titleRef: AppTextProps["ref"];
}

function Dialog({
  onClose,
  title,
  message,
  children,
  footer,
  isClosing$,
  maxHeight,
  titleRef,
}: DialogProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColorTokens();
  const insets = useSafeAreaInsets();
  const isFooterHidden = useIsFooterHidden();
  const isClosing = useValue(isClosing$);
  // Padding lifts the content over the keyboard. The library's `bottomInset` cannot: an open sheet
  // ignores a change of it.
  const paddingBottom = Math.max(useKeyboardHeight(), insets.bottom);
  return (
    <View
      role="dialog"
      aria-modal={!isClosing}
      aria-hidden={isClosing}
      aria-label={title}
      onAccessibilityEscape={onClose}
      style={[{ maxHeight, paddingBottom }, isClosing && styles.closing]}
    >
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <View>
          <View style={styles.titleRow}>
            <AppText ref={titleRef} role="heading" variant="title" style={styles.title}>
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
        <View style={[styles.footer, { borderColor: colors.border }]}>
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
  const titleRef = useRef<ComponentRef<typeof Text>>(null);
  const hasOpenedRef = useRef(false);
  const [isClosing$] = useState(() => observable(false));
  const dismissToast = use(DismissToastContext);
  useSheetRegistration();
  useAndroidBackButton(onClose);
  // An earlier toast would cover the sheet's buttons.
  useEffect(() => dismissToast(), [dismissToast]);
  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
  }, []);

  useLayoutEffect(() => {
    isClosing$.set(false);
    return () => isClosing$.set(true);
  }, [isClosing$]);

  // The library leaves a sheet on screen if it unmounts before its first animation, unless it was
  // dismissed first. A layout effect's cleanup runs before the library's own.
  useLayoutEffect(() => {
    const modal = modalRef.current;
    const dismissIfOpening = (): void => {
      if (!hasOpenedRef.current) modal?.dismiss();
    };
    return dismissIfOpening;
  }, []);

  // The library also reports the exit animation that follows an unmount. By then the owner may
  // have opened the sheet again, and must not be told to close it.
  const handleDismiss = (): void => {
    if (modalRef.current) onClose();
  };

  // The control that had the screen reader's focus is now hidden. The library also reports each
  // change of height, which must not take the focus from an input.
  const handleChange = (): void => {
    if (hasOpenedRef.current || !titleRef.current) return;
    hasOpenedRef.current = true;
    AccessibilityInfo.sendAccessibilityEvent(titleRef.current, "focus");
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
      onChange={handleChange}
      onDismiss={handleDismiss}
    >
      <BottomSheetView>
        <Dialog
          {...props}
          isClosing$={isClosing$}
          titleRef={titleRef}
          maxHeight={height - topInset - HANDLE_HEIGHT}
        />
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
  closing: { pointerEvents: "none" },
  handle: { alignItems: "center", justifyContent: "center", height: HANDLE_HEIGHT },
  handleBar: { width: 40, height: 5, borderRadius: radii.pill },
  content: { gap: spacing.md, paddingHorizontal: GUTTER, paddingBottom: spacing.lg },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: GUTTER,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    borderTopWidth: 1,
  },
  titleRow: { flexDirection: "row", alignItems: "center", marginRight: -spacing.md },
  title: { flex: 1 },
});
