import { groupBy } from "../collections.js";
import { toNameKey } from "../name-key.js";
import { deriveId } from "./derive-id.js";
import type { TableName } from "./snapshot.js";

interface Definition {
  id: string;
  isArchived: boolean;
  sortOrder?: number;
}

interface DefinitionInput<Row> {
  name: string;
  previousName?: string | null;
  /** A field that is undefined keeps its stored value. */
  fields: Partial<Row>;
  /** False if entries made against `storedRow` would change their meaning under `fields`. */
  isCompatible?: (storedRow: Row) => boolean;
  /** The values that give entries their meaning. With the name, they determine a new row's id. */
  meaning?: unknown[];
  /** The stored values that a successor keeps where `fields` omits them. */
  getInheritedFields?: (predecessor: Row) => Partial<Row>;
}

interface MergeOptions<Row> {
  table: TableName;
  /** The id of the facility, or of an item's template. */
  parentId: string;
  storedRows: Row[];
  /** Undefined if the import does not have this section. */
  inputs: DefinitionInput<Row>[] | undefined;
  defaults: Partial<Row>;
  getName: (row: Row) => string;
  shouldArchiveMissing: boolean;
}

export interface MergeResult<Row> {
  /** Every row after the import. */
  rows: Row[];
  /** The row of each input, in input order. */
  listedRows: Row[];
  /** For each incompatible change, the archived row's id and the id of its successor. */
  successorIds: Map<string, string>;
}

export function omitUndefined<Fields extends object>(fields: Fields): Fields {
  return Object.fromEntries(
    Object.entries(fields).filter(([, value]) => value !== undefined),
  ) as Fields;
}

/** Returns the stored rows that each input names, with the active one first. */
function matchRows<Row extends Definition>(
  inputs: DefinitionInput<Row>[],
  storedRows: Row[],
  getName: (row: Row) => string,
): Map<DefinitionInput<Row>, Row[]> {
  const activeFirst = storedRows.toSorted((a, b) => Number(a.isArchived) - Number(b.isArchived));
  const rowsByKey = groupBy(activeFirst, (row) => toNameKey(getName(row)));
  const matches = new Map<DefinitionInput<Row>, Row[]>();

  function assignRows(input: DefinitionInput<Row>, name: string): void {
    matches.set(input, rowsByKey.get(toNameKey(name)) ?? []);
    rowsByKey.delete(toNameKey(name));
  }

  // A rename applies only while its new name is unused, so that a repeated import changes nothing.
  const isPendingRename = (input: DefinitionInput<Row>): boolean =>
    !matches.has(input) &&
    !rowsByKey.has(toNameKey(input.name)) &&
    rowsByKey.has(toNameKey(input.previousName ?? ""));

  // Renames go first, because each frees a name for another rename or for a new row.
  const renames = inputs.filter((input) => input.previousName);
  for (let input = renames.find(isPendingRename); input; input = renames.find(isPendingRename)) {
    assignRows(input, input.previousName ?? "");
  }
  for (const input of inputs) {
    if (!matches.has(input)) assignRows(input, input.name);
  }
  return matches;
}

/**
 * Matches inputs to stored rows by name. A compatible row is updated, or restored if archived.
 * An incompatible row is archived and gets a successor with a new id.
 */
export function mergeDefinitions<Row extends Definition>(
  options: MergeOptions<Row>,
): MergeResult<Row> {
  const { table, parentId, storedRows, inputs, defaults, getName, shouldArchiveMissing } = options;
  const successorIds = new Map<string, string>();
  if (!inputs) return { rows: storedRows, listedRows: [], successorIds };

  const matchesByInput = matchRows(inputs, storedRows, getName);
  const storedIds = new Set(storedRows.map((row) => row.id));

  const predecessors: (Row | undefined)[] = [];
  const listedRows = inputs.map((input) => {
    const { name, fields, meaning = [], isCompatible = () => true, getInheritedFields } = input;
    const matches = matchesByInput.get(input) ?? [];
    const predecessor = matches.find((match) => !match.isArchived);
    const base = matches.find(isCompatible) ?? {
      ...defaults,
      ...(predecessor && getInheritedFields?.(predecessor)),
      id: deriveId(parentId, [table, toNameKey(name), ...meaning], storedIds),
    };
    const row = { ...base, ...omitUndefined(fields), isArchived: false } as Row;
    if (predecessor && predecessor.id !== row.id) successorIds.set(predecessor.id, row.id);
    predecessors.push(predecessor);
    return row;
  });

  const listedIds = new Set(listedRows.map((row) => row.id));
  const otherRows = storedRows
    .filter((row) => !listedIds.has(row.id))
    .map((row) =>
      shouldArchiveMissing || successorIds.has(row.id) ? { ...row, isArchived: true } : row,
    );

  if ("sortOrder" in defaults) {
    // A partial list says nothing about the order: it keeps positions and appends its new rows.
    const isComplete = otherRows.every((row) => row.isArchived);
    let lastOrder = storedRows.reduce((max, row) => Math.max(max, row.sortOrder ?? 0), 0);
    listedRows.forEach((row, index) => {
      row.sortOrder =
        inputs[index]?.fields.sortOrder ??
        (isComplete ? index + 1 : (predecessors[index]?.sortOrder ?? ++lastOrder));
    });
  }
  return { rows: [...listedRows, ...otherRows], listedRows, successorIds };
}
