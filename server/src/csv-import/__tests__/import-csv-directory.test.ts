import { describe, expect, test } from "vitest";

import { EXAMPLE_DIRECTORY, setUpImport } from "../../../test/admin.js";
import { database } from "../../../test/database.js";
import { MAX_FILE_BYTES } from "../../configuration/import-file.js";
import { importCsvDirectory } from "../import-csv-directory.js";

const enclosuresFile = { "enclosures.csv": "Name\nRío\n" };

async function listProblems(files: Record<string, string | Buffer>) {
  const { importFiles } = await setUpImport();
  const outcome = await importFiles(files).catch((error: Error) => error);
  return outcome instanceof Error ? outcome.message.split("\n").slice(0, -1) : [];
}

describe("the example set", () => {
  async function importExample() {
    const context = await setUpImport();
    const importAgain = () =>
      importCsvDirectory(database, context.facility.name, EXAMPLE_DIRECTORY, {
        shouldArchiveMissing: true,
      });
    await importAgain();
    return { ...context, importAgain };
  }

  test("stores its values with their types", async () => {
    const stored = await (await importExample()).readStored();

    expect(stored.animals).toContainEqual(expect.objectContaining({ identifier: "007", count: 1 }));
    expect(stored.items).toContainEqual(
      expect.objectContaining({ label: "Leaks", expectedValue: false }),
    );
    expect(stored.templates).toContainEqual(expect.objectContaining({ weekdays: [1, 4] }));
    expect(stored.ranges).toContainEqual(expect.objectContaining({ min: 24.5, max: 26.5 }));
    expect(stored.criteria).toContainEqual(
      expect.objectContaining({ label: "Behavior", weight: 1.5 }),
    );
  });

  test("changes nothing on a repeat", async () => {
    const { importAgain } = await importExample();

    expect(await importAgain()).toEqual({ changes: [], notices: [] });
  });
});

test.each([
  ["a byte-order mark", "\ufeffName,Unit,Max,Decimals\nNitrógeno,mg/L,1.5,2\n"],
  ["CRLF", "Name,Unit,Max,Decimals\r\nNitrógeno,mg/L,1.5,2\r\n"],
  ["semicolons and decimal commas", "Name;Unit;Max;Decimals\nNitrógeno;mg/L;1,500;2\n"],
  ["quoted decimal commas", 'Name,Unit,Max,Decimals\nNitrógeno,mg/L,"1,5",2\n'],
  ["tabs", "Name\tUnit\tMax\tDecimals\nNitrógeno\tmg/L\t1.5\t2\n"],
  ["tabs and an empty cell", "Name\tUnit\tMin\tMax\tDecimals\nNitrógeno\tmg/L\t\t1.5\t2\n"],
  ["other header spellings", " NAME , units,maximum,DECIMALS\nNitrógeno , mg/L,1.5,2\n"],
  ["extra columns", "Kit,Name,Unit,,Max,Decimals,Kit\nA,Nitrógeno,mg/L,x,1.5,2,B\n"],
  ["empty rows", "\n,,,\nName,Unit,Max,Decimals\n\n,,,\nNitrógeno,mg/L,1.5,2\n,,,\n"],
  ["a title", "Water parameters, 2027;;;\n;;;\nName;Unit;Max;Decimals\nNitrógeno;mg/L;1,5;2"],
  ["decomposed accents", "Name,Unit,Max,Decimals\nNitro\u0301geno,mg/L,1.5,2\n"],
])("reads a file with %s like a clean one", async (_title, content) => {
  const { importFiles, readStored } = await setUpImport();

  await importFiles({ "parameters.csv": content });

  expect((await readStored()).parameters).toMatchObject([
    { name: "Nitrógeno", unit: "mg/L", min: null, max: 1.5, decimals: 2 },
  ]);
});

test("reads Yes, no and TRUE, and groups lines under a merged cell", async () => {
  const { importFiles, readStored } = await setUpImport();
  const lines = ["Morning,rio,A,Yes/No,Yes", ",,B,text,no", ",,C,Number,TRUE"];

  await importFiles({
    ...enclosuresFile,
    "checklists.csv": ["Checklist,Enclosures,Item,Kind,Required", ...lines].join("\n"),
  });

  const { templates, items } = await readStored();
  expect(templates).toHaveLength(1);
  expect(items.map((item) => item.required)).toEqual([true, false, true]);
});

test("gives empty cells of enclosures.csv their defaults", async () => {
  const { importFiles, readStored } = await setUpImport();

  await importFiles({ "enclosures.csv": "Name,Type,Walking order\nRío,," });

  expect((await readStored()).enclosures).toMatchObject([{ type: "exhibit", sortOrder: 1 }]);
});

test("gives empty cells of protocols.csv their defaults", async () => {
  const { importFiles, readStored } = await setUpImport();

  await importFiles({
    "protocols.csv": "Protocol,Scale min,Scale max,Direction,Criterion,Weight\nReview,1,5,,Skin,",
  });

  expect(await readStored()).toMatchObject({
    protocols: [{ scoreDirection: "higherIsBetter" }],
    criteria: [{ weight: 1 }],
  });
});

test("names the files and columns that it ignores", async () => {
  const { importFiles } = await setUpImport();

  const { notices } = await importFiles({
    "Zoo - Enclosures.csv": "Name,Volume\nRío,9",
    "animal.csv": "",
  });

  expect(notices).toEqual([
    'Ignored the column "Volume" of Zoo - Enclosures.csv.',
    "Ignored the file animal.csv.",
  ]);
});

test("reports every problem at once with its file, line, column and value", async () => {
  const problems = await listProblems({
    ...enclosuresFile,
    "animals.csv":
      'Animals\n\nID,Enclosure,Taxon,Count\n007,Río,"Two\nlines",1\n007,Reef,Fish,many\n',
    "parameters.csv": 'Name,Unit,Min,Max,Decimals\npH,,8.4,7.8,2\nCalcium,mg/L,,"1,250",0\n',
  });

  expect(problems).toEqual([
    'animals.csv line 6, column "Count", value "many": is not a number. Write digits only, such as 8.25',
    'animals.csv line 6, column "Enclosure", value "Reef": unknown enclosure "Reef"',
    'animals.csv line 6, column "ID", value "007": is a duplicate: an earlier row has the same identifier',
    'parameters.csv line 2, column "Min", value "8.4": min (8.4) must not be above max (7.8)',
    'parameters.csv line 3, column "Max", value "1,250": is ambiguous: "," could mark thousands. Write 1250 or 1.250',
  ]);
});

test("writes nothing if only an optional cell is unreadable", async () => {
  const { importFiles, readStored } = await setUpImport();

  await expect(
    importFiles({ "enclosures.csv": "Name,Habitat\nRío,river\nDen,cave" }),
  ).rejects.toThrow("cave");

  expect((await readStored()).enclosures).toEqual([]);
});

test.each([
  ["Windows-1252", Buffer.from("Name\nRío", "latin1"), /line 2, text "R.o": is not UTF-8/],
  ["UTF-16", Buffer.from("Name\nReef", "utf16le"), /line 1, .*is not UTF-8/],
  ["a size over the limit", "x".repeat(MAX_FILE_BYTES + 1), /the limit is/],
  ["no content", "", /has no header line with "Name"/],
  ["a missing column", "Type\ntank", /line 1: the header lacks "Name"/],
  ["a repeated column", "Name,Type,type\nRío,tank,exhibit", /"Type": appears more than once/],
  [
    "an unclosed quotation mark",
    'Name\nRío\n"Reef\nKelp',
    /line 3: a quotation mark is not closed/,
  ],
  ["an unquoted comma", "Name\nRío\nReef, north", /line 3, column "2", value "north"/],
  ["a formula error", "Name\nRío\n#REF!", /line 3, .*is a spreadsheet error/],
])("reports a file with %s as one problem", async (_title, content, expected) => {
  const animals = "ID,Enclosure,Taxon\n1,Río,Fish";

  const problems = await listProblems({ "enclosures.csv": content, "animals.csv": animals });

  expect(problems).toEqual([expect.stringMatching(expected)]);
});

test("refuses an identifier that the spreadsheet has rounded", async () => {
  const problems = await listProblems({
    ...enclosuresFile,
    "animals.csv": "ID,Enclosure,Taxon\n9.85112E+14,Río,Otter",
  });

  expect(problems).toEqual([expect.stringContaining("was rounded by the spreadsheet")]);
});

test("refuses lines of one protocol that disagree", async () => {
  const problems = await listProblems({
    "protocols.csv": "Protocol,Scale min,Scale max,Criterion\nReview,1,5,Skin\nReview,1,10,Gait",
  });

  expect(problems).toEqual([
    'protocols.csv line 3, column "Scale max", value "10": differs from "5" on line 2',
  ]);
});
