import { act, fireEvent, screen } from "@testing-library/react-native";
import { randomUUID } from "node:crypto";

import { HomeScreen } from "@/components/home/home-screen";
import { saveDraft } from "@/db/repositories/drafts";
import { getCellKey, getChecklistDraftKey } from "@/domain/checklist-draft";
import { deriveEntryId } from "@/hooks/forms/draft-store";
import { attachPhoto } from "@/sync/media/__tests__/media-fixture";

import { createFakeFacility } from "../../../../dev/fake-server/create-fake-facility";
import {
  openScreenSession,
  renderSignedIn,
  type SignedInDevice,
} from "../../../../test/fixtures/render-signed-in";
import { createTestFacility } from "../../../../test/fixtures/test-facility";

const HOUR_MS = 3_600_000;

/** Offline at 00:30 on March 14 in Los Angeles, a day that daylight saving time shortens to 23 hours. */
async function openHomeWithOneAnswer(value = true) {
  const facility = createFakeFacility();
  facility.facility.timezone = "America/Los_Angeles";
  const signedIn = await openScreenSession(
    createTestFacility({ time: "2027-03-14T08:30:00Z", facility }),
    { isOnline: false },
  );
  await signedIn.session.saveEntries({ entries: [signedIn.buildAnswer({ value })] });
  await renderSignedIn(signedIn, <HomeScreen />);
  await screen.findByText("1/7");
  return signedIn;
}

function advanceClock({ device }: SignedInDevice, durationMs: number) {
  return act(async () => {
    device.clock.advanceBy(durationMs);
    device.lifecycle.setInForeground(true);
  });
}

test("says that no enclosure is assigned", async () => {
  await renderSignedIn(
    await openScreenSession(createTestFacility(), { username: "trainee" }),
    <HomeScreen />,
  );

  expect(await screen.findByText("No enclosures assigned to you.")).toBeOnTheScreen();
});

test("shows the age of the reference data while offline", async () => {
  await openHomeWithOneAnswer();

  expect(screen.getByText(/Data as of (0?0|12):30/)).toBeOnTheScreen();
});

test("marks an enclosure that has an unexpected answer", async () => {
  await openHomeWithOneAnswer(false);

  expect(
    screen.getByRole("button", { name: /^Coral Reef,.*1 answer needs attention/ }),
  ).toBeOnTheScreen();
});

test("marks an enclosure whose draft holds only a photo", async () => {
  const signedIn = await openScreenSession(createTestFacility(), { isOnline: false });
  const { database, userId } = signedIn.session;
  const answer = signedIn.buildAnswer();
  const key = getChecklistDraftKey(answer.date);
  const draft = { seed: randomUUID(), savedEntryIds: [], values: { edits: {} } };
  const id = deriveEntryId(draft, getCellKey(answer.enclosureId, answer.itemId));
  await database.write((transaction) =>
    saveDraft(transaction, { userId, key, values: draft, updatedAt: 0 }),
  );
  await attachPhoto(signedIn, { ...answer, id }, { draftKey: key });

  await renderSignedIn(signedIn, <HomeScreen />);

  expect(await screen.findByRole("button", { name: /^Coral Reef,.*Not saved/ })).toBeOnTheScreen();
});

describe("when the device database cannot be read", () => {
  async function openFailedHome() {
    const signedIn = await openScreenSession(createTestFacility(), { isOnline: false });
    await signedIn.session.saveEntries({ entries: [signedIn.buildReading({ value: 8.7 })] });
    await signedIn.session.waitUntilIdle();
    signedIn.device.disk.beforeStatement = () => {
      throw new Error("disk I/O error");
    };
    await renderSignedIn(signedIn, <HomeScreen />);
    return signedIn;
  }

  test("says that the alerts are unknown, instead of showing none", async () => {
    await openFailedHome();

    expect(await screen.findByText("Alerts couldn’t be checked")).toBeOnTheScreen();
  });

  test("reports the error", async () => {
    const { reportedErrors } = await openFailedHome();

    await screen.findByText("Alerts couldn’t be checked");
    expect(reportedErrors).not.toEqual([]);
  });

  test("Try again also reloads the alerts", async () => {
    const { device } = await openFailedHome();
    const retryButton = await screen.findByRole("button", { name: "Try again" });
    device.disk.beforeStatement = () => {};

    await fireEvent.press(retryButton);

    expect(await screen.findByText("1 reading out of range")).toBeOnTheScreen();
  });
});

test("rolls over at the midnight that ends a 23-hour day", async () => {
  const signedIn = await openHomeWithOneAnswer();

  await advanceClock(signedIn, 22.6 * HOUR_MS);

  expect(screen.getByText("Monday, March 15")).toBeOnTheScreen();
  expect(await screen.findByText("0/7")).toBeOnTheScreen();
});

test("failure scenario 14: shows the right date as soon as the server corrects the clock", async () => {
  const signedIn = await openScreenSession(createTestFacility({ time: "2027-01-10T18:00:00Z" }), {
    isOnline: false,
  });
  signedIn.device.clock.advanceBy(26 * HOUR_MS);
  await renderSignedIn(signedIn, <HomeScreen />);
  await screen.findByText("Monday, January 11");

  const sentAt = signedIn.device.clock.now();
  await act(async () =>
    signedIn.clock.recordContact({ sentAt, receivedAt: sentAt, serverTime: sentAt - 26 * HOUR_MS }),
  );

  expect(screen.getByText("Sunday, January 10")).toBeOnTheScreen();
});

test("warns when an entry has been unsynced for over 24 hours", async () => {
  const signedIn = await openHomeWithOneAnswer();

  await advanceClock(signedIn, 25 * HOUR_MS);

  expect(await screen.findByText("Not synced for over 24 hours")).toBeOnTheScreen();
});
