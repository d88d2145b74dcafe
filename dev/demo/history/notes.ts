import type { Schemas } from "../../api-types";
import type { DemoUsername } from "../accounts";
import { type HistoryContext, NO_CORRECTION } from "./history-context";

type Note = Schemas["EnclosureNote"];

const HANDOVER_NOTES: [daysAgo: number, author: DemoUsername, enclosure: string, text: string][] = [
  [
    1,
    "relief",
    "Coral Reef",
    "Yellow tang is hiding behind the left rock. Check that it eats at noon.",
  ],
  [
    1,
    "curator",
    "Sea Lion Point",
    "Vet visit at 11. Keep SEA-003 in the back pool after breakfast.",
  ],
  [2, "curator", "Quarantine 1", "Day 19 of 30. All four butterflyfish now take frozen mysis."],
  [
    3,
    "aquarist",
    "Amazon River",
    "Changed half of the filter media. Test nitrite every day this week.",
  ],
  [
    9,
    "curator",
    "Penguin Cove",
    "PEN-007 has a foot wrap. Keep the soft mats down on the east beach.",
  ],
  [12, "relief", "Kelp Forest", "The chiller tripped overnight. Maintenance replaced the relay."],
  [16, "keeper", "Desert Reptiles", "New UV lamp over the basking rock, 40 cm above the slate."],
  [21, "aquarist", "Coral Reef", "Recalibrated the pH probe. Spare buffers are on the top shelf."],
  [
    26,
    "relief",
    "Moon Jellies",
    "Turned the flow down a little: bells were folding near the screen.",
  ],
];

export function createHandoverNotes(context: HistoryContext): Note[] {
  const weekNumber = Math.floor(context.getDay(0).dayNumber / 7);
  return HANDOVER_NOTES.map(([daysAgo, author, enclosureName, text]) => ({
    kind: "note",
    // Home shows a note for a week, so a run in a later week adds the recent notes again.
    id: context.createId("note", text, daysAgo < 7 ? weekNumber : 0),
    userId: context.getUserId(author),
    recordedAt: context.getDay(daysAgo).getInstant(16, 50),
    enclosureId: context.getEnclosure(enclosureName).id,
    text,
    readingId: null,
    ...NO_CORRECTION,
  }));
}

/** The curator's follow-up to one of today's two alerts. */
export function createAlertFollowUp(context: HistoryContext): Note {
  const today = context.getDay(0);
  return {
    kind: "note",
    id: context.createId("follow-up", today.date),
    userId: context.getUserId("curator"),
    recordedAt: today.getInstant(9, 25),
    enclosureId: context.getEnclosure("Amazon River").id,
    text: "Doing a 20% water change now. I will retest at noon.",
    readingId: context.createId("reading", "Amazon River", "Nitrite", today.date),
    ...NO_CORRECTION,
  };
}
