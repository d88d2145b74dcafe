import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { EnclosureBanner } from "@/components/enclosures/enclosure-banner";
import { EnclosureSections } from "@/components/enclosures/enclosure-sections";
import { NewEntryButton } from "@/components/enclosures/new-entry-button";
import { radii, spacing } from "@/constants/layout";
import type { Enclosure } from "@/domain/reference";
import { useColorTokens } from "@/hooks/use-color-tokens";

/** The enclosure screen, beside the list on a tablet. */
export function EnclosurePane({ enclosure }: { enclosure: Enclosure }): ReactElement {
  const colors = useColorTokens();
  return (
    <SafeAreaView edges={["bottom"]} style={styles.pane}>
      <ScrollView
        style={[styles.scrollView, { borderColor: colors.border }]}
        contentContainerStyle={styles.content}
      >
        <View style={styles.banner}>
          <EnclosureBanner isLarge enclosure={enclosure} />
        </View>
        <EnclosureSections enclosure={enclosure} />
      </ScrollView>
      <NewEntryButton enclosure={enclosure} />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1 },
  scrollView: { borderBottomWidth: 1 },
  content: { gap: spacing.md, paddingBottom: spacing.lg },
  banner: { borderRadius: radii.tile, overflow: "hidden" },
});
