import { act, fireEvent, screen, waitFor, within } from "@testing-library/react-native";
import { useLocalSearchParams } from "expo-router";
import { randomUUID } from "node:crypto";

import { AssessmentCorrectionScreen } from "@/components/welfare/correction-screen";
import { listDrafts } from "@/db/repositories/drafts";
import type { WelfareAssessment } from "@/domain/entries";

import { openScreenSession, renderSignedIn } from "../../../../test/fixtures/render-signed-in";
import { readQueue } from "../../../../test/fixtures/sync-queries";
import { createTestFacility } from "../../../../test/fixtures/test-facility";

jest.mock("expo-router", () => ({
  ...jest.requireActual("expo-router"),
  useLocalSearchParams: jest.fn(),
}));

const pressButton = async (name: string) =>
  fireEvent.press(await screen.findByRole("button", { name }));

/** Opens the correction of a colleague's assessment of one animal, whose every score is 4. */
async function openCorrection() {
  const facility = createTestFacility();
  const { buildAssessment } = facility.getEntryFactory("curator");
  const original = buildAssessment({ score: 4 });
  facility.server.commitEntry(original);
  const signedIn = await openScreenSession(facility);
  const { session } = signedIn;
  signedIn.setOnline(false);
  jest.mocked(useLocalSearchParams).mockReturnValue({ assessmentId: original.id });
  const view = await renderSignedIn(signedIn, <AssessmentCorrectionScreen />);
  await screen.findByRole("button", { name: "Save" });
  const { criteria } = session.reference$.peek().protocolsById.get(original.protocolId)!;
  const labels = criteria.map(({ label }) => label);

  const getScoreButton = (criterionIndex: number, score: number) =>
    within(screen.getByLabelText(labels[criterionIndex]!)).getByRole("radio", {
      name: new RegExp(`^${score}`),
    });

  /** The colleague changes the second criterion's score to 2. */
  async function pullColleaguesCorrection() {
    const scores = original.scores.map((record, index) => ({
      ...record,
      id: randomUUID(),
      score: index === 1 ? 2 : record.score,
    }));
    facility.server.commitEntry(
      buildAssessment({ scores, rootEntryId: original.id, correctionReason: "Wrong score" }),
    );
    signedIn.setOnline(true);
    await session.syncNow();
    signedIn.setOnline(false);
  }

  async function saveAndReadScores() {
    await pressButton("Save");
    await pressButton("Wrong score");
    await pressButton("Save correction");
    await screen.findByText("Saved on this device");
    const [queued] = await act(() => readQueue(session));
    return (queued!.entry as WelfareAssessment).scores.map(({ score }) => score);
  }

  const readDrafts = () =>
    act(() => session.database.read((connection) => listDrafts(connection, session.userId)));

  return {
    signedIn,
    view,
    labels,
    getScoreButton,
    pullColleaguesCorrection,
    saveAndReadScores,
    readDrafts,
  };
}

test("refuses a comment over 500 characters", async () => {
  const { labels } = await openCorrection();
  await pressButton(`Add a comment on ${labels[0]}`);
  await fireEvent.changeText(screen.getByLabelText(`Comment on ${labels[0]}`), "x".repeat(501));

  await pressButton("Save");

  expect(screen.getByText("Shorten this by 1 character. The limit is 500.")).toBeVisible();
  expect(screen.queryByLabelText("Reason")).toBeNull();
});

test("a restored draft keeps a score that a colleague corrected meanwhile", async () => {
  const form = await openCorrection();
  await fireEvent.press(form.getScoreButton(0, 5));
  await form.view.unmount();
  await form.pullColleaguesCorrection();

  await renderSignedIn(form.signedIn, <AssessmentCorrectionScreen />);

  expect((await form.saveAndReadScores()).slice(0, 3)).toEqual([5, 2, 4]);
});

test("an open form shows a colleague's correction beside the user's edit", async () => {
  const { getScoreButton, pullColleaguesCorrection } = await openCorrection();
  await fireEvent.press(getScoreButton(0, 5));

  await act(pullColleaguesCorrection);

  await waitFor(() => expect(getScoreButton(1, 2)).toBeChecked());
  expect(getScoreButton(0, 5)).toBeChecked();
});

test("a colleague's correction creates no draft in an unedited form", async () => {
  const { getScoreButton, pullColleaguesCorrection, readDrafts } = await openCorrection();

  await act(pullColleaguesCorrection);
  await waitFor(() => expect(getScoreButton(1, 2)).toBeChecked());

  expect(await readDrafts()).toEqual([]);
});

test("a saved correction leaves no draft", async () => {
  const { getScoreButton, saveAndReadScores, readDrafts } = await openCorrection();
  await fireEvent.press(getScoreButton(0, 5));

  await saveAndReadScores();

  expect(await readDrafts()).toEqual([]);
});
