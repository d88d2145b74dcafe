import fc from "fast-check";

import { createSearchMatcher, createSearchText } from "@/domain/search-text";

describe("createSearchMatcher", () => {
  const searchText = createSearchText("Río Amazónico Keeper's pool (B)");

  it.each(["rio", "AMAZÓN", "  pool   río ", "keeper\u2019s", "(b)", ""])("matches %j", (query) => {
    expect(createSearchMatcher(query)(searchText)).toBe(true);
  });

  it.each(["rio reef", ".*"])("does not match %j", (query) => {
    expect(createSearchMatcher(query)(searchText)).toBe(false);
  });

  it("matches any text by its composed and decomposed forms", () => {
    const property = fc.property(fc.string({ unit: "grapheme" }), (text) =>
      createSearchMatcher(text.normalize("NFD"))(createSearchText(text.normalize("NFC"))),
    );

    fc.assert(property, { seed: 20270110 });
  });
});
