import { randomUUID } from "node:crypto";

import type { Schemas } from "../api-types";
import { createReceipt, type FakeState, type FakeUser } from "./fake-state";
import { createProblem } from "./problems";

type Entry = Schemas["Entry"];
type ChecklistEntry = Schemas["ChecklistEntry"];
type ChecklistChange = Schemas["ChecklistChange"];

const PERMISSION_BY_KIND = {
  checklist: "checklist.write",
  reading: "water.write",
  welfare: "welfare.write",
  note: "note.write",
} as const;

function findCurrentAnswer(state: FakeState, entry: ChecklistEntry): ChecklistChange | undefined {
  return state.changes.findLast(
    (change): change is ChecklistChange =>
      change.kind === "checklist" &&
      change.itemId === entry.itemId &&
      change.enclosureId === entry.enclosureId &&
      change.date === entry.date,
  );
}

/** Appends `entry` to the feed without any check. */
export function commitEntry(state: FakeState, entry: Entry): Schemas["Change"] {
  const receipt = createReceipt(state);
  const change =
    entry.kind === "checklist"
      ? { ...entry, ...receipt, version: getNextVersion(state, entry) }
      : { ...entry, ...receipt };
  state.changes.push(change);
  return change;
}

function getNextVersion(state: FakeState, entry: ChecklistEntry): number {
  const current = findCurrentAnswer(state, entry);
  if (!current) return 1;
  return current.value === entry.value ? current.version : current.version + 1;
}

function getDifferentValue(state: FakeState, { itemId, value }: ChecklistEntry) {
  if (typeof value === "boolean") return !value;
  if (typeof value === "number") return Math.round(value) + 1;
  const item = state.templates.flatMap(({ items }) => items).find(({ id }) => id === itemId);
  return item?.choices?.find((choice) => choice !== value) ?? "Checked on the earlier round";
}

function commitCompetingAnswer(state: FakeState, entry: ChecklistEntry): ChecklistChange {
  const colleague = state.users.find(({ id }) => id !== entry.userId);
  const answer = {
    ...entry,
    id: randomUUID(),
    userId: colleague?.id ?? entry.userId,
    value: getDifferentValue(state, entry),
    supersedesId: null,
  };
  return commitEntry(state, answer) as ChecklistChange;
}

function findConflictingAnswer(state: FakeState, entry: ChecklistEntry): ChecklistChange | null {
  const current = findCurrentAnswer(state, entry);
  if (!current) return null;
  const isAccepted =
    entry.baseVersion === current.version ||
    entry.value === current.value ||
    entry.supersedesId === current.id;
  return isAccepted ? null : current;
}

function hasSameContent(change: Schemas["Change"], entry: Entry): boolean {
  return JSON.stringify({ ...change, ...entry }) === JSON.stringify(change);
}

function acknowledgeChange(change: Schemas["Change"]): Schemas["EntryResult"] {
  const { id, sequence, receivedAt } = change;
  const version = change.kind === "checklist" ? change.version : null;
  return { id, status: 201, acknowledgement: { id, sequence, receivedAt, version }, problem: null };
}

function rejectEntry({ id }: Entry, problem: Schemas["Problem"]): Schemas["EntryResult"] {
  return { id, status: problem.status, acknowledgement: null, problem };
}

/** Applies the idempotency, permission and version rules. Field values are not validated. */
export function submitEntry(
  state: FakeState,
  user: FakeUser,
  entry: Entry,
): Schemas["EntryResult"] {
  if (entry.userId !== user.id) return rejectEntry(entry, createProblem(403, "forbidden"));

  const storedChange = state.changes.find(({ id }) => id === entry.id);
  if (storedChange) {
    return hasSameContent(storedChange, entry)
      ? acknowledgeChange(storedChange)
      : rejectEntry(entry, createProblem(422, "id_reused"));
  }

  if (state.switches.forbidden || !user.permissions.includes(PERMISSION_BY_KIND[entry.kind])) {
    return rejectEntry(entry, createProblem(403, "forbidden"));
  }

  if (entry.kind === "checklist") {
    const current = state.switches.conflict
      ? commitCompetingAnswer(state, entry)
      : findConflictingAnswer(state, entry);
    if (current) return rejectEntry(entry, { ...createProblem(409, "version_conflict"), current });
  }

  return acknowledgeChange(commitEntry(state, entry));
}
