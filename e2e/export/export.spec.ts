import { readFile } from "node:fs/promises";

import type { Page } from "@playwright/test";

import { API_URL } from "../support/addresses";
import type { Device } from "../support/device";
import { expect, test } from "../support/fixtures";

const reefReading = {
  user: "aquarist",
  enclosure: "Coral Reef",
  parameter: "pH",
  value: 8.15,
} as const;

async function openExportScreen(device: Device) {
  const { page, t } = device;
  await device.signIn("curator");
  await page.getByRole("tab", { name: t("home.tabs.settings") }).click();
  await page.getByRole("button", { name: t("export.title") }).click();
  return page.getByRole("button", { name: t("export.share") });
}

async function readNextDownload(page: Page) {
  const download = await page.waitForEvent("download");
  const [, ...rows] = (await readFile(await download.path(), "utf8")).trimEnd().split("\r\n");
  return { fileName: download.suggestedFilename(), rows };
}

test("a curator shares the readings of one enclosure", async ({ facility, openDevice }) => {
  await facility.postReading(reefReading);
  await facility.postReading({ ...reefReading, enclosure: "Moon Jellies" });
  const device = await openDevice();
  const { page } = device;
  const shareButton = await openExportScreen(device);
  await page.getByRole("button", { name: "All enclosures" }).click();
  await page.getByRole("checkbox", { name: "Coral Reef" }).click();
  await page.getByRole("button", { name: "Done" }).click();

  const [{ fileName, rows }] = await Promise.all([readNextDownload(page), shareButton.click()]);

  expect(fileName).toMatch(/^water-readings_[\d-]{10}_[\d-]{10}\.csv$/);
  expect(rows).toEqual([expect.stringContaining(",Coral Reef,pH,,8.15,,7.8,8.4,No,")]);
});

test("a picked first day and kind decide what is exported", async ({ facility, openDevice }) => {
  await facility.postNote({ user: "aquarist", enclosure: "Coral Reef", text: "Skimmer is noisy" });
  const device = await openDevice();
  const { page } = device;
  const shareButton = await openExportScreen(device);
  await page.getByRole("radio", { name: "Notes" }).click();
  await page.getByRole("button", { name: "From:" }).click();
  await page.getByRole("textbox", { name: "First day" }).fill("2024-02-29");
  await page.getByRole("button", { name: "Done" }).click();

  const [{ fileName, rows }] = await Promise.all([readNextDownload(page), shareButton.click()]);

  expect(fileName).toContain("notes_2024-02-29_");
  expect(rows).toEqual([expect.stringContaining("Skimmer is noisy")]);
});

test("a device with decimal commas gets semicolons", async ({ facility, openDevice }) => {
  await facility.postReading(reefReading);
  const device = await openDevice({ locale: "es-ES" });
  const shareButton = await openExportScreen(device);

  const [{ rows }] = await Promise.all([readNextDownload(device.page), shareButton.click()]);

  expect(rows).toEqual([expect.stringContaining(";Coral Reef;pH;;8,15;")]);
});

test("a Wi-Fi portal's page is reported instead of shared", async ({ openDevice }) => {
  const device = await openDevice();
  const shareButton = await openExportScreen(device);
  await device.context.route(`${API_URL}/exports/**`, (route) =>
    route.fulfill({ contentType: "text/html", body: "<h1>Guest Wi-Fi</h1>" }),
  );

  await shareButton.click();

  await expect(device.page.getByText("The download didn’t finish.")).toBeVisible();
});

test("sharing is disabled offline, with the reason", async ({ openDevice }) => {
  const device = await openDevice();
  const shareButton = await openExportScreen(device);

  await device.goOffline();

  await expect(shareButton).toBeDisabled();
  await expect(device.page.getByText("Exporting needs a connection.")).toBeVisible();
});

test("a deep link without records.export shows the no-permission state", async ({ openDevice }) => {
  const device = await openDevice();
  await device.signIn("aquarist");

  await device.open("/export");

  await expect(device.page.getByText("You don’t have permission")).toBeVisible();
});
