import Constants from "expo-constants";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SettingsLink } from "@/components/settings/settings-link";
import { AppText } from "@/components/ui/app-text";
import { HabitatThumbnail } from "@/components/ui/habitat-thumbnail";
import { IconBadge } from "@/components/ui/icon-badge";
import { ListRow } from "@/components/ui/list-row";
import { RowGroup } from "@/components/ui/row-group";
import { StackScreen } from "@/components/ui/stack-screen";
import { StatusPill } from "@/components/ui/status-pill";
import { spacing } from "@/constants/layout";
import { useReference } from "@/hooks/session/use-reference";
import { useAppServices } from "@/hooks/use-app-services";

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  const { apiUrl } = useAppServices().device.buildSettings;
  const { facility } = useReference();
  return (
    <StackScreen title={t("settings.about.title")}>
      <View style={styles.identity}>
        <HabitatThumbnail enclosure={{ habitat: "jelly" }} size={96} />
        <View>
          <AppText variant="display" align="center">
            {t("auth.appName")}
          </AppText>
          <AppText color="textSecondary" align="center">
            {t("auth.tagline")}
          </AppText>
        </View>
        <StatusPill
          tone="accent"
          label={t("settings.about.version", { version: Constants.expoConfig?.version })}
        />
      </View>
      <RowGroup>
        <ListRow
          title={t("settings.about.server")}
          subtitle={new URL(apiUrl).host}
          leading={<IconBadge tone="accent" icon="server-outline" />}
        />
        <ListRow
          title={t("settings.about.timezone")}
          subtitle={facility.timezone}
          leading={<IconBadge tone="accent" icon="clock-outline" />}
        />
        <SettingsLink href="/licenses" icon="license" title={t("settings.licenses.title")} />
      </RowGroup>
      <AppText variant="caption" color="textSecondary" align="center" style={styles.note}>
        {t("settings.about.dataNote")}
      </AppText>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: "center", gap: spacing.md, paddingVertical: spacing.xl },
  note: { paddingHorizontal: spacing.xl },
});
