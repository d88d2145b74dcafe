import { act, waitFor } from "@testing-library/react-native";

import type { LibraryItem } from "@/domain/media";
import { useCaptureFlow } from "@/hooks/media/use-capture-flow";
import { useLibraryImport } from "@/hooks/media/use-library-import";
import { readAttachments } from "@/sync/media/__tests__/media-fixture";

import { openScreenSession, renderHookSignedIn } from "../../../../test/fixtures/render-signed-in";
import { createTestFacility } from "../../../../test/fixtures/test-facility";

async function setUp() {
  const user = await openScreenSession(createTestFacility(), { isOnline: false });
  const target = {
    parentType: "reading",
    parentId: user.buildReading().id,
    draftKey: "draft",
  } as const;
  const createVideo = (overrides: Partial<LibraryItem> = {}): LibraryItem => ({
    kind: "video",
    uri: user.device.media.files.writeCacheFile(Uint8Array.of(1)),
    mimeType: "video/mp4",
    durationMs: 20_000,
    bytes: 1,
    ...overrides,
  });
  return { user, target, createVideo };
}

it("attaches the valid library videos and refuses a large one with its size", async () => {
  const { user, target, createVideo } = await setUp();
  user.device.media.pickFromLibrary = async () => [
    createVideo({ bytes: 142 * 1024 * 1024 }),
    createVideo(),
  ];
  const { result } = await renderHookSignedIn(user, () => useLibraryImport(target, jest.fn()));

  await act(() => result.current.importFromLibrary());

  await waitFor(() =>
    expect(result.current.problems).toMatchObject([
      { message: expect.stringContaining("It is 142 MB, and the limit is 100 MB") },
    ]),
  );
  expect(await readAttachments(user.session)).toHaveLength(1);
});

it("keeps a recording for another try when it cannot be saved", async () => {
  const { user, target, createVideo } = await setUp();
  const onClose = jest.fn();
  jest.spyOn(user.device.media.files, "importFile").mockRejectedValueOnce(new Error("disk full"));
  const { result } = await renderHookSignedIn(user, () => useCaptureFlow(target, onClose));
  await act(() => result.current.callbacks.onCapture(createVideo()));
  await act(() => result.current.attach());
  await waitFor(() => expect(result.current.saveStatus).toBe("failed"));

  await act(() => result.current.attach());

  await waitFor(() => expect(onClose).toHaveBeenCalled());
  expect(await readAttachments(user.session)).toHaveLength(1);
});

it("attaches a recording once after a double tap", async () => {
  const { user, target, createVideo } = await setUp();
  const onClose = jest.fn();
  const { result } = await renderHookSignedIn(user, () => useCaptureFlow(target, onClose));
  await act(() => result.current.callbacks.onCapture(createVideo()));

  await act(() => {
    result.current.attach();
    result.current.attach();
  });

  await waitFor(() => expect(onClose).toHaveBeenCalled());
  expect(await readAttachments(user.session)).toHaveLength(1);
});
