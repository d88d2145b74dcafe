import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ui/list-row";
import { AnimalThumbnail } from "@/components/welfare/animal-thumbnail";
import { getSpeciesName, type AssessmentTarget } from "@/domain/welfare/subjects";
import { useReference } from "@/hooks/session/use-reference";
import type { Subject, SubjectKind } from "@/hooks/welfare/use-subject-search";
import { useWelfareText } from "@/hooks/welfare/use-welfare-text";

export type SubjectTarget = Omit<AssessmentTarget, "protocolId">;

interface SubjectRowProps {
  kind: SubjectKind;
  subject: Subject;
  onSelect: (target: SubjectTarget) => void;
}

export function SubjectRow({
  kind,
  subject: { animal, memberCount },
  onSelect,
}: SubjectRowProps): ReactElement {
  const { t } = useTranslation();
  const { enclosuresById } = useReference();
  const { describeSpecies } = useWelfareText();
  const size = t("welfare.animalCount", { count: memberCount });
  const { title, subtitle, target } = {
    animal: {
      title: animal.identifier,
      subtitle: describeSpecies(animal),
      target: { animalId: animal.id },
    },
    enclosure: {
      title: enclosuresById.get(animal.enclosureId)?.name ?? "",
      subtitle: size,
      target: { enclosureId: animal.enclosureId },
    },
    taxon: {
      title: getSpeciesName(animal),
      subtitle: animal.commonName ? `${animal.taxon} · ${size}` : size,
      target: { taxon: animal.taxon },
    },
  }[kind];
  return (
    <ListRow
      hasChevron
      title={title}
      subtitle={subtitle}
      leading={<AnimalThumbnail animalId={animal.id} hasHabitatIcon={kind === "enclosure"} />}
      onPress={() => onSelect(target)}
    />
  );
}
