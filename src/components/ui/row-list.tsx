import { FlashList } from "@shopify/flash-list";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { GroupedRow } from "@/components/ui/row-group";
import { FIXED_CONTENT_POSITION, spacing } from "@/constants/layout";

export interface RowSection<Item> {
  key: string;
  /** Usually a SectionLabel. */
  header?: ReactNode;
  items: readonly Item[];
}

interface RowListProps<Item> {
  /** Sections without items are left out. */
  sections: readonly RowSection<Item>[];
  getItemKey: (item: Item) => string;
  renderItem: (item: Item) => ReactNode;
  header?: ReactNode;
  /** Shown when no section has an item. */
  emptyMessage?: ReactElement;
  onEndReached?: () => void;
}

type Line<Item> =
  | { type: "header"; key: string; header: ReactNode }
  | { type: "item"; key: string; item: Item; isFirst: boolean; isLast: boolean };

/** A virtualized list of row groups, for a screen with `isScrollable={false}`. */
export function RowList<Item>({
  sections,
  getItemKey,
  renderItem,
  header,
  emptyMessage,
  onEndReached,
}: RowListProps<Item>): ReactElement {
  const insets = useSafeAreaInsets();
  const lines = sections.flatMap(({ key, header: sectionHeader, items }): Line<Item>[] => {
    const itemLines = items.map((item, index): Line<Item> => ({
      type: "item",
      key: `${key}/${getItemKey(item)}`,
      item,
      isFirst: index === 0,
      isLast: index === items.length - 1,
    }));
    return sectionHeader && items.length > 0
      ? [{ type: "header", key, header: sectionHeader }, ...itemLines]
      : itemLines;
  });

  return (
    <FlashList
      data={lines}
      keyExtractor={(line) => line.key}
      getItemType={(line) => line.type}
      renderItem={({ item: line }) =>
        line.type === "header" ? (
          <View style={styles.sectionHeader}>{line.header}</View>
        ) : (
          <View style={line.isLast && styles.lastRow}>
            <GroupedRow isFirst={line.isFirst} isLast={line.isLast}>
              {renderItem(line.item)}
            </GroupedRow>
          </View>
        )
      }
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListEmptyComponent={emptyMessage}
      onEndReached={onEndReached}
      maintainVisibleContentPosition={FIXED_CONTENT_POSITION}
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: insets.bottom + spacing.md }}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  sectionHeader: { paddingBottom: spacing.sm },
  lastRow: { paddingBottom: spacing.md },
});
