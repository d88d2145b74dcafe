import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import { ExhibitWaterScreen } from "@/components/water/exhibit-water-screen";
import { saveDraft } from "@/db/repositories/drafts";
import { WATER_DRAFT_KEY } from "@/hooks/water/use-water-draft";

import { findByName, findUser } from "../../../../dev/demo/facility-definitions";
import { openScreenSession, renderSignedIn } from "../../../../test/fixtures/render-signed-in";
import { readAllEntries } from "../../../../test/fixtures/sync-queries";
import { createTestFacility } from "../../../../test/fixtures/test-facility";

const NOW = "2027-01-10T18:00:00.000Z";
const HOUR_MS = 3_600_000;

async function renderForm(
  enclosureName = "Coral Reef",
  facility = createTestFacility({ time: NOW }),
) {
  const signedIn = await openScreenSession(facility);
  const enclosureId = findByName(facility.server.state.enclosures, enclosureName).id;
  await renderSignedIn(signedIn, <ExhibitWaterScreen enclosureId={enclosureId} />);
  await act(async () => signedIn.setOnline(false));

  async function saveAndReadEntries() {
    await fireEvent.press(screen.getByRole("button", { name: /^Save/ }));
    await screen.findByText("Saved on this device");
    return (await readAllEntries(signedIn.session)).map(({ entry }) => entry);
  }
  return { ...signedIn, saveAndReadEntries };
}

async function typeInto(label: string, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

async function pickSampleTime(wallClock: string) {
  await fireEvent.press(screen.getByRole("button", { name: /Change sample time/ }));
  await fireEvent.changeText(await screen.findByDisplayValue(/^2027-01-10T/), wallClock);
}

describe("ExhibitWaterScreen", () => {
  it("saves only the parameters that have a value", async () => {
    const { saveAndReadEntries } = await renderForm();

    await typeInto("pH", "8.1");

    expect(await saveAndReadEntries()).toMatchObject([{ value: 8.1 }]);
  });

  it("saves a value rounded to its parameter's decimals", async () => {
    const { saveAndReadEntries } = await renderForm();

    await typeInto("pH", "8.145");

    expect(await saveAndReadEntries()).toMatchObject([{ value: 8.15 }]);
  });

  it("saves the range that was shown", async () => {
    const { saveAndReadEntries } = await renderForm();

    await typeInto("pH", "8.1");

    expect(await saveAndReadEntries()).toMatchObject([{ rangeMin: 7.8, rangeMax: 8.4 }]);
  });

  it("failure scenario 11: saves 8,7 from a comma keypad as 8.7", async () => {
    const { saveAndReadEntries } = await renderForm();

    await typeInto("Alkalinity", "8,7");

    expect(await saveAndReadEntries()).toMatchObject([{ value: 8.7 }]);
  });

  it("failure scenario 12: enters -18 on a number pad without a minus key", async () => {
    jest
      .mocked(useKeyboardState)
      .mockImplementation((select) => select!({ isVisible: true, height: 300 } as never));
    const facility = createTestFacility({ time: NOW });
    Object.assign(findByName(facility.server.state.enclosures, "Desert Reptiles").parameters[0]!, {
      min: -22,
      max: -15,
    });
    const { saveAndReadEntries } = await renderForm("Desert Reptiles", facility);

    await fireEvent(await screen.findByLabelText("Air temperature"), "focus");
    await typeInto("Air temperature", "18");
    await fireEvent.press(screen.getByRole("button", { name: "Minus" }));

    expect(await saveAndReadEntries()).toMatchObject([{ value: -18, outOfRange: false }]);
  });

  it("shows the rounded value when the input loses the focus", async () => {
    await renderForm();
    await typeInto("pH", "8.145");

    await fireEvent(screen.getByLabelText("pH"), "blur");

    expect(screen.getByLabelText("pH")).toHaveDisplayValue("8.15");
  });

  it("names the cause of an invalid number and disables Save", async () => {
    await renderForm();

    await typeInto("pH", "8..7");

    expect(
      await screen.findByText("Use only one decimal mark.", {}, { timeout: 5000 }),
    ).toBeVisible();
    expect(screen.getByRole("button", { name: /^Save/ })).toBeDisabled();
  });

  it("keeps the time of the first value when the draft is saved later", async () => {
    const { device, saveAndReadEntries } = await renderForm();
    await typeInto("pH", "8.1");

    device.clock.setTime(Date.parse(NOW) + 3 * HOUR_MS);

    expect(await saveAndReadEntries()).toMatchObject([
      { sampledAt: expect.stringMatching(/T18:0/) },
    ]);
  });

  it("reads a picked sample time in the facility's zone", async () => {
    const facility = createTestFacility({ time: NOW });
    facility.server.state.facility.timezone = "America/Los_Angeles";
    const { saveAndReadEntries } = await renderForm("Coral Reef", facility);
    await typeInto("pH", "8.1");

    await pickSampleTime("2027-01-10T08:30");
    await fireEvent.press(screen.getByRole("button", { name: "Close" }));

    expect(await saveAndReadEntries()).toMatchObject([{ sampledAt: "2027-01-10T16:30:00.000Z" }]);
  });

  it("refuses a sample time in the future", async () => {
    await renderForm();
    await typeInto("pH", "8.1");

    await pickSampleTime("2027-01-12T08:30");

    expect(screen.getByText(/That time is in the future/)).toBeOnTheScreen();
  });

  it("calculates NH₃ from a typed value and the saved readings of the same sample", async () => {
    const facility = createTestFacility({ time: NOW });
    const { enclosures, parameters } = facility.server.state;
    const enclosureId = findByName(enclosures, "Amazon River").id;
    for (const [name, value] of [
      ["pH", 8],
      ["Temperature", 20],
    ] as const) {
      const parameterId = findByName(parameters, name).id;
      facility.server.commitEntry(
        facility
          .getEntryFactory("relief")
          .buildReading({ enclosureId, parameterId, value, rangeMin: 0, rangeMax: 50 }),
      );
    }
    await renderForm("Amazon River", facility);

    await typeInto("Total ammonia", "<0.02");

    expect(await screen.findByText("Calculated · <0.0008 mg/L")).toBeVisible();
  });

  it("saves a typed value whose parameter was removed from the exhibit meanwhile", async () => {
    const facility = createTestFacility({ time: NOW });
    const { session, setOnline, saveAndReadEntries } = await renderForm("Coral Reef", facility);
    await typeInto("pH", "8.1");
    const { enclosures, parameters } = facility.server.state;
    const reef = findByName(enclosures, "Coral Reef");
    const pH = findByName(parameters, "pH");

    reef.parameters = reef.parameters.filter(({ parameterId }) => parameterId !== pH.id);
    setOnline(true);
    await act(() => session.refreshReference());
    await screen.findByText("No longer tested here");

    expect(await saveAndReadEntries()).toMatchObject([{ parameterId: pH.id, value: 8.1 }]);
  });

  it("saves a typed value whose exhibit was archived meanwhile", async () => {
    const facility = createTestFacility({ time: NOW });
    const { session, setOnline, saveAndReadEntries } = await renderForm("Coral Reef", facility);
    await typeInto("pH", "8.1");

    findByName(facility.server.state.enclosures, "Coral Reef").isArchived = true;
    setOnline(true);
    await act(() => session.refreshReference());

    expect(await saveAndReadEntries()).toMatchObject([{ value: 8.1 }]);
  });

  it("ignores a sample time that an earlier visit chose without entering a value", async () => {
    const facility = createTestFacility({ time: NOW });
    const signedIn = await openScreenSession(facility);
    const { userId, database } = signedIn.session;
    const enclosureId = findByName(facility.server.state.enclosures, "Coral Reef").id;
    const time = { sampledAt: Date.parse(NOW) - 30 * HOUR_MS, isChosen: true };
    const values = {
      seed: userId,
      savedEntryIds: [],
      values: { samples: { [enclosureId]: { time } } },
    };
    await database.write((transaction) =>
      saveDraft(transaction, { userId, key: WATER_DRAFT_KEY, values, updatedAt: time.sampledAt }),
    );

    await renderSignedIn(signedIn, <ExhibitWaterScreen enclosureId={enclosureId} />);

    expect(await screen.findByText("Sampled now")).toBeVisible();
  });

  it("saves the current time instead of a sample time in the future", async () => {
    const { saveAndReadEntries } = await renderForm();
    await typeInto("pH", "8.1");

    await pickSampleTime("2027-01-12T08:30");
    await fireEvent.press(screen.getByRole("button", { name: "Close" }));

    expect(await saveAndReadEntries()).toMatchObject([
      { sampledAt: expect.stringMatching(/^2027-01-10T18:0/) },
    ]);
  });

  it("keeps only the value that was typed while a save commits", async () => {
    const { device } = await renderForm();
    await typeInto("pH", "8.1");
    const salinityInput = screen.getByLabelText("Salinity");
    device.disk.beforeStatement = (sql) => {
      if (sql.includes("insert into entries")) salinityInput.props.onChangeText("35");
    };

    await fireEvent.press(screen.getByRole("button", { name: /^Save/ }));
    await screen.findByText("Saved on this device");

    expect(screen.getByLabelText("Salinity")).toHaveDisplayValue("35");
    expect(screen.getByLabelText("pH")).toHaveDisplayValue("");
  });

  it("gives a value typed while a save commits the time of the saved sample", async () => {
    const { device, session } = await renderForm();
    await typeInto("pH", "8.1");
    await pickSampleTime("2027-01-10T08:30");
    await fireEvent.press(screen.getByRole("button", { name: "Close" }));
    const salinityInput = screen.getByLabelText("Salinity");
    device.disk.beforeStatement = (sql) => {
      if (sql.includes("insert into entries")) salinityInput.props.onChangeText("35");
    };
    await fireEvent.press(screen.getByRole("button", { name: /^Save/ }));
    await screen.findByText("Saved on this device");
    device.disk.beforeStatement = () => {};

    await fireEvent.press(screen.getByRole("button", { name: /^Save/ }));
    await waitFor(() => expect(screen.getByLabelText("Salinity")).toHaveDisplayValue(""));

    const [first, second] = await act(() => readAllEntries(session));
    expect(second!.occurredAt).toBe(first!.occurredAt);
  });

  it("refuses a note over 2,000 characters", async () => {
    await renderForm();
    await typeInto("pH", "8.1");
    await fireEvent.press(screen.getByHintText("Add a note or photo"));

    await typeInto("Note for pH", "x".repeat(2003));

    expect(screen.getByText("Shorten this by 3 characters. The limit is 2000.")).toBeVisible();
    expect(screen.getByRole("button", { name: /^Save/ })).toBeDisabled();
  });

  it("clears the inputs after a confirmed discard", async () => {
    await renderForm();
    await typeInto("pH", "8.1");

    await fireEvent.press(screen.getByRole("button", { name: "Discard unsaved readings" }));
    await fireEvent.press(screen.getByRole("button", { name: "Discard" }));

    await waitFor(() => expect(screen.getByLabelText("pH")).toHaveDisplayValue(""));
  });

  it("charts a parameter that is out of range first", async () => {
    const facility = createTestFacility({ time: NOW });
    facility.server.commitEntry(facility.getEntryFactory("relief").buildReading({ value: 8.7 }));
    await renderForm("Coral Reef", facility);

    await fireEvent.press(await screen.findByRole("tab", { name: "History" }));

    const [firstChart] = await screen.findAllByRole("button", { name: /all readings$/ });
    expect(firstChart).toHaveAccessibleName("pH: all readings");
  });

  it("shows no inputs without water.write", async () => {
    const facility = createTestFacility({ time: NOW });
    findUser(facility.server.state, "aquarist").permissions = ["field.access"];
    await renderForm("Coral Reef", facility);

    await fireEvent.press(await screen.findByRole("tab", { name: "New test" }));

    expect(screen.getByText("You can’t record water tests")).toBeVisible();
  });
});
