import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { PIN_LENGTH } from "@/auth/pin-store";
import { AccountPanel } from "@/components/auth/account-panel";
import { PinKeypad } from "@/components/auth/pin-keypad";
import { FieldError } from "@/components/ui/field-error";
import { radii, spacing } from "@/constants/layout";
import type { PinInput } from "@/hooks/auth/use-pin-input";
import { useChangeAnnouncement } from "@/hooks/use-announcement";
import { useColorTokens } from "@/hooks/use-color-tokens";

interface PinPromptProps {
  name: string;
  title: string;
  message?: string;
  input: PinInput;
  /** Drawn below the keypad. */
  children?: ReactNode;
}

function PinDots({ input }: { input: PinInput }): ReactElement {
  const { t } = useTranslation();
  const colors = useColorTokens();
  const progressText = t("auth.pin.progress", { entered: input.digitCount, total: PIN_LENGTH });
  useChangeAnnouncement(input.digitCount > 0 ? progressText : null);
  const emptyStyle = { borderColor: input.isPinWrong ? colors.danger : colors.textSecondary };
  const filledStyle = { borderColor: colors.accent, backgroundColor: colors.accent };
  return (
    <View accessible role="img" aria-label={progressText} style={styles.dots}>
      {Array.from({ length: PIN_LENGTH }, (_, index) => (
        <View
          key={index}
          style={[styles.dot, index < input.digitCount ? filledStyle : emptyStyle]}
        />
      ))}
    </View>
  );
}

export function PinPrompt({ input, children, ...panelProps }: PinPromptProps): ReactElement {
  return (
    <AccountPanel
      {...panelProps}
      status={
        <View style={styles.status}>
          <PinDots input={input} />
          <View style={styles.error}>
            {input.errorMessage ? <FieldError message={input.errorMessage} /> : null}
          </View>
        </View>
      }
    >
      <PinKeypad input={input} />
      {children}
    </AccountPanel>
  );
}

const styles = StyleSheet.create({
  status: { alignSelf: "stretch", alignItems: "center", gap: spacing.md },
  dots: { flexDirection: "row", gap: spacing.lg },
  dot: { width: 18, height: 18, borderRadius: radii.pill, borderWidth: 2 },
  // The reserved line keeps the keys from moving under a finger when an error appears.
  error: { minHeight: 20, maxWidth: "100%" },
});
