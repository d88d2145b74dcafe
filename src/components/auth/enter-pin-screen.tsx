import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Account } from "@/auth/account-registry";
import { AccountPanel } from "@/components/auth/account-panel";
import { PinPrompt } from "@/components/auth/pin-prompt";
import { RemoveAccountSheet } from "@/components/auth/remove-account-sheet";
import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { NoticeBanner } from "@/components/ui/notice-banner";
import { StackScreen } from "@/components/ui/stack-screen";
import { useAccountRemoval } from "@/hooks/auth/use-account-removal";
import { useEnterPinForm } from "@/hooks/auth/use-enter-pin-form";

export function EnterPinScreen({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation();
  const form = useEnterPinForm(account);
  const removal = useAccountRemoval(account);
  const name = account.displayName;

  return (
    <StackScreen
      title={name}
      subtitle={account.facility.name}
      actions={
        <IconButton
          icon="account-remove-outline"
          color="textSecondary"
          label={t("auth.remove.action")}
          onPress={removal.open}
        />
      }
    >
      {form.refusal ? (
        <AccountPanel
          name={name}
          title={t(`auth.refusals.${form.refusal}.title`)}
          message={t(`auth.refusals.${form.refusal}.message`)}
        >
          {form.signInPageError ? (
            <NoticeBanner tone="danger" title={form.signInPageError} />
          ) : null}
          <Button
            label={t("auth.openSignInPage")}
            isLoading={form.isSignInPagePending}
            onPress={form.openSignInPage}
          />
        </AccountPanel>
      ) : (
        <PinPrompt name={name} title={t("auth.pin.enterTitle")} input={form.input}>
          <Button
            variant="text"
            label={t("auth.pin.forgot")}
            isLoading={form.isSignInPagePending}
            onPress={form.resetPin}
          />
        </PinPrompt>
      )}
      <RemoveAccountSheet name={name} removal={removal} />
    </StackScreen>
  );
}
