import { useRouter } from "expo-router";
import type { ReactElement } from "react";

import { ListRow } from "@/components/ui/list-row";
import { AnimalThumbnail } from "@/components/welfare/animal-thumbnail";
import type { Animal } from "@/domain/reference";

export function AnimalRow({
  animal,
  subtitle,
}: {
  animal: Animal;
  subtitle: string;
}): ReactElement {
  const router = useRouter();
  return (
    <ListRow
      hasChevron
      title={animal.identifier}
      subtitle={subtitle}
      leading={<AnimalThumbnail animalId={animal.id} size={38} />}
      onPress={() => router.push(`/animal/${animal.id}`)}
    />
  );
}
