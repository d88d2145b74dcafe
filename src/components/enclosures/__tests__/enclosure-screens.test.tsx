import { fireEvent, screen } from "@testing-library/react-native";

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

test("a note over 2,000 characters is kept, and says how much to cut", async () => {
  const facility = createTestFacility();
  await renderSignedIn(
    await openScreenSession(facility),
    <NewNoteScreen enclosureId={getEnclosureId(facility, "Coral Reef")} />,
  );

  await fireEvent.changeText(await screen.findByLabelText("Note"), "x".repeat(2003));

  expect(screen.getByText("Shorten the note by 3 characters.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Save note" })).toBeDisabled();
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
