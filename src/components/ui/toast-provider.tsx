import { useCallback, useEffect, useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { toneIcons } from "@/components/ui/notice-banner";
import { Touchable } from "@/components/ui/touchable";
import { toneColorNames } from "@/constants/color-tokens";
import { MIN_TOUCH_TARGET, radii, SCREEN_GUTTER, spacing } from "@/constants/layout";
import { useColorTokens } from "@/hooks/use-color-tokens";
import { useKeyboardHeight } from "@/hooks/use-keyboard-height";
import { DismissToastContext, ToastContext, type Toast } from "@/hooks/use-toast";
import { announceMessage } from "@/utils/announce-message";

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 8000;
/** Clears the tab bar and a form's footer. */
const BOTTOM_OFFSET = 108;

function ToastView({ toast, onClose }: { toast: Toast; onClose: () => void }): ReactElement {
  const { message, detail, tone = "success", action } = toast;
  const colors = useColorTokens();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  return (
    <View
      style={[styles.layer, { bottom: Math.max(insets.bottom, keyboardHeight) + BOTTOM_OFFSET }]}
    >
      <View role="status" style={styles.toast}>
        <View style={[styles.background, { backgroundColor: colors.text }]} />
        <View style={styles.body}>
          <Icon name={toneIcons[tone]} color={toneColorNames[tone].background} />
          <View style={styles.text}>
            <AppText variant="bodyStrong" color="page">
              {message}
            </AppText>
            {detail ? (
              <AppText variant="caption" color="page">
                {detail}
              </AppText>
            ) : null}
          </View>
        </View>
        {action && (
          <Touchable
            onPress={() => {
              onClose();
              action.onPress();
            }}
            style={[styles.action, { backgroundColor: colors.accentTint }]}
          >
            <AppText variant="captionStrong" color="accent" align="center" numberOfLines={2}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

interface ToastProviderProps {
  /** The number of stacked screens. A toast's action does not follow the user to a new screen. */
  stackDepth?: number;
  children: ReactNode;
}

/** Shows one toast at a time. Touches pass through it, except on its action. */
export function ToastProvider({ stackDepth = 1, children }: ToastProviderProps): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);
  const dismissToast = useCallback(() => setToast(null), []);
  const [previousDepth, setPreviousDepth] = useState(stackDepth);
  if (stackDepth !== previousDepth) {
    setPreviousDepth(stackDepth);
    if (stackDepth > previousDepth && toast?.action) setToast(null);
  }

  useEffect(() => {
    if (!toast) return;
    announceMessage([toast.message, toast.detail].filter(Boolean).join(". "));
    const isLong = Boolean(toast.action ?? toast.detail) || toast.tone === "danger";
    const timer = setTimeout(() => setToast(null), isLong ? LONG_DURATION_MS : SHORT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);
  return (
    <ToastContext value={setToast}>
      <DismissToastContext value={dismissToast}>{children}</DismissToastContext>
      {toast && <ToastView toast={toast} onClose={dismissToast} />}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: "absolute",
    left: SCREEN_GUTTER,
    right: SCREEN_GUTTER,
    alignItems: "center",
    pointerEvents: "box-none",
  },
  toast: {
    flexDirection: "row",
    alignItems: "center",
    maxWidth: "100%",
    padding: 6,
    pointerEvents: "box-none",
  },
  background: { position: "absolute", inset: 0, borderRadius: radii.card, pointerEvents: "none" },
  body: {
    flexDirection: "row",
    flexShrink: 1,
    alignItems: "center",
    gap: spacing.sm,
    padding: 10,
    pointerEvents: "none",
  },
  text: { flexShrink: 1, maxWidth: 420 },
  action: {
    justifyContent: "center",
    minHeight: MIN_TOUCH_TARGET,
    maxWidth: 150,
    paddingHorizontal: spacing.md,
    borderRadius: radii.input - 2,
  },
});
