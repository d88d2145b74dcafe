import { countExcessCharacters } from "@/domain/text-limits";

test.each([
  ["text at the limit", "abcde", 0],
  ["text past the limit", "abcdefg", 2],
  ["surrounding whitespace, which is not sent", "  abcde\n", 0],
])("counts the excess of %s", (_description, text, expectedCount) => {
  expect(countExcessCharacters(text, 5)).toBe(expectedCount);
});
