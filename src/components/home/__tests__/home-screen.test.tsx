import { act, screen } from "@testing-library/react-native";

import { HomeScreen } from "@/components/home/home-screen";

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

test("rolls over at the midnight that ends a 23-hour day", async () => {
  const signedIn = await openHomeWithOneAnswer();

  await advanceClock(signedIn, 22.6 * HOUR_MS);

  expect(screen.getByText("Monday, March 15")).toBeOnTheScreen();
  expect(await screen.findByText("0/7")).toBeOnTheScreen();
});

test("warns when an entry has been unsynced for over 24 hours", async () => {
  const signedIn = await openHomeWithOneAnswer();

  await advanceClock(signedIn, 25 * HOUR_MS);

  expect(await screen.findByText("Not synced for over 24 hours")).toBeOnTheScreen();
});
