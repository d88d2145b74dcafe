import { act, fireEvent, screen } from "@testing-library/react-native";
import { randomUUID } from "node:crypto";

import { ChecklistGridScreen } from "@/components/checklist/checklist-grid-screen";
import { listChecklistAnswers } from "@/db/repositories/checklists";
import type { ChecklistEntry } from "@/domain/entries";
import { getFacilityDate } from "@/domain/facility-time";
import { useChecklistCell } from "@/hooks/checklist/use-checklist-cell";

import { findUser } from "../../../../dev/demo/facility-definitions";
import { createFakeFacility } from "../../../../dev/fake-server/create-fake-facility";
import {
  openScreenSession,
  renderSignedIn,
  type SignedInDevice,
} from "../../../../test/fixtures/render-signed-in";
import { readQueue } from "../../../../test/fixtures/sync-queries";
import { createTestFacility } from "../../../../test/fixtures/test-facility";

jest.mock("@/hooks/checklist/use-checklist-cell", () => {
  const actual = jest.requireActual("@/hooks/checklist/use-checklist-cell");
  return { useChecklistCell: jest.fn(actual.useChecklistCell) };
});

jest.mock("@/db/repositories/checklists", () => {
  const actual = jest.requireActual("@/db/repositories/checklists");
  return { ...actual, listChecklistAnswers: jest.fn(actual.listChecklistAnswers) };
});

/** 400 enclosures that share one template of 12 numbers. "Tank 300, Gauge 2" is answered with 7. */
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
  const itemId = items[2]!.id;
  const distantAnswer: ChecklistEntry = {
    kind: "checklist",
    id: randomUUID(),
    userId: signedIn.session.userId,
    recordedAt: new Date(signedIn.clock.now()).toISOString(),
    templateId: template!.id,
    enclosureId: facility.enclosures[300]!.id,
    itemId,
    date: getFacilityDate(new Date(signedIn.clock.now()), facility.facility.timezone),
    value: 7,
    baseVersion: 0,
    supersedesId: null,
  };
  await signedIn.session.saveEntries({ entries: [distantAnswer] });
  await renderSignedIn(signedIn, <ChecklistGridScreen />);
  await screen.findByLabelText("Tank 1, Gauge 2");
  // The count is the last read to end. FlashList sets state on the frame after its first layout.
  await screen.findByText(/\/4800$/);
  await act(() => new Promise(requestAnimationFrame));
  return { signedIn, address: { enclosureId: facility.enclosures[1]!.id, itemId } };
}

async function saveChanges({ session }: SignedInDevice) {
  await fireEvent.press(screen.getByRole("button", { name: "Save 1 change" }));
  await screen.findByText("Saved on this device");
  return (await readQueue(session)).map(({ entry }) => entry);
}

test("reads the answers of only the leading rows", async () => {
  const readSpy = jest.mocked(listChecklistAnswers).mockClear();

  await openLargeGrid();

  const rowCounts = readSpy.mock.calls.map(([, { enclosureIds }]) => enclosureIds.length);
  expect(new Set(rowCounts)).toEqual(new Set([32]));
});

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

test("a template's tab counts the saved answers of rows that were not read", async () => {
  await openLargeGrid();

  expect(screen.getByRole("tab", { name: "Morning round · 1/4800" })).toBeSelected();
});

test("a template's tab says that it has an unsaved edit", async () => {
  await openLargeGrid();

  await fireEvent.changeText(screen.getByLabelText("Tank 1, Gauge 2"), "8");

  expect(screen.getByText("Morning round · Not saved")).toBeOnTheScreen();
});

test("saves a value under its own row and column", async () => {
  const { signedIn, address } = await openLargeGrid();

  await fireEvent.changeText(screen.getByLabelText("Tank 1, Gauge 2"), "8");

  expect(await saveChanges(signedIn)).toContainEqual(
    expect.objectContaining({ ...address, value: 8 }),
  );
});

test("refuses a text answer over 2,000 characters", async () => {
  const signedIn = await openScreenSession(createTestFacility(), { isOnline: false });
  await renderSignedIn(signedIn, <ChecklistGridScreen />);
  const input = await screen.findByLabelText("Coral Reef, Remarks");
  await act(() => new Promise(requestAnimationFrame));

  await fireEvent(input, "focus");
  await fireEvent.changeText(input, "x".repeat(2003));

  expect(screen.getByText("Shorten this by 3 characters. The limit is 2000.")).toBeVisible();
  expect(screen.getByRole("button", { name: /^Save/ })).toBeDisabled();
});
