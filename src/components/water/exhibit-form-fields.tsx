import { useRef, type ReactElement } from "react";
import { Keyboard } from "react-native";

import type { TextInputHandle } from "@/components/ui/input-box";
import { RowGroup } from "@/components/ui/row-group";
import { AmmoniaResult } from "@/components/water/ammonia-result";
import { DiscardButton } from "@/components/water/discard-button";
import { ParameterRow } from "@/components/water/parameter-row";
import type { Enclosure } from "@/domain/reference";
import type { ExhibitForm } from "@/hooks/water/use-exhibit-form";
import { useDraftAmmonia } from "@/hooks/water/use-sample-ammonia";
import type { WaterTest } from "@/hooks/water/use-water-test";

interface SampleProps {
  test: WaterTest;
  enclosure: Enclosure;
}

interface ExhibitFormFieldsProps extends SampleProps {
  form: ExhibitForm;
  focusedParameterId: string | undefined;
}

function DraftAmmoniaResult({ test, enclosure }: SampleProps): ReactElement {
  return <AmmoniaResult ammonia={useDraftAmmonia(test, enclosure)} />;
}

export function ExhibitFormFields({
  test,
  enclosure,
  form,
  focusedParameterId,
}: ExhibitFormFieldsProps): ReactElement {
  const inputsRef = useRef<(TextInputHandle | null)[]>([]);

  // Next skips the note fields, which would swap the number pad for the full keyboard.
  function focusInput(index: number): void {
    const input = inputsRef.current[index];
    if (input) input.focus();
    else Keyboard.dismiss();
  }

  return (
    <>
      <RowGroup>
        {form.parameters.map((parameter, index) => (
          <ParameterRow
            key={parameter.id}
            test={test}
            enclosureId={enclosure.id}
            parameter={parameter}
            latestReadings={form.latestReadings}
            inputRef={(input) => {
              inputsRef.current[index] = input;
            }}
            autoFocus={parameter.id === focusedParameterId}
            onNext={() => focusInput(index + 1)}
          >
            {parameter.measurementType === "totalAmmonia" && (
              <DraftAmmoniaResult test={test} enclosure={enclosure} />
            )}
          </ParameterRow>
        ))}
      </RowGroup>

      <DiscardButton test={test} enclosures={[enclosure]} />
    </>
  );
}
