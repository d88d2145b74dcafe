import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { RemoveAccountSheet } from "@/components/auth/remove-account-sheet";
import { CurrentUserCard } from "@/components/settings/current-user-card";
import { PreferenceRows } from "@/components/settings/preference-rows";
import { ReferenceDataRow } from "@/components/settings/reference-data-row";
import { SettingsLink } from "@/components/settings/settings-link";
import { IconBadge } from "@/components/ui/icon-badge";
import { ListRow } from "@/components/ui/list-row";
import { RowGroup } from "@/components/ui/row-group";
import { SectionLabel } from "@/components/ui/section-label";
import { TabScreen } from "@/components/ui/tab-screen";
import { useAccountRemoval } from "@/hooks/auth/use-account-removal";
import { useActiveAccount } from "@/hooks/auth/use-active-account";
import { usePermission } from "@/hooks/session/use-reference";

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const account = useActiveAccount();
  const removal = useAccountRemoval(account);
  const canExport = usePermission("records.export");

  return (
    <TabScreen title={t("settings.title")}>
      <CurrentUserCard />
      <RowGroup>
        <SettingsLink
          href="/switch-user"
          icon="account-switch-outline"
          title={t("auth.switch.title")}
        />
        <SettingsLink href="/change-pin" icon="dialpad" title={t("auth.pin.change")} />
      </RowGroup>

      <SectionLabel title={t("settings.displaySection")} />
      <PreferenceRows />

      <SectionLabel title={t("settings.dataSection")} />
      <RowGroup>
        <ReferenceDataRow />
        {canExport && (
          <SettingsLink
            href="/export"
            icon="file-export-outline"
            title={t("export.title")}
            subtitle={t("export.summary")}
          />
        )}
      </RowGroup>

      <SectionLabel title={t("settings.deviceSection")} />
      <RowGroup>
        <SettingsLink href="/about" icon="information-outline" title={t("settings.about.title")} />
        <ListRow
          title={t("auth.remove.action")}
          titleColor="danger"
          leading={<IconBadge tone="danger" icon="account-remove-outline" />}
          onPress={removal.open}
        />
      </RowGroup>
      <RemoveAccountSheet name={account.displayName} removal={removal} />
    </TabScreen>
  );
}
