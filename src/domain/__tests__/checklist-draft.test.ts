import type { ChecklistAnswer } from "@/domain/checklist";
import { listChecklistChanges } from "@/domain/checklist-changes";
import { applyInput, parseChecklistInput, rebaseInput } from "@/domain/checklist-draft";
import type { ChecklistEntry, ChecklistValue } from "@/domain/entries";

import { buildItem } from "../../../test/fixtures/checklist-definitions";

const numberItem = buildItem({ kind: "number" });

function buildAnswer(value: ChecklistValue) {
  return { value, version: 3, entry: { id: "saved" } } as ChecklistAnswer;
}

describe("parseChecklistInput", () => {
  test.each([
    ["-18", -18],
    ["8,7", 8.7],
    ["0", 0],
    ["", null],
  ])("reads %j as %j", (input, expectedValue) => {
    expect(parseChecklistInput(numberItem, input, ".")).toEqual({
      value: expectedValue,
      error: null,
    });
  });

  test("refuses a detection limit, which a checklist cannot store", () => {
    expect(parseChecklistInput(numberItem, "<5", ".").error).toBe("unexpectedCharacter");
  });
});

describe("applyInput", () => {
  const answer = buildAnswer(25.4);
  const edit = applyInput({ input: "25", edit: null, answer, decimalSeparator: "," });

  test("records the version that the user saw", () => {
    expect(edit).toMatchObject({ baseVersion: 3, supersedesId: "saved" });
  });

  test("drops an edit that returns to the saved answer", () => {
    expect(applyInput({ input: "25,4", edit, answer, decimalSeparator: "," })).toBeNull();
  });

  test("keeps an edit that clears the saved answer", () => {
    expect(applyInput({ input: "", edit, answer, decimalSeparator: "," })).toMatchObject({
      input: "",
    });
  });
});

describe("rebaseInput", () => {
  const entry = { id: "saved", value: 25.4, baseVersion: 0 } as ChecklistEntry;

  test("makes a late edit follow the entry that was saved before it", () => {
    expect(rebaseInput("25,6", entry, ",")).toEqual({
      input: "25,6",
      baseInput: "25,4",
      baseVersion: 0,
      supersedesId: "saved",
    });
  });

  test("drops a late edit that equals the saved entry", () => {
    expect(rebaseInput("25,4", entry, ",")).toBeNull();
  });
});

describe("a cell with an attachment and no edit", () => {
  function listChanges(answer?: ChecklistAnswer) {
    return listChecklistChanges({
      enclosureIds: ["reef"],
      draft: { edits: {} },
      answers: { reef: { [numberItem.id]: answer } },
      attachedItemIds: new Map([["reef", [numberItem.id]]]),
      findCell: (enclosureId) => ({ enclosureId, templateId: "morning", item: numberItem }),
      decimalSeparator: ".",
    });
  }

  test("is saved again with its current value", () => {
    expect(listChanges(buildAnswer(12))).toMatchObject([
      { value: 12, baseVersion: 3, problem: null },
    ]);
  });

  test("blocks the save while it has no answer", () => {
    expect(listChanges()).toMatchObject([{ problem: "attachmentNeedsAnswer" }]);
  });
});
