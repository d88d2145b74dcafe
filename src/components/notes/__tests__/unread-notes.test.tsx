import { fireEvent, screen } from "@testing-library/react-native";

import { HomeScreen } from "@/components/home/home-screen";
import type { EnclosureNote } from "@/domain/entries";

import type { DemoUsername } from "../../../../dev/demo/accounts";
import { openScreenSession, renderSignedIn } from "../../../../test/fixtures/render-signed-in";
import { createTestFacility, type TestFacility } from "../../../../test/fixtures/test-facility";

const DAY_MS = 86_400_000;

function commitNote(
  facility: TestFacility,
  username: DemoUsername,
  fields: Partial<EnclosureNote>,
) {
  facility.server.commitEntry(facility.getEntryFactory(username).buildNote(fields));
}

/** Home with the relief keeper's note "Pump is noisy", after `commitOtherNotes` has run. */
async function openHome(commitOtherNotes: (facility: TestFacility) => void = () => {}) {
  const facility = createTestFacility();
  commitOtherNotes(facility);
  commitNote(facility, "relief", { text: "Pump is noisy" });
  const signedIn = await openScreenSession(facility);
  const view = await renderSignedIn(signedIn, <HomeScreen />);
  await screen.findByText("Pump is noisy");
  return { facility, device: signedIn.device, view };
}

test("omits the user's own note", async () => {
  await openHome((facility) => commitNote(facility, "aquarist", { text: "My own note" }));

  expect(screen.queryByText("My own note")).toBeNull();
});

test("omits a note that is over a week old", async () => {
  await openHome((facility) => {
    const recordedAt = new Date(facility.serverClock.now() - 7.1 * DAY_MS).toISOString();
    commitNote(facility, "relief", { text: "Old note", recordedAt });
  });

  expect(screen.queryByText("Old note")).toBeNull();
});

test("a read note stays hidden after a restart", async () => {
  const { facility, device, view } = await openHome();
  await fireEvent.press(screen.getByRole("button", { name: "Mark as read" }));
  await view.unmount();

  commitNote(facility, "relief", { text: "Lamp replaced" });
  await renderSignedIn(await openScreenSession(facility, { device }), <HomeScreen />);
  await screen.findByText("Lamp replaced");

  expect(screen.queryByText("Pump is noisy")).toBeNull();
});

test("a note that one user has read is still unread for the next user of the device", async () => {
  const { facility, device, view } = await openHome((other) =>
    commitNote(other, "curator", { text: "Vet visit at noon" }),
  );
  for (const button of screen.getAllByRole("button", { name: "Mark as read" }))
    await fireEvent.press(button);
  await view.unmount();

  await renderSignedIn(
    await openScreenSession(facility, { device, username: "relief" }),
    <HomeScreen />,
  );

  expect(await screen.findByText("Vet visit at noon")).toBeOnTheScreen();
});
