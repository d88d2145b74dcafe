import { act, fireEvent, screen } from "@testing-library/react-native";

import { NewNoteScreen } from "@/components/notes/new-note-screen";
import { NoteScreen } from "@/components/notes/note-screen";
import { UnreadNotes } from "@/components/notes/unread-notes";
import { getNoteDraftKey } from "@/domain/notes";
import { attachPhoto, readAttachments, syncAll } from "@/sync/media/__tests__/media-fixture";

import { openScreenSession, renderSignedIn } from "../../../../test/fixtures/render-signed-in";
import { createTestFacility } from "../../../../test/fixtures/test-facility";

test("a note over 2,000 characters is kept, and says how much to cut", async () => {
  const user = await openScreenSession(createTestFacility());
  await renderSignedIn(user, <NewNoteScreen enclosureId={user.buildNote().enclosureId} />);

  await fireEvent.changeText(await screen.findByLabelText("Note"), "x".repeat(2003));

  expect(screen.getByText("Shorten this by 3 characters. The limit is 2000.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Save note" })).toBeDisabled();
});

test("a correction over 2,000 characters is kept, and says how much to cut", async () => {
  const user = await openScreenSession(createTestFacility());
  const note = user.buildNote();
  await user.session.saveEntries({ entries: [note] });
  await syncAll(user.session);
  await renderSignedIn(user, <NoteScreen noteId={note.id} />);
  await fireEvent.press(await screen.findByRole("button", { name: "Correct" }));

  await fireEvent.changeText(await screen.findByLabelText("Note"), "x".repeat(2003));
  await fireEvent.press(screen.getByRole("button", { name: "Typo" }));

  expect(screen.getByText("Shorten this by 3 characters. The limit is 2000.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Save correction" })).toBeDisabled();
});

test("discarding a note removes its text and photo", async () => {
  const user = await openScreenSession(createTestFacility());
  const note = user.buildNote();
  await attachPhoto(user, note, { draftKey: getNoteDraftKey(note.enclosureId) });
  await renderSignedIn(user, <NewNoteScreen enclosureId={note.enclosureId} />);
  await fireEvent.changeText(await screen.findByLabelText("Note"), "Skimmer is");

  await fireEvent.press(await screen.findByLabelText("Discard"));
  const confirmButton = await screen.findByText("Discard");
  const remainingAttachments = await act(async () => {
    await fireEvent.press(confirmButton);
    return readAttachments(user.session);
  });

  expect(remainingAttachments).toEqual([]);
  expect(screen.getByLabelText("Note")).toHaveDisplayValue("");
});

test("a note's row shows the audio of a correction that was itself corrected", async () => {
  const facility = createTestFacility();
  const author = await facility.openSession({ username: "relief" });
  const original = author.buildNote();
  const correctionFields = { rootEntryId: original.id, correctionReason: "Typo" };
  const firstCorrection = author.buildNote(correctionFields);
  await author.session.saveEntries({ entries: [original, firstCorrection] });
  const uri = author.device.media.files.writeCacheFile(Uint8Array.of(1));
  await author.session.media.addAttachment(
    { parentType: "note", parentId: firstCorrection.id },
    { kind: "audio", uri, mimeType: "audio/mp4", durationMs: 2000 },
  );
  await author.session.saveEntries({ entries: [author.buildNote(correctionFields)] });
  await syncAll(author.session);

  await renderSignedIn(await openScreenSession(facility), <UnreadNotes />);

  expect(await screen.findByRole("button", { name: "Audio, 0:02, Uploaded" })).toBeOnTheScreen();
});
