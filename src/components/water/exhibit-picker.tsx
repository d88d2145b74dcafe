import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { GroupedRow } from "@/components/ui/row-group";
import { SearchField } from "@/components/ui/search-field";
import { SkeletonList } from "@/components/ui/skeleton";
import { EmptyMessage, ErrorMessage } from "@/components/ui/status-message";
import { ExhibitPickerRow } from "@/components/water/exhibit-picker-row";
import { FIXED_CONTENT_POSITION, spacing } from "@/constants/layout";
import type { Enclosure } from "@/domain/reference";
import { useExhibitPicker } from "@/hooks/water/use-exhibit-picker";

interface ExhibitPickerProps {
  enclosures: Enclosure[];
  /** Set beside a detail pane. Null when that pane is empty. */
  selectedId?: string | null;
  onSelect: (enclosure: Enclosure) => void;
}

export function ExhibitPicker({
  enclosures,
  selectedId,
  onSelect,
}: ExhibitPickerProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const picker = useExhibitPicker(enclosures);
  const hasRows = picker.enclosures.length > 0;

  return (
    <>
      <SearchField
        label={t("water.picker.search")}
        value={picker.query}
        onChangeText={picker.setQuery}
      />
      {picker.status === "pending" && <SkeletonList />}
      {picker.status === "error" && <ErrorMessage onRetry={picker.retry} />}
      {picker.status === "success" && !hasRows && !picker.isSearching && (
        <EmptyMessage
          title={t("water.picker.noExhibits")}
          message={t("water.picker.noExhibitsMessage")}
        />
      )}
      {picker.status === "success" && !hasRows && picker.isSearching && (
        <EmptyMessage
          habitat="ocean"
          icon="magnify"
          title={t("water.picker.noMatch")}
          message={t("water.picker.noMatchMessage")}
        />
      )}
      {picker.status === "success" && hasRows && (
        <FlashList
          data={picker.enclosures}
          keyExtractor={({ id }) => id}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          maintainVisibleContentPosition={FIXED_CONTENT_POSITION}
          contentContainerStyle={{ paddingBottom: insets.bottom + spacing.xl }}
          renderItem={({ item, index }) => (
            <GroupedRow isFirst={index === 0} isLast={index === picker.enclosures.length - 1}>
              <ExhibitPickerRow
                enclosure={item}
                hasAlert={picker.hasAlert(item)}
                hasDraft={picker.hasDraft(item)}
                isSelected={selectedId === undefined ? undefined : item.id === selectedId}
                onPress={() => onSelect(item)}
              />
            </GroupedRow>
          )}
        />
      )}
    </>
  );
}
