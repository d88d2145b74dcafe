import type { Change } from "../../changes/schemas.js";
import type { Problem } from "../../openapi/problem-schema.js";
import type { Definitions } from "../definitions.js";
import type { EnclosureNote } from "../schemas.js";
import { rejectField, rejectReference } from "./problems.js";

/** An unknown `readingId` is accepted: the reading can still be queued under another user. */
export function checkNote(
  { enclosureId, readingId }: EnclosureNote,
  definitions: Definitions,
  changes: Map<string, Change>,
): Problem | null {
  if (!definitions.enclosureIds.has(enclosureId))
    return rejectReference("enclosureId", enclosureId);

  const linked = readingId === null ? undefined : changes.get(readingId);
  if (linked && (linked.kind !== "reading" || linked.enclosureId !== enclosureId)) {
    return rejectField("readingId", `${readingId} is not a reading of enclosure ${enclosureId}`);
  }
  return null;
}
