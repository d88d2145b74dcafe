import type { Section } from "../configuration/schema.js";
import { ENCLOSURE_TYPES, HABITATS } from "../models/enums.js";
import { toNameKey } from "../name-key.js";
import {
  createEnumParser,
  createKeywordParser,
  parseBoolean,
  parseEnclosureList,
  parseIdentifier,
  parseList,
  parsePermissions,
  parseUnit,
  parseWeekdays,
  splitCell,
} from "./cell-parsers.js";

export type ParsedRow = Record<string, unknown>;

export interface Column {
  /** The field of the configuration document. */
  field: string;
  /** The documented header, then the others that are accepted. */
  headers: [string, ...string[]];
  isRequired?: boolean;
  /** Text by default. A function also receives the fields of the preceding columns. */
  parse?: "decimal" | "integer" | ((text: string, row: ParsedRow) => unknown);
  /** The value of an empty cell. Undefined acts as an absent column. If not set, the cell is required. */
  blank?: unknown;
}

export interface Sheet {
  /** Also the file's name, without ".csv". */
  section: Section;
  /** With `children`, the first column names the group and the others describe it. */
  columns: [Column, ...Column[]];
  /** Set if each line is one element of a group, as an item is of a checklist. */
  children?: { field: string; columns: [Column, ...Column[]] };
}

const ENCLOSURE: Column = {
  field: "enclosure",
  headers: ["Enclosure", "Enclosure name"],
  isRequired: true,
};
const BOUNDS: Column[] = [
  { field: "min", headers: ["Min", "Minimum"], parse: "decimal", blank: null },
  { field: "max", headers: ["Max", "Maximum"], parse: "decimal", blank: null },
];
const INTERVAL_DAYS: Column = {
  field: "intervalDays",
  headers: ["Interval days", "Interval"],
  parse: "integer",
  blank: null,
};

const parseMeasurementType = createKeywordParser([
  ["temperature", "temperature"],
  ["ph", "pH"],
  ["salinity", "salinity"],
  ["totalAmmonia", "total ammonia"],
]);

const parseItemKind = createKeywordParser([
  ["bool", "yes/no", "y/n", "bool", "boolean"],
  ["number", "number"],
  ["text", "text"],
  ["choice", "choice"],
]);

const parseScoreDirection = createKeywordParser([
  ["higherIsBetter", "higher is better"],
  ["lowerIsBetter", "lower is better"],
]);

function parseExpectedValue(text: string, { kind, choices }: ParsedRow): boolean | string {
  if (kind === "bool") return parseBoolean(text);
  const candidates = Array.isArray(choices) ? (choices as string[]) : [];
  return candidates.find((choice) => toNameKey(choice) === toNameKey(text)) ?? text;
}

export const SHEETS: Sheet[] = [
  {
    section: "users",
    columns: [
      { field: "username", headers: ["Username"], isRequired: true },
      { field: "displayName", headers: ["Name", "Display name"], isRequired: true },
      { field: "roles", headers: ["Roles", "Role"], parse: parseList, blank: [] },
      { field: "permissions", headers: ["Permissions"], isRequired: true, parse: parsePermissions },
    ],
  },
  {
    section: "enclosures",
    columns: [
      { field: "name", headers: ["Name", "Enclosure", "Enclosure name"], isRequired: true },
      { field: "previousName", headers: ["Previous name"], blank: null },
      {
        field: "type",
        headers: ["Type"],
        parse: createEnumParser(ENCLOSURE_TYPES),
        blank: "exhibit",
      },
      { field: "habitat", headers: ["Habitat"], parse: createEnumParser(HABITATS), blank: null },
      {
        field: "sortOrder",
        headers: ["Walking order", "Sort order"],
        parse: "integer",
        blank: undefined,
      },
      { field: "assignedUsers", headers: ["Assigned users"], parse: parseList, blank: [] },
    ],
  },
  {
    section: "animals",
    columns: [
      {
        field: "identifier",
        headers: ["Identifier", "ID"],
        isRequired: true,
        parse: parseIdentifier,
      },
      ENCLOSURE,
      { field: "taxon", headers: ["Taxon", "Scientific name", "Species"], isRequired: true },
      { field: "commonName", headers: ["Common name"], blank: null },
      { field: "isGroup", headers: ["Group", "Is group"], parse: parseBoolean, blank: undefined },
      { field: "count", headers: ["Count"], parse: "integer", blank: 1 },
    ],
  },
  {
    section: "parameters",
    columns: [
      { field: "name", headers: ["Name", "Parameter"], isRequired: true },
      { field: "unit", headers: ["Unit", "Units"], isRequired: true, parse: parseUnit, blank: "" },
      ...BOUNDS,
      { field: "decimals", headers: ["Decimals"], isRequired: true, parse: "integer" },
      {
        field: "measurementType",
        headers: ["Measurement type"],
        parse: parseMeasurementType,
        blank: null,
      },
    ],
  },
  {
    section: "ranges",
    columns: [
      ENCLOSURE,
      { field: "parameter", headers: ["Parameter"], isRequired: true },
      ...BOUNDS,
      INTERVAL_DAYS,
    ],
  },
  {
    section: "checklists",
    columns: [
      { field: "name", headers: ["Checklist", "Template"], isRequired: true },
      { field: "enclosures", headers: ["Enclosures"], isRequired: true, parse: parseEnclosureList },
      { field: "weekdays", headers: ["Weekdays", "Days"], parse: parseWeekdays, blank: null },
    ],
    children: {
      field: "items",
      columns: [
        { field: "label", headers: ["Item", "Label"], isRequired: true },
        { field: "kind", headers: ["Kind", "Type"], isRequired: true, parse: parseItemKind },
        { field: "required", headers: ["Required"], parse: parseBoolean, blank: false },
        { field: "unit", headers: ["Unit", "Units"], parse: parseUnit, blank: null },
        { field: "choices", headers: ["Choices"], parse: parseList, blank: null },
        {
          field: "expectedValue",
          headers: ["Expected", "Expected value"],
          parse: parseExpectedValue,
          blank: null,
        },
        ...BOUNDS,
      ],
    },
  },
  {
    section: "protocols",
    columns: [
      { field: "name", headers: ["Protocol"], isRequired: true },
      { field: "scaleMin", headers: ["Scale min"], isRequired: true, parse: "integer" },
      { field: "scaleMax", headers: ["Scale max"], isRequired: true, parse: "integer" },
      {
        field: "scoreDirection",
        headers: ["Direction", "Score direction"],
        parse: parseScoreDirection,
        blank: undefined,
      },
      { field: "scoreLabels", headers: ["Score labels"], parse: splitCell, blank: null },
      INTERVAL_DAYS,
    ],
    children: {
      field: "criteria",
      columns: [
        { field: "label", headers: ["Criterion"], isRequired: true },
        { field: "weight", headers: ["Weight"], parse: "decimal", blank: 1 },
      ],
    },
  },
];
