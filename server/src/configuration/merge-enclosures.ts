import type { Enclosure } from "../models/enclosure.js";
import { createIdResolver, type MergeContext, toSortedSet } from "./merge-context.js";
import { mergeDefinitions } from "./merge-definitions.js";
import type { Snapshot } from "./snapshot.js";

export function mergeEnclosures(context: MergeContext, users: Snapshot["users"]): Enclosure[] {
  const { facilityId, stored, configuration, shouldArchiveMissing } = context;
  const resolveUserId = createIdResolver(users.map(({ id, username }) => ({ id, name: username })));
  return mergeDefinitions<Enclosure>({
    table: "enclosures",
    parentId: facilityId,
    storedRows: stored.enclosures,
    inputs: configuration.enclosures?.map(({ previousName, assignedUsers, ...fields }) => ({
      name: fields.name,
      previousName,
      fields: {
        ...fields,
        assignedUserIds: assignedUsers && toSortedSet(assignedUsers.map(resolveUserId)),
      },
    })),
    defaults: { facilityId, type: "exhibit", habitat: null, sortOrder: 0, assignedUserIds: [] },
    getName: (enclosure) => enclosure.name,
    shouldArchiveMissing,
  }).rows;
}
