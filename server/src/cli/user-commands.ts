import { text } from "node:stream/consumers";

import type { Command } from "commander";

import { AdminError } from "../admin-error.js";
import { getUserByName, listUsers, setUserActive } from "../users/manage-users.js";
import { findPasswordProblem, hashPassword } from "../users/password.js";
import {
  type CliContext,
  createFacilityOption,
  type FacilityOptions,
  formatTable,
  printLines,
} from "./cli-context.js";

async function readPasswords({ input }: CliContext, usernames: string[]): Promise<string[]> {
  if (input.isTTY) {
    throw new AdminError("A terminal would show the password. Pipe it in, or use password-link.");
  }
  const passwords = (await text(input)).replace(/\r?\n$/, "").split(/\r?\n/);
  if (passwords.length !== usernames.length) {
    throw new AdminError(
      `Standard input has ${passwords.length} lines, but ${usernames.length} usernames were given.`,
    );
  }
  passwords.forEach((password, index) => {
    const problem = findPasswordProblem(password);
    if (problem) throw new AdminError(`Password of "${usernames[index]}": ${problem}`);
  });
  return passwords;
}

export function addUserCommands(program: Command, context: CliContext): void {
  const addCommand = (signature: string, description: string): Command =>
    program.command(signature).description(description).addOption(createFacilityOption());

  addCommand("list-users", "list users with their status and permissions").action(
    async ({ facility }: FacilityOptions) => {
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
    },
  );

  for (const [verb, isActive, description] of [
    ["deactivate", false, "block a user at their next contact; their records stay"],
    ["reactivate", true, "let a deactivated user sign in and sync again"],
  ] as const) {
    addCommand(`${verb}-user <username>`, description).action(
      async (username: string, { facility }: FacilityOptions) => {
        const database = context.getDatabase();
        const user = await getUserByName(database.models, facility, username);
        await setUserActive(database, user, isActive);
        printLines(context, [`User "${user.username}" is ${verb}d.`]);
      },
    );
  }

  addCommand(
    "set-password <usernames...>",
    "set passwords from standard input, one line per username",
  ).action(async (usernames: string[], { facility }: FacilityOptions) => {
    const database = context.getDatabase();
    const users = await Promise.all(
      usernames.map((username) => getUserByName(database.models, facility, username)),
    );
    const passwords = await readPasswords(context, usernames);
    for (const [index, user] of users.entries()) {
      const passwordHash = await hashPassword(passwords[index] ?? "");
      await database.models.User.update({ passwordHash }, { where: { id: user.id } });
      printLines(context, [`Set the password of "${user.username}".`]);
    }
  });
}
