import { fireEvent, screen, within } from "@testing-library/react-native";

import { AlertsScreen } from "@/components/alerts/alerts-screen";
import type { WaterReading } from "@/domain/entries";

import { findByName } from "../../../../dev/demo/facility-definitions";
import { openScreenSession, renderSignedIn } from "../../../../test/fixtures/render-signed-in";
import { readQueue } from "../../../../test/fixtures/sync-queries";
import { createTestFacility, type TestFacility } from "../../../../test/fixtures/test-facility";

const FOLLOW_UP_TEXT = "Relief Keeper is following up";

function commitReading(facility: TestFacility, fields: Partial<WaterReading>) {
  facility.serverClock.advanceBy(60_000);
  const reading = facility.getEntryFactory("relief").buildReading(fields);
  facility.server.commitEntry(reading);
  return reading;
}

function commitFollowedAlert(facility: TestFacility) {
  const { id: readingId } = commitReading(facility, { value: 8.7 });
  facility.server.commitEntry(facility.getEntryFactory("relief").buildNote({ readingId }));
}

async function openAlerts(facility: TestFacility) {
  const signedIn = await openScreenSession(facility);
  signedIn.setOnline(false);
  await renderSignedIn(signedIn, <AlertsScreen />);
  await screen.findByLabelText("Coral Reef, pH");
  return signedIn;
}

test("I’m on it queues a note linked to the reading, and the alert stays open", async () => {
  const facility = createTestFacility();
  const reading = commitReading(facility, { value: 8.7 });
  const { session } = await openAlerts(facility);

  await fireEvent.press(screen.getByRole("button", { name: "I’m on it" }));

  expect(
    await within(screen.getByLabelText("Coral Reef, pH")).findByText("You are following up"),
  ).toBeOnTheScreen();
  expect(await readQueue(session)).toMatchObject([
    { entry: { kind: "note", readingId: reading.id } },
  ]);
});

test("an alert with a follow-up sorts below an older one", async () => {
  const facility = createTestFacility();
  commitReading(facility, {
    value: 8.7,
    enclosureId: findByName(facility.server.state.enclosures, "Moon Jellies").id,
  });
  commitFollowedAlert(facility);

  await openAlerts(facility);
  await screen.findByText(FOLLOW_UP_TEXT);

  const labels = screen.getAllByLabelText(/, pH$/).map(({ props }) => props["aria-label"]);
  expect(labels).toEqual(["Moon Jellies, pH", "Coral Reef, pH"]);
});

test("a follow-up lasts through a retest that is still out of range", async () => {
  const facility = createTestFacility();
  commitFollowedAlert(facility);
  commitReading(facility, { value: 8.6 });

  await openAlerts(facility);

  expect(await screen.findByText(FOLLOW_UP_TEXT)).toBeOnTheScreen();
});

test("a follow-up does not carry over to a later alert", async () => {
  const facility = createTestFacility();
  commitFollowedAlert(facility);
  commitReading(facility, { value: 8.1 });
  commitReading(facility, { value: 8.9 });
  await openAlerts(facility);

  await fireEvent.press(screen.getByRole("button", { name: "I’m on it" }));
  await screen.findByText("You are following up");

  expect(screen.queryByText(FOLLOW_UP_TEXT)).toBeNull();
});
