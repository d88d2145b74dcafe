import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ChecklistFormScreen } from "@/components/checklist/checklist-form-screen";

export default function ChecklistRoute(): ReactElement {
  const { enclosureId, date } = useLocalSearchParams<{ enclosureId: string; date?: string }>();
  return (
    <ChecklistFormScreen
      key={`${enclosureId}/${date}`}
      initialEnclosureId={enclosureId}
      initialDate={date}
    />
  );
}
