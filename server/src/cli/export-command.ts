import { writeFile } from "node:fs/promises";
import { pipeline } from "node:stream/promises";

import { Argument, type Command, Option } from "commander";

import { AdminError } from "../admin-error.js";
import { resolveArgumentPath } from "../config.js";
import { exportRecords } from "../export/export-records.js";
import {
  EXPORT_DELIMITERS,
  EXPORT_KINDS,
  type ExportKind,
  exportQuerySchema,
} from "../export/schemas.js";
import { getFacilityByName } from "../facilities/manage-facilities.js";
import type { Models } from "../models/define-models.js";
import { toNameKey } from "../name-key.js";
import { type CliContext, createFacilityOption, type FacilityOptions } from "./cli-context.js";

interface ExportFlags extends FacilityOptions {
  from: string;
  to: string;
  enclosure?: string[];
  delimiter: string;
  output?: string;
}

async function resolveEnclosureIds(
  models: Models,
  facilityId: string,
  names: string[],
): Promise<string[]> {
  const enclosures = await models.Enclosure.findAll({ where: { facilityId } });
  return names.map((name) => {
    const enclosure = enclosures.find((candidate) => toNameKey(candidate.name) === toNameKey(name));
    if (!enclosure) throw new AdminError(`--enclosure: the facility has no enclosure "${name}"`);
    return enclosure.id;
  });
}

export function addExportCommand(program: Command, context: CliContext): void {
  program
    .command("export")
    .description("export records as CSV")
    .addArgument(new Argument("<kind>", "the records to export").choices(EXPORT_KINDS))
    .addOption(createFacilityOption())
    .requiredOption("--from <date>", "the first date, as YYYY-MM-DD in the facility's zone")
    .requiredOption("--to <date>", "the last date")
    .option("--enclosure <names...>", "only these enclosures")
    .addOption(
      new Option("--delimiter <name>", "semicolon also writes decimal commas")
        .choices(EXPORT_DELIMITERS)
        .default("comma"),
    )
    .option("--output <file>", "write to this file instead of standard output")
    .action(async (kind: ExportKind, flags: ExportFlags) => {
      const query = exportQuerySchema.safeParse(flags);
      if (!query.success) {
        const lines = query.error.issues.map(({ path, message }) => `--${path.join()}: ${message}`);
        throw new AdminError(lines.join("\n"));
      }
      const database = context.getDatabase();
      const facility = await getFacilityByName(database.models, flags.facility);
      const enclosureIds =
        flags.enclosure &&
        (await resolveEnclosureIds(database.models, facility.id, flags.enclosure));

      const chunks = exportRecords(database, facility, kind, { ...query.data, enclosureIds });
      if (flags.output) await writeFile(resolveArgumentPath(flags.output), chunks);
      else await pipeline(chunks, context.output, { end: false });
    });
}
