import { fireEvent, screen } from "@testing-library/react-native";

import { SyncQueueScreen } from "@/components/queue/sync-queue-screen";
import { Button } from "@/components/ui/button";
import { useQueueActions } from "@/hooks/queue/use-queue-actions";

import { openScreenSession, renderSignedIn } from "../../../../test/fixtures/render-signed-in";
import { createTestFacility } from "../../../../test/fixtures/test-facility";

/** Jest does not render the native header, which holds the screen's own button. */
function SyncNowButton() {
  return <Button label="Sync now" onPress={useQueueActions().syncNow} />;
}

async function openDeviceWithConflict() {
  const facility = createTestFacility();
  const signedIn = await openScreenSession(facility, { isOnline: false });
  await signedIn.session.saveEntries({ entries: [signedIn.buildAnswer({ value: true })] });
  facility.server.commitEntry(facility.getEntryFactory("relief").buildAnswer({ value: false }));
  signedIn.setOnline(true);
  await signedIn.session.waitUntilIdle();
  return signedIn;
}

test("Sync now does not report success while an entry is rejected", async () => {
  await renderSignedIn(await openDeviceWithConflict(), <SyncNowButton />);

  await fireEvent.press(screen.getByRole("button", { name: "Sync now" }));

  expect(await screen.findByText("1 entry needs your attention")).toBeOnTheScreen();
});

test("Retry with my value reports its result", async () => {
  await renderSignedIn(await openDeviceWithConflict(), <SyncQueueScreen />);
  await fireEvent.press(await screen.findByRole("button", { name: /, Conflict$/ }));

  await fireEvent.press(screen.getByText("Retry with my value"));

  expect(await screen.findByText("Sync complete")).toBeOnTheScreen();
});

test("lists no entry that another user of the device has queued", async () => {
  const facility = createTestFacility();
  const aquarist = await openScreenSession(facility, { isOnline: false });
  await aquarist.session.saveEntries({ entries: [aquarist.buildAnswer()] });
  const relief = await openScreenSession(facility, {
    username: "relief",
    device: aquarist.device,
    isOnline: false,
  });
  await relief.session.saveEntries({ entries: [relief.buildReading()] });

  await renderSignedIn(relief, <SyncQueueScreen />);

  await screen.findByText("pH");
  expect(screen.queryByText("All animals seen")).toBeNull();
});
