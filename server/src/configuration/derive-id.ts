import { v5 as createNameBasedUuid } from "uuid";

/**
 * Derives a new row's id from its parent's id and from `key`. After a restore from a backup,
 * repeating an import then gives each row the id that devices' entries already name.
 */
export function deriveId(
  parentId: string,
  key: unknown[],
  takenIds: ReadonlySet<string> = new Set(),
): string {
  // A stored row can hold the first candidate, for example after it was renamed.
  for (let attempt = 0; ; attempt += 1) {
    const id = createNameBasedUuid(JSON.stringify([...key, attempt]), parentId);
    if (!takenIds.has(id)) return id;
  }
}
