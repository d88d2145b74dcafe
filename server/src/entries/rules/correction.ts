import type { Change } from "../../changes/schemas.js";
import type { Problem } from "../../openapi/problem-schema.js";
import type { EnclosureNote, WaterReading, WelfareAssessment } from "../schemas.js";
import { rejectField } from "./problems.js";

type CorrectableEntry = WaterReading | WelfareAssessment | EnclosureNote;

function describeSubject(entry: CorrectableEntry): string {
  switch (entry.kind) {
    case "reading":
      return `enclosure ${entry.enclosureId} and parameter ${entry.parameterId}`;
    case "welfare":
      return `protocol ${entry.protocolId}`;
    case "note":
      return `enclosure ${entry.enclosureId}`;
  }
}

/** An unknown root is accepted: it can still be queued under another user on a shared device. */
export function checkCorrection(
  entry: CorrectableEntry,
  changes: Map<string, Change>,
): Problem | null {
  const { id, kind, rootEntryId, correctionReason, isVoid } = entry;
  if (rootEntryId === null) {
    return isVoid ? rejectField("rootEntryId", "is required when isVoid is true") : null;
  }
  if (rootEntryId === id) return rejectField("rootEntryId", "must differ from id");
  if (!correctionReason?.trim()) {
    return rejectField("correctionReason", "is required when rootEntryId is set");
  }

  const root = changes.get(rootEntryId);
  if (!root) return null;
  if (root.kind !== kind || root.rootEntryId !== null) {
    return rejectField("rootEntryId", `${rootEntryId} is not an original entry of kind ${kind}`);
  }
  if (describeSubject(root) !== describeSubject(entry)) {
    return rejectField("rootEntryId", `${rootEntryId} is an entry for ${describeSubject(root)}`);
  }
  return null;
}
