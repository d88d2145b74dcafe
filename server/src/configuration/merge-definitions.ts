import { randomUUID } from "node:crypto";

import { groupBy } from "../collections.js";
import { toNameKey } from "../name-key.js";

interface Definition {
  id: string;
  isArchived: boolean;
  sortOrder?: number;
}

export interface DefinitionInput<Row> {
  name: string;
  previousName?: string | null;
  /** A field that is undefined keeps its stored value. */
  fields: Partial<Row>;
  /** False if entries made against `storedRow` would change their meaning under `fields`. */
  isCompatible?: (storedRow: Row) => boolean;
}

interface MergeOptions<Row> {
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

/**
 * Matches inputs to stored rows by name. A compatible row is updated, or restored if archived.
 * An incompatible row is archived and gets a successor with a new id.
 */
export function mergeDefinitions<Row extends Definition>(
  options: MergeOptions<Row>,
): MergeResult<Row> {
  const { storedRows, inputs, defaults, getName, shouldArchiveMissing } = options;
  const successorIds = new Map<string, string>();
  if (!inputs) return { rows: storedRows, listedRows: [], successorIds };

  const activeFirst = storedRows.toSorted((a, b) => Number(a.isArchived) - Number(b.isArchived));
  const unmatchedRows = groupBy(activeFirst, (row) => toNameKey(getName(row)));
  const takeMatches = (name: string): Row[] | undefined => {
    const rows = unmatchedRows.get(toNameKey(name));
    unmatchedRows.delete(toNameKey(name));
    return rows;
  };
  // Current names match first, so that a previous name never takes the row of another input.
  const matchesByInput = inputs.map((input) => takeMatches(input.name));

  const predecessors: (Row | undefined)[] = [];
  const listedRows = inputs.map(({ previousName, fields, isCompatible = () => true }, index) => {
    const matches = matchesByInput[index] ?? takeMatches(previousName ?? "") ?? [];
    const base = matches.find(isCompatible) ?? { ...defaults, id: randomUUID() };
    const row = { ...base, ...omitUndefined(fields), isArchived: false } as Row;
    const predecessor = matches.find((match) => !match.isArchived);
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
