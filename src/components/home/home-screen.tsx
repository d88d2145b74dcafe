import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { HomeEnclosures } from "@/components/home/home-enclosures";
import { HomeNotices } from "@/components/home/home-notices";
import { HomeTiles } from "@/components/home/home-tiles";
import { SyncBadge } from "@/components/home/sync-badge";
import { UnreadNotes } from "@/components/notes/unread-notes";
import { Avatar } from "@/components/ui/avatar";
import { TabScreen } from "@/components/ui/tab-screen";
import { Touchable } from "@/components/ui/touchable";
import { MIN_TOUCH_TARGET, spacing } from "@/constants/layout";
import { useHome } from "@/hooks/home/use-home";
import { useReference } from "@/hooks/session/use-reference";
import { useFormatters } from "@/hooks/use-formatters";
import { useIsTablet } from "@/hooks/use-is-tablet";

/** A tablet in landscape. A narrower window has room for two cards in a row, and nothing beside them. */
const MIN_TWO_COLUMN_WIDTH = 1000;

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatLongDate } = useFormatters();
  const { displayName } = useReference().user;
  const hasTwoColumns = useWindowDimensions().width >= MIN_TWO_COLUMN_WIDTH;
  const isTablet = useIsTablet();
  const home = useHome();

  return (
    <TabScreen
      isWide
      title={t("home.title")}
      overline={formatLongDate(home.today)}
      actions={
        <Touchable
          aria-label={t("home.switchUser", { name: displayName })}
          onPress={() => router.navigate("/switch-user")}
        >
          <Avatar name={displayName} size={MIN_TOUCH_TARGET} />
        </Touchable>
      }
    >
      <SyncBadge />
      <View style={hasTwoColumns ? styles.columns : styles.column}>
        <View style={[styles.column, hasTwoColumns && styles.sideColumn]}>
          <HomeNotices home={home} />
          <HomeTiles home={home} isSingleRow={isTablet && !hasTwoColumns} />
          <UnreadNotes />
        </View>
        <View style={[styles.column, hasTwoColumns && styles.mainColumn]}>
          <HomeEnclosures home={home} />
        </View>
      </View>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.md },
  columns: { flexDirection: "row", alignItems: "flex-start", gap: spacing.xl },
  sideColumn: { flex: 3 },
  mainColumn: { flex: 5 },
});
