import { getCellKey } from "@/domain/checklist-draft";
import type { ChecklistTemplate } from "@/domain/reference";

interface AttachmentSearch {
  /** The entry ids that a draft's attachments name. */
  parentIds: Iterable<string>;
  /** Searched in this order. */
  enclosureIds: string[];
  templates: ChecklistTemplate[];
  getEntryId(cellKey: string): string;
}

/**
 * The ids of the items that have draft attachments, by enclosure id. An attachment names its cell
 * only through a hash, so this hashes cell after cell until every one of `parentIds` is found.
 */
export function findAttachedItemIds({
  parentIds,
  enclosureIds,
  templates,
  getEntryId,
}: AttachmentSearch): Map<string, string[]> {
  const unmatchedIds = new Set(parentIds);
  const itemIdsByEnclosureId = new Map<string, string[]>();
  for (const enclosureId of enclosureIds) {
    if (unmatchedIds.size === 0) break;
    const itemIds = templates
      .filter((template) => template.enclosureIds.includes(enclosureId))
      .flatMap(({ items }) => items.map(({ id }) => id))
      .filter((itemId) => unmatchedIds.delete(getEntryId(getCellKey(enclosureId, itemId))));
    if (itemIds.length > 0) itemIdsByEnclosureId.set(enclosureId, itemIds);
  }
  return itemIdsByEnclosureId;
}
