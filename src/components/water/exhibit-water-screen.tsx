import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { FormScreen } from "@/components/ui/form-screen";
import { ExhibitFormFields } from "@/components/water/exhibit-form-fields";
import { ExhibitFormFooter } from "@/components/water/exhibit-form-footer";
import { ExhibitHistory } from "@/components/water/exhibit-history";
import { NoParametersMessage } from "@/components/water/no-parameters-message";
import { SampleTimeChip } from "@/components/water/sample-time-chip";
import { SampleTimeSheet } from "@/components/water/sample-time-sheet";
import { TestStateGate } from "@/components/water/test-state-gate";
import { WaterNotFoundScreen } from "@/components/water/water-not-found-screen";
import { WaterTabs, type WaterTab } from "@/components/water/water-tabs";
import type { Enclosure } from "@/domain/reference";
import { usePermission, useReference } from "@/hooks/session/use-reference";
import { useExhibitForm } from "@/hooks/water/use-exhibit-form";
import { useWaterTest } from "@/hooks/water/use-water-test";

interface ExhibitWaterScreenProps {
  enclosureId: string;
  /** The parameter whose input gets the focus. */
  parameterId?: string;
  initialTab?: WaterTab;
}

function ExhibitWater({
  enclosure,
  parameterId,
  initialTab,
}: ExhibitWaterScreenProps & { enclosure: Enclosure }): ReactElement {
  const { t } = useTranslation();
  const canWrite = usePermission("water.write");
  const [tab, setTab] = useState<WaterTab>(initialTab ?? (canWrite ? "test" : "history"));
  const [isTimeSheetOpen, setIsTimeSheetOpen] = useState(false);
  const test = useWaterTest();
  const form = useExhibitForm(test, enclosure, parameterId);
  const hasParameters = form.parameters.length > 0;
  const isEditing = tab === "test" && canWrite && hasParameters && test.draft.status === "ready";

  return (
    <FormScreen
      // A new key starts the next exhibit at the top, with inputs that hold no state of the last one.
      key={enclosure.id}
      title={enclosure.name}
      subtitle={t("water.title")}
      actions={
        isEditing && (
          <SampleTimeChip
            test={test}
            enclosure={enclosure}
            onPress={() => setIsTimeSheetOpen(true)}
          />
        )
      }
      footer={isEditing && <ExhibitFormFooter test={test} enclosure={enclosure} form={form} />}
    >
      <WaterTabs value={tab} onChange={setTab} />
      {!hasParameters && <NoParametersMessage />}
      {hasParameters && tab === "history" && <ExhibitHistory enclosure={enclosure} />}
      {hasParameters && tab === "test" && (
        <TestStateGate test={test}>
          <ExhibitFormFields
            test={test}
            enclosure={enclosure}
            form={form}
            focusedParameterId={parameterId}
          />
        </TestStateGate>
      )}
      {isTimeSheetOpen && (
        <SampleTimeSheet
          test={test}
          enclosure={enclosure}
          onClose={() => setIsTimeSheetOpen(false)}
        />
      )}
    </FormScreen>
  );
}

/** One exhibit's test form and history. An archived exhibit opens too, since it can have a draft. */
export function ExhibitWaterScreen(props: ExhibitWaterScreenProps): ReactElement {
  const enclosure = useReference().enclosuresById.get(props.enclosureId);
  if (!enclosure) return <WaterNotFoundScreen subject="exhibit" />;
  return <ExhibitWater enclosure={enclosure} {...props} />;
}
