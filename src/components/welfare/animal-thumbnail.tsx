import type { ReactElement } from "react";

import { HabitatThumbnail } from "@/components/ui/habitat-thumbnail";
import { useReference } from "@/hooks/session/use-reference";

/** The artwork of the enclosure that the animal lives in. */
export function AnimalThumbnail({
  animalId,
  size = 44,
}: {
  animalId: string | undefined;
  size?: number;
}): ReactElement {
  const { animalsById, enclosuresById } = useReference();
  const animal = animalsById.get(animalId ?? "");
  return (
    <HabitatThumbnail enclosure={animal && enclosuresById.get(animal.enclosureId)} size={size} />
  );
}
