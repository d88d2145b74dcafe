import { isDeepStrictEqual } from "node:util";

import { groupBy } from "../collections.js";
import { toNameKey } from "../name-key.js";
import { CellError } from "./cell-error.js";
import {
  type DecimalSeparator,
  inferDecimalSeparator,
  parseDecimal,
  parseInteger,
} from "./parse-number.js";
import type { CellLocation, ProblemReport } from "./problem-report.js";
import { type Line, readTable, type Table } from "./read-table.js";
import type { Column, ParsedRow, Sheet } from "./sheets.js";

const FORMULA_ERROR_PATTERN = /^#(?:N\/A|REF!|VALUE!|NAME\?|DIV\/0!|NUM!|NULL!|ERROR!|#+)$/;

interface SheetContext {
  fileName: string;
  table: Table;
  decimalSeparator: DecimalSeparator;
  report: ProblemReport;
}

function getCellText(table: Table, line: Line, column: Column): string {
  return line.cells[table.indexByColumn.get(column) ?? -1] ?? "";
}

function locateCell({ fileName, table }: SheetContext, line: Line, column: Column): CellLocation {
  const header = getCellText(table, table.header, column);
  return { fileName, line: line.number, header, text: getCellText(table, line, column) };
}

function parseCell(context: SheetContext, text: string, column: Column, row: ParsedRow): unknown {
  if (text === "") {
    if ("blank" in column) return column.blank;
    throw new CellError("must not be empty");
  }
  if (FORMULA_ERROR_PATTERN.test(text)) throw new CellError("is a spreadsheet error, not a value");
  if (column.parse === "decimal") return parseDecimal(text, context.decimalSeparator);
  if (column.parse === "integer") return parseInteger(text, context.decimalSeparator);
  return column.parse ? column.parse(text, row) : text;
}

/** Reports an unreadable cell, and returns undefined for it. */
function readCell(
  context: SheetContext,
  cell: CellLocation,
  column: Column,
  row: ParsedRow,
): unknown {
  try {
    return parseCell(context, cell.text, column, row);
  } catch (error) {
    if (!(error instanceof CellError)) throw error;
    context.report.addCellProblem(cell, error.message);
    return undefined;
  }
}

/** Reads one row from `lines`. Of several lines, any may hold a value, but they must agree. */
function readRow(
  context: SheetContext,
  lines: Line[],
  columns: Column[],
  path: PropertyKey[],
): ParsedRow {
  const row: ParsedRow = {};
  for (const column of columns.filter((candidate) => context.table.indexByColumn.has(candidate))) {
    const cells = lines.map((line) => locateCell(context, line, column));
    const [filledCell, ...repeatedCells] = cells.filter((cell) => cell.text !== "");
    const cell = filledCell ?? cells[0];
    if (!cell) continue;

    const value = readCell(context, cell, column, row);
    row[column.field] = value;
    context.report.setLocation([...path, column.field], cell);
    if (column === columns[0]) context.report.setLocation(path, cell);

    for (const repeated of repeatedCells.filter(
      ({ text }) => toNameKey(text) !== toNameKey(cell.text),
    )) {
      if (!isDeepStrictEqual(readCell(context, repeated, column, row), value)) {
        context.report.addCellProblem(repeated, `differs from "${cell.text}" on line ${cell.line}`);
      }
    }
  }
  return row;
}

/** A line with an empty group name continues the group above it, as merged cells are saved. */
function groupLines(table: Table, nameColumn: Column): Line[][] {
  let name = "";
  const groups = groupBy(table.lines, (line) => {
    name = getCellText(table, line, nameColumn) || name;
    return toNameKey(name);
  });
  return [...groups.values()];
}

/** A value beyond the header means that an unquoted delimiter has shifted the line's cells. */
function reportShiftedLines({ fileName, table, report }: SheetContext): void {
  const headerLength = table.header.cells.length;
  for (const { number, cells } of table.lines) {
    const index = cells.findIndex((cell, cellIndex) => cellIndex >= headerLength && cell !== "");
    if (index < 0) continue;
    report.addCellProblem(
      { fileName, line: number, header: String(index + 1), text: cells[index] ?? "" },
      `lies beyond the last header. Put quotation marks around a value that contains "${table.delimiter}"`,
    );
  }
}

/** Converts one file into the rows of its section of the configuration document. */
export function readSheet(
  { section, columns, children }: Sheet,
  fileName: string,
  text: string,
  report: ProblemReport,
): { rows: ParsedRow[]; ignoredHeaders: string[] } {
  const allColumns = [...columns, ...(children?.columns ?? [])];
  const table = readTable(fileName, text, allColumns);
  const numberTexts = allColumns
    .filter((column) => typeof column.parse === "string")
    .flatMap((column) => table.lines.map((line) => getCellText(table, line, column)));
  const decimalSeparator = inferDecimalSeparator(table.delimiter, numberTexts);
  const context = { fileName, table, decimalSeparator, report };
  reportShiftedLines(context);

  const groups = children ? groupLines(table, columns[0]) : table.lines.map((line) => [line]);
  const rows = groups.map((lines, index) => {
    const row = readRow(context, lines, columns, [section, index]);
    if (children) {
      row[children.field] = lines.map((line, childIndex) =>
        readRow(context, [line], children.columns, [section, index, children.field, childIndex]),
      );
    }
    return row;
  });

  const usedIndexes = new Set(table.indexByColumn.values());
  const ignoredHeaders = table.header.cells.filter(
    (cell, index) => cell && !usedIndexes.has(index),
  );
  return { rows, ignoredHeaders };
}
