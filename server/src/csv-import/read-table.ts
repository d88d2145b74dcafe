import { CsvError, parse } from "csv-parse/sync";

import { AdminError } from "../admin-error.js";
import { toKeyword } from "./cell-parsers.js";
import type { Column } from "./sheets.js";

const DELIMITERS = [",", ";", "\t"];
const MAX_HEADER_LINE = 30;

export interface Line {
  /** The line on which the record starts; a quoted cell can span several. */
  number: number;
  cells: string[];
}

export interface Table {
  delimiter: string;
  header: Line;
  /** The cell index of each column that the header has. */
  indexByColumn: Map<Column, number>;
  lines: Line[];
}

/** Returns the records that are not empty, and the line of the first malformed one. */
function parseLines(text: string, delimiter: string): { lines: Line[]; malformedLine?: number } {
  const lines: Line[] = [];
  let nextNumber = 1;
  try {
    parse(text, {
      delimiter,
      record_delimiter: "\n",
      relax_column_count: true,
      relax_quotes: true,
      ltrim: true,
      on_record(record: string[], { lines: lastNumber }) {
        const cells = record.map((cell) => cell.replace(/[\u200b\ufeff]/g, "").trim());
        if (cells.some((cell) => cell !== "")) lines.push({ number: nextNumber, cells });
        nextNumber = lastNumber + 1;
        return null;
      },
    });
    return { lines };
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    return { lines, malformedLine: nextNumber };
  }
}

function matchColumns(cells: string[], columns: Column[]): Map<Column, number> {
  const keywords = cells.map(toKeyword);
  return new Map(
    columns.flatMap((column) => {
      const indexes = column.headers.map((header) => keywords.indexOf(toKeyword(header)));
      const index = indexes.find((candidate) => candidate >= 0);
      return index === undefined ? [] : [[column, index] as const];
    }),
  );
}

/** The header is the line that names the most columns, under any delimiter. */
function findHeader(text: string, columns: Column[]): Omit<Table, "lines"> | undefined {
  const leadingText = text.split("\n", MAX_HEADER_LINE).join("\n");
  return DELIMITERS.flatMap((delimiter) =>
    parseLines(leadingText, delimiter).lines.map((header) => ({
      delimiter,
      header,
      indexByColumn: matchColumns(header.cells, columns),
    })),
  )
    .filter((candidate) => candidate.indexByColumn.size > 0)
    .toSorted((a, b) => b.indexByColumn.size - a.indexByColumn.size)[0];
}

function listRequiredHeaders(columns: Column[]): string {
  return columns
    .filter((column) => column.isRequired)
    .map((column) => `"${column.headers[0]}"`)
    .join(", ");
}

/** @throws AdminError if the file's structure leaves its cells unreadable. */
export function readTable(fileName: string, text: string, columns: Column[]): Table {
  const found = findHeader(text, columns);
  if (!found) {
    throw new AdminError(`${fileName}: has no header line with ${listRequiredHeaders(columns)}`);
  }
  const { delimiter, header, indexByColumn } = found;
  const location = `${fileName} line ${header.number}`;
  const missingHeaders = listRequiredHeaders(columns.filter((item) => !indexByColumn.has(item)));
  if (missingHeaders) throw new AdminError(`${location}: the header lacks ${missingHeaders}`);

  const keywords = header.cells.map(toKeyword);
  for (const index of indexByColumn.values()) {
    if (keywords.lastIndexOf(keywords[index] ?? "") !== index) {
      throw new AdminError(`${location}, column "${header.cells[index]}": appears more than once`);
    }
  }

  const { lines, malformedLine } = parseLines(text, delimiter);
  if (malformedLine !== undefined) {
    throw new AdminError(`${fileName} line ${malformedLine}: a quotation mark is not closed`);
  }
  // Sheets that were pasted together, or paged for print, repeat their header.
  const isHeader = (line: Line): boolean =>
    line.cells.every((cell, index) => cell === header.cells[index]);
  return {
    ...found,
    lines: lines.filter((line) => line.number > header.number && !isHeader(line)),
  };
}
