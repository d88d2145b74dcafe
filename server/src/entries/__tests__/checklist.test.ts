import { describe, expect, test } from "vitest";

import { database } from "../../../test/database.js";
import { setUpFacility } from "../../../test/entries.js";
import { createChecklistItem, createChecklistTemplate } from "../../../test/factories.js";
import type { ChecklistItemKind } from "../../models/enums.js";
import type { ChecklistValue } from "../schemas.js";

describe("cell versions", () => {
  test("an edit of the current version gets the next one, and both entries are kept", async () => {
    const { buildAnswer, postEntry, listChanges } = await setUpFacility();
    await postEntry(buildAnswer({ value: true }));

    const response = await postEntry(buildAnswer({ value: false, baseVersion: 1 }));

    expect(response.body.version).toBe(2);
    expect(await listChanges()).toMatchObject([
      { value: true, version: 1 },
      { value: false, version: 2 },
    ]);
  });

  test("an edit of an older version conflicts, and names the current value, author and time", async () => {
    const { app, facilityId, buildAnswer, postEntry } = await setUpFacility();
    const colleague = await app.signIn({ facilityId });
    const colleagueAnswer = buildAnswer({ userId: colleague.user.id, value: true });
    await postEntry(colleagueAnswer, colleague.api);

    const response = await postEntry(buildAnswer({ value: false, baseVersion: 0 }));

    expect(response.status).toBe(409);
    expect(response.body).toMatchObject({
      code: "version_conflict",
      current: { ...colleagueAnswer, version: 1 },
    });
  });

  test("a conflicted entry is accepted under the same id with the current version", async () => {
    const { buildAnswer, postEntry } = await setUpFacility();
    await postEntry(buildAnswer({ value: true }));
    const ownAnswer = buildAnswer({ value: false });
    const { body: conflict } = await postEntry(ownAnswer);

    const response = await postEntry({ ...ownAnswer, baseVersion: conflict.current.version });

    expect(response.body.version).toBe(2);
  });

  test("two people who give the same answer do not conflict, and the version stays", async () => {
    const { app, facilityId, buildAnswer, postEntry } = await setUpFacility();
    const colleague = await app.signIn({ facilityId });
    await postEntry(buildAnswer({ userId: colleague.user.id }), colleague.api);

    const response = await postEntry(buildAnswer());

    expect(response.body).toMatchObject({ sequence: 2, version: 1 });
  });

  test("two offline edits of one item do not conflict with each other", async () => {
    const { buildAnswer, postBatch } = await setUpFacility();
    const first = buildAnswer({ value: true });

    const { body } = await postBatch([
      first,
      buildAnswer({ value: false, supersedesId: first.id }),
    ]);

    expect(body.results[1].acknowledgement.version).toBe(2);
  });

  test("a follow-up is accepted after someone repeats the value that it supersedes", async () => {
    const { buildAnswer, postEntry, postBatch } = await setUpFacility();
    const first = buildAnswer({ value: true });
    await postBatch([first, buildAnswer({ value: true })]);

    const response = await postEntry(buildAnswer({ value: false, supersedesId: first.id }));

    expect(response.body.version).toBe(2);
  });

  test("a follow-up conflicts after someone changes the value that it supersedes", async () => {
    const { buildAnswer, postEntry, postBatch } = await setUpFacility();
    const first = buildAnswer({ value: true });
    await postBatch([first, buildAnswer({ value: null, baseVersion: 1 })]);

    const response = await postEntry(buildAnswer({ value: false, supersedesId: first.id }));

    expect(response.status).toBe(409);
  });

  test("superseding an entry of another cell does not avoid a conflict", async () => {
    const { buildAnswer, postEntry, postBatch } = await setUpFacility();
    const otherDay = buildAnswer({ date: "2027-01-09" });
    await postBatch([otherDay, buildAnswer({ value: true })]);

    const response = await postEntry(buildAnswer({ value: false, supersedesId: otherDay.id }));

    expect(response.status).toBe(409);
  });

  test("a repeat gets its first version after the cell has changed", async () => {
    const { buildAnswer, postEntry, postBatch } = await setUpFacility();
    const first = buildAnswer({ value: true });
    await postBatch([first, buildAnswer({ value: false, baseVersion: 1 })]);

    expect((await postEntry(first)).body.version).toBe(1);
  });

  test("an empty cell accepts any baseVersion, as after a restore", async () => {
    const { buildAnswer, postEntry } = await setUpFacility();

    expect((await postEntry(buildAnswer({ baseVersion: 4 }))).body.version).toBe(1);
  });

  test("of parallel different answers to an empty cell, one is accepted", async () => {
    const { item, buildAnswer, postEntry } = await setUpFacility();
    await item.update({ kind: "number" });

    const responses = await Promise.all(
      [1, 2, 3, 4].map((value) => postEntry(buildAnswer({ value }))),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409, 409, 409]);
  });
});

describe("values", () => {
  async function postValue(kind: ChecklistItemKind, value: ChecklistValue) {
    const { facilityId, template, buildAnswer, postEntry } = await setUpFacility();
    const choices = kind === "choice" ? ["Good", "Poor"] : null;
    const item = await createChecklistItem({ facilityId, templateId: template.id, kind, choices });
    return postEntry(buildAnswer({ itemId: item.id, value }));
  }

  test.each([
    ["bool", false],
    ["number", 0],
    ["text", "true"],
    ["choice", "Poor"],
    ["choice", null],
  ] as const)("a %s item stores %j", async (kind, value) => {
    const { body } = await postValue(kind, value);

    const stored = await database.models.ChecklistEntry.findOne({ where: { id: body.id } });

    expect(stored).toMatchObject({ value, date: "2027-01-10" });
  });

  test.each([
    ["bool", "yes"],
    ["number", "25"],
    ["number", 12_345_678],
    ["text", 25],
    ["choice", true],
    ["choice", "Excellent"],
  ] as const)("a %s item refuses %j", async (kind, value) => {
    const { body } = await postValue(kind, value);

    expect(body).toMatchObject({ code: "validation_failed", errors: [{ field: "value" }] });
  });
});

test("an entry queued before its item was archived and its template changed is accepted", async () => {
  const { item, template, buildAnswer, postEntry } = await setUpFacility();
  await item.update({ isArchived: true });
  await template.update({ enclosureIds: [], weekdays: [3], isArchived: true });

  expect((await postEntry(buildAnswer())).status).toBe(201);
});

test("an item of another template is refused", async () => {
  const { facilityId, buildAnswer, postEntry } = await setUpFacility();
  const otherTemplate = await createChecklistTemplate({ facilityId });

  const response = await postEntry(buildAnswer({ templateId: otherTemplate.id }));

  expect(response.body).toMatchObject({ status: 422, errors: [{ field: "templateId" }] });
});
