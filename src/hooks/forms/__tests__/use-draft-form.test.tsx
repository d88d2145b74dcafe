import { act, screen, waitFor } from "@testing-library/react-native";

import { listDrafts } from "@/db/repositories/drafts";
import { useDraftForm } from "@/hooks/forms/use-draft-form";

import {
  openScreenSession,
  renderHookSignedIn,
  type SignedInDevice,
} from "../../../../test/fixtures/render-signed-in";
import { readAllEntries } from "../../../../test/fixtures/sync-queries";
import { createTestFacility } from "../../../../test/fixtures/test-facility";

const EMPTY_VALUES = { first: "", second: "" };

const openOfflineDevice = () => openScreenSession(createTestFacility(), { isOnline: false });

function readDrafts({ session }: SignedInDevice) {
  return session.database.read((connection) => listDrafts(connection, session.userId));
}

async function openForm(signedIn: SignedInDevice) {
  const { result, unmount } = await renderHookSignedIn(signedIn, () =>
    useDraftForm({
      draftKey: "test",
      defaultValues: EMPTY_VALUES,
      isEmpty: ({ first, second }) => first + second === "",
    }),
  );
  await waitFor(() => expect(result.current.status).toBe("ready"));

  const typeText = (name: keyof typeof EMPTY_VALUES, text: string) =>
    act(async () => {
      result.current.form.setValue(name, text);
      await readDrafts(signedIn);
    });
  const buildEntry = () => signedIn.buildNote({ id: result.current.getEntryId("first") });
  return { result, unmount, typeText, buildEntry };
}

test("restores typed values when the form opens again", async () => {
  const signedIn = await openOfflineDevice();
  const firstForm = await openForm(signedIn);
  await firstForm.typeText("first", "8.");
  await firstForm.unmount();

  const { result } = await openForm(signedIn);

  expect(result.current.form.getValues("first")).toBe("8.");
});

test("keeps an entry's id when the form opens again", async () => {
  const signedIn = await openOfflineDevice();
  const firstForm = await openForm(signedIn);
  await firstForm.typeText("first", "8");
  const entryId = firstForm.result.current.getEntryId("first");
  await firstForm.unmount();

  const { result } = await openForm(signedIn);

  expect(result.current.getEntryId("first")).toBe(entryId);
});

test("leaves no draft once the form is emptied", async () => {
  const signedIn = await openOfflineDevice();
  const { typeText } = await openForm(signedIn);
  await typeText("first", "8");

  await typeText("first", "");

  expect(await readDrafts(signedIn)).toEqual([]);
});

test("leaves no draft after a save", async () => {
  const signedIn = await openOfflineDevice();
  const { result, typeText, buildEntry } = await openForm(signedIn);
  await typeText("first", "8");

  await act(() => result.current.save([buildEntry()]));

  expect(await readDrafts(signedIn)).toEqual([]);
});

test("saves once on a double tap", async () => {
  const signedIn = await openOfflineDevice();
  const { result, buildEntry } = await openForm(signedIn);

  await act(() =>
    Promise.all([result.current.save([buildEntry()]), result.current.save([buildEntry()])]),
  );

  expect(await readAllEntries(signedIn.session)).toHaveLength(1);
});

test("after a partial save, renews the ids of the saved fields only", async () => {
  const signedIn = await openOfflineDevice();
  const { result, buildEntry } = await openForm(signedIn);
  const entry = buildEntry();
  const remainingId = result.current.getEntryId("second");

  await act(() => result.current.save([entry], { first: "", second: "35" }));

  expect(result.current.getEntryId("first")).not.toBe(entry.id);
  expect(result.current.getEntryId("second")).toBe(remainingId);
});

test("keeps text typed while a save commits", async () => {
  const signedIn = await openOfflineDevice();
  const firstForm = await openForm(signedIn);
  await firstForm.typeText("first", "8");

  await act(async () => {
    const saving = firstForm.result.current.save([firstForm.buildEntry()]);
    firstForm.result.current.form.setValue("first", "8.1");
    await saving;
  });

  await firstForm.unmount();
  const { result } = await openForm(signedIn);
  expect(result.current.form.getValues("first")).toBe("8.1");
});

test("gives text typed while a save commits an entry id of its own", async () => {
  const signedIn = await openOfflineDevice();
  const { result, buildEntry } = await openForm(signedIn);
  const entry = buildEntry();

  await act(async () => {
    const saving = result.current.save([entry]);
    result.current.form.setValue("first", "8.1");
    await saving;
  });

  expect(result.current.getEntryId("first")).not.toBe(entry.id);
});

test("leaves no draft after a discard, even of an edit made while it commits", async () => {
  const signedIn = await openOfflineDevice();
  const { result, typeText } = await openForm(signedIn);
  await typeText("first", "8");

  await act(async () => {
    const discarding = result.current.discard();
    result.current.form.setValue("first", "8.1");
    await discarding;
  });

  expect(await readDrafts(signedIn)).toEqual([]);
});

test("follows an edit made by a second form with the same key", async () => {
  const signedIn = await openOfflineDevice();
  const firstForm = await openForm(signedIn);
  const secondForm = await openForm(signedIn);

  await secondForm.typeText("first", "8.1");

  await waitFor(() => expect(firstForm.result.current.form.getValues("first")).toBe("8.1"));
});

test("failure scenario 7: on a full disk, Save reports the failure and the form keeps its values", async () => {
  const signedIn = await openOfflineDevice();
  const { result, typeText, buildEntry } = await openForm(signedIn);
  await typeText("first", "8.1");
  signedIn.device.disk.beforeStatement = (sql) => {
    if (sql === "COMMIT") throw new Error("database or disk is full");
  };

  await act(() => result.current.save([buildEntry()]));

  expect(result.current.hasSaveFailed).toBe(true);
  expect(result.current.form.getValues("first")).toBe("8.1");
});

test("reports a discard that fails", async () => {
  const signedIn = await openOfflineDevice();
  const { result, typeText } = await openForm(signedIn);
  await typeText("first", "8.1");
  signedIn.device.disk.beforeStatement = (sql) => {
    if (sql.startsWith('delete from "drafts"')) throw new Error("disk I/O error");
  };

  await act(() => result.current.discard());

  expect(screen.getByText("Couldn’t discard. Your draft is still here.")).toBeOnTheScreen();
});
