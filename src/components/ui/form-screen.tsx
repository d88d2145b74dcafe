import { useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { MaxFontScaleContext } from "@/components/ui/app-text";
import { NumberPadBar } from "@/components/ui/number-pad-bar";
import { NumberPadProvider } from "@/components/ui/number-pad-context";
import { ScreenBody, type ScreenBodyProps } from "@/components/ui/screen-body";
import { StackHeader, type StackHeaderProps } from "@/components/ui/stack-header";
import { useContentStyle } from "@/components/ui/use-content-style";
import { LARGE_FONT_SCALE, spacing } from "@/constants/layout";
import { useColorTokens } from "@/hooks/use-color-tokens";
import { useIsFooterHidden } from "@/hooks/use-is-footer-hidden";
import { useKeyboardHeight } from "@/hooks/use-keyboard-height";

interface FormScreenProps extends StackHeaderProps, ScreenBodyProps {
  /** Holds Save. It stays above the keyboard. */
  footer?: ReactNode;
}

/** Shortens a body that does not scroll by the part of the screen that the keyboard covers. */
function KeyboardSpacer(): ReactElement {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  return <View style={{ height: Math.max(0, keyboardHeight - insets.bottom) }} />;
}

/** A hidden footer stays mounted, because it can own an open sheet. */
function Footer({ isWide, children }: { isWide?: boolean; children: ReactNode }): ReactElement {
  const colors = useColorTokens();
  const contentStyle = useContentStyle(isWide);
  const isHidden = useIsFooterHidden();
  return (
    <View
      style={[
        styles.footer,
        contentStyle,
        { borderColor: colors.border },
        isHidden && styles.hidden,
      ]}
    >
      <MaxFontScaleContext value={LARGE_FONT_SCALE}>{children}</MaxFontScaleContext>
    </View>
  );
}

/** A pushed screen with a fixed footer, and the accessory bar for its number inputs. */
export function FormScreen({ footer, ...props }: FormScreenProps): ReactElement {
  const colors = useColorTokens();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <NumberPadProvider>
      <View style={[styles.screen, { backgroundColor: colors.page }]}>
        <StackHeader {...props} />
        <ScreenBody keyboardOffset={footerHeight} {...props} />
        {props.isScrollable === false && <KeyboardSpacer />}
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          style={{
            backgroundColor: footer ? colors.card : colors.page,
            paddingBottom: insets.bottom,
          }}
        >
          <View onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
            {footer ? <Footer isWide={props.isWide}>{footer}</Footer> : null}
            <NumberPadBar />
          </View>
        </KeyboardStickyView>
      </View>
    </NumberPadProvider>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  footer: { gap: spacing.sm, paddingVertical: spacing.md, borderTopWidth: 1 },
  hidden: { display: "none" },
});
