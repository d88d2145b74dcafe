import type { components } from "@/api/schema";
import { groupBy } from "@/domain/group-by";

type Schemas = components["schemas"];

export type ReferenceData = Schemas["ReferenceData"];
export type Facility = Schemas["Facility"];
export type CurrentUser = Schemas["CurrentUser"];
export type Colleague = Schemas["Colleague"];
export type Enclosure = Schemas["Enclosure"];
export type EnclosureParameter = Schemas["EnclosureParameter"];
export type Animal = Schemas["Animal"];
export type ChecklistTemplate = Schemas["ChecklistTemplate"];
export type ChecklistItem = Schemas["ChecklistItem"];
export type Parameter = Schemas["Parameter"];
export type WelfareProtocol = Schemas["WelfareProtocol"];
export type WelfareCriterion = Schemas["WelfareCriterion"];
export type Habitat = Schemas["Habitat"];
export type Permission = Schemas["Permission"];

/**
 * Reference data indexed for screens. Lists omit archived definitions, including the items of
 * `templates`. Maps by id include them, because stored entries still name them.
 */
export interface Reference {
  facility: Facility;
  user: CurrentUser;
  permissions: ReadonlySet<Permission>;
  /** In walking order, like `assignedEnclosures`. */
  enclosures: Enclosure[];
  assignedEnclosures: Enclosure[];
  animals: Animal[];
  templates: ChecklistTemplate[];
  parameters: Parameter[];
  protocols: WelfareProtocol[];
  colleaguesById: ReadonlyMap<string, Colleague>;
  enclosuresById: ReadonlyMap<string, Enclosure>;
  animalsById: ReadonlyMap<string, Animal>;
  templatesById: ReadonlyMap<string, ChecklistTemplate>;
  checklistItemsById: ReadonlyMap<string, ChecklistItem>;
  parametersById: ReadonlyMap<string, Parameter>;
  protocolsById: ReadonlyMap<string, WelfareProtocol>;
  /** Omits archived animals. */
  animalsByEnclosureId: ReadonlyMap<string, Animal[]>;
}

function indexById<Item extends { id: string }>(items: Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

function omitArchived<Item extends { isArchived: boolean }>(items: Item[]): Item[] {
  return items.filter((item) => !item.isArchived);
}

function sortInWalkingOrder(enclosures: Enclosure[]): Enclosure[] {
  const collator = new Intl.Collator("en", { numeric: true });
  return [...enclosures].sort(
    (first, second) =>
      first.sortOrder - second.sortOrder || collator.compare(first.name, second.name),
  );
}

export function indexReference(data: ReferenceData): Reference {
  const enclosures = sortInWalkingOrder(omitArchived(data.enclosures));
  const animals = omitArchived(data.animals);
  return {
    facility: data.facility,
    user: data.user,
    permissions: new Set(data.user.permissions),
    enclosures,
    assignedEnclosures: enclosures.filter(({ assignedUserIds }) =>
      assignedUserIds.includes(data.user.id),
    ),
    animals,
    templates: omitArchived(data.templates).map((template) => ({
      ...template,
      items: omitArchived(template.items),
    })),
    parameters: omitArchived(data.parameters),
    protocols: omitArchived(data.protocols),
    colleaguesById: indexById(data.colleagues),
    enclosuresById: indexById(data.enclosures),
    animalsById: indexById(data.animals),
    templatesById: indexById(data.templates),
    checklistItemsById: indexById(data.templates.flatMap((template) => template.items)),
    parametersById: indexById(data.parameters),
    protocolsById: indexById(data.protocols),
    animalsByEnclosureId: groupBy(animals, ({ enclosureId }) => enclosureId),
  };
}

export function hasPermission(reference: Reference, permission: Permission): boolean {
  return reference.permissions.has(permission);
}
