import { act, fireEvent, screen, waitFor, within } from "@testing-library/react-native";

import { ChecklistFormScreen } from "@/components/checklist/checklist-form-screen";

import { findByName } from "../../../../dev/demo/facility-definitions";
import { createFakeFacility } from "../../../../dev/fake-server/create-fake-facility";
import {
  openScreenSession,
  renderSignedIn,
  type SignedInDevice,
} from "../../../../test/fixtures/render-signed-in";
import { readQueue } from "../../../../test/fixtures/sync-queries";
import { createTestFacility } from "../../../../test/fixtures/test-facility";

/** 17:30 on January 10 in Los Angeles, and already January 11 in the device's zone. */
const TIME = "2027-01-11T01:30:00Z";

function createLosAngelesFacility() {
  const definitions = createFakeFacility();
  definitions.facility.timezone = "America/Los_Angeles";
  const facility = createTestFacility({ time: TIME, facility: definitions });
  const { items } = findByName(definitions.templates, "Morning round");
  const getItemId = (label: string) => items.find((item) => item.label === label)!.id;
  const commitAnswer = (label: string, fields: object) =>
    facility.server.commitEntry(
      facility.getEntryFactory("relief").buildAnswer({ itemId: getItemId(label), ...fields }),
    );
  return { ...facility, commitAnswer };
}

async function openForm(signedIn: SignedInDevice, date?: string) {
  const { id } = findByName(signedIn.session.reference$.peek().enclosures, "Coral Reef");
  await renderSignedIn(
    signedIn,
    <ChecklistFormScreen initialEnclosureId={id} initialDate={date} />,
  );
  await screen.findByText("All animals seen");
}

const getChoice = (label: string, choice: string) =>
  within(screen.getByLabelText(label)).getByRole("radio", { name: choice });

async function saveChanges({ session }: SignedInDevice) {
  await fireEvent.press(screen.getByRole("button", { name: /^Save/ }));
  await screen.findByText("Saved on this device");
  return (await readQueue(session)).map(({ entry }) => entry);
}

test("writes one entry per changed item, each with its item's kind of value", async () => {
  const signedIn = await openScreenSession(createLosAngelesFacility(), { isOnline: false });
  await openForm(signedIn);

  await fireEvent.press(getChoice("Pumps running", "No"));
  await fireEvent.changeText(screen.getByLabelText("Temperature"), "25,4");
  await fireEvent.press(getChoice("Appetite", "Keen"));
  await fireEvent.changeText(screen.getByLabelText("Remarks"), " Quiet morning ");

  expect(await saveChanges(signedIn)).toMatchObject([
    { value: false },
    { value: 25.4 },
    { value: "Keen" },
    { value: "Quiet morning" },
  ]);
});

test("failure scenario 13: dates an answer in the facility's zone, also when it syncs a day later", async () => {
  const facility = createLosAngelesFacility();
  const signedIn = await openScreenSession(facility, { isOnline: false });
  await openForm(signedIn);
  await fireEvent.press(getChoice("Pumps running", "Yes"));
  await saveChanges(signedIn);

  for (const clock of [facility.serverClock, signedIn.device.clock]) clock.advanceBy(86_400_000);
  await act(async () => {
    signedIn.setOnline(true);
    await signedIn.session.syncNow();
  });

  expect(facility.server.state.changes).toMatchObject([{ date: "2027-01-10" }]);
});

test("keeps its date across the facility's midnight, and says so", async () => {
  const signedIn = await openScreenSession(createLosAngelesFacility(), { isOnline: false });
  await openForm(signedIn);
  await fireEvent.press(getChoice("Pumps running", "Yes"));

  await act(async () => {
    signedIn.device.clock.setTime("2027-01-11T08:01:00Z");
    signedIn.device.lifecycle.setInForeground(true);
  });

  expect(screen.getByText("This checklist is for Sunday, January 10")).toBeOnTheScreen();
  expect(await saveChanges(signedIn)).toMatchObject([{ date: "2027-01-10" }]);
});

test("an edit keeps the version that the user saw when a colleague's answer arrives meanwhile", async () => {
  const facility = createLosAngelesFacility();
  const signedIn = await openScreenSession(facility);
  await openForm(signedIn);
  await fireEvent.changeText(screen.getByLabelText("Temperature"), "25.4");

  facility.commitAnswer("Temperature", { value: 25.9 });
  await act(async () => {
    await signedIn.session.syncNow();
    signedIn.setOnline(false);
  });

  expect(await saveChanges(signedIn)).toMatchObject([{ value: 25.4, baseVersion: 0 }]);
});

describe("an edit that is undone while its save commits", () => {
  /** Saves `savedText`, enters `lateText` before the commit, and opens the form again. */
  async function typeDuringSave(signedIn: SignedInDevice, savedText: string, lateText: string) {
    await openForm(signedIn);
    await fireEvent.changeText(screen.getByLabelText("Temperature"), savedText);
    let releaseDatabase = () => {};
    const databaseLock = new Promise<void>((resolve) => (releaseDatabase = resolve));
    void signedIn.session.database.read(() => databaseLock);

    await fireEvent.press(screen.getByRole("button", { name: /^Save/ }));
    await fireEvent.changeText(screen.getByLabelText("Temperature"), lateText);
    await act(async () => releaseDatabase());
    await screen.findByText("Saved on this device");
    await screen.unmount();
    await openForm(signedIn);
  }

  test("leaves a cleared first answer empty, and marks it as not saved", async () => {
    const signedIn = await openScreenSession(createLosAngelesFacility(), { isOnline: false });

    await typeDuringSave(signedIn, "25.4", "");

    expect(screen.getByLabelText("Temperature")).toHaveDisplayValue("");
    expect(screen.getByText("Not saved")).toBeOnTheScreen();
  });

  test("keeps the earlier answer that was typed back in", async () => {
    const facility = createLosAngelesFacility();
    facility.commitAnswer("Temperature", { value: 25 });
    const signedIn = await openScreenSession(facility);
    signedIn.setOnline(false);

    await typeDuringSave(signedIn, "25.4", "25");

    expect(screen.getByLabelText("Temperature")).toHaveDisplayValue("25");
  });

  test("supersedes the committed entry at the next save", async () => {
    const signedIn = await openScreenSession(createLosAngelesFacility(), { isOnline: false });
    await typeDuringSave(signedIn, "25.4", "");

    const entries = await saveChanges(signedIn);

    expect(entries).toMatchObject([{ value: 25.4 }, { value: null, supersedesId: entries[0]!.id }]);
  });
});

test("shows who answered and when, and yesterday's number", async () => {
  const facility = createLosAngelesFacility();
  facility.commitAnswer("Temperature", { value: 25.3, date: "2027-01-09" });
  facility.commitAnswer("Temperature", { value: 25.4 });

  await openForm(await openScreenSession(facility));

  expect(
    await screen.findByText(/^Relief Keeper · (17|5):30.* · Yesterday\s25\.3$/),
  ).toBeOnTheScreen();
});

test("an invalid number disables Save and names the item", async () => {
  await openForm(await openScreenSession(createLosAngelesFacility()));

  await fireEvent.changeText(screen.getByLabelText("Temperature"), "25..4");

  expect(screen.getByRole("button", { name: /^Save/ })).toBeDisabled();
  expect(screen.getByText("Check the number for Temperature")).toBeOnTheScreen();
});

test("a date before yesterday cannot be edited", async () => {
  await openForm(await openScreenSession(createLosAngelesFacility()), "2027-01-08");

  expect(getChoice("Pumps running", "Yes")).toBeDisabled();
  expect(screen.queryByRole("button", { name: /^Save/ })).toBeNull();
});

test("a day without a checklist offers neither Save nor attachments", async () => {
  const facility = createFakeFacility();
  facility.templates = [];
  const signedIn = await openScreenSession(createTestFacility({ facility }));

  await renderSignedIn(
    signedIn,
    <ChecklistFormScreen initialEnclosureId={facility.enclosures[0]!.id} />,
  );

  await screen.findByText("No checklist on this day");
  expect(screen.queryByRole("button", { name: /^(Save|Attachments)/ })).toBeNull();
});

test("the switcher lists all exhibits when the open one is not the curator's own", async () => {
  const signedIn = await openScreenSession(createLosAngelesFacility(), { username: "curator" });
  const { enclosures, assignedEnclosures } = signedIn.session.reference$.peek();
  const { id, name } = enclosures.find((enclosure) => !assignedEnclosures.includes(enclosure))!;
  await renderSignedIn(signedIn, <ChecklistFormScreen initialEnclosureId={id} />);

  await fireEvent.press(screen.getByRole("button", { name: "Switch enclosure" }));

  const query = { name: new RegExp(`^${name},`) };
  expect(await screen.findByRole("radio", query)).toBeChecked();
});

describe("a draft of yesterday, once midnight has closed its date", () => {
  async function openLateDraft() {
    const signedIn = await openScreenSession(createLosAngelesFacility(), { isOnline: false });
    await openForm(signedIn, "2027-01-09");
    await fireEvent.changeText(screen.getByLabelText("Temperature"), "25");
    await act(async () => {
      signedIn.device.clock.setTime("2027-01-11T08:01:00Z");
      signedIn.device.lifecycle.setInForeground(true);
    });
    return signedIn;
  }

  test("can still be saved", async () => {
    const signedIn = await openLateDraft();

    expect(await saveChanges(signedIn)).toMatchObject([{ date: "2027-01-09", value: 25 }]);
  });

  test("stays editable when its only answer is cleared", async () => {
    await openLateDraft();

    await fireEvent.changeText(screen.getByLabelText("Temperature"), "");

    expect(getChoice("Pumps running", "Yes")).toBeEnabled();
  });
});

describe("Open only", () => {
  async function openFilteredForm() {
    const facility = createLosAngelesFacility();
    facility.commitAnswer("Windows cleaned", { value: true });
    facility.commitAnswer("Pumps running", { value: false });
    await openForm(await openScreenSession(facility));
    await fireEvent.press(screen.getByRole("checkbox", { name: "Open only" }));
  }

  test("hides a done item", async () => {
    await openFilteredForm();

    expect(screen.queryByText("Windows cleaned")).toBeNull();
  });

  test("keeps an unexpected answer", async () => {
    await openFilteredForm();

    expect(screen.getByText("Expected: Yes")).toBeOnTheScreen();
  });

  test("keeps the item that is being typed in", async () => {
    await openFilteredForm();

    await fireEvent(screen.getByLabelText("Temperature"), "focus");
    await fireEvent.changeText(screen.getByLabelText("Temperature"), "2");
    await fireEvent.press(getChoice("All animals seen", "Yes"));
    await waitFor(() => expect(screen.queryByText("All animals seen")).toBeNull(), {
      timeout: 10_000,
    });

    expect(screen.getByLabelText("Temperature")).toHaveDisplayValue("2");
  });
});

test("refuses a text answer over 2,000 characters", async () => {
  await openForm(await openScreenSession(createLosAngelesFacility(), { isOnline: false }));

  await fireEvent.changeText(screen.getByLabelText("Remarks"), "x".repeat(2003));

  expect(screen.getByText("Shorten this by 3 characters. The limit is 2000.")).toBeVisible();
  expect(screen.getByRole("button", { name: /^Save/ })).toBeDisabled();
});
