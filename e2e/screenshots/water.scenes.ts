import { defineScenes, type SceneContext } from "../support/scenes";
import { createReadStateScenes, revokePermission } from "../support/state-scenes";
import type { TestFacility } from "../support/test-facility";
import { fillReadings, getReadingInput } from "../support/water";

const getFormPath = (facility: TestFacility) => `/water/${facility.getEnclosureId("Coral Reef")}`;
const getHistoryPath = (facility: TestFacility) => `${getFormPath(facility)}?tab=history`;
const getListPath = (facility: TestFacility) =>
  `/water/history/${facility.getEnclosureId("Coral Reef")}/${facility.getParameterId("pH")}`;

const LONG_EXHIBIT_NAME = "Indo-Pacific Coral Reef Propagation and Quarantine System B";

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
  await getReadingInput(page, "pH").fill("8.17");
}

async function saveCorrection(context: SceneContext): Promise<void> {
  const { page, t, device } = context;
  await device.goOffline();
  await openCorrection(context);
  await page.getByRole("button", { name: t("water.reasons.typo") }).click();
  await page.getByRole("button", { name: t("corrections.correct.save") }).click();
  await page.getByRole("heading", { name: t("corrections.title") }).waitFor();
}

defineScenes("water", [
  {
    name: "picker",
    path: "/water",
    variants: ["390", "dark", "spanish", "320"],
    show: ({ page }) => page.getByRole("button", { name: /^Coral Reef/ }).waitFor(),
  },
  {
    name: "picker-empty",
    user: "trainee",
    path: "/water",
    show: ({ page, t }) => page.getByText(t("water.picker.noExhibitsMessage")).waitFor(),
  },
  { name: "form", path: getFormPath, variants: "all", show: fillForm },
  {
    name: "form-blank",
    path: (facility) => `/water/${facility.getEnclosureId("Moon Jellies")}`,
    show: ({ page }) => getReadingInput(page, "pH").waitFor(),
  },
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
    name: "form-long-names",
    hasHistory: false,
    variants: ["320"],
    configure({ enclosures, parameters }) {
      enclosures.push({ name: LONG_EXHIBIT_NAME, type: "holding" });
      parameters.unshift({
        name: "Heterotrophic bacteria plate count",
        unit: "CFU/100 mL",
        decimals: 0,
        max: 500,
      });
    },
    path: (facility) => `/water/${facility.getEnclosureId(LONG_EXHIBIT_NAME)}`,
    show: ({ page }) => getReadingInput(page, "Heterotrophic bacteria plate count").fill("420"),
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
  {
    name: "form-no-permission",
    hasHistory: false,
    configure: revokePermission("water.write"),
    path: getFormPath,
    async show({ page, t }) {
      await page.getByRole("tab", { name: t("water.tabs.test") }).click();
      await page.getByText(t("water.noPermission")).waitFor();
    },
  },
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
    name: "history",
    path: getHistoryPath,
    variants: ["390", "dark", "spanish", "320"],
    show: ({ page }) => page.getByRole("img", { name: /^pH/ }).waitFor(),
  },
  {
    name: "history-point",
    path: getHistoryPath,
    show: ({ page }) =>
      page.getByRole("img", { name: /^pH/ }).click({ position: { x: 280, y: 40 } }),
  },
  {
    name: "history-empty",
    hasHistory: false,
    path: getHistoryPath,
    show: ({ page, t }) => page.getByText(t("water.history.noReadingsMessage")).waitFor(),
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
    name: "readings",
    path: getListPath,
    variants: "all",
    show: ({ page, t }) => page.getByText(t("water.history.lowest")).waitFor(),
  },
  { name: "reading", path: getListPath, variants: "all", show: saveCorrection },
  { name: "correction", path: getListPath, variants: ["390", "320"], show: openCorrection },
]);

defineScenes("alerts", [
  {
    name: "open",
    user: "curator",
    path: "/alerts",
    variants: "all",
    show: ({ page }) => page.getByRole("group", { name: "Coral Reef, pH" }).waitFor(),
  },
  {
    name: "offline",
    path: "/alerts",
    async show({ page, device }) {
      await page.getByRole("group", { name: "Coral Reef, pH" }).waitFor();
      await device.goOffline();
      await page.getByText(/^Offline/).waitFor();
    },
  },
  ...createReadStateScenes({ name: "open", path: "/alerts" }),
  {
    name: "empty",
    hasHistory: false,
    path: "/alerts",
    show: ({ page, t }) => page.getByText(t("alerts.empty.title")).waitFor(),
  },
]);
