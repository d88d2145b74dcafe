import type { Command } from "commander";

import type { Database } from "../database/connect.js";
import type { User } from "../models/user.js";
import { getUserByName, listUsers, revokeLogins, setUserActive } from "../users/manage-users.js";
import {
  type CliContext,
  createFacilityOption,
  type FacilityOptions,
  formatTable,
  printLines,
} from "./cli-context.js";

export function addUserCommands(program: Command, context: CliContext): void {
  program
    .command("list-users")
    .description("list users with their status and permissions")
    .addOption(createFacilityOption())
    .action(async ({ facility }: FacilityOptions) => {
      const users = await listUsers(context.getDatabase().models, facility);
      const rows = users.map((user) => [
        user.username,
        user.displayName,
        user.isActive ? "active" : "deactivated",
        user.passwordHash === null ? "not set" : "set",
        user.permissions.join(", "),
      ]);
      const header = ["Username", "Name", "Status", "Password", "Permissions"];
      printLines(context, formatTable([header, ...rows]));
    });

  function addUserCommand(
    name: string,
    description: string,
    confirmation: string,
    updateUser: (database: Database, user: User) => Promise<void>,
  ): void {
    program
      .command(name)
      .description(description)
      .argument("<username>")
      .addOption(createFacilityOption())
      .action(async (username: string, { facility }: FacilityOptions) => {
        const database = context.getDatabase();
        const user = await getUserByName(database.models, facility, username);
        await updateUser(database, user);
        printLines(context, [`${confirmation} "${user.username}".`]);
      });
  }

  addUserCommand(
    "deactivate-user",
    "sign a user out at their next contact and refuse new sign-ins",
    "Deactivated",
    (database, user) => setUserActive(database, user, false),
  );
  addUserCommand(
    "reactivate-user",
    "let a deactivated user sign in and sync again",
    "Reactivated",
    (database, user) => setUserActive(database, user, true),
  );
  addUserCommand(
    "revoke-logins",
    "sign a user out on every device",
    "Revoked the logins of",
    (database, user) => revokeLogins(database, user.id),
  );
}
