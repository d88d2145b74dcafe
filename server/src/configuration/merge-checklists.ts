import { randomUUID } from "node:crypto";

import { groupBy } from "../collections.js";
import type {
  ChecklistItem,
  ChecklistRequirement,
  ChecklistTemplate,
} from "../models/checklist-template.js";
import type { Enclosure } from "../models/enclosure.js";
import { toNameKey } from "../name-key.js";
import { createIdResolver, type MergeContext, toBounds, toSortedSet } from "./merge-context.js";
import { mergeDefinitions } from "./merge-definitions.js";
import type { Configuration } from "./schema.js";
import type { Snapshot } from "./snapshot.js";

type ItemInput = NonNullable<Configuration["checklists"]>[number]["items"][number];

const ITEM_DEFAULTS = {
  unit: null,
  choices: null,
  required: true,
  expectedValue: null,
  min: null,
  max: null,
  sortOrder: 0,
};

/** A queued answer must stay valid, so a removed choice is as incompatible as a new kind. */
function isItemCompatible(item: ChecklistItem, input: ItemInput): boolean {
  return (
    item.kind === input.kind &&
    (input.unit === undefined || toNameKey(item.unit ?? "") === toNameKey(input.unit ?? "")) &&
    (item.choices ?? []).every((choice) => input.choices?.includes(choice))
  );
}

export function mergeChecklists(
  context: MergeContext,
  enclosures: Enclosure[],
): Pick<Snapshot, "templates" | "items"> {
  const { facilityId, stored, configuration, shouldArchiveMissing } = context;
  const resolveEnclosureId = createIdResolver(enclosures);
  const allEnclosureIds = enclosures.filter((row) => !row.isArchived).map((row) => row.id);

  const templates = mergeDefinitions<ChecklistTemplate>({
    table: "templates",
    parentId: facilityId,
    storedRows: stored.templates,
    inputs: configuration.checklists?.map(({ name, enclosures: names, weekdays }) => ({
      name,
      fields: {
        name,
        enclosureIds: toSortedSet(
          names === "all" ? allEnclosureIds : names.map(resolveEnclosureId),
        ),
        weekdays: weekdays && toSortedSet(weekdays),
      },
    })),
    defaults: { facilityId, weekdays: null, sortOrder: 0 },
    getName: (template) => template.name,
    shouldArchiveMissing,
  });

  const itemsByTemplateId = groupBy(stored.items, (item) => item.templateId);
  templates.listedRows.forEach(({ id: templateId }, index) => {
    const items = mergeDefinitions<ChecklistItem>({
      table: "items",
      parentId: templateId,
      storedRows: itemsByTemplateId.get(templateId) ?? [],
      inputs: configuration.checklists?.[index]?.items.map((input) => ({
        name: input.label,
        fields: { ...input, ...toBounds(input) },
        isCompatible: (item) => isItemCompatible(item, input),
        meaning: [input.kind, toNameKey(input.unit ?? "")],
        getInheritedFields: ({ required }) => ({ required }),
      })),
      defaults: { facilityId, templateId, ...ITEM_DEFAULTS },
      getName: (item) => item.label,
      shouldArchiveMissing,
    });
    itemsByTemplateId.set(templateId, items.rows);
  });
  return { templates: templates.rows, items: [...itemsByTemplateId.values()].flat() };
}

type RequirementTerms = Pick<ChecklistRequirement, "itemId" | "enclosureId" | "weekdays">;

function getRequirementKey({ itemId, enclosureId, weekdays }: RequirementTerms): string {
  return `${itemId}/${enclosureId}/${String(weekdays)}`;
}

/** Ends the requirements that no longer apply on `today`, and starts those that newly do. */
export function mergeRequirements(
  { facilityId, stored }: MergeContext,
  { enclosures, templates, items }: Pick<Snapshot, "enclosures" | "templates" | "items">,
  today: string,
): ChecklistRequirement[] {
  const activeIds = new Set(enclosures.filter((row) => !row.isArchived).map((row) => row.id));
  const requiredItems = groupBy(
    items.filter((item) => item.required && !item.isArchived),
    (item) => item.templateId,
  );
  const termsInForce = new Map<string, RequirementTerms>();
  for (const { id, enclosureIds, weekdays } of templates.filter((row) => !row.isArchived)) {
    for (const enclosureId of enclosureIds.filter((candidateId) => activeIds.has(candidateId))) {
      for (const item of requiredItems.get(id) ?? []) {
        const terms = { itemId: item.id, enclosureId, weekdays };
        termsInForce.set(getRequirementKey(terms), terms);
      }
    }
  }

  const requirements = stored.requirements.map((requirement) => {
    if (requirement.endDate !== null) return requirement;
    const isInForce = termsInForce.delete(getRequirementKey(requirement));
    return isInForce ? requirement : { ...requirement, endDate: today };
  });
  for (const terms of termsInForce.values()) {
    requirements.push({ id: randomUUID(), facilityId, ...terms, startDate: today, endDate: null });
  }
  return requirements;
}
