import type { ChecklistItem } from "../../models/checklist-template.js";
import type { Problem } from "../../openapi/problem-schema.js";
import type { Definitions } from "../definitions.js";
import type { ChecklistEntry, ChecklistValue } from "../schemas.js";
import { rejectField, rejectReference } from "./problems.js";

const VALUE_TYPE_BY_KIND = { bool: "boolean", number: "number", text: "string", choice: "string" };

function checkValue(value: ChecklistValue, item: ChecklistItem): Problem | null {
  if (value === null) return null;

  const expectedType = VALUE_TYPE_BY_KIND[item.kind];
  if (typeof value !== expectedType) {
    return rejectField("value", `must be a ${expectedType} for an item of kind ${item.kind}`);
  }
  // Removing a choice archives the item and creates a new one, so a queued choice is still listed.
  if (item.kind === "choice" && !item.choices?.includes(String(value))) {
    return rejectField("value", `"${value}" is not a choice of item ${item.id}`);
  }
  return null;
}

/**
 * Accepts an archived item, and an enclosure or weekday that the template no longer covers: the
 * entry can have been queued before the template changed.
 */
export function checkChecklistEntry(
  entry: ChecklistEntry,
  definitions: Definitions,
): Problem | null {
  const { enclosureId, templateId, itemId, value } = entry;
  const item = definitions.items.get(itemId);
  if (!definitions.enclosureIds.has(enclosureId))
    return rejectReference("enclosureId", enclosureId);
  if (!item) return rejectReference("itemId", itemId);
  if (item.templateId !== templateId) {
    return rejectField("templateId", `${templateId} is not the template of item ${itemId}`);
  }
  return checkValue(value, item);
}
