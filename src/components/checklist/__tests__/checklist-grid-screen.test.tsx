import { act, fireEvent, screen } from "@testing-library/react-native";
import { randomUUID } from "node:crypto";

import { ChecklistGridScreen } from "@/components/checklist/checklist-grid-screen";
import { useChecklistCell } from "@/hooks/checklist/use-checklist-cell";

import { findUser } from "../../../../dev/demo/facility-definitions";
import { createFakeFacility } from "../../../../dev/fake-server/create-fake-facility";
import { openScreenSession, renderSignedIn } from "../../../../test/fixtures/render-signed-in";
import { readQueue } from "../../../../test/fixtures/sync-queries";
import { createTestFacility } from "../../../../test/fixtures/test-facility";

jest.mock("@/hooks/checklist/use-checklist-cell", () => {
  const actual = jest.requireActual("@/hooks/checklist/use-checklist-cell");
  return { useChecklistCell: jest.fn(actual.useChecklistCell) };
});

/** 400 enclosures that share one template of 12 numbers. */
async function openLargeGrid() {
  const facility = createFakeFacility();
  const [enclosure] = facility.enclosures;
  const [template] = facility.templates;
  const numberItem = template!.items.find(({ kind }) => kind === "number")!;
  const assignedUserIds = [findUser(facility, "aquarist").id];
  facility.enclosures = Array.from({ length: 400 }, (_, index) => ({
    ...enclosure!,
    id: randomUUID(),
    name: `Tank ${index}`,
    sortOrder: index,
    assignedUserIds,
  }));
  const items = Array.from({ length: 12 }, (_, index) => ({
    ...numberItem,
    id: randomUUID(),
    label: `Gauge ${index}`,
  }));
  facility.templates = [
    { ...template!, items, enclosureIds: facility.enclosures.map(({ id }) => id) },
  ];

  const signedIn = await openScreenSession(createTestFacility({ facility }), { isOnline: false });
  await renderSignedIn(signedIn, <ChecklistGridScreen />);
  await screen.findByLabelText("Tank 1, Gauge 2");
  // FlashList sets state on the frame after its first layout.
  await act(() => new Promise((resolve) => setTimeout(resolve, 100)));
  return { signedIn, address: { enclosureId: facility.enclosures[1]!.id, itemId: items[2]!.id } };
}

test("a keystroke in a 400 × 12 grid re-renders no other cell", async () => {
  const { address } = await openLargeGrid();
  const cellHookSpy = jest.mocked(useChecklistCell).mockClear();

  await fireEvent.changeText(screen.getByLabelText("Tank 1, Gauge 2"), "8");

  const renderedCells = cellHookSpy.mock.calls.map(
    ([, { enclosureId, item }]) => `${enclosureId}/${item.id}`,
  );
  expect(new Set(renderedCells)).toEqual(new Set([`${address.enclosureId}/${address.itemId}`]));
});

test("a keystroke updates its row's progress", async () => {
  await openLargeGrid();

  await fireEvent.changeText(screen.getByLabelText("Tank 1, Gauge 2"), "8");

  expect(screen.getAllByText("1/12")).toHaveLength(1);
});

test("a template's tab shows the saved progress of all its rows", async () => {
  const signedIn = await openScreenSession(createTestFacility(), { isOnline: false });
  await signedIn.session.saveEntries({ entries: [signedIn.buildAnswer()] });

  await renderSignedIn(signedIn, <ChecklistGridScreen />);

  expect(await screen.findByRole("tab", { name: "Morning round · 1/7" })).toBeSelected();
});

test("saves a value under its own row and column", async () => {
  const { signedIn, address } = await openLargeGrid();
  await fireEvent.changeText(screen.getByLabelText("Tank 1, Gauge 2"), "8");

  await fireEvent.press(screen.getByRole("button", { name: "Save 1 change" }));
  await screen.findByText("Saved on this device");

  expect(await readQueue(signedIn.session)).toMatchObject([{ entry: { ...address, value: 8 } }]);
});
