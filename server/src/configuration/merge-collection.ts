import { randomUUID } from "node:crypto";

import type { Animal } from "../models/animal.js";
import type { Enclosure } from "../models/enclosure.js";
import { toNameKey } from "../name-key.js";
import { createIdResolver, type MergeContext, toSortedSet } from "./merge-context.js";
import { mergeDefinitions, omitUndefined } from "./merge-definitions.js";
import type { Snapshot } from "./snapshot.js";

/** Being listed never reactivates a user: an old spreadsheet must not restore a leaver's access. */
export function mergeUsers(context: MergeContext): Snapshot["users"] {
  const { facilityId, stored, configuration, shouldArchiveMissing } = context;
  if (!configuration.users) return stored.users;

  const unlistedUsers = new Map(stored.users.map((user) => [user.username, user]));
  const listedUsers = configuration.users.map((input) => {
    const username = toNameKey(input.username);
    const storedUser = unlistedUsers.get(username);
    unlistedUsers.delete(username);
    return {
      ...(storedUser ?? { id: randomUUID(), facilityId, roles: [], isActive: true }),
      ...omitUndefined(input),
      username,
      permissions: toSortedSet(input.permissions),
    };
  });
  return [
    ...listedUsers,
    ...[...unlistedUsers.values()].map((user) =>
      shouldArchiveMissing ? { ...user, isActive: false } : user,
    ),
  ];
}

export function mergeEnclosures(context: MergeContext, users: Snapshot["users"]): Enclosure[] {
  const { facilityId, stored, configuration, shouldArchiveMissing } = context;
  const resolveUserId = createIdResolver(users.map(({ id, username }) => ({ id, name: username })));
  return mergeDefinitions<Enclosure>({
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

export function mergeAnimals(context: MergeContext, enclosures: Enclosure[]): Animal[] {
  const { facilityId, stored, configuration, shouldArchiveMissing } = context;
  const resolveEnclosureId = createIdResolver(enclosures);
  return mergeDefinitions<Animal>({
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
