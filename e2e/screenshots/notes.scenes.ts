import { defineScenes, type Scene } from "../support/scenes";
import {
  createLongNamesScene,
  createOfflineScene,
  createReadStateScenes,
  revokePermission,
} from "../support/state-scenes";
import type { TestFacility } from "../support/test-facility";

const getFormPath = (facility: TestFacility) =>
  `/note/new?enclosureId=${facility.getEnclosureId("Coral Reef")}`;

const showNotFound: Scene["show"] = ({ page, t }) =>
  page.getByText(t("common.notFound.title")).waitFor();

const form: Scene = {
  name: "form",
  variants: "all",
  path: getFormPath,
  show: ({ page }) =>
    page
      .getByRole("textbox")
      .fill("Return pump was restarted at 9:15. Watch the sump level this afternoon."),
};

const note: Scene = {
  name: "note",
  variants: "all",
  path: (facility) => `/enclosure/${facility.getEnclosureId("Coral Reef")}`,
  async show({ page, t }) {
    await page.getByRole("button", { name: /^Yellow tang is hiding/ }).click();
    await page.getByRole("button", { name: t("corrections.void.action") }).waitFor();
  },
};

defineScenes("notes", [
  form,
  note,
  {
    ...note,
    name: "void",
    variants: ["390"],
    async show(context) {
      await note.show(context);
      await context.page
        .getByRole("button", { name: context.t("corrections.void.action") })
        .click();
      await context.page.getByRole("dialog").waitFor();
    },
  },
  ...[form, note].map(createOfflineScene),
  ...createReadStateScenes({ name: "form", path: getFormPath }),
  ...createReadStateScenes({ name: "note", path: "/note/unknown" }),
  { name: "form-not-found", path: "/note/new?enclosureId=unknown", show: showNotFound },
  { name: "note-not-found", path: "/note/unknown", show: showNotFound },
  ...[form, note].map(createLongNamesScene),
  {
    name: "form-no-permission",
    hasHistory: false,
    configure: revokePermission("note.write"),
    path: getFormPath,
    show: ({ page, t }) => page.getByText(t("common.noPermission.title")).waitFor(),
  },
]);
