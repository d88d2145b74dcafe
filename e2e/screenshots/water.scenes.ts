import { defineScenes, type Scene, type SceneContext } from "../support/scenes";
import {
  createLongNamesScene,
  createOfflineScene,
  createReadStateScenes,
  revokePermission,
} from "../support/state-scenes";
import type { TestFacility } from "../support/test-facility";
import { fillReadings, getReadingInput } from "../support/water";

const getFormPath = (facility: TestFacility) => `/water/${facility.getEnclosureId("Coral Reef")}`;
const getHistoryPath = (facility: TestFacility) => `${getFormPath(facility)}?tab=history`;
const getListPath = (facility: TestFacility) =>
  `/water/history/${facility.getEnclosureId("Coral Reef")}/${facility.getParameterId("pH")}`;

async function fillForm({ page, t }: SceneContext): Promise<void> {
  await fillReadings(page, {
    Temperature: "25.4",
    pH: "8.70",
    Salinity: "35.0",
    "Total ammonia": "<0.02",
  });
  await getReadingInput(page, "Total ammonia").blur();
  await page.getByRole("textbox", { name: t("water.note.label", { subject: "pH" }) }).waitFor();
  await page.getByRole("tablist").scrollIntoViewIfNeeded();
}

async function fillGrid({ page, t }: SceneContext): Promise<void> {
  await page.getByRole("tab", { name: t("common.allExhibits") }).click();
  await fillReadings(page, {
    "Coral Reef, Temperature": "25.4",
    "Coral Reef, pH": "8.70",
    "Coral Reef, Salinity": "35.0",
    "Coral Reef, Total ammonia": "<0.02",
    "Amazon River, Temperature": "27.6",
    "Amazon River, pH": "6.60",
    "Amazon River, Nitrite": "0.25",
    "Moon Jellies, Temperature": "16.2",
    "Moon Jellies, pH": "8.18",
    "Moon Jellies, Salinity": "32.",
  });
}

async function openLatestReading({ page, t }: SceneContext): Promise<void> {
  await page
    .getByRole("button")
    .filter({ has: page.getByRole("img", { name: t("water.status.above") }) })
    .first()
    .click();
  await page.getByRole("button", { name: t("corrections.correct.action"), exact: true }).waitFor();
}

async function openCorrection(context: SceneContext): Promise<void> {
  const { page, t } = context;
  await openLatestReading(context);
  await page.getByRole("button", { name: t("corrections.correct.action"), exact: true }).click();
  // `click` waits for the sheet to stop moving. Focusing a moving input scrolls the sheet's frame.
  await page.getByRole("heading", { name: t("corrections.correct.title") }).click();
  await getReadingInput(page, "pH").fill("8.17");
}

async function saveCorrection(context: SceneContext): Promise<void> {
  const { page, t, device } = context;
  await device.goOffline();
  await openCorrection(context);
  await page.getByRole("button", { name: t("water.reasons.typo") }).click();
  await page.getByRole("button", { name: t("corrections.correct.save") }).click();
  await page.getByRole("heading", { name: t("corrections.title") }).waitFor();
  await page.getByText(t("common.savedOnDevice")).waitFor({ state: "hidden" });
}

const picker: Scene = {
  name: "picker",
  path: "/water",
  variants: "all",
  show: ({ page, t, isTablet }) =>
    page
      .getByText(isTablet ? t("alerts.retest") : t("water.picker.dueCount", { count: 3 }))
      .filter({ visible: true })
      .first()
      .waitFor(),
};

const blankForm: Scene = {
  name: "form-blank",
  path: getFormPath,
  show: ({ page }) =>
    page
      .getByText(/8\.70$/)
      .first()
      .waitFor(),
};

const history: Scene = {
  name: "history",
  path: getHistoryPath,
  variants: "all",
  show: ({ page }) => page.getByRole("img", { name: /^pH/ }).waitFor(),
};

const readings: Scene = {
  name: "readings",
  path: getListPath,
  variants: "all",
  show: ({ page, t }) => page.getByText(t("water.history.lowest")).waitFor(),
};

const reading: Scene = { name: "reading", path: getListPath, show: openLatestReading };

const WITHOUT_PERMISSION: Omit<Scene, "name"> = {
  hasHistory: false,
  configure: revokePermission("water.write"),
  async show({ page, t }) {
    await page.getByRole("tab", { name: t("water.tabs.test") }).click();
    await page.getByText(t("water.noPermission")).waitFor();
  },
};

const mainScenes = [picker, blankForm, history, readings, reading];

defineScenes("water", [
  ...mainScenes,
  ...mainScenes.map(createOfflineScene),
  {
    name: "picker-empty",
    user: "trainee",
    path: "/water",
    show: ({ page, t }) => page.getByText(t("water.picker.noExhibitsMessage")).waitFor(),
  },
  { name: "form", path: getFormPath, variants: "all", show: fillForm },
  {
    name: "form-invalid-and-ammonia",
    path: (facility) => `/water/${facility.getEnclosureId("Amazon River")}`,
    async show({ page, t }) {
      await fillReadings(page, {
        Temperature: "27",
        pH: "6.9",
        "Total ammonia": "0.05",
        Nitrate: "1,250",
      });
      await page.getByRole("alert").waitFor();
      await page.getByText(t("water.ammonia.title")).waitFor();
    },
  },
  {
    name: "sample-time",
    path: getFormPath,
    async show({ page, t }) {
      await page.getByRole("button", { name: t("water.sampledNow") }).click();
      await page.getByRole("dialog").waitFor();
    },
  },
  ...createReadStateScenes({ name: "form", path: getFormPath }),
  ...createReadStateScenes({ name: "picker", path: "/water" }),
  ...createReadStateScenes({ name: "history", path: getHistoryPath }),
  ...createReadStateScenes({ name: "readings", path: getListPath }),
  ...createReadStateScenes({ name: "reading", path: "/water/reading/unknown" }),
  {
    name: "reading-not-found",
    path: "/water/reading/unknown",
    show: ({ page, t }) => page.getByText(t("water.notFound.reading")).waitFor(),
  },
  {
    name: "not-found",
    path: "/water/unknown",
    show: ({ page, t }) => page.getByText(t("water.notFound.exhibit")).waitFor(),
  },
  { name: "grid", user: "curator", path: "/water", variants: ["820", "1180"], show: fillGrid },
  {
    name: "grid-notes",
    user: "curator",
    path: "/water",
    variants: ["1180"],
    async show(context) {
      await fillGrid(context);
      await context.page
        .getByRole("button", { name: context.t("water.grid.notesNeeded", { count: 2 }) })
        .click();
      await context.page.getByRole("dialog").waitFor();
    },
  },
  {
    name: "history-point",
    path: getHistoryPath,
    show: ({ page }) =>
      page.getByRole("img", { name: /^pH/ }).click({ position: { x: 280, y: 40 } }),
  },
  {
    name: "history-tablet",
    user: "curator",
    path: "/water",
    variants: ["820", "1180"],
    async show({ page, t }) {
      await page.getByRole("tab", { name: t("water.tabs.history") }).click();
      await page.getByRole("img", { name: /^pH/ }).waitFor();
    },
  },
  {
    name: "readings-not-found",
    path: "/water/history/unknown/unknown",
    show: ({ page, t }) => page.getByText(t("water.notFound.exhibit")).waitFor(),
  },
  { name: "reading-corrected", path: getListPath, variants: "all", show: saveCorrection },
  {
    name: "correction",
    path: getListPath,
    variants: ["390", "320", "large-text"],
    show: openCorrection,
  },
  {
    name: "correction-draft",
    path: getListPath,
    async show(context) {
      await openCorrection(context);
      await context.page.getByRole("button", { name: context.t("common.close") }).click();
      await context.page.getByRole("dialog").waitFor({ state: "detached" });
    },
  },
  ...mainScenes.map(createLongNamesScene),
  {
    ...createLongNamesScene({ ...picker, name: "grid" }),
    variants: ["820"],
  },
  {
    name: "history-empty",
    hasHistory: false,
    path: getHistoryPath,
    show: ({ page, t }) => page.getByText(t("water.history.noReadingsMessage")).waitFor(),
  },
  {
    name: "readings-empty",
    hasHistory: false,
    path: getListPath,
    show: ({ page, t }) => page.getByText(t("water.history.noReadingsMessage")).waitFor(),
  },
  {
    name: "form-empty",
    hasHistory: false,
    configure(configuration) {
      configuration.parameters = [];
      configuration.ranges = [];
    },
    path: getFormPath,
    show: ({ page, t }) => page.getByText(t("water.noParameters.title")).waitFor(),
  },
  { name: "form-no-permission", path: getFormPath, ...WITHOUT_PERMISSION },
  { name: "grid-no-permission", path: "/water", variants: ["820"], ...WITHOUT_PERMISSION },
]);
