import type { Readable, Writable } from "node:stream";

import { Option } from "commander";

import type { Database } from "../database/connect.js";

export interface CliContext {
  /** Connects on the first call, so that `--help` needs no settings. */
  getDatabase: () => Database;
  getPublicUrl: () => string;
  input: Readable & { isTTY?: boolean };
  output: Writable;
}

export interface FacilityOptions {
  facility: string;
}

export function createFacilityOption(): Option {
  return new Option("--facility <name>", "the facility's name").makeOptionMandatory();
}

export function printLines({ output }: CliContext, lines: string[]): void {
  output.write(lines.map((line) => `${line}\n`).join(""));
}

/** Pads each cell to the width of its column. */
export function formatTable(rows: string[][]): string[] {
  const widths = (rows[0] ?? []).map((_, index) =>
    rows.reduce((width, row) => Math.max(width, row[index]?.length ?? 0), 0),
  );
  return rows.map((row) =>
    row
      .map((cell, index) => cell.padEnd(widths[index] ?? 0))
      .join("  ")
      .trimEnd(),
  );
}
