import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import type { CameraView } from "expo-camera";

import { AttachButton } from "@/components/media/attach-button";
import type { LibraryItem } from "@/domain/media";
import { useCameraCapture } from "@/hooks/media/use-camera-capture";
import { useCaptureFlow } from "@/hooks/media/use-capture-flow";
import { useLibraryImport } from "@/hooks/media/use-library-import";
import { readAttachments } from "@/sync/media/__tests__/media-fixture";

import {
  openScreenSession,
  renderHookSignedIn,
  renderSignedIn,
} from "../../../../test/fixtures/render-signed-in";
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

it("deletes the picker's copy of a refused video", async () => {
  const { user, target, createVideo } = await setUp();
  const video = createVideo({ durationMs: 90_000 });
  user.device.media.pickFromLibrary = async () => [video];
  const { result } = await renderHookSignedIn(user, () => useLibraryImport(target, jest.fn()));

  await act(() => result.current.importFromLibrary());

  await waitFor(() => expect(result.current.problems).toHaveLength(1));
  expect(user.device.media.files.readFile(video.uri)).toBeUndefined();
});

it("reports a refusal that comes after the sheet was closed", async () => {
  const { user, target, createVideo } = await setUp();
  let finishPicking = (_items: LibraryItem[]) => {};
  user.device.media.pickFromLibrary = () => new Promise((resolve) => (finishPicking = resolve));
  await renderSignedIn(user, <AttachButton target={target} subject="pH" />);
  await fireEvent.press(screen.getByLabelText("Attach to pH"));
  await fireEvent.press(await screen.findByText("From library"));
  await fireEvent.press(screen.getByLabelText("Close"));

  await act(() => finishPicking([createVideo({ durationMs: 90_000 })]));

  expect(await screen.findByText("This video is too long")).toBeOnTheScreen();
});

it("keeps recording video after a double tap on the shutter", async () => {
  const { user } = await setUp();
  const cameraRef = { current: {} as CameraView };
  const callbacks = { onCapture: jest.fn(), onRecordingChange: jest.fn() };
  const { result } = await renderHookSignedIn(user, () =>
    useCameraCapture(cameraRef, "video", callbacks),
  );

  await act(() => result.current.pressShutter());
  await act(() => result.current.pressShutter());

  expect(result.current.status).toBe("recording");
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
