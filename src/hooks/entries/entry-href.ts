import type { Href } from "expo-router";

import type { Entry } from "@/domain/entries";

/** The screen that shows `entry` and lets a user correct it. */
export function getEntryHref(entry: Entry): Href {
  switch (entry.kind) {
    case "checklist":
      return {
        pathname: "/checklists/[enclosureId]",
        params: { enclosureId: entry.enclosureId, date: entry.date },
      };
    case "reading":
      return { pathname: "/water/reading/[readingId]", params: { readingId: entry.id } };
    case "welfare":
      return { pathname: "/welfare/assessment/[assessmentId]", params: { assessmentId: entry.id } };
    case "note":
      return { pathname: "/note/[noteId]", params: { noteId: entry.id } };
  }
}
