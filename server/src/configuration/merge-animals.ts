import type { Animal } from "../models/animal.js";
import type { Enclosure } from "../models/enclosure.js";
import { createIdResolver, type MergeContext } from "./merge-context.js";
import { mergeDefinitions } from "./merge-definitions.js";

export function mergeAnimals(context: MergeContext, enclosures: Enclosure[]): Animal[] {
  const { facilityId, stored, configuration, shouldArchiveMissing } = context;
  const resolveEnclosureId = createIdResolver(enclosures);
  return mergeDefinitions<Animal>({
    table: "animals",
    parentId: facilityId,
    storedRows: stored.animals,
    inputs: configuration.animals?.map(({ enclosure, isGroup, count, ...fields }) => ({
      name: fields.identifier,
      fields: {
        ...fields,
        enclosureId: resolveEnclosureId(enclosure),
        isGroup: isGroup ?? (count !== undefined && count > 1 ? true : undefined),
        count: count ?? (isGroup === false ? 1 : undefined),
      },
    })),
    defaults: { facilityId, commonName: null, isGroup: false, count: 1 },
    getName: (animal) => animal.identifier,
    shouldArchiveMissing,
  }).rows;
}
