import { describe, expect, test } from "vitest";

import { setUpImport } from "../../../test/admin.js";
import { database } from "../../../test/database.js";
import { createUser } from "../../../test/factories.js";

const reef = { name: "Reef" };
const kelp = { name: "Kelp" };
const keeper = { username: "keeper", displayName: "Keeper", permissions: [] };

function listActiveNames(rows: { name: string; sortOrder: number; isArchived: boolean }[]) {
  return rows
    .filter((row) => !row.isArchived)
    .toSorted((a, b) => a.sortOrder - b.sortOrder)
    .map((row) => row.name);
}

test("reports a changed field with both values", async () => {
  const { importDocument } = await setUpImport();
  const animal = { identifier: "007", taxon: "Penguin" };
  await importDocument({ enclosures: [reef, kelp], animals: [{ ...animal, enclosure: "Reef" }] });

  const changes = await importDocument({ animals: [{ ...animal, enclosure: "Kelp" }] });

  expect(changes).toEqual([
    { action: "change", subject: "animal", name: "007", details: ["enclosure: Reef -> Kelp"] },
  ]);
});

test("keeps the stored value of an omitted field", async () => {
  const { importDocument, readStored } = await setUpImport();
  await importDocument({ enclosures: [{ ...reef, habitat: "reef" }] });

  await importDocument({ enclosures: [{ ...reef, type: "tank" }] });

  expect((await readStored()).enclosures).toMatchObject([{ habitat: "reef", type: "tank" }]);
});

test("renews the reference revision only when something changes", async () => {
  const { facility, importDocument } = await setUpImport();
  const revisions = [facility.referenceRevision];

  for (const document of [{ enclosures: [reef] }, { enclosures: [reef] }]) {
    await importDocument(document);
    revisions.push((await facility.reload()).referenceRevision);
  }

  expect(revisions[1]).not.toBe(revisions[0]);
  expect(revisions[2]).toBe(revisions[1]);
});

test("a dry run reports changes and writes nothing", async () => {
  const { importDocument, readStored } = await setUpImport();

  const changes = await importDocument({ enclosures: [reef] }, { isDryRun: true });

  expect(changes).toMatchObject([{ action: "add", name: "Reef" }]);
  expect((await readStored()).enclosures).toEqual([]);
});

test("leaves another facility's rows of the same name alone", async () => {
  const [ownFacility, otherFacility] = [await setUpImport(), await setUpImport()];
  await otherFacility.importDocument({ enclosures: [reef, kelp] });
  const storedBefore = await otherFacility.readStored();

  await ownFacility.importDocument(
    { enclosures: [{ ...reef, type: "tank" }] },
    { shouldArchiveMissing: true },
  );

  expect(await otherFacility.readStored()).toEqual(storedBefore);
});

describe("a previous name", () => {
  const lagoon = { name: "Lagoon", previousName: "Reef" };

  async function setUpEnclosures() {
    const context = await setUpImport();
    await context.importDocument({ enclosures: [reef, kelp] });
    async function readIdByName() {
      const { enclosures } = await context.readStored();
      return Object.fromEntries(enclosures.map(({ name, id }) => [name, id]));
    }
    return { ...context, readIdByName, oldIds: await readIdByName() };
  }

  test("renames an enclosure and keeps its id", async () => {
    const { importDocument, readIdByName, oldIds } = await setUpEnclosures();

    await importDocument({ enclosures: [lagoon] });

    expect(await readIdByName()).toEqual({ Lagoon: oldIds.Reef, Kelp: oldIds.Kelp });
  });

  test("keeps the id when a new enclosure takes that name", async () => {
    const { importDocument, readIdByName, oldIds } = await setUpEnclosures();

    await importDocument({ enclosures: [reef, lagoon] });

    expect(await readIdByName()).toMatchObject({ Lagoon: oldIds.Reef, Reef: expect.any(String) });
  });

  test("can be the new name of another enclosure", async () => {
    const { importDocument, readIdByName, oldIds } = await setUpEnclosures();

    await importDocument({ enclosures: [{ name: "Reef", previousName: "Kelp" }, lagoon] });

    expect(await readIdByName()).toEqual({ Lagoon: oldIds.Reef, Reef: oldIds.Kelp });
  });

  test("changes nothing on a repeat", async () => {
    const { importDocument } = await setUpEnclosures();
    await importDocument({ enclosures: [reef, lagoon] });

    expect(await importDocument({ enclosures: [reef, lagoon] })).toEqual([]);
  });
});

describe("order", () => {
  test("follows a complete list", async () => {
    const { importDocument, readStored } = await setUpImport();
    await importDocument({ enclosures: [reef, kelp] });

    await importDocument({ enclosures: [kelp, reef] });

    expect(listActiveNames((await readStored()).enclosures)).toEqual(["Kelp", "Reef"]);
  });

  test("appends the new rows of a partial list", async () => {
    const { importDocument, readStored } = await setUpImport();
    await importDocument({ enclosures: [reef, kelp] });

    await importDocument({ enclosures: [{ name: "Pond" }, kelp] });

    expect(listActiveNames((await readStored()).enclosures)).toEqual(["Reef", "Kelp", "Pond"]);
  });
});

describe("a row that is no longer listed", () => {
  test("stays without the flag", async () => {
    const { importDocument } = await setUpImport();
    await importDocument({ enclosures: [reef, kelp] });

    expect(await importDocument({ enclosures: [reef] })).toEqual([]);
  });

  test("is archived with the flag, in the listed sections only", async () => {
    const { importDocument } = await setUpImport();
    await importDocument({ enclosures: [reef, kelp], users: [keeper] });

    const changes = await importDocument({ enclosures: [reef] }, { shouldArchiveMissing: true });

    expect(changes).toMatchObject([{ action: "archive", name: "Kelp" }]);
  });

  test("is restored when it is listed again", async () => {
    const { importDocument } = await setUpImport();
    await importDocument({ enclosures: [reef, kelp] });
    await importDocument({ enclosures: [reef] }, { shouldArchiveMissing: true });

    const changes = await importDocument({ enclosures: [reef, kelp] });

    expect(changes).toMatchObject([{ action: "restore", name: "Kelp" }]);
  });

  test("cannot be referred to by the import that archives it", async () => {
    const { importDocument } = await setUpImport();
    await importDocument({ enclosures: [reef, kelp] });
    const animals = [{ identifier: "1", taxon: "Shark", enclosure: "Kelp" }];

    await expect(
      importDocument({ enclosures: [reef], animals }, { shouldArchiveMissing: true }),
    ).rejects.toThrow('unknown enclosure "Kelp"');
  });
});

describe("users", () => {
  test("keep their password when they change", async () => {
    const { facility, importDocument } = await setUpImport();
    const user = await createUser({
      facilityId: facility.id,
      username: "keeper",
      passwordHash: "hash",
    });

    await importDocument({ users: [{ ...keeper, displayName: "Head keeper" }] });

    expect(await user.reload()).toMatchObject({ displayName: "Head keeper", passwordHash: "hash" });
  });

  test("are not reactivated by being listed", async () => {
    const { facility, importDocument } = await setUpImport();
    const user = await createUser({ facilityId: facility.id, username: "keeper", isActive: false });

    await importDocument({ users: [keeper] });

    expect((await user.reload()).isActive).toBe(false);
  });

  test("lose their logins when the flag deactivates them", async () => {
    const { facility, importDocument } = await setUpImport();
    const user = await createUser({ facilityId: facility.id });
    const login = await database.models.Login.create({ userId: user.id });

    await importDocument({ users: [keeper] }, { shouldArchiveMissing: true });

    expect((await user.reload()).isActive).toBe(false);
    expect((await login.reload()).isRevoked).toBe(true);
  });
});
