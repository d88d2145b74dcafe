import { Command } from "commander";

import { assertMigrated, runMigrations } from "../database/migrations.js";
import { type CliContext, printLines } from "./cli-context.js";
import { addExportCommand } from "./export-command.js";
import { addFacilityCommands } from "./facility-commands.js";
import { addPasswordCommands } from "./password-commands.js";
import { addUserCommands } from "./user-commands.js";

export function createProgram(context: CliContext): Command {
  const program = new Command("admin")
    .description("Administers the Tidefern database that DATABASE_URL names.")
    .showHelpAfterError("Add --help for usage.");

  const migrateCommand = program
    .command("migrate")
    .description("apply pending database migrations")
    .action(async () => {
      const names = await runMigrations(context.getDatabase().sequelize);
      printLines(context, [
        ...names.map((name) => `Applied ${name}`),
        "The database is up to date.",
      ]);
    });
  addFacilityCommands(program, context);
  addUserCommands(program, context);
  addPasswordCommands(program, context);
  addExportCommand(program, context);

  return program.hook("preAction", async (_program, command) => {
    if (command !== migrateCommand) await assertMigrated(context.getDatabase().sequelize);
  });
}
