import { parse } from "csv-parse/sync";

export function parseExport(text: string) {
  return parse<Record<string, string>>(text, { bom: true, columns: true });
}
