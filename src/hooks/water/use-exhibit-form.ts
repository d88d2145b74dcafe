import { useRouter } from "expo-router";
import { useWatch } from "react-hook-form";

import type { Enclosure } from "@/domain/reference";
import {
  listSampleParameters,
  listTestedParameters,
  type TestedParameter,
} from "@/domain/tested-parameters";
import { getSampledAt, hasValues, isBlank, listEnteredParameterIds } from "@/domain/water-test";
import { useReference } from "@/hooks/session/use-reference";
import { useGoBack } from "@/hooks/use-go-back";
import { useEnclosureReadings, type LatestReadings } from "@/hooks/water/use-latest-readings";
import type { WaterTest } from "@/hooks/water/use-water-test";

export interface ExhibitForm {
  parameters: TestedParameter[];
  latestReadings: LatestReadings;
  /** False at the last exhibit in walking order. */
  hasNextExhibit: boolean;
  saveAndClose: () => Promise<void>;
  /** Saves first, then opens the next exhibit at the same parameter and sample time. */
  goToNextExhibit: () => Promise<void>;
}

/** The phone's form for one exhibit. `initialParameterId` is the parameter that it opened at. */
export function useExhibitForm(
  test: WaterTest,
  enclosure: Enclosure,
  initialParameterId: string | undefined,
): ExhibitForm {
  const router = useRouter();
  const goBack = useGoBack();
  const reference = useReference();
  const latestReadings = useEnclosureReadings(enclosure);
  const enteredParameterIds = useWatch({
    control: test.draft.form.control,
    name: `samples.${enclosure.id}`,
    compute: listEnteredParameterIds,
  });
  const parameters = listSampleParameters(enclosure, enteredParameterIds, reference);

  const isAssigned = enclosure.assignedUserIds.includes(reference.user.id);
  const walkingOrder = isAssigned ? reference.assignedEnclosures : reference.enclosures;
  const laterEnclosures = walkingOrder.slice(
    walkingOrder.findIndex(({ id }) => id === enclosure.id) + 1,
  );

  async function saveAndClose(): Promise<void> {
    if (await test.saveReadings([enclosure])) goBack();
  }

  async function goToNextExhibit(): Promise<void> {
    const { getValues } = test.draft.form;
    const sample = getValues(`samples.${enclosure.id}`);
    const sampledAt = getSampledAt(sample);
    const parameterId =
      parameters.find(({ id }) => !isBlank(sample?.cells?.[id]?.text))?.id ?? initialParameterId;
    const nextEnclosure =
      laterEnclosures.find((candidate) =>
        listTestedParameters(candidate, reference).some(({ id }) => id === parameterId),
      ) ?? laterEnclosures[0];
    if (!nextEnclosure) return;
    if (hasValues(sample) && !(await test.saveReadings([enclosure]))) return;

    // An exhibit that already has unsaved values keeps the time of its own sample.
    if (sampledAt !== null && !hasValues(getValues(`samples.${nextEnclosure.id}`))) {
      test.chooseSampleTime([nextEnclosure.id], sampledAt);
    }
    router.setParams({ enclosureId: nextEnclosure.id, parameterId });
  }

  return {
    parameters,
    latestReadings,
    hasNextExhibit: laterEnclosures.length > 0,
    saveAndClose,
    goToNextExhibit,
  };
}
