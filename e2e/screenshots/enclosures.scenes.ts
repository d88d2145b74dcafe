import { showPictureToCamera } from "../support/camera-picture";
import { expect } from "../support/fixtures";
import { defineScenes, type Scene } from "../support/scenes";
import { createReadStateScenes, revokePermission } from "../support/state-scenes";
import { openTagSheet } from "../support/tag-sheets";

const coralReefPath: Scene["path"] = (facility) =>
  `/enclosure/${facility.getEnclosureId("Coral Reef")}`;
const newNotePath: Scene["path"] = (facility) =>
  `/note/new?enclosureId=${facility.getEnclosureId("Coral Reef")}`;
const LONG_NAME = "Indo-Pacific Fringing Reef and Mangrove Nursery, Lower Gallery";

defineScenes("enclosures", [
  {
    name: "list",
    variants: "all",
    path: "/enclosures",
    show: ({ page }) =>
      expect(page.getByRole("button", { name: /^Moon Jellies,/ }).last()).toBeAttached(),
  },
  {
    name: "search",
    path: "/enclosures",
    async show({ page }) {
      await page.getByRole("searchbox").fill("peng");
      await expect(page.getByText("PEN-001")).toBeVisible();
    },
  },
  {
    name: "overview",
    variants: "all",
    path: coralReefPath,
    show: ({ page }) => expect(page.getByRole("button", { name: /^pH, / }).first()).toBeVisible(),
  },
  {
    name: "timeline",
    path: coralReefPath,
    async show({ page, t }) {
      await page
        .getByRole("button", { name: /Synced$/ })
        .first()
        .waitFor();
      await page
        .getByText(t("enclosures.timeline.title"))
        .evaluate((label) => label.scrollIntoView());
    },
  },
  {
    name: "new-entry",
    path: coralReefPath,
    async show({ page, t }) {
      await page.getByRole("button", { name: t("enclosures.newEntry") }).click();
      await expect(page.getByRole("dialog")).toBeVisible();
    },
  },
  {
    name: "note-form",
    variants: "all",
    path: newNotePath,
    show: ({ page }) =>
      page
        .getByRole("textbox")
        .fill("Return pump was restarted at 9:15. Watch the sump level this afternoon."),
  },
  {
    name: "note",
    variants: "all",
    path: coralReefPath,
    async show({ page, t }) {
      await page.getByRole("button", { name: /^Yellow tang is hiding/ }).click();
      await expect(page.getByRole("button", { name: t("corrections.void.action") })).toBeVisible();
    },
  },
  {
    name: "print-tags",
    variants: "all",
    path: "/tags",
    show: ({ page }) => expect(page.getByRole("checkbox", { name: "Coral Reef" })).toBeChecked(),
  },
  {
    name: "tag-sheet",
    show: ({ device, facility: { definitions } }) => openTagSheet(device.context, definitions),
  },
  {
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
      await expect(page.getByText(t("enclosures.problems.otherFacility.title"))).toBeVisible();
    },
  },
  {
    name: "scan-denied",
    path: "/scan",
    show: ({ page, t }) => expect(page.getByText(t("enclosures.scan.permission"))).toBeVisible(),
  },
  {
    name: "unknown-tag",
    path: ({ definitions }) => `/tag/${definitions.facility.id}/unknown`,
    show: ({ page, t }) =>
      expect(page.getByText(t("enclosures.problems.unknownEnclosure.title"))).toBeVisible(),
  },
  {
    name: "not-found",
    path: "/enclosure/unknown",
    show: ({ page, t }) => expect(page.getByText(t("common.notFound.title"))).toBeVisible(),
  },
  {
    name: "note-not-found",
    path: "/note/unknown",
    show: ({ page, t }) => expect(page.getByText(t("common.notFound.title"))).toBeVisible(),
  },
  ...createReadStateScenes({ name: "list", path: "/enclosures" }),
  ...createReadStateScenes({ name: "overview", path: coralReefPath }),
  ...createReadStateScenes({ name: "note-form", path: newNotePath }),
  ...createReadStateScenes({ name: "note", path: "/note/unknown" }),
  {
    name: "note-no-permission",
    hasHistory: false,
    configure: revokePermission("note.write"),
    path: newNotePath,
    show: ({ page, t }) => expect(page.getByText(t("common.noPermission.title"))).toBeVisible(),
  },
  {
    name: "empty",
    user: "trainee",
    hasHistory: false,
    path: "/enclosures",
    show: ({ page, t }) => expect(page.getByText(t("enclosures.emptyMessage"))).toBeVisible(),
  },
  {
    name: "long-name-without-entries",
    hasHistory: false,
    configure: ({ enclosures }) => void enclosures.push({ name: LONG_NAME, type: "holding" }),
    path: (facility) => `/enclosure/${facility.getEnclosureId(LONG_NAME)}`,
    show: ({ page, t }) => expect(page.getByText(t("notes.none"))).toBeAttached(),
  },
]);
