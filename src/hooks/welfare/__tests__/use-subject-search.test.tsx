import { act } from "@testing-library/react-native";

import { useAnimalScope } from "@/hooks/welfare/use-animal-scope";
import { useSubjectSearch, type SubjectKind } from "@/hooks/welfare/use-subject-search";

import { findByName } from "../../../../dev/demo/facility-definitions";
import { openScreenSession, renderHookSignedIn } from "../../../../test/fixtures/render-signed-in";
import { createTestFacility } from "../../../../test/fixtures/test-facility";

async function searchSubjects(kind: SubjectKind, query: string, enclosureName?: string) {
  const facility = createTestFacility();
  const enclosureId =
    enclosureName && findByName(facility.server.state.enclosures, enclosureName).id;
  const { result } = await renderHookSignedIn(await openScreenSession(facility), () =>
    useSubjectSearch(useAnimalScope(enclosureId)),
  );
  await act(() => {
    result.current.setKind(kind);
    result.current.setQuery(query);
  });
  return result.current.subjects;
}

test.each([
  ["identifier", "pen-014", ["PEN-014"]],
  ["common name without its accent", "PATZCUARO", ["PAT-001", "PAT-002"]],
  ["taxon", "aurelia", ["JEL-G01"]],
  ["words from different fields", "014\u00a0cove african", ["PEN-014"]],
  ["enclosure", "quarantine 1", ["BUT-G01"]],
])("finds animals by %s", async (_, query, expectedIdentifiers) => {
  const subjects = await searchSubjects("animal", query);

  expect(subjects.map(({ animal }) => animal.identifier)).toEqual(expectedIdentifiers);
});

test("a group found through one member counts all its members", async () => {
  const subjects = await searchSubjects("enclosure", "pen-014");

  expect(subjects.map(({ memberCount }) => memberCount)).toEqual([20]);
});

test("a search stays inside the enclosure that the screen was opened for", async () => {
  expect(await searchSubjects("animal", "penguin", "Coral Reef")).toEqual([]);
});
