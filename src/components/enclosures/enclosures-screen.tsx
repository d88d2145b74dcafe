import { useRouter } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";

import { EnclosureCardList } from "@/components/enclosures/enclosure-card-list";
import { EnclosurePane } from "@/components/enclosures/enclosure-pane";
import { EnclosureSearchResults } from "@/components/enclosures/enclosure-search-results";
import { ExhibitScopeControl } from "@/components/exhibits/exhibit-scope-control";
import { IconButton } from "@/components/ui/icon-button";
import { SearchField } from "@/components/ui/search-field";
import { TabScreen } from "@/components/ui/tab-screen";
import { spacing } from "@/constants/layout";
import { useEnclosureList } from "@/hooks/enclosures/use-enclosure-list";
import { useReference } from "@/hooks/session/use-reference";
import { useIsTablet } from "@/hooks/use-is-tablet";

export function EnclosuresScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const isTablet = useIsTablet();
  const { enclosuresById } = useReference();
  const list = useEnclosureList();
  const [selectedId, setSelectedId] = useState("");
  const selectedEnclosure = isTablet
    ? (enclosuresById.get(selectedId) ?? list.scope.enclosures[0])
    : undefined;

  function openEnclosure(enclosureId: string): void {
    // After a search, the keyboard would cover the lower half of a tablet's pane.
    Keyboard.dismiss();
    if (isTablet) setSelectedId(enclosureId);
    else router.push(`/enclosure/${enclosureId}`);
  }

  return (
    <TabScreen
      isWide
      isScrollable={false}
      title={t("home.tabs.enclosures")}
      actions={
        <>
          <IconButton
            icon="printer-outline"
            color="textSecondary"
            label={t("enclosures.tags.title")}
            onPress={() => router.push("/tags")}
          />
          <IconButton
            isFilled
            icon="qrcode-scan"
            color="accent"
            label={t("enclosures.scan.title")}
            onPress={() => router.push("/scan")}
          />
        </>
      }
    >
      <View style={styles.columns}>
        <View style={[styles.list, selectedEnclosure && styles.narrowList]}>
          <SearchField
            label={t("enclosures.search")}
            value={list.query}
            onChangeText={list.setQuery}
          />
          {list.searchResults ? (
            <EnclosureSearchResults results={list.searchResults} onOpenEnclosure={openEnclosure} />
          ) : (
            <>
              <ExhibitScopeControl state={list.scope} />
              <EnclosureCardList
                list={list}
                selectedId={selectedEnclosure?.id}
                onOpenEnclosure={openEnclosure}
              />
            </>
          )}
        </View>
        {selectedEnclosure && (
          <EnclosurePane key={selectedEnclosure.id} enclosure={selectedEnclosure} />
        )}
      </View>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: "row", gap: spacing.xl },
  list: { flex: 1, gap: spacing.md },
  narrowList: { flexGrow: 0, flexShrink: 0, flexBasis: "37%", maxWidth: 380 },
});
