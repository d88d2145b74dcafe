import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { FieldError } from "@/components/ui/field-error";
import { spacing } from "@/constants/layout";
import { useChangeAnnouncement } from "@/hooks/use-announcement";

interface SaveFooterProps {
  label: string;
  variant?: "primary" | "danger";
  /** Says why Save is disabled. */
  hint?: string | null;
  isDisabled?: boolean;
  isSaving: boolean;
  hasSaveFailed: boolean;
  onSave: () => void;
  /** Drawn beside Save, which then takes only the width that it needs. */
  children?: ReactNode;
  /** Gives Save half of the row, for `children` that are a second button. */
  isHalfWidth?: boolean;
}

export function SaveFooter({
  label,
  variant,
  hint,
  isDisabled,
  isSaving,
  hasSaveFailed,
  onSave,
  children,
  isHalfWidth = false,
}: SaveFooterProps): ReactElement {
  const { t } = useTranslation();
  useChangeAnnouncement(hint);
  return (
    <>
      {hasSaveFailed && (
        <FieldError message={`${t("forms.saveFailed")} ${t("forms.freeUpStorage")}`} />
      )}
      {hint ? (
        <AppText
          variant="caption"
          color="textSecondary"
          align={children && !isHalfWidth ? "right" : "center"}
        >
          {hint}
        </AppText>
      ) : null}
      <View style={styles.row}>
        {children ? <View style={styles.fill}>{children}</View> : null}
        <Button
          variant={variant}
          label={label}
          isDisabled={isDisabled}
          isLoading={isSaving}
          onPress={onSave}
          style={children ? [styles.sideButton, isHalfWidth && styles.halfWidth] : styles.fill}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  fill: { flex: 1 },
  sideButton: { minWidth: 140, maxWidth: "50%" },
  // Half of the row, less half of its gap.
  halfWidth: { minWidth: "48%" },
});
