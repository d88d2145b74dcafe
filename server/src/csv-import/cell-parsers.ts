import { type Permission, PERMISSIONS } from "../models/enums.js";
import { toNameKey } from "../name-key.js";
import { CellError } from "./cell-error.js";

/** The form in which headers and keywords are compared: letters and digits only. */
export function toKeyword(text: string): string {
  return toNameKey(text).replace(/[^\p{Letter}\p{Number}]/gu, "");
}

/** Each entry has a value and its spellings, of which the error message shows the first. */
export function createKeywordParser<Value>(
  entries: [Value, ...spellings: string[]][],
): (text: string) => Value {
  const valueByKeyword = new Map(
    entries.flatMap(([value, ...spellings]) =>
      spellings.map((spelling) => [toKeyword(spelling), value] as const),
    ),
  );
  return (text) => {
    const value = valueByKeyword.get(toKeyword(text));
    if (value !== undefined) return value;
    throw new CellError(`"${text}" is not one of: ${entries.map((entry) => entry[1]).join(", ")}`);
  };
}

export function createEnumParser(values: readonly string[]): (text: string) => string {
  return createKeywordParser(values.map((value) => [value, value]));
}

export const parseBoolean = createKeywordParser([
  [true, "yes", "y", "true", "1", "x", "sí", "verdadero"],
  [false, "no", "n", "false", "0", "falso"],
]);

/** Commas separate elements only in a cell without ";", so that an element can contain one. */
export function splitCell(text: string): string[] {
  return text.split(/[;|\n]/.test(text) ? /[;|\n]/ : ",").map((element) => element.trim());
}

export function parseList(text: string): string[] {
  return splitCell(text).filter((element) => element !== "");
}

export function parseEnclosureList(text: string): string[] | "all" {
  return toKeyword(text) === "all" ? "all" : parseList(text);
}

export function parseIdentifier(text: string): string {
  if (!/^\d(?:[.,]\d+)?E\+\d+$/.test(text)) return text;
  throw new CellError(
    "was rounded by the spreadsheet. Format the column as text and enter it again",
  );
}

export function parseUnit(text: string): string {
  const scale = /^(?:[°o]|deg(?:rees)?) ?([CF])$/i.exec(text.normalize("NFKC"))?.[1];
  return scale ? `°${scale.toUpperCase()}` : text;
}

const KEEPER_PERMISSIONS: Permission[] = [
  "field.access",
  "checklist.write",
  "water.write",
  "welfare.write",
  "note.write",
];

const parsePermissionGroup = createKeywordParser<readonly Permission[]>([
  [KEEPER_PERMISSIONS, "keeper", "aquarist"],
  [PERMISSIONS, "curator"],
  [[], "none"],
  ...PERMISSIONS.map((permission): [Permission[], string] => [[permission], permission]),
]);

export function parsePermissions(text: string): Permission[] {
  return text
    .split(/[\s,;|]+/)
    .filter((word) => word !== "")
    .flatMap(parsePermissionGroup);
}

const parseWeekday = createKeywordParser<number>([
  [1, "Mon", "Monday"],
  [2, "Tue", "Tues", "Tuesday"],
  [3, "Wed", "Wednesday"],
  [4, "Thu", "Thurs", "Thursday"],
  [5, "Fri", "Friday"],
  [6, "Sat", "Saturday"],
  [7, "Sun", "Sunday"],
]);

/** Reads names and spans, such as "Mon-Wed; Sat", as ISO weekdays. Null means every day. */
export function parseWeekdays(text: string): number[] | null {
  if (["daily", "everyday", "all"].includes(toKeyword(text))) return null;
  return parseList(text).flatMap((span) => {
    const days = span.split(/[-–]/).map((day) => parseWeekday(day.trim()));
    if (days.length > 2) return days;
    const [first = 1, last = first] = days;
    const dayCount = ((last - first + 7) % 7) + 1;
    return Array.from({ length: dayCount }, (_, offset) => ((first + offset - 1) % 7) + 1);
  });
}
