import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AccountRow } from "@/components/auth/account-row";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { FieldError } from "@/components/ui/field-error";
import { HabitatHeader } from "@/components/ui/habitat-header";
import { NoticeBanner } from "@/components/ui/notice-banner";
import { RowGroup } from "@/components/ui/row-group";
import { SectionLabel } from "@/components/ui/section-label";
import { TextField } from "@/components/ui/text-field";
import { useContentStyle } from "@/components/ui/use-content-style";
import { spacing } from "@/constants/layout";
import { useSignInForm } from "@/hooks/auth/use-sign-in-form";
import { useColorTokens } from "@/hooks/use-color-tokens";
import { useIsLargeText } from "@/hooks/use-is-large-text";

const ARTWORK_SUBJECT = { habitat: "jelly" };
/** As fractions of the window's height. */
const ARTWORK_HEIGHTS = { withAccounts: 0.34, withoutAccounts: 0.48 };
/** Keeps the error and Continue, which follow the input, above the keyboard. */
const KEYBOARD_CLEARANCE = 120;

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const colors = useColorTokens();
  const insets = useSafeAreaInsets();
  const contentStyle = useContentStyle();
  const { height } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const form = useSignInForm();
  const hasAccounts = form.accounts.length > 0;

  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      bounces={false}
      keyboardShouldPersistTaps="handled"
      style={{ backgroundColor: colors.page }}
      contentContainerStyle={{ paddingBottom: insets.bottom + spacing.xl }}
    >
      <HabitatHeader
        enclosure={ARTWORK_SUBJECT}
        title={t("auth.appName")}
        subtitle={isLargeText ? undefined : t("auth.tagline")}
        height={height * ARTWORK_HEIGHTS[hasAccounts ? "withAccounts" : "withoutAccounts"]}
      />
      <View style={[styles.content, contentStyle]}>
        {form.rejection && (
          <NoticeBanner
            tone="danger"
            title={t(`auth.refusals.${form.rejection}.title`)}
            message={t(`auth.refusals.${form.rejection}.message`)}
          />
        )}
        {hasAccounts && (
          <>
            <SectionLabel title={t("auth.onThisDevice")} />
            <RowGroup>
              {form.accounts.map((account) => (
                <AccountRow
                  key={account.id}
                  account={account}
                  hasFacilityName={form.hasSeveralFacilities}
                />
              ))}
            </RowGroup>
          </>
        )}
        <SectionLabel title={t(hasAccounts ? "auth.someoneElse" : "auth.signIn")} />
        <Card>
          <TextField
            label={t("auth.facilityName")}
            placeholder={t("auth.facilityNamePlaceholder")}
            value={form.facilityName}
            error={form.isNameInvalid ? form.errorMessage : null}
            autoCapitalize="words"
            autoComplete="organization"
            autoCorrect={false}
            enterKeyHint="go"
            onChangeText={form.changeFacilityName}
            onSubmitEditing={form.submit}
          />
          {form.errorMessage && !form.isNameInvalid ? (
            <FieldError message={form.errorMessage} />
          ) : null}
          <Button label={t("auth.continue")} isLoading={form.isPending} onPress={form.submit} />
        </Card>
        <AppText variant="caption" color="textSecondary" align="center" style={styles.hint}>
          {form.hint}
        </AppText>
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingTop: spacing.md },
  hint: { paddingHorizontal: spacing.xl },
});
