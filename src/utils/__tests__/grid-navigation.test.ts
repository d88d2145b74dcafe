import { findNextCell, getRevealOffset } from "@/utils/grid-navigation";

const grid = { rows: [{ id: "1" }, { id: "2" }], columns: [{ id: "a" }, { id: "b" }, { id: "c" }] };
const createAddress = (name: string) => ({ columnId: name.charAt(0), rowId: name.charAt(1) });

test.each([
  ["a1", "across", 1, "b1"],
  ["c1", "across", 1, "a2"],
  ["a1", "down", 1, "a2"],
  ["a2", "down", 1, "b1"],
  ["a2", "across", -1, "c1"],
  ["b1", "down", -1, "a2"],
] as const)("from %s, %s with step %d leads to %s", (from, direction, step, expected) => {
  expect(findNextCell({ ...grid, from: createAddress(from), direction, step })).toEqual(
    createAddress(expected),
  );
});

test("skips cells that are not eligible", () => {
  const nextCell = findNextCell({
    ...grid,
    from: createAddress("a1"),
    direction: "across",
    isEligible: (_, column) => column.id !== "b",
  });

  expect(nextCell).toEqual(createAddress("c1"));
});

test("finds nothing after the last cell", () => {
  expect(findNextCell({ ...grid, from: createAddress("c2"), direction: "down" })).toBeNull();
});

test.each([
  ["keeps the offset for a visible target", 150, 100],
  ["aligns a target before the viewport with its start", 40, 40],
  ["aligns a target after the viewport with its end", 400, 250],
])("%s", (_, targetStart, expectedOffset) => {
  expect(getRevealOffset({ start: 100, size: 200 }, { start: targetStart, size: 50 })).toBe(
    expectedOffset,
  );
});
