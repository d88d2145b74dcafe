import { type Options, stringify } from "csv-stringify/sync";
import type { QueryResult } from "pg";

import type { Database } from "../database/connect.js";
import { createInstantFormatter, getToday, listDayStarts } from "../facility-time.js";
import type { Facility } from "../models/facility.js";
import { QUERY_BY_EXPORT_KIND } from "./queries.js";
import type { ExportKind, ExportQuery } from "./schemas.js";

const FETCH_ROW_COUNT = 500;

function createCsvOptions(timezone: string, delimiter: ExportQuery["delimiter"]): Options {
  // Where Excel splits at semicolons, it reads decimal commas.
  const decimalSeparator = delimiter === "semicolon" ? "," : ".";
  return {
    delimiter: delimiter === "semicolon" ? ";" : ",",
    record_delimiter: "\r\n",
    escape_formulas: true,
    // Import dialogs can split at several delimiters at once, which must not start a new cell.
    quoted_match: /[,;\t\r\n]|^\s/,
    cast: {
      boolean: (value) => (value ? "Yes" : "No"),
      number: (value) => ({
        value: String(value).replace(".", decimalSeparator),
        quoted_match: [],
      }),
      date: createInstantFormatter(timezone),
    },
  };
}

/**
 * Yields the CSV text in chunks, from a database cursor, so that memory use does not depend on the
 * row count. It holds a connection until the generator finishes or is closed.
 */
export async function* exportRecords(
  { sequelize }: Database,
  { id: facilityId, timezone }: Facility,
  kind: ExportKind,
  { from, to, enclosureIds, delimiter }: ExportQuery,
): AsyncGenerator<string> {
  const csvOptions = createCsvOptions(timezone, delimiter);
  const bind = {
    facilityId,
    enclosureIds: enclosureIds ?? null,
    from,
    to,
    today: getToday(timezone),
    dayStarts: listDayStarts(from, to, timezone),
  };

  const transaction = await sequelize.transaction();
  try {
    await sequelize.query(`DECLARE records CURSOR FOR ${QUERY_BY_EXPORT_KIND[kind]}`, {
      bind,
      transaction,
    });
    for (let isFirst = true, isLast = false; !isLast; isFirst = false) {
      const [, result] = await sequelize.query(`FETCH ${FETCH_ROW_COUNT} FROM records`, {
        transaction,
      });
      const { rows, fields } = result as QueryResult<Record<string, unknown>>;
      // Without the byte-order mark, Excel reads UTF-8 as the system's legacy encoding.
      if (isFirst) yield `\ufeff${stringify([fields.map((field) => field.name)], csvOptions)}`;
      if (rows.length > 0) yield stringify(rows.map(Object.values), csvOptions);
      isLast = rows.length < FETCH_ROW_COUNT;
    }
  } finally {
    await transaction.rollback();
  }
}
