import { text } from "node:stream/consumers";

import type { Command } from "commander";

import { AdminError } from "../admin-error.js";
import type { Models } from "../models/define-models.js";
import type { User } from "../models/user.js";
import {
  filterUsersNeedingLink,
  issuePasswordLink,
  PASSWORD_LINK_LIFETIME_DAYS,
} from "../password-links/password-links.js";
import { getUserByName, listUsers, setPassword } from "../users/manage-users.js";
import {
  isPasswordLengthValid,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
} from "../users/password.js";
import {
  type CliContext,
  createFacilityOption,
  type FacilityOptions,
  formatTable,
  printLines,
} from "./cli-context.js";

function getUsers(models: Models, facilityName: string, usernames: string[]): Promise<User[]> {
  return Promise.all(usernames.map((username) => getUserByName(models, facilityName, username)));
}

async function readPasswords({ input }: CliContext, usernames: string[]): Promise<string[]> {
  if (input.isTTY) {
    throw new AdminError("A terminal would show the password. Pipe it in, or use password-link.");
  }
  const passwords = (await text(input)).replace(/\r?\n$/, "").split(/\r?\n/);
  if (passwords.length !== usernames.length) {
    throw new AdminError(
      `Standard input must have one line per username (${usernames.length}), but has ${passwords.length}.`,
    );
  }
  const invalidIndex = passwords.findIndex((password) => !isPasswordLengthValid(password));
  if (invalidIndex >= 0) {
    throw new AdminError(
      `The password of "${usernames[invalidIndex]}" must have ${MIN_PASSWORD_LENGTH} to ${MAX_PASSWORD_LENGTH} characters.`,
    );
  }
  return passwords;
}

export function addPasswordCommands(program: Command, context: CliContext): void {
  program
    .command("password-link")
    .description(
      `print one-time links, valid for ${PASSWORD_LINK_LIFETIME_DAYS} days, that set a password`,
    )
    .argument(
      "[usernames...]",
      "by default, every active user who has no password and no valid link",
    )
    .addOption(createFacilityOption())
    .action(async (usernames: string[], { facility }: FacilityOptions) => {
      const publicUrl = context.getPublicUrl();
      const database = context.getDatabase();
      const users = await (usernames.length > 0
        ? getUsers(database.models, facility, usernames)
        : filterUsersNeedingLink(database, await listUsers(database.models, facility)));
      const inactiveUser = users.find((user) => !user.isActive);
      if (inactiveUser) {
        throw new AdminError(
          `User "${inactiveUser.username}" is deactivated. See reactivate-user.`,
        );
      }

      const rows: string[][] = [];
      for (const user of users) {
        rows.push([user.username, await issuePasswordLink(database, publicUrl, user.id)]);
      }
      printLines(
        context,
        rows.length > 0
          ? formatTable(rows)
          : [
              "Every active user has a password or a valid link. Name a user to replace their link.",
            ],
      );
    });

  program
    .command("set-password")
    .description("set passwords from standard input, one line per username")
    .argument("<usernames...>")
    .addOption(createFacilityOption())
    .action(async (usernames: string[], { facility }: FacilityOptions) => {
      const database = context.getDatabase();
      const users = await getUsers(database.models, facility, usernames);
      const passwords = await readPasswords(context, usernames);
      for (const [index, user] of users.entries()) {
        await setPassword(database, user, passwords[index] ?? "");
        printLines(context, [`Set the password of "${user.username}".`]);
      }
    });
}
