import { readdir } from "node:fs/promises";
import path from "node:path";

import { AdminError } from "../admin-error.js";
import { ConfigurationError } from "../configuration/configuration-error.js";
import type { ConfigurationChange } from "../configuration/describe-changes.js";
import { importConfiguration, type ImportOptions } from "../configuration/import-configuration.js";
import { createRejection, readTextFile } from "../configuration/import-file.js";
import type { Section } from "../configuration/schema.js";
import type { Database } from "../database/connect.js";
import { getFacilityByName } from "../facilities/manage-facilities.js";
import { ProblemReport } from "./problem-report.js";
import { readSheet } from "./read-sheet.js";
import { type ParsedRow, type Sheet, SHEETS } from "./sheets.js";

interface DirectoryContent {
  document: Partial<Record<Section, ParsedRow[]>>;
  unreadableSections: Set<string>;
  /** The files and columns that were not read. */
  notices: string[];
}

/** Google Sheets names a downloaded tab "Workbook - tab.csv". */
function findSheet(fileName: string): Sheet | undefined {
  const tabName = fileName.toLowerCase().split(" - ").at(-1);
  return SHEETS.find(({ section }) => tabName === `${section}.csv`);
}

async function readDirectory(directory: string, report: ProblemReport): Promise<DirectoryContent> {
  const fileNames = (await readdir(directory)).filter((name) => !name.startsWith(".")).sort();
  if (!fileNames.some(findSheet)) {
    const expectedNames = SHEETS.map(({ section }) => `${section}.csv`).join(", ");
    throw new AdminError(`${directory} has none of: ${expectedNames}`);
  }

  const content: DirectoryContent = { document: {}, unreadableSections: new Set(), notices: [] };
  for (const fileName of fileNames) {
    const sheet = findSheet(fileName);
    if (!sheet) {
      content.notices.push(`Ignored the file ${fileName}.`);
      continue;
    }
    try {
      if (sheet.section in content.document) {
        throw new AdminError(`${fileName}: is a second file of ${sheet.section}`);
      }
      const text = await readTextFile(path.join(directory, fileName));
      const { rows, ignoredHeaders } = readSheet(sheet, fileName, text, report);
      content.document[sheet.section] = rows;
      for (const header of ignoredHeaders) {
        content.notices.push(`Ignored the column "${header}" of ${fileName}.`);
      }
    } catch (error) {
      if (!(error instanceof AdminError)) throw error;
      content.unreadableSections.add(sheet.section);
      report.addFileProblem(fileName, error.message);
    }
  }
  return content;
}

/** @throws AdminError that lists every problem of every file. Nothing is written then. */
export async function importCsvDirectory(
  database: Database,
  facilityName: string,
  directory: string,
  options: ImportOptions = {},
): Promise<{ changes: ConfigurationChange[]; notices: string[] }> {
  const report = new ProblemReport();
  const { document, unreadableSections, notices } = await readDirectory(directory, report);
  try {
    // After an unreadable cell, a dry run still finds the problems of the other cells.
    const changes = await importConfiguration(
      database,
      async (transaction) => ({
        facility: await getFacilityByName(database.models, facilityName, transaction),
      }),
      document,
      { ...options, isDryRun: options.isDryRun === true || !report.isEmpty },
    );
    if (report.isEmpty) return { changes, notices };
  } catch (error) {
    if (!(error instanceof ConfigurationError)) throw error;
    for (const issue of error.issues) {
      // A name may well be defined in a file that could not be read.
      if (!unreadableSections.has(String(issue.params?.referencedSection))) report.addIssue(issue);
    }
  }
  throw createRejection(report.listDescriptions());
}
