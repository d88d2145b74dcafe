import { toNameKey } from "../name-key.js";
import type { Configuration } from "./schema.js";
import type { Snapshot } from "./snapshot.js";

export interface MergeContext {
  facilityId: string;
  stored: Snapshot;
  configuration: Configuration;
  shouldArchiveMissing: boolean;
}

interface Bounds {
  min?: number | null;
  max?: number | null;
}

/** Bounds are replaced as a pair, so that a new minimum never meets a stored maximum. */
export function toBounds({ min, max }: Bounds): Bounds {
  return min === undefined && max === undefined ? {} : { min: min ?? null, max: max ?? null };
}

/** Resolves the names of rows that are not archived. The schema has checked that they exist. */
export function createIdResolver(
  rows: { id: string; name: string; isArchived?: boolean }[],
): (name: string) => string {
  const idByKey = new Map(
    rows.filter((row) => !row.isArchived).map((row) => [toNameKey(row.name), row.id]),
  );
  return (name) => {
    const id = idByKey.get(toNameKey(name));
    if (id === undefined) throw new Error(`name (${name}) matches no row`);
    return id;
  };
}

/** The canonical form of a set, so that a reordered list is no change. */
export function toSortedSet<Value>(values: Value[]): Value[] {
  return [...new Set(values)].sort();
}
