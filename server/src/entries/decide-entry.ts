import { isDeepStrictEqual } from "node:util";

import type { Change, ChecklistChange } from "../changes/schemas.js";
import { createProblem } from "../errors.js";
import type { AuthenticatedUser } from "../middleware/authentication.js";
import type { Permission } from "../models/enums.js";
import type { Problem } from "../openapi/problem-schema.js";
import { getCellKey, getNextVersion } from "./checklist-cells.js";
import type { Definitions } from "./definitions.js";
import { checkChecklistEntry } from "./rules/checklist.js";
import { checkCorrection } from "./rules/correction.js";
import { checkNote } from "./rules/note.js";
import { checkReading, isReadingOutOfRange } from "./rules/reading.js";
import { checkAssessment } from "./rules/welfare.js";
import type { Entry, EntryKind } from "./schemas.js";

export const WRITE_PERMISSION_BY_KIND: Record<EntryKind, Permission> = {
  checklist: "checklist.write",
  reading: "water.write",
  welfare: "welfare.write",
  note: "note.write",
};

/** The server sets the first four. The last two only say how a checklist entry was ordered. */
const NON_CONTENT_FIELDS = new Set([
  "sequence",
  "receivedAt",
  "version",
  "outOfRange",
  "baseVersion",
  "supersedesId",
]);

/** What an entry is validated against, including the earlier entries of its own batch. */
export interface DecisionContext {
  user: AuthenticatedUser;
  definitions: Definitions;
  /** The changes that the entries name, by id. */
  changes: Map<string, Change>;
  /** The current entry of each checklist cell, by cell key. */
  cells: Map<string, ChecklistChange>;
}

export interface Receipt {
  sequence: number;
  receivedAt: string;
}

export type Decision =
  { outcome: "accepted" | "repeated"; change: Change } | { outcome: "rejected"; problem: Problem };

/** The JSON round trip normalizes values as storage does, such as -0 to 0. */
function getContent(entry: Entry | Change): unknown {
  const fields = Object.entries(entry).filter(([name]) => !NON_CONTENT_FIELDS.has(name));
  return JSON.parse(JSON.stringify(Object.fromEntries(fields)));
}

function createRejection(problem: Problem): Decision {
  return { outcome: "rejected", problem };
}

function checkRules(entry: Entry, { definitions, changes }: DecisionContext): Problem | null {
  switch (entry.kind) {
    case "checklist":
      return checkChecklistEntry(entry, definitions);
    case "reading":
      return checkReading(entry, definitions) ?? checkCorrection(entry, changes);
    case "welfare":
      return checkAssessment(entry, definitions) ?? checkCorrection(entry, changes);
    case "note":
      return checkNote(entry, definitions, changes) ?? checkCorrection(entry, changes);
  }
}

function decideValidEntry(entry: Entry, context: DecisionContext, receipt: Receipt): Decision {
  if (entry.kind === "reading") {
    const outOfRange = isReadingOutOfRange(entry);
    return { outcome: "accepted", change: { ...entry, outOfRange, ...receipt } };
  }
  if (entry.kind !== "checklist") return { outcome: "accepted", change: { ...entry, ...receipt } };

  const current = context.cells.get(getCellKey(entry));
  const version = getNextVersion(entry, current, context.changes);
  if (version === null) {
    const detail = `baseVersion (${entry.baseVersion}) is not the cell's version (${current?.version}).`;
    return createRejection(createProblem("version_conflict", detail, { current }));
  }
  return { outcome: "accepted", change: { ...entry, version, ...receipt } };
}

export function decideEntry(entry: Entry, context: DecisionContext, receipt: Receipt): Decision {
  const { user, changes } = context;
  if (entry.userId !== user.id) {
    return createRejection(
      createProblem("forbidden", `userId (${entry.userId}) is not the token's user.`),
    );
  }

  // A repeat comes before the other checks: the first response can have been lost, and the user's
  // permissions or the cell can have changed since.
  const stored = changes.get(entry.id);
  if (stored) {
    return isDeepStrictEqual(getContent(stored), getContent(entry))
      ? { outcome: "repeated", change: stored }
      : createRejection(
          createProblem("id_reused", `id (${entry.id}) belongs to different content.`),
        );
  }

  const permission = WRITE_PERMISSION_BY_KIND[entry.kind];
  if (!user.permissions.includes(permission)) {
    return createRejection(
      createProblem("forbidden", `The user lacks the permission ${permission}.`),
    );
  }
  const problem = checkRules(entry, context);
  return problem ? createRejection(problem) : decideValidEntry(entry, context, receipt);
}
