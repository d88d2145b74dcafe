import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { NoteScreen } from "@/components/notes/note-screen";

export default function NoteRoute(): ReactElement {
  const { noteId } = useLocalSearchParams<{ noteId: string }>();
  return <NoteScreen noteId={noteId} />;
}
