import { useState, type ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { ExhibitHistory } from "@/components/water/exhibit-history";
import { ExhibitPicker } from "@/components/water/exhibit-picker";
import { spacing } from "@/constants/layout";
import type { Enclosure } from "@/domain/reference";
import { useReference } from "@/hooks/session/use-reference";

/** The tablet's history: the exhibits beside the charts of the chosen one. */
export function HistoryBrowser({ enclosures }: { enclosures: Enclosure[] }): ReactElement {
  const { enclosuresById } = useReference();
  const [chosenId, setChosenId] = useState("");
  const enclosure = enclosuresById.get(chosenId) ?? enclosures[0];
  return (
    <View style={styles.panes}>
      <View style={[styles.list, !enclosure && styles.fullList]}>
        <ExhibitPicker
          enclosures={enclosures}
          selectedId={enclosure?.id ?? null}
          onSelect={({ id }) => setChosenId(id)}
        />
      </View>
      {enclosure && (
        <ScrollView
          key={enclosure.id}
          style={styles.detail}
          contentContainerStyle={styles.detailContent}
        >
          <AppText role="heading" variant="title" style={styles.title}>
            {enclosure.name}
          </AppText>
          <ExhibitHistory enclosure={enclosure} />
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: "row", gap: spacing.xl },
  list: { width: "36%", maxWidth: 320, gap: spacing.md },
  fullList: { width: "100%", maxWidth: "100%" },
  detail: { flex: 1 },
  detailContent: { flexGrow: 1, gap: spacing.md, paddingBottom: spacing.xl },
  title: { paddingHorizontal: spacing.xs, paddingTop: spacing.md },
});
