import type { ReactElement } from "react";

import { HabitatThumbnail } from "@/components/ui/habitat-thumbnail";
import { getSpeciesIcon } from "@/constants/species-icons";
import { useReference } from "@/hooks/session/use-reference";

interface AnimalThumbnailProps {
  animalId: string | undefined;
  /** Keeps the habitat's own icon, for a row that stands for more animals than `animalId`. */
  hasHabitatIcon?: boolean;
  size?: number;
}

/** The icon of the animal's species on the artwork of its enclosure. */
export function AnimalThumbnail({
  animalId,
  hasHabitatIcon = false,
  size = 44,
}: AnimalThumbnailProps): ReactElement {
  const { animalsById, enclosuresById } = useReference();
  const animal = animalsById.get(animalId ?? "");
  return (
    <HabitatThumbnail
      enclosure={animal && enclosuresById.get(animal.enclosureId)}
      icon={animal && !hasHabitatIcon ? getSpeciesIcon(animal.commonName) : undefined}
      size={size}
    />
  );
}
