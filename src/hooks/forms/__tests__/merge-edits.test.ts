import { mergeEdits } from "@/hooks/forms/merge-edits";

type Cells = Record<string, object>;

const PH = { text: "8.7", note: "Retesting" };

test("adds nothing to the target when there is no edit", () => {
  expect(mergeEdits({ text: "" }, { text: "Saved" }, { text: "Saved" })).toEqual({ text: "" });
});

test("adds a new object, and omits an unedited one", () => {
  const merged = mergeEdits<Cells>({}, { pH: PH }, { pH: PH, salinity: { text: "3" } });

  expect(merged).toEqual({ salinity: { text: "3" } });
});

test("keeps the other fields of an edited object", () => {
  const merged = mergeEdits<Cells>({}, { pH: PH }, { pH: { ...PH, text: "8.75" } });

  expect(merged).toEqual({ pH: { text: "8.75", note: "Retesting" } });
});

test("keeps an unedited object of the target", () => {
  const merged = mergeEdits<Cells>({ pH: PH }, { pH: PH }, { pH: PH, salinity: { text: "3" } });

  expect(merged).toEqual({ pH: PH, salinity: { text: "3" } });
});

test("removes an object that the edit deleted", () => {
  expect(mergeEdits<Cells>({ pH: PH }, { pH: PH }, {})).toEqual({});
});
