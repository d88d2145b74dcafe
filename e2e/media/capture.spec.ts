import type { Locator } from "@playwright/test";

import { getButton } from "../support/accounts";
import type { Device } from "../support/device";
import { test as base, expect } from "../support/fixtures";
import { addCameraMetadata, createVideoStub, drawPhoto, GPS_DATUM } from "../support/media-files";
import {
  acceptCapture,
  answerYesAndSave,
  attachToItem,
  captureMedia,
  chooseLibraryFiles,
  chooseSource,
  getThumbnail,
  openItemSources,
  startRecording,
} from "../support/media-steps";
import type { TestFacility } from "../support/test-facility";

const ITEM = "All animals seen";

function getChecklistPath(facility: TestFacility) {
  return `/checklists/${facility.getEnclosureId("Coral Reef")}`;
}

const test = base.extend<{ device: Device }>({
  device: async ({ openDevice, facility }, provide) => {
    const device = await openDevice();
    await device.signIn("aquarist");
    await device.open(getChecklistPath(facility));
    await provide(device);
  },
});

function getFullPhoto({ page }: Device) {
  return page.getByRole("img", { name: "Photo", exact: true });
}

function getPhotoSize(photo: Locator) {
  return photo.evaluate(async (image: HTMLImageElement) => {
    await image.decode();
    return { width: image.naturalWidth, height: image.naturalHeight };
  });
}

/** The file's metadata holds a location and a quarter turn. */
async function importAndOpenPhoto(device: Device, width: number, height: number) {
  await openItemSources(device, ITEM);
  await chooseLibraryFiles(device, addCameraMetadata(await drawPhoto(device.page, width, height)));
  await device.page.getByRole("dialog").waitFor({ state: "detached" });
  await getThumbnail(device, "photo", "draft").click();
  return getFullPhoto(device);
}

async function listUploadedKinds(facility: TestFacility) {
  const rows = await facility.query(
    "SELECT media_kind FROM media_attachments WHERE uploaded_at IS NOT NULL ORDER BY 1",
  );
  return rows.map((row) => row.media_kind);
}

test("a photo and audio recorded offline open on a second device", async ({
  device,
  openDevice,
  facility,
}) => {
  test.slow();
  await device.grantCameraAndMicrophone();
  await device.goOffline();
  await attachToItem(device, ITEM, "photo");
  await attachToItem(device, ITEM, "audio");
  await answerYesAndSave(device, ITEM);

  await device.goOnline();
  await expect.poll(() => listUploadedKinds(facility)).toEqual(["audio", "photo"]);
  const curator = await openDevice();
  await curator.signIn("curator");
  await curator.open(getChecklistPath(facility));

  await getThumbnail(curator, "photo", "uploaded").click();
  expect((await getPhotoSize(getFullPhoto(curator))).width).toBeGreaterThan(0);
  await getButton(curator, "Next attachment").click();
  await getButton(curator, "Play").click();
  await expect(
    curator.page.getByRole("progressbar", { name: "Playback position" }),
  ).not.toHaveAttribute("aria-valuenow", "0");
});

test("a colleague's video shows a placeholder offline, and loads on reconnecting", async ({
  device,
  openDevice,
  facility,
}) => {
  test.slow();
  await device.grantCameraAndMicrophone();
  await attachToItem(device, ITEM, "video");
  await answerYesAndSave(device, ITEM);
  await expect.poll(() => listUploadedKinds(facility)).toEqual(["video"]);
  const curator = await openDevice();
  await curator.signIn("curator");
  await curator.goOffline();
  await curator.open(getChecklistPath(facility));

  await getThumbnail(curator, "video", "uploaded").click();
  await expect(curator.page.getByText("Not on this device yet")).toBeVisible();
  await curator.goOnline();

  await expect(curator.page.locator("video")).toHaveJSProperty("videoWidth", 640);
});

test("a photo in an otherwise empty draft survives a restart", async ({ device, facility }) => {
  await device.grantCameraAndMicrophone();
  await attachToItem(device, ITEM, "photo");
  await getThumbnail(device, "photo", "draft").waitFor();

  await device.open(getChecklistPath(facility));

  await getThumbnail(device, "photo", "draft").click();
  expect((await getPhotoSize(getFullPhoto(device))).width).toBeGreaterThan(0);
});

test("the camera opens when the user returns with the permission granted", async ({ device }) => {
  await openItemSources(device, ITEM);
  await chooseSource(device, "photo");
  await getButton(device, "Open settings").waitFor();

  await device.grantCameraAndMicrophone();
  await device.page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));

  await expect(getButton(device, "Take photo")).toBeEnabled();
});

test("a retake attaches only the second photo", async ({ device }) => {
  await device.grantCameraAndMicrophone();
  await openItemSources(device, ITEM);
  await captureMedia(device, "photo");

  await getButton(device, "Retake").click();
  await expect(device.page.locator("video")).toHaveJSProperty("readyState", 4);
  await getButton(device, "Take photo").click();
  await acceptCapture(device, "photo");

  await expect(getThumbnail(device, "photo", "draft")).toHaveCount(1);
});

test("closing the recorder during a recording asks first", async ({ device }) => {
  await device.grantCameraAndMicrophone();
  await openItemSources(device, ITEM);
  await startRecording(device, "audio");

  await getButton(device, "Close").click();
  await getButton(device, "Keep it").click();

  await expect(getButton(device, "Stop recording")).toBeVisible();
});

test("Back closes the question about discarding, and keeps the photo", async ({ device }) => {
  await device.grantCameraAndMicrophone();
  await openItemSources(device, ITEM);
  await captureMedia(device, "photo");
  await getButton(device, "Close").click();
  await getButton(device, "Keep it").waitFor();

  // In the preview, Escape reaches a modal as Android's Back button does.
  await device.page.keyboard.press("Escape");

  await expect(getButton(device, "Keep it")).toBeHidden();
  await expect(getButton(device, "Use photo")).toBeVisible();
});

test("a recording can be played on a phone in landscape", async ({ device }) => {
  await device.grantCameraAndMicrophone();
  await openItemSources(device, ITEM);
  await captureMedia(device, "audio");

  await device.page.setViewportSize({ width: 640, height: 320 });

  await expect(getButton(device, "Play")).toBeInViewport({ ratio: 1 });
});

for (const [kind, limit] of [
  ["video", "01:00"],
  ["audio", "05:00"],
] as const) {
  test(`${kind} recording stops itself at ${limit} and keeps the clip`, async ({ device }) => {
    await device.grantCameraAndMicrophone();
    await device.page.clock.install();
    await openItemSources(device, ITEM);
    await startRecording(device, kind);

    await device.page.clock.fastForward(limit);
    await acceptCapture(device, kind);

    await expect(getThumbnail(device, kind, "draft")).toBeVisible();
  });
}

test("a large library photo is reduced to 2048 px and turned upright", async ({ device }) => {
  const photo = await importAndOpenPhoto(device, 4000, 3000);

  expect(await getPhotoSize(photo)).toEqual({ width: 1536, height: 2048 });
});

test("a small library photo is not enlarged", async ({ device }) => {
  const photo = await importAndOpenPhoto(device, 800, 600);

  expect(await getPhotoSize(photo)).toEqual({ width: 600, height: 800 });
});

test("a library photo loses its location", async ({ device }) => {
  const photo = await importAndOpenPhoto(device, 800, 600);

  expect(
    await photo.evaluate(async ({ src }: HTMLImageElement) => (await fetch(src)).text()),
  ).not.toContain(GPS_DATUM);
});

test("a long library video is refused with its length", async ({ device }) => {
  await openItemSources(device, ITEM);

  await chooseLibraryFiles(device, createVideoStub(84));

  await expect(device.page.getByRole("alert")).toContainText("It runs 1:24, and the limit is 1:00");
  await expect(getThumbnail(device, "video", "draft")).toHaveCount(0);
});

test("a damaged library photo is refused", async ({ device }) => {
  await openItemSources(device, ITEM);

  await chooseLibraryFiles(device, {
    name: "cut.jpg",
    mimeType: "image/jpeg",
    buffer: Buffer.from("ffd8ff", "hex"),
  });

  await expect(device.page.getByRole("alert")).toContainText("This file can’t be attached");
});

test("a double tap zooms into a photo", async ({ device }) => {
  await device.grantCameraAndMicrophone();
  await openItemSources(device, ITEM);
  await captureMedia(device, "photo");
  const photo = getFullPhoto(device);

  await photo.dblclick();

  await expect.poll(async () => (await photo.boundingBox())?.width).toBeGreaterThan(1000);
});

test("a photo is removed after a confirmation", async ({ device }) => {
  await device.grantCameraAndMicrophone();
  await attachToItem(device, ITEM, "photo");
  await getThumbnail(device, "photo", "draft").click();

  await getButton(device, "Remove").click();
  await device.page
    .getByRole("dialog", { name: "Remove this photo?" })
    .getByRole("button", { name: "Remove" })
    .click();

  await expect(getFullPhoto(device)).toBeHidden();
  await expect(getThumbnail(device, "photo", "draft")).toHaveCount(0);
});
