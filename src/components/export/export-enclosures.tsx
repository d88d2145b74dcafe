import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { HabitatThumbnail } from "@/components/ui/habitat-thumbnail";
import { IconBadge } from "@/components/ui/icon-badge";
import { ListRow } from "@/components/ui/list-row";
import { RowGroup } from "@/components/ui/row-group";
import { SearchField } from "@/components/ui/search-field";
import { SelectableRow } from "@/components/ui/selectable-row";
import { Sheet } from "@/components/ui/sheet";
import { useEnclosureSearch } from "@/hooks/export/use-enclosure-search";
import { useReference } from "@/hooks/session/use-reference";
import { useChangeAnnouncement } from "@/hooks/use-announcement";
import { toggleMember } from "@/utils/toggle-member";

const THUMBNAIL_SIZE = 38;
const MAX_LISTED_NAME_COUNT = 3;

interface SelectionProps {
  /** Empty for every enclosure. */
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
}

function AllEnclosuresBadge(): ReactElement {
  return <IconBadge tone="accent" icon="fishbowl-outline" size={THUMBNAIL_SIZE} />;
}

function EnclosureOptions({ selectedIds, onChange }: SelectionProps): ReactElement {
  const { t } = useTranslation();
  const { query, setQuery, visibleEnclosures, hiddenCount } = useEnclosureSearch();
  const noMatchText = visibleEnclosures.length === 0 ? t("export.enclosures.noMatch") : null;
  const searchHint =
    hiddenCount > 0 ? t("export.enclosures.more", { count: hiddenCount }) : noMatchText;
  useChangeAnnouncement(searchHint);

  return (
    <>
      <SearchField label={t("export.enclosures.search")} value={query} onChangeText={setQuery} />
      <RowGroup>
        <SelectableRow
          role="checkbox"
          title={t("export.enclosures.all")}
          leading={<AllEnclosuresBadge />}
          isSelected={selectedIds.length === 0}
          onPress={() => onChange([])}
        />
        {visibleEnclosures.map((enclosure) => (
          <SelectableRow
            key={enclosure.id}
            role="checkbox"
            title={enclosure.name}
            subtitle={enclosure.isArchived ? t("export.enclosures.archived") : undefined}
            leading={<HabitatThumbnail enclosure={enclosure} size={THUMBNAIL_SIZE} />}
            isSelected={selectedIds.includes(enclosure.id)}
            onPress={() => onChange([...toggleMember(selectedIds, enclosure.id)])}
          />
        ))}
      </RowGroup>
      {searchHint && (
        <AppText variant="caption" color="textSecondary" align="center">
          {searchHint}
        </AppText>
      )}
    </>
  );
}

export function ExportEnclosures({ selectedIds, onChange }: SelectionProps): ReactElement {
  const { t } = useTranslation();
  const { enclosuresById } = useReference();
  const [isOpen, setIsOpen] = useState(false);

  const selected = selectedIds.flatMap((id) => enclosuresById.get(id) ?? []);
  const [first] = selected;
  const names = selected
    .slice(0, MAX_LISTED_NAME_COUNT)
    .map(({ name }) => name)
    .join(" · ");

  return (
    <>
      <RowGroup>
        <ListRow
          title={
            first
              ? t("export.enclosures.selected", { count: selected.length })
              : t("export.enclosures.all")
          }
          subtitle={selected.length > MAX_LISTED_NAME_COUNT ? `${names}…` : names || undefined}
          leading={
            first ? (
              <HabitatThumbnail enclosure={first} size={THUMBNAIL_SIZE} />
            ) : (
              <AllEnclosuresBadge />
            )
          }
          hasChevron
          onPress={() => setIsOpen(true)}
        />
      </RowGroup>
      <Sheet
        isOpen={isOpen}
        title={t("export.enclosures.title")}
        onClose={() => setIsOpen(false)}
        footer={<Button label={t("common.done")} onPress={() => setIsOpen(false)} />}
      >
        <EnclosureOptions selectedIds={selectedIds} onChange={onChange} />
      </Sheet>
    </>
  );
}
