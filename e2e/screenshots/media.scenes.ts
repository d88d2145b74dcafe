import { getButton } from "../support/accounts";
import { API_URL } from "../support/addresses";
import { createVideoStub, drawPhoto } from "../support/media-files";
import {
  answerYesAndSave,
  attachToItem,
  captureMedia,
  chooseLibraryFiles,
  chooseSource,
  getThumbnail,
  openItemSources,
  startRecording,
  waitForViewfinder,
} from "../support/media-steps";
import { defineScenes, type Scene, type SceneContext } from "../support/scenes";
import type { TestFacility } from "../support/test-facility";

const ITEM = "All animals seen";
const PHONE_LANDSCAPE = { width: 844, height: 390 };

const getChecklistPath = (facility: TestFacility) =>
  `/checklists/${facility.getEnclosureId("Coral Reef")}`;

const CHECKLIST: Pick<Scene, "path" | "hasHistory"> = { path: getChecklistPath, hasHistory: false };

const WATER_GRID: Pick<Scene, "path" | "hasHistory"> = { path: "/water", hasHistory: false };

async function openCellSources({ device, page, t }: SceneContext) {
  await device.grantCameraAndMicrophone();
  await page.getByRole("textbox", { name: "Coral Reef, pH" }).fill("8.2");
  await getButton(device, t("water.note.add")).click();
  await page.getByRole("button", { name: t("media.attach", { subject: "" }) }).click();
}

async function openSources({ device }: SceneContext) {
  await device.grantCameraAndMicrophone();
  await openItemSources(device, ITEM);
}

async function attachPhoto({ device, page }: SceneContext) {
  await openItemSources(device, ITEM);
  await chooseLibraryFiles(device, await drawPhoto(page, 1500, 2000));
  await page.getByRole("dialog").waitFor({ state: "detached" });
}

async function attachPhotoAndAudio(context: SceneContext) {
  await context.device.grantCameraAndMicrophone();
  await attachPhoto(context);
  await attachToItem(context.device, ITEM, "audio");
}

defineScenes("media", [
  {
    name: "sources",
    ...CHECKLIST,
    variants: ["390", "dark", "spanish", "large-text", "320"],
    async show(context) {
      await attachPhotoAndAudio(context);
      await openSources(context);
      await context.page.getByText(context.t("media.sources.libraryHint")).waitFor();
    },
  },
  {
    name: "library-refusal",
    ...CHECKLIST,
    async show(context) {
      await openSources(context);
      await chooseLibraryFiles(context.device, createVideoStub(84));
      await context.page.getByRole("alert").waitFor();
    },
  },
  {
    name: "permission-denied",
    ...CHECKLIST,
    variants: ["390", "spanish"],
    async show({ device, t }) {
      await openItemSources(device, ITEM);
      await chooseSource(device, "photo");
      await getButton(device, t("media.permission.openSettings")).waitFor();
    },
  },
  {
    name: "camera",
    ...CHECKLIST,
    variants: ["390", "320"],
    async show(context) {
      await openSources(context);
      await chooseSource(context.device, "photo");
      await waitForViewfinder(context.device);
    },
  },
  {
    name: "video-recording",
    ...CHECKLIST,
    async show(context) {
      await openSources(context);
      await startRecording(context.device, "video");
    },
  },
  {
    name: "video-review",
    ...CHECKLIST,
    async show(context) {
      await openSources(context);
      await captureMedia(context.device, "video");
    },
  },
  {
    name: "audio-recording",
    ...CHECKLIST,
    variants: ["390", "320"],
    async show(context) {
      await openSources(context);
      await startRecording(context.device, "audio");
    },
  },
  {
    name: "audio-review",
    ...CHECKLIST,
    variants: ["390", "320"],
    async show(context) {
      await openSources(context);
      await captureMedia(context.device, "audio");
    },
  },
  {
    name: "camera-landscape",
    ...CHECKLIST,
    async show(context) {
      await openSources(context);
      await chooseSource(context.device, "video");
      await waitForViewfinder(context.device);
      await context.page.setViewportSize(PHONE_LANDSCAPE);
    },
  },
  {
    name: "audio-review-landscape",
    ...CHECKLIST,
    async show(context) {
      await openSources(context);
      await captureMedia(context.device, "audio");
      await context.page.setViewportSize(PHONE_LANDSCAPE);
    },
  },
  {
    name: "discard",
    ...CHECKLIST,
    async show(context) {
      await openSources(context);
      await captureMedia(context.device, "photo");
      await getButton(context.device, context.t("common.close")).click();
      await context.page.getByText(context.t("media.capture.discardMessage")).waitFor();
    },
  },
  {
    name: "thumbnails",
    ...CHECKLIST,
    variants: ["390", "dark"],
    show: attachPhotoAndAudio,
  },
  {
    name: "viewer",
    ...CHECKLIST,
    variants: ["390", "large-text", "320"],
    async show(context) {
      await attachPhotoAndAudio(context);
      await getThumbnail(context.device, "photo", "draft").click();
      await getButton(context.device, context.t("media.viewer.next")).waitFor();
    },
  },
  {
    name: "viewer-offline",
    ...CHECKLIST,
    async show(context) {
      const { device, page, facility, t } = context;
      const checklistPath = getChecklistPath(facility);
      await attachPhoto(context);
      await answerYesAndSave(device, ITEM);
      await device.open(checklistPath);
      await getThumbnail(device, "photo", "uploaded").waitFor();
      await device.goOffline();
      // The preview's files are in Cache Storage.
      await page.evaluate(() => caches.delete("tidefern-media"));
      await device.open(checklistPath);
      await getThumbnail(device, "photo", "uploaded").click();
      await page.getByText(t("media.viewer.offlineTitle")).waitFor();
    },
  },
  {
    name: "grid-sources",
    ...WATER_GRID,
    variants: ["820"],
    async show(context) {
      const { device, page, t } = context;
      await openCellSources(context);
      await chooseLibraryFiles(device, await drawPhoto(page, 2000, 1500));
      await page.getByText(t("media.sources.libraryHint")).waitFor({ state: "detached" });
      await getThumbnail(device, "photo", "draft").waitFor();
    },
  },
  {
    name: "grid-camera",
    ...WATER_GRID,
    variants: ["1180"],
    async show(context) {
      await openCellSources(context);
      await chooseSource(context.device, "video");
      await waitForViewfinder(context.device);
    },
  },
  {
    name: "uploads",
    variants: ["390", "spanish", "large-text", "320"],
    ...CHECKLIST,
    async show(context) {
      const { device, page, t } = context;
      await attachPhotoAndAudio(context);
      await page.route(`${API_URL}/media/*/content*`, (route) => route.abort(), { times: 1 });
      await answerYesAndSave(device, ITEM);
      await page
        .getByRole("button", { name: t("home.tiles.sync") })
        .last()
        .click();
      await page.getByText(t("media.uploads.errors.unreachable")).waitFor();
    },
  },
]);
