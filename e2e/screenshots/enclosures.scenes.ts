import { showPictureToCamera } from "../support/camera-picture";
import { defineScenes, type Scene } from "../support/scenes";
import {
  createLongNamesScene,
  createOfflineScene,
  createReadStateScenes,
} from "../support/state-scenes";
import { openTagSheet } from "../support/tag-sheets";

const getCoralReefPath: Scene["path"] = (facility) =>
  `/enclosure/${facility.getEnclosureId("Coral Reef")}`;
const LONG_NAME = "Indo-Pacific Fringing Reef and Mangrove Nursery, Lower Gallery";

const list: Scene = {
  name: "list",
  variants: "all",
  path: "/enclosures",
  show: ({ page }) =>
    page
      .getByRole("button", { name: /^Amazon River,/ })
      .last()
      .waitFor(),
};

const overview: Scene = {
  name: "overview",
  variants: "all",
  path: getCoralReefPath,
  show: ({ page }) => page.getByRole("button", { name: /^pH, / }).first().waitFor(),
};

const timeline: Scene = {
  name: "timeline",
  variants: ["390", "dark", "320", "large-text"],
  path: getCoralReefPath,
  async show({ page, t }) {
    await page
      .getByRole("button", { name: /Synced$/ })
      .first()
      .waitFor();
    await page
      .getByText(t("enclosures.timeline.title"))
      .evaluate((label) => label.scrollIntoView({ block: "center" }));
  },
};

const printTags: Scene = {
  name: "print-tags",
  variants: "all",
  path: "/tags",
  show: ({ page }) => page.getByRole("checkbox", { name: "Coral Reef", checked: true }).waitFor(),
};

const scan: Scene = {
  name: "scan",
  variants: "all",
  path: "/enclosures",
  async show({ page, device, facility, t }) {
    const sheet = await openTagSheet(device.context, {
      ...facility.definitions,
      facility: { id: "other", name: "Other Zoo" },
    });
    const picture = await sheet.getByRole("article").first().screenshot();
    await device.grantCameraAndMicrophone();
    await showPictureToCamera(page, picture);
    await page.getByRole("button", { name: t("enclosures.scan.title") }).click();
    await page.getByText(t("enclosures.problems.otherFacility.title")).waitFor();
  },
};

defineScenes("enclosures", [
  list,
  ...createReadStateScenes({ name: "list", path: "/enclosures" }),
  {
    name: "list-empty",
    user: "trainee",
    path: "/enclosures",
    show: ({ page, t }) => page.getByText(t("enclosures.emptyMessage")).waitFor(),
  },
  {
    name: "search",
    path: "/enclosures",
    async show({ page }) {
      await page.getByRole("searchbox").fill("peng");
      await page.getByText("PEN-001").waitFor();
    },
  },
  {
    name: "search-empty",
    path: "/enclosures",
    async show({ page, t }) {
      await page.getByRole("searchbox").fill("okapi");
      await page.getByText(t("enclosures.noMatches.title")).waitFor();
    },
  },
  overview,
  ...createReadStateScenes({ name: "overview", path: getCoralReefPath }),
  {
    name: "overview-not-found",
    path: "/enclosure/unknown",
    show: ({ page, t }) => page.getByText(t("common.notFound.title")).waitFor(),
  },
  timeline,
  {
    name: "new-entry",
    path: getCoralReefPath,
    async show({ page, t }) {
      await page.getByRole("button", { name: t("enclosures.newEntry") }).click();
      await page.getByRole("dialog").waitFor();
    },
  },
  printTags,
  {
    name: "print-tags-empty",
    user: "trainee",
    path: "/tags",
    show: ({ page, t }) => page.getByRole("heading", { name: t("home.empty.title") }).waitFor(),
  },
  {
    name: "print-tags-error",
    path: "/tags",
    async show({ page, t }) {
      await page.getByRole("checkbox").first().waitFor();
      await page.evaluate(() => {
        // The app logs the injected error, which is not a finding.
        console.error = () => {};
        URL.createObjectURL = () => {
          throw new Error("Injected fault");
        };
      });
      await page.getByRole("button", { name: t("enclosures.tags.share") }).click();
      await page.getByText(t("enclosures.tags.failed")).waitFor();
    },
  },
  {
    name: "tag-sheet",
    show: ({ device, facility: { definitions } }) => openTagSheet(device.context, definitions),
  },
  scan,
  {
    name: "scan-instruction",
    path: "/enclosures",
    async show({ page, device, t }) {
      await device.grantCameraAndMicrophone();
      await page.getByRole("button", { name: t("enclosures.scan.title") }).click();
      await page.getByText(t("enclosures.scan.instruction")).waitFor();
    },
  },
  {
    name: "scan-no-permission",
    path: "/scan",
    show: ({ page, t }) => page.getByText(t("enclosures.scan.permission")).waitFor(),
  },
  {
    name: "tag-of-other-facility",
    variants: "all",
    path: "/tag/other/unknown",
    show: ({ page, t }) => page.getByText(t("enclosures.problems.otherFacility.title")).waitFor(),
  },
  {
    name: "tag-not-found",
    path: ({ definitions }) => `/tag/${definitions.facility.id}/unknown`,
    show: ({ page, t }) =>
      page.getByText(t("enclosures.problems.unknownEnclosure.title")).waitFor(),
  },
  ...[list, overview, printTags, scan].map(createOfflineScene),
  ...[list, overview, timeline, printTags].map(createLongNamesScene),
  {
    name: "overview-empty-long-names",
    hasHistory: false,
    configure: ({ enclosures }) => void enclosures.push({ name: LONG_NAME, type: "holding" }),
    path: (facility) => `/enclosure/${facility.getEnclosureId(LONG_NAME)}`,
    show: ({ page, t }) => page.getByText(t("notes.none")).waitFor(),
  },
]);
