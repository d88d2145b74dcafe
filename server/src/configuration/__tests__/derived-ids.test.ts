import { expect, test } from "vitest";

import { EXAMPLE_DIRECTORY, setUpImport } from "../../../test/admin.js";
import { database } from "../../../test/database.js";
import { importCsvDirectory } from "../../csv-import/import-csv-directory.js";
import { getTableModel, type Snapshot, TABLE_NAMES } from "../snapshot.js";

/** Has the effect of restoring a backup from before the first import. */
async function deleteConfiguration(facilityId: string) {
  for (const table of TABLE_NAMES.toReversed()) {
    await getTableModel(database.models, table).destroy({ where: { facilityId } });
  }
}

/** The ids that an entry can name. */
function listIds({ ranges, requirements, ...tables }: Snapshot) {
  return Object.values(tables)
    .flat()
    .map((row) => row.id)
    .sort();
}

test("an import that is repeated after a restore gives every row its former id", async () => {
  const { facility, readStored } = await setUpImport();
  await importCsvDirectory(database, facility.name, EXAMPLE_DIRECTORY);
  const formerIds = listIds(await readStored());
  await deleteConfiguration(facility.id);

  await importCsvDirectory(database, facility.name, EXAMPLE_DIRECTORY);

  expect(listIds(await readStored())).toEqual(formerIds);
});

test("a parameter that is imported in another unit after a restore gets another id", async () => {
  const { facility, importDocument, readStored } = await setUpImport();
  await importDocument({ parameters: [{ name: "Temperature", unit: "°C", decimals: 1 }] });
  const formerIds = listIds(await readStored());
  await deleteConfiguration(facility.id);

  await importDocument({ parameters: [{ name: "Temperature", unit: "°F", decimals: 1 }] });

  expect(listIds(await readStored())).not.toEqual(formerIds);
});
