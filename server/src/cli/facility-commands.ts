import type { Command } from "commander";

import { AdminError } from "../admin-error.js";
import { groupBy } from "../collections.js";
import { resolveArgumentPath } from "../config.js";
import type { ConfigurationChange } from "../configuration/describe-changes.js";
import type { ImportOptions } from "../configuration/import-configuration.js";
import { importJsonFile } from "../configuration/import-json-file.js";
import { facilityInputSchema } from "../configuration/schema.js";
import { importCsvDirectory } from "../csv-import/import-csv-directory.js";
import { SHEETS } from "../csv-import/sheets.js";
import { createFacility } from "../facilities/manage-facilities.js";
import {
  type CliContext,
  createFacilityOption,
  type FacilityOptions,
  printLines,
} from "./cli-context.js";

interface ImportFlags {
  dryRun?: boolean;
  archiveMissing?: boolean;
}

function addImportFlags(command: Command): Command {
  return command
    .option("--dry-run", "print the changes without writing them")
    .option("--archive-missing", "archive rows, and deactivate users, that are no longer listed");
}

function toImportOptions(flags: ImportFlags): ImportOptions {
  return { isDryRun: flags.dryRun, shouldArchiveMissing: flags.archiveMissing };
}

function formatChanges(changes: ConfigurationChange[], flags: ImportFlags): string[] {
  if (changes.length === 0) return ["No changes."];
  const counts = [...groupBy(changes, (change) => change.action)]
    .map(([action, group]) => `${action} ${group.length}`)
    .join(", ");
  return [
    ...changes.map(({ action, subject, name, details }) => {
      const line = `${action.padEnd(8)}${subject} "${name}"`;
      return details.length > 0 ? `${line} (${details.join("; ")})` : line;
    }),
    flags.dryRun ? `Dry run, nothing was written: ${counts}.` : `Imported: ${counts}.`,
  ];
}

export function addFacilityCommands(program: Command, context: CliContext): void {
  program
    .command("create-facility")
    .description("create an empty facility")
    .argument("<name>", "the name that staff type to sign in")
    .requiredOption("--timezone <zone>", "an IANA time zone, such as America/Los_Angeles")
    .action(async (name: string, { timezone }: { timezone: string }) => {
      const input = facilityInputSchema.safeParse({ name, timezone }, { reportInput: true });
      if (!input.success) {
        const lines = input.error.issues.map(
          (issue) => `${issue.path.join(".")} (${JSON.stringify(issue.input)}) ${issue.message}`,
        );
        throw new AdminError(lines.join("\n"));
      }
      const { sequelize, models } = context.getDatabase();
      await sequelize.transaction((transaction) => createFacility(models, input.data, transaction));
      printLines(context, [`Created "${input.data.name}" in ${input.data.timezone}.`]);
    });

  addImportFlags(program.command("import"))
    .description("import the CSV files of a directory")
    .argument(
      "<directory>",
      `holds any of ${SHEETS.map(({ section }) => `${section}.csv`).join(", ")}`,
    )
    .addOption(createFacilityOption())
    .action(async (directory: string, flags: ImportFlags & FacilityOptions) => {
      const { changes, notices } = await importCsvDirectory(
        context.getDatabase(),
        flags.facility,
        resolveArgumentPath(directory),
        toImportOptions(flags),
      );
      printLines(context, [...formatChanges(changes, flags), ...notices]);
    });

  addImportFlags(program.command("import-json"))
    .description("import a configuration from one JSON file, creating its facility if necessary")
    .argument("<file>")
    .action(async (file: string, flags: ImportFlags) => {
      const filePath = resolveArgumentPath(file);
      const changes = await importJsonFile(context.getDatabase(), filePath, toImportOptions(flags));
      printLines(context, formatChanges(changes, flags));
    });
}
