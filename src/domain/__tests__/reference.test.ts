import { indexReference } from "@/domain/reference";

import { createFakeFacility } from "../../../dev/fake-server/create-fake-facility";

function createReferenceData() {
  const { users, ...definitions } = createFakeFacility();
  return { ...definitions, revision: "1", user: users[0]!, colleagues: users };
}

function indexWithArchivedItem() {
  const data = createReferenceData();
  const archivedItem = Object.assign(data.templates[0]!.items[0]!, { isArchived: true });
  return { reference: indexReference(data), archivedItem };
}

describe("indexReference", () => {
  it("orders enclosures by sortOrder, then by name with numbers as numbers", () => {
    const data = createReferenceData();
    const enclosures = [
      { name: "Tank 10", sortOrder: 1 },
      { name: "Tank 2", sortOrder: 1 },
      { name: "Wetland", sortOrder: 0 },
    ].map((fields) => ({ ...data.enclosures[0]!, ...fields }));

    const reference = indexReference({ ...data, enclosures });

    expect(reference.enclosures.map(({ name }) => name)).toEqual(["Wetland", "Tank 2", "Tank 10"]);
  });

  it("omits an archived checklist item from its template", () => {
    const { reference, archivedItem } = indexWithArchivedItem();

    expect(reference.templates[0]?.items).not.toContain(archivedItem);
  });

  it("finds an archived checklist item by id", () => {
    const { reference, archivedItem } = indexWithArchivedItem();

    expect(reference.checklistItemsById.get(archivedItem.id)).toBe(archivedItem);
  });
});
