import { act, screen } from "@testing-library/react-native";

import { UploadsSection } from "@/components/media/uploads-section";
import { listStoredPaths, saveWithPhoto, syncAll } from "@/sync/media/__tests__/media-fixture";

import { openScreenSession, renderSignedIn } from "../../../../test/fixtures/render-signed-in";
import { createTestFacility } from "../../../../test/fixtures/test-facility";

const section = <UploadsSection describeParent={() => "pH"} />;

async function setUp() {
  const user = await openScreenSession(createTestFacility(), { isOnline: false });
  return { user, ...(await saveWithPhoto(user)) };
}

it("says that a photo waits for its entry", async () => {
  const { user } = await setUp();

  await renderSignedIn(user, section);

  expect(await screen.findByText(/Uploads once its entry has synced/)).toBeOnTheScreen();
});

it("shows the progress of the active upload", async () => {
  const { user, photo } = await setUp();
  await renderSignedIn(user, section);

  await act(() => user.session.media.activeUpload$.set({ attachmentId: photo.id, percent: 60 }));

  expect(await screen.findByText(/Uploading, 60%/)).toBeOnTheScreen();
});

it("shows the reason when a photo's file is missing", async () => {
  const { user } = await setUp();
  await user.device.media.files.deleteFile((await listStoredPaths(user))[0]!);
  user.setOnline(true);
  await syncAll(user.session);

  await renderSignedIn(user, section);

  expect(await screen.findByText(/The file is missing from this device/)).toBeOnTheScreen();
});
