import {
  calculateProgress,
  findFirstUnfinished,
  getChecklistSections,
  getItemsByEnclosureId,
  getItemStatus,
  listEnclosuresAfter,
  listOpenItems,
  type ChecklistAnswer,
} from "@/domain/checklist";

import { buildItem, buildTemplate } from "../../../test/fixtures/checklist-definitions";

const SUNDAY = "2027-01-10";

describe("getItemStatus", () => {
  test.each([
    ["No", {}, false, "done"],
    ["0", {}, 0, "done"],
    ["no answer", {}, null, "open"],
    ["blank text", {}, "  ", "open"],
    ["the expected value", { expectedValue: false }, false, "done"],
    ["another value than the expected one", { expectedValue: true }, false, "unexpected"],
    ["the expected text in another case", { expectedValue: "Clear" }, "clear ", "done"],
    ["a number on its bound", { min: -25, max: -18 }, -18, "done"],
    ["a number outside its range", { min: -25, max: -18 }, -17.5, "unexpected"],
  ])("%s", (_, definition, value, expectedStatus) => {
    expect(getItemStatus(buildItem(definition), value)).toBe(expectedStatus);
  });
});

describe("calculateProgress", () => {
  test("counts required items only", () => {
    const items = [buildItem(), buildItem({ required: false })];

    expect(calculateProgress(items, () => true)).toMatchObject({ doneCount: 1, requiredCount: 1 });
  });

  test("counts an unexpected answer as done", () => {
    const progress = calculateProgress([buildItem({ expectedValue: true })], () => false);

    expect(progress).toEqual({ doneCount: 1, requiredCount: 1, unexpectedCount: 1 });
  });
});

describe("listOpenItems", () => {
  test("omits an optional item", () => {
    const requiredItem = buildItem();

    expect(listOpenItems([requiredItem, buildItem({ required: false })], {})).toEqual([
      requiredItem,
    ]);
  });

  test("omits an answered item", () => {
    const item = buildItem();

    expect(listOpenItems([item], { [item.id]: { value: false } as ChecklistAnswer })).toEqual([]);
  });
});

describe("getItemsByEnclosureId", () => {
  test("joins the items of an enclosure's templates", () => {
    const templates = [buildTemplate(), buildTemplate()];

    expect(getItemsByEnclosureId(templates, SUNDAY).get("reef")).toHaveLength(2);
  });

  test("applies a weekly template on its weekday only", () => {
    const templates = [buildTemplate({ weekdays: [7] })];

    expect(getItemsByEnclosureId(templates, SUNDAY).has("reef")).toBe(true);
    expect(getItemsByEnclosureId(templates, "2027-01-11").has("reef")).toBe(false);
  });
});

describe("getChecklistSections", () => {
  const archivedItem = buildItem({ isArchived: true });
  const templates = [buildTemplate({ items: [archivedItem] })];

  test("omits an archived item", () => {
    expect(getChecklistSections(templates, "reef", SUNDAY, [])).toEqual([]);
  });

  test("keeps an archived item that was answered on the date", () => {
    const sections = getChecklistSections(templates, "reef", SUNDAY, [archivedItem.id]);

    expect(sections).toMatchObject([{ items: [], retiredItems: [archivedItem] }]);
  });
});

test("findFirstUnfinished skips a finished enclosure", () => {
  const rows = [1, 0, 0].map((doneCount) => ({
    progress: { doneCount, requiredCount: 1, unexpectedCount: 0 },
  }));

  expect(findFirstUnfinished(rows)).toBe(rows[1]);
});

describe("listEnclosuresAfter", () => {
  const enclosures = ["first", "second", "third"].map((id) => ({ id }));

  test.each([
    ["wraps around, without the enclosure itself", "second", ["third", "first"]],
    ["keeps the order for an enclosure outside the list", "other", ["first", "second", "third"]],
  ])("%s", (_, enclosureId, expectedIds) => {
    expect(listEnclosuresAfter(enclosures, enclosureId).map(({ id }) => id)).toEqual(expectedIds);
  });
});
