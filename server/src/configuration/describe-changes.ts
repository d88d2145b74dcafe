import { isDeepStrictEqual } from "node:util";

import type { RowChange } from "./row-changes.js";
import { type Snapshot, type SnapshotRow, TABLE_NAMES, type TableName } from "./snapshot.js";

export interface ConfigurationChange {
  action: "add" | "change" | "archive" | "restore" | "remove";
  subject: string;
  name: string;
  /** One element per changed field, such as `max: 8.4 -> 8.5`. */
  details: string[];
}

/** Requirements are derived from checklists, so they are not reported. */
const SUBJECT_BY_TABLE: Partial<Record<TableName, string>> = {
  users: "user",
  enclosures: "enclosure",
  animals: "animal",
  parameters: "parameter",
  ranges: "range",
  templates: "checklist",
  items: "checklist item",
  protocols: "protocol",
  criteria: "criterion",
};

/** The row's name, preceded by its parent's id where the name alone is not unique. */
function getNameParts(row: SnapshotRow): string[] {
  if ("username" in row) return [row.username];
  if ("identifier" in row) return [row.identifier];
  if ("templateId" in row) return [row.templateId, row.label];
  if ("protocolId" in row) return [row.protocolId, row.label];
  if ("parameterId" in row) return [row.enclosureId, row.parameterId];
  return "name" in row ? [row.name] : [];
}

function isArchived(row: SnapshotRow): boolean {
  return "isActive" in row ? !row.isActive : "isArchived" in row && row.isArchived;
}

function getAction({ before, after }: RowChange): ConfigurationChange["action"] {
  if (!before) return "add";
  if (!after) return "remove";
  if (isArchived(before) === isArchived(after)) return "change";
  return isArchived(after) ? "archive" : "restore";
}

export function describeChanges(changes: RowChange[], merged: Snapshot): ConfigurationChange[] {
  const nameById = new Map<unknown, string | undefined>();
  for (const row of TABLE_NAMES.flatMap((table): SnapshotRow[] => merged[table])) {
    if ("id" in row) nameById.set(row.id, getNameParts(row).at(-1));
  }
  const formatValue = (value: unknown): string =>
    Array.isArray(value)
      ? `[${value.map(formatValue).join(", ")}]`
      : (nameById.get(value) ?? String(value));

  function listDetails({ before, after }: RowChange): string[] {
    if (!before || !after) return [];
    const storedValues = new Map(Object.entries(before));
    return Object.entries(after)
      .filter(([field]) => field !== "isArchived" && field !== "isActive")
      .filter(([field, value]) => !isDeepStrictEqual(value, storedValues.get(field)))
      .map(
        ([field, value]) =>
          `${field.replace(/Id(s?)$/, "$1")}: ${formatValue(storedValues.get(field))} -> ${formatValue(value)}`,
      );
  }

  return changes.flatMap((change) => {
    const subject = SUBJECT_BY_TABLE[change.table];
    if (!subject) return [];
    const name = getNameParts(change.after ?? change.before)
      .map(formatValue)
      .join(" / ");
    return { action: getAction(change), subject, name, details: listDetails(change) };
  });
}
