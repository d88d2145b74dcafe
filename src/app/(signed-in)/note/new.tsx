import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { NewNoteScreen } from "@/components/notes/new-note-screen";

export default function NewNoteRoute(): ReactElement {
  const { enclosureId } = useLocalSearchParams<{ enclosureId: string }>();
  return <NewNoteScreen key={enclosureId} enclosureId={enclosureId} />;
}
