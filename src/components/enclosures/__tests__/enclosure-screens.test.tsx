import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { EnclosureScreen } from "@/components/enclosures/enclosure-screen";
import { EnclosuresScreen } from "@/components/enclosures/enclosures-screen";
import { NewNoteScreen } from "@/components/notes/new-note-screen";

import { findByName } from "../../../../dev/demo/facility-definitions";
import { openScreenSession, renderSignedIn } from "../../../../test/fixtures/render-signed-in";
import { createTestFacility, type TestFacility } from "../../../../test/fixtures/test-facility";

const getEnclosureId = ({ server }: TestFacility, name: string) =>
  findByName(server.state.enclosures, name).id;

test("the search finds an enclosure that is not assigned to the user, ignoring case and accents", async () => {
  await renderSignedIn(await openScreenSession(createTestFacility()), <EnclosuresScreen />);

  await fireEvent.changeText(
    screen.getByLabelText("Search enclosures and animals"),
    "SÉA lion point",
  );

  expect(await screen.findByText("Sea Lion Point")).toBeOnTheScreen();
});

test("the welfare tile shows the mean and the worst of the animals' latest totals", async () => {
  const facility = createTestFacility();
  const enclosureId = getEnclosureId(facility, "Penguin Cove");
  const [first, second] = facility.server.state.animals.filter(
    (animal) => animal.enclosureId === enclosureId,
  );
  const { buildAssessment } = facility.getEntryFactory("relief");
  facility.server.commitEntry(buildAssessment({ animalIds: [first!.id], score: 2 }));
  facility.server.commitEntry(buildAssessment({ animalIds: [second!.id], score: 5 }));

  await renderSignedIn(
    await openScreenSession(facility),
    <EnclosureScreen enclosureId={enclosureId} />,
  );

  expect(
    await screen.findByRole("button", { name: /^Welfare, 3\.5 of 5, Worst 2\.0/ }),
  ).toBeOnTheScreen();
});

test("New entry offers only what the user may record", async () => {
  const facility = createTestFacility();
  const signedIn = await openScreenSession(facility, { username: "volunteer" });
  await renderSignedIn(
    signedIn,
    <EnclosureScreen enclosureId={getEnclosureId(facility, "Coral Reef")} />,
  );

  await fireEvent.press(screen.getByRole("button", { name: "New entry" }));

  expect(await screen.findByText("Today’s checks")).toBeOnTheScreen();
  expect(screen.queryByText("One animal or all")).toBeNull();
});

test("an unsaved note is marked on its enclosure", async () => {
  const facility = createTestFacility();
  const enclosureId = getEnclosureId(facility, "Coral Reef");
  const signedIn = await openScreenSession(facility);
  const form = await renderSignedIn(signedIn, <NewNoteScreen enclosureId={enclosureId} />);
  await fireEvent.changeText(await screen.findByLabelText("Note"), "Skimmer is");
  await form.unmount();

  await renderSignedIn(signedIn, <EnclosureScreen enclosureId={enclosureId} />);

  expect(await screen.findByText("Not saved")).toBeOnTheScreen();
});

test.each(["Today’s status couldn’t be loaded", "The handover notes couldn’t be loaded"])(
  "a failed read shows “%s” until a retry succeeds",
  async (title) => {
    const facility = createTestFacility();
    const signedIn = await openScreenSession(facility, { isOnline: false });
    const read = jest
      .spyOn(signedIn.session.database, "read")
      .mockRejectedValue(new Error("disk I/O error"));
    await renderSignedIn(
      signedIn,
      <EnclosureScreen enclosureId={getEnclosureId(facility, "Coral Reef")} />,
    );
    await screen.findByText(title);
    read.mockRestore();

    for (const button of screen.getAllByText("Try again")) await fireEvent.press(button);

    await waitFor(() => expect(screen.queryByText(title)).toBeNull());
  },
);
