import { createTagUrl, parseTagUrl, resolveTag } from "@/domain/enclosure-tag";
import type { Reference } from "@/domain/reference";

const reference = {
  facility: { id: "aquarium" },
  enclosuresById: new Map([
    ["reef", { id: "reef", isArchived: false }],
    ["lagoon", { id: "lagoon", isArchived: true }],
  ]),
} as unknown as Reference;

const resolveText = (text: string) => resolveTag(parseTagUrl(text), reference);

test("a tag's link keeps its printed format", () => {
  expect(createTagUrl({ facilityId: "aquarium", enclosureId: "reef" })).toBe(
    "app.tidefern://tag/aquarium/reef",
  );
});

test("a tag resolves to its enclosure", () => {
  expect(resolveText("app.tidefern://tag/aquarium/reef")).toEqual({
    problem: null,
    enclosureId: "reef",
  });
});

test.each([
  ["https://example.com/tag/aquarium/reef", "foreignCode"],
  ["app.tidefern://tag/aquarium/reef/../../settings", "foreignCode"],
  ["", "foreignCode"],
  ["app.tidefern://tag/zoo/reef", "otherFacility"],
  ["app.tidefern://tag/aquarium/pond", "unknownEnclosure"],
  ["app.tidefern://tag/aquarium/lagoon", "archivedEnclosure"],
])("%j has the problem %s", (text, problem) => {
  expect(resolveText(text)).toEqual({ problem });
});
