import { useMemo } from "react";

import type { Enclosure } from "@/domain/reference";
import { listTestedParameters } from "@/domain/tested-parameters";
import { useReference } from "@/hooks/session/use-reference";
import { useLatestReadings } from "@/hooks/water/use-latest-readings";

/** The user's enclosures with a parameter that is due, in walking order. Undefined while loading. */
export function useDueEnclosures(): Enclosure[] | undefined {
  const reference = useReference();
  const { status, isDue } = useLatestReadings(reference.assignedEnclosures);
  return useMemo(() => {
    if (status !== "success") return undefined;
    return reference.assignedEnclosures.filter((enclosure) =>
      listTestedParameters(enclosure, reference).some((parameter) =>
        isDue(enclosure.id, parameter),
      ),
    );
  }, [reference, status, isDue]);
}
