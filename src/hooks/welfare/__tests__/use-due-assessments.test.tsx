import { waitFor } from "@testing-library/react-native";

import { useDueAssessments } from "@/hooks/welfare/use-due-assessments";

import { openScreenSession, renderHookSignedIn } from "../../../../test/fixtures/render-signed-in";
import { createTestFacility } from "../../../../test/fixtures/test-facility";

const NOW = Date.parse("2027-01-10T18:00:00Z");
const DAY_MS = 86_400_000;

test.each([
  { history: "assessed 89 days ago", daysAgo: [89], expected: [] },
  { history: "assessed 91 days ago", daysAgo: [91], expected: ["Quarterly review"] },
  { history: "assessed 200 and 3 days ago", daysAgo: [200, 3], expected: [] },
  { history: "never assessed", daysAgo: [], expected: ["Quarterly review"] },
])("an animal $history is due on $expected", async ({ daysAgo, expected }) => {
  const facility = createTestFacility({ time: NOW });
  const animals = facility.server.state.animals.slice(0, 1);
  for (const dayCount of daysAgo) {
    const assessedAt = new Date(NOW - dayCount * DAY_MS).toISOString();
    facility.server.commitEntry(
      facility
        .getEntryFactory("keeper")
        .buildAssessment({ animalIds: animals.map(({ id }) => id), assessedAt }),
    );
  }

  const { result } = await renderHookSignedIn(await openScreenSession(facility), () =>
    useDueAssessments(animals),
  );

  await waitFor(() =>
    expect(result.current.dueAssessments?.map(({ protocol }) => protocol.name)).toEqual(expected),
  );
});
