import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AnimalRow } from "@/components/enclosures/animal-row";
import { HabitatThumbnail } from "@/components/ui/habitat-thumbnail";
import { ListRow } from "@/components/ui/list-row";
import { RowList } from "@/components/ui/row-list";
import { SectionLabel } from "@/components/ui/section-label";
import { EmptyMessage } from "@/components/ui/status-message";
import type { Animal, Enclosure } from "@/domain/reference";
import type { SearchResults } from "@/hooks/enclosures/use-enclosure-list";
import { useEnclosureSummary } from "@/hooks/enclosures/use-enclosure-summary";
import { useWelfareText } from "@/hooks/welfare/use-welfare-text";

function EnclosureRow({
  enclosure,
  onPress,
}: {
  enclosure: Enclosure;
  onPress: () => void;
}): ReactElement {
  const summary = useEnclosureSummary(enclosure);
  return (
    <ListRow
      hasChevron
      title={enclosure.name}
      subtitle={summary}
      leading={<HabitatThumbnail enclosure={enclosure} size={38} />}
      onPress={onPress}
    />
  );
}

interface EnclosureSearchResultsProps {
  results: SearchResults;
  onOpenEnclosure: (enclosureId: string) => void;
}

export function EnclosureSearchResults({
  results: { enclosures, animals },
  onOpenEnclosure,
}: EnclosureSearchResultsProps): ReactElement {
  const { t } = useTranslation();
  const { describeAnimal } = useWelfareText();
  return (
    <RowList<Enclosure | Animal>
      sections={[
        {
          key: "enclosures",
          header: <SectionLabel title={t("home.tabs.enclosures")} count={enclosures.length} />,
          items: enclosures,
        },
        {
          key: "animals",
          header: <SectionLabel title={t("enclosures.animals")} count={animals.length} />,
          items: animals,
        },
      ]}
      getItemKey={({ id }) => id}
      renderItem={(item) =>
        "taxon" in item ? (
          <AnimalRow animal={item} subtitle={describeAnimal(item)} />
        ) : (
          <EnclosureRow enclosure={item} onPress={() => onOpenEnclosure(item.id)} />
        )
      }
      emptyMessage={
        <EmptyMessage
          habitat="ocean"
          icon="magnify"
          title={t("enclosures.noMatches.title")}
          message={t("enclosures.noMatches.message")}
        />
      }
    />
  );
}
