import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { ReadingScreen } from "@/components/water/reading-screen";

import {
  interceptRequests,
  loseResponse,
  neverAnswer,
  type RequestHandler,
} from "../../../../test/fixtures/network-faults";
import { openScreenSession, renderSignedIn } from "../../../../test/fixtures/render-signed-in";
import { readAllEntries, readCurrentIds } from "../../../../test/fixtures/sync-queries";
import { createTestFacility } from "../../../../test/fixtures/test-facility";

async function pressButton(name: string) {
  await fireEvent.press(await screen.findByRole("button", { name }));
}

async function renderColleaguesReading(value = 8.1) {
  const facility = createTestFacility();
  const reading = facility.getEntryFactory("keeper").buildReading({ value });
  facility.server.commitEntry(reading);
  const signedIn = await openScreenSession(facility);
  signedIn.setOnline(false);
  const element = <ReadingScreen readingId={reading.id} />;
  const view = await renderSignedIn(signedIn, element);

  async function reopenScreen() {
    await view.unmount();
    await renderSignedIn(signedIn, element);
  }
  return { ...signedIn, reopenScreen };
}

async function renderSentReading(handler: RequestHandler) {
  const signedIn = await openScreenSession(createTestFacility());
  const reading = signedIn.buildReading();
  await new Promise<void>((resolve) => {
    interceptRequests(signedIn.device, /water-readings/, (forward, url) => {
      resolve();
      return handler(forward, url);
    });
    void signedIn.session.saveEntries({ entries: [reading] });
  });
  await renderSignedIn(signedIn, <ReadingScreen readingId={reading.id} />);
  return signedIn;
}

describe("ReadingScreen", () => {
  it.each([
    ["while it is in flight", neverAnswer],
    ["after its response was lost", loseResponse],
  ])(
    "failure scenario 9: offers a correction instead of deleting a reading %s",
    async (_description, handler) => {
      const { session } = await renderSentReading(handler);

      await pressButton("Delete");
      await pressButton("Delete entry");
      await pressButton("Correct it instead");

      expect(await screen.findByText("Correct this entry")).toBeOnTheScreen();
      expect(await readAllEntries(session)).toHaveLength(1);
    },
  );

  it("deletes the user's own reading that was never sent", async () => {
    const signedIn = await openScreenSession(createTestFacility(), { isOnline: false });
    const reading = signedIn.buildReading();
    await signedIn.session.saveEntries({ entries: [reading] });
    await renderSignedIn(signedIn, <ReadingScreen readingId={reading.id} />);

    await pressButton("Delete");
    await pressButton("Delete entry");
    await screen.findByText("Deleted from this device");

    expect(await readAllEntries(signedIn.session)).toEqual([]);
  });

  it("charts the reading with the others of its parameter", async () => {
    const signedIn = await openScreenSession(createTestFacility(), { isOnline: false });
    const reading = signedIn.buildReading();
    await signedIn.session.saveEntries({ entries: [signedIn.buildReading(), reading] });

    await renderSignedIn(signedIn, <ReadingScreen readingId={reading.id} />);

    expect(await screen.findByRole("img", { name: /^pH, 2 readings/ })).toBeOnTheScreen();
  });

  it("shows both values and both authors after a correction", async () => {
    await renderColleaguesReading();

    await pressButton("Correct");
    await fireEvent.changeText(screen.getByLabelText("pH"), "8.2");
    await pressButton("Typing mistake");
    await pressButton("Save correction");

    expect(await screen.findByText("Corrected to 8.20")).toBeVisible();
    expect(screen.getByText(/^You · .* · Typing mistake$/)).toBeVisible();
    expect(screen.getByText("Recorded as 8.10")).toBeVisible();
    expect(screen.getByText(/^Demo Keeper · /)).toBeVisible();
  });

  it("keeps a value with more decimals than its parameter now has when only the note is corrected", async () => {
    await renderColleaguesReading(8.145);

    await pressButton("Correct");
    await fireEvent.changeText(screen.getByLabelText("Note"), "Taken at the sump");
    await pressButton("Typing mistake");
    await pressButton("Save correction");

    expect(await screen.findByText("Corrected to 8.145")).toBeVisible();
  });

  it("requires a note when the corrected value is out of range", async () => {
    await renderColleaguesReading();

    await pressButton("Correct");
    await fireEvent.changeText(screen.getByLabelText("pH"), "8.7");
    await pressButton("Typing mistake");

    expect(screen.getByRole("button", { name: "Save correction" })).toBeDisabled();
  });

  it.each(["Note", "Reason"])(
    "refuses a correction whose %s has over 2,000 characters",
    async (label) => {
      await renderColleaguesReading();
      await pressButton("Correct");
      await pressButton("Typing mistake");

      await fireEvent.changeText(screen.getByLabelText(label), "x".repeat(2003));

      expect(screen.getByText("Shorten this by 3 characters. The limit is 2000.")).toBeVisible();
      expect(screen.getByRole("button", { name: "Save correction" })).toBeDisabled();
    },
  );

  it("restores an unsaved correction when the screen opens again", async () => {
    const { reopenScreen } = await renderColleaguesReading();
    await pressButton("Correct");
    await fireEvent.changeText(screen.getByLabelText("pH"), "8.2");
    await fireEvent.changeText(screen.getByLabelText("Reason"), "Read the wrong vial");

    await reopenScreen();
    await fireEvent.press(await screen.findByText("Finish your correction"));

    expect(screen.getByLabelText("pH")).toHaveDisplayValue("8.2");
    expect(screen.getByLabelText("Reason")).toHaveDisplayValue("Read the wrong vial");
  });

  it("leaves no unsaved correction after a save", async () => {
    await renderColleaguesReading();
    await pressButton("Correct");
    await pressButton("Typing mistake");

    await pressButton("Save correction");
    await screen.findByText("Saved on this device");

    expect(screen.queryByText("Finish your correction")).toBeNull();
  });

  it("shows the saved value again after an unsaved correction is discarded", async () => {
    await renderColleaguesReading();
    await pressButton("Correct");
    await fireEvent.changeText(screen.getByLabelText("pH"), "8.2");
    await pressButton("Close");

    await pressButton("Discard");
    await fireEvent.press(await screen.findByText("Discard"));
    await waitFor(() => expect(screen.queryByText("Not saved")).toBeNull());
    await pressButton("Correct");

    expect(screen.getByLabelText("pH")).toHaveDisplayValue("8.10");
  });

  it("does not offer a correction's reason as the reason for a void", async () => {
    await renderColleaguesReading();
    await pressButton("Correct");
    await pressButton("Typing mistake");
    await pressButton("Close");

    await pressButton("Void");

    expect(screen.getByLabelText("Reason")).toHaveDisplayValue("");
  });

  it("leaves no current reading after a void", async () => {
    const { session } = await renderColleaguesReading();

    await pressButton("Void");
    await pressButton("Wrong tank");
    await pressButton("Void entry");
    await screen.findByText("Saved on this device");

    expect(await readCurrentIds(session)).toEqual([]);
  });
});
