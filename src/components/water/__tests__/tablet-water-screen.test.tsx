import { act, fireEvent, screen } from "@testing-library/react-native";
import { randomUUID } from "node:crypto";

import { TabletWaterScreen } from "@/components/water/tablet-water-screen";
import { getLatestReadings } from "@/db/repositories/readings";
import { useExhibitScope } from "@/hooks/use-exhibit-scope";

import { findByName } from "../../../../dev/demo/facility-definitions";
import { createFakeFacility } from "../../../../dev/fake-server/create-fake-facility";
import { openScreenSession, renderSignedIn } from "../../../../test/fixtures/render-signed-in";
import { createTestFacility } from "../../../../test/fixtures/test-facility";

jest.mock("@/db/repositories/readings", () => {
  const actual = jest.requireActual("@/db/repositories/readings");
  return { ...actual, getLatestReadings: jest.fn(actual.getLatestReadings) };
});

function AssignedExhibitsGrid() {
  return <TabletWaterScreen scope={useExhibitScope()} />;
}

test("a grid of 400 exhibits reads the latest readings of its mounted rows only", async () => {
  const facility = createFakeFacility();
  const reef = findByName(facility.enclosures, "Coral Reef");
  facility.enclosures = Array.from({ length: 400 }, (_, index) => ({
    ...reef,
    id: randomUUID(),
    name: `Tank ${index}`,
    sortOrder: index,
  }));
  const signedIn = await openScreenSession(createTestFacility({ facility }), { isOnline: false });

  await renderSignedIn(signedIn, <AssignedExhibitsGrid />);
  await screen.findAllByText("Due", { includeHiddenElements: true });
  // FlashList sets state on the frame after its first layout.
  await act(() => new Promise(requestAnimationFrame));

  const readSeriesIds = jest.mocked(getLatestReadings).mock.calls.flatMap(([, ids]) => ids);
  const readEnclosureIds = new Set(readSeriesIds.map(({ enclosureId }) => enclosureId));
  expect(readEnclosureIds.size).toBe(screen.getAllByLabelText(/^Tank \d+, pH$/).length);
});

test("refuses a note over 2,000 characters, and offers to open it", async () => {
  const signedIn = await openScreenSession(createTestFacility(), { isOnline: false });
  await renderSignedIn(signedIn, <AssignedExhibitsGrid />);
  await fireEvent.changeText(await screen.findByLabelText("Coral Reef, pH"), "8.7");
  await act(() => new Promise(requestAnimationFrame));
  await fireEvent.press(screen.getByRole("button", { name: "1 reading needs a note" }));

  await fireEvent.changeText(screen.getByLabelText("Note for Coral Reef, pH"), "x".repeat(2003));
  await fireEvent.press(screen.getByRole("button", { name: "Done" }));

  expect(screen.getByRole("button", { name: "1 note to check" })).toBeVisible();
  expect(screen.getByRole("button", { name: /^Save/ })).toBeDisabled();
});
