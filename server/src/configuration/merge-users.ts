import { toNameKey } from "../name-key.js";
import { deriveId } from "./derive-id.js";
import { type MergeContext, toSortedSet } from "./merge-context.js";
import { omitUndefined } from "./merge-definitions.js";
import type { Snapshot } from "./snapshot.js";

/** Being listed never reactivates a user: an old spreadsheet must not restore revoked access. */
export function mergeUsers(context: MergeContext): Snapshot["users"] {
  const { facilityId, stored, configuration, shouldArchiveMissing } = context;
  if (!configuration.users) return stored.users;

  const unlistedUsers = new Map(stored.users.map((user) => [user.username, user]));
  const listedUsers = configuration.users.map((input) => {
    const username = toNameKey(input.username);
    const storedUser = unlistedUsers.get(username);
    unlistedUsers.delete(username);
    return {
      ...(storedUser ?? {
        id: deriveId(facilityId, ["users", username]),
        facilityId,
        roles: [],
        isActive: true,
      }),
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
