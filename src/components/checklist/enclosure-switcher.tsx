import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { EnclosureProgressRow } from "@/components/checklist/enclosure-progress-row";
import { ExhibitScopeControl } from "@/components/exhibits/exhibit-scope-control";
import { AppText } from "@/components/ui/app-text";
import { Chip } from "@/components/ui/chip";
import { RowGroup } from "@/components/ui/row-group";
import { SearchField } from "@/components/ui/search-field";
import { Sheet } from "@/components/ui/sheet";
import { SkeletonList } from "@/components/ui/skeleton";
import { ErrorMessage } from "@/components/ui/status-message";
import { spacing } from "@/constants/layout";
import type { CalendarDate } from "@/domain/facility-time";
import { createSearchMatcher, createSearchText } from "@/domain/search-text";
import { useChecklistRound } from "@/hooks/checklist/use-checklist-round";
import { useScopeOfEnclosure } from "@/hooks/checklist/use-scope-of-enclosure";
import { useUnsavedChecklists } from "@/hooks/checklist/use-unsaved-checklists";
import { useIsLargeText } from "@/hooks/use-is-large-text";

/** A sheet's rows are not virtualized, so a longer list is searched instead. */
const MAX_ROW_COUNT = 30;

interface EnclosureOptionsProps {
  enclosureId: string;
  date: CalendarDate;
  onSelect: (enclosureId: string) => void;
}

function EnclosureOptions({ enclosureId, date, onSelect }: EnclosureOptionsProps): ReactElement {
  const { t } = useTranslation();
  const scope = useScopeOfEnclosure(enclosureId);
  const [query, setQuery] = useState("");
  const matchesQuery = createSearchMatcher(query);
  const matches = scope.enclosures.filter(({ name }) => matchesQuery(createSearchText(name)));
  const { status, rows, retry } = useChecklistRound(matches.slice(0, MAX_ROW_COUNT), date);
  const drafts = useUnsavedChecklists().filter((draft) => draft.date === date);

  return (
    <>
      <ExhibitScopeControl state={scope} />
      {(scope.enclosures.length > MAX_ROW_COUNT || query !== "") && (
        <SearchField
          label={t("checklist.searchEnclosures")}
          value={query}
          onChangeText={setQuery}
        />
      )}
      {status === "pending" && <SkeletonList />}
      {status === "error" && <ErrorMessage onRetry={retry} />}
      <View role="radiogroup" aria-label={t("checklist.switchEnclosure")}>
        <RowGroup>
          {rows.map((row) => (
            <EnclosureProgressRow
              key={row.enclosure.id}
              row={row}
              hasDraft={drafts.some((draft) => draft.enclosureId === row.enclosure.id)}
              isSelected={row.enclosure.id === enclosureId}
              onPress={() => onSelect(row.enclosure.id)}
            />
          ))}
        </RowGroup>
      </View>
      {(matches.length === 0 || matches.length > MAX_ROW_COUNT) && (
        <AppText color="textSecondary" align="center">
          {matches.length > 0
            ? t("checklist.moreEnclosures", { count: matches.length - MAX_ROW_COUNT })
            : t(query ? "checklist.noMatches" : "home.empty.title")}
        </AppText>
      )}
    </>
  );
}

/** `children` are further chips in the same row. */
export function EnclosureSwitcher({
  children,
  onSelect,
  ...optionsProps
}: EnclosureOptionsProps & { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.chips, !isLargeText && styles.trimmedMargins]}>
      <Chip
        icon="swap-horizontal"
        label={t("checklist.switchEnclosure")}
        onPress={() => setIsOpen(true)}
      />
      {children}
      <Sheet
        isOpen={isOpen}
        title={t("checklist.switchEnclosure")}
        onClose={() => setIsOpen(false)}
      >
        <EnclosureOptions
          {...optionsProps}
          onSelect={(enclosureId) => {
            setIsOpen(false);
            onSelect(enclosureId);
          }}
        />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
  // At the default text size, a chip's touch target is taller than the pill that it draws.
  trimmedMargins: { marginVertical: -spacing.sm },
});
