import type { Page } from "@playwright/test";

import {
  getChoice,
  getEnclosureRow,
  getSyncBadge,
  saveTemperature,
} from "../support/checklist-actions";
import { getSaveButton } from "../support/form-actions";
import type { Device } from "../support/device";
import { expect, test } from "../support/fixtures";

async function answerThreeItemsOffline(device: Device) {
  const { page } = device;
  await device.signIn("aquarist");
  await device.goOffline();
  await getEnclosureRow(page, "Coral Reef").click();
  for (const label of ["All animals seen", "Pumps running", "Windows cleaned"]) {
    await getChoice(page, label, "Yes").click();
  }
  await getSaveButton(page).click();
}

function openChecklists(page: Page) {
  return page.getByRole("button", { name: /^Checklists/ }).click();
}

test("check 2: three items completed offline show as progress and as 3 pending", async ({
  openDevice,
}) => {
  const device = await openDevice();

  await answerThreeItemsOffline(device);

  await expect(getEnclosureRow(device.page, "Coral Reef")).toContainText("3/7");
  await expect(getSyncBadge(device.page)).toHaveAccessibleName("3 pending");
});

test("check 3: the pending entries sync within a minute of reconnecting", async ({
  facility,
  openDevice,
}) => {
  const device = await openDevice();
  const { page } = device;
  await answerThreeItemsOffline(device);
  await expect(getSyncBadge(page)).toHaveAccessibleName("3 pending");

  await device.goOnline();

  await expect(getSyncBadge(page)).toHaveAccessibleName("0 pending", { timeout: 60_000 });
  await getSyncBadge(page).click();
  await expect(page.getByRole("button", { name: /Coral Reef.*, Synced$/ })).toHaveCount(3);
  expect(await facility.query("SELECT value FROM checklist_entries")).toHaveLength(3);
});

test("check 7: on a tablet, Checklists opens a grid of enclosures and items", async ({
  openDevice,
}) => {
  const device = await openDevice({ size: "tablet" });
  await device.signIn("curator");

  await openChecklists(device.page);
  await device.page.getByRole("tab", { name: "All exhibits" }).click();

  await expect(getChoice(device.page, "Coral Reef, All animals seen", "Yes")).toBeVisible();
  await expect(getChoice(device.page, "Kelp Forest, Pumps running", "Yes")).toBeVisible();
});

test("check 7: on a phone, Checklists opens the form of one enclosure", async ({ openDevice }) => {
  const device = await openDevice();
  await device.signIn("aquarist");

  await openChecklists(device.page);

  await expect(device.page.getByRole("heading", { name: "Coral Reef" })).toBeVisible();
  await expect(getChoice(device.page, "All animals seen", "Yes")).toBeVisible();
  await expect(device.page.getByRole("radiogroup", { name: "Pumps running" })).toHaveCount(1);
});

test("check 10: an item edited on another device meanwhile conflicts, and shows both values", async ({
  openDevice,
}) => {
  const device = await openDevice();
  const { page } = device;
  await device.signIn("aquarist");
  await device.goOffline();
  await saveTemperature(page, "Coral Reef", "25.4");
  const secondDevice = await openDevice();
  await secondDevice.signIn("relief");
  await Promise.all([
    secondDevice.page.waitForResponse("**/checklist-entries"),
    saveTemperature(secondDevice.page, "Coral Reef", "25.9"),
  ]);

  await device.goOnline();
  await getSyncBadge(page).click();
  await page.getByRole("button", { name: /^Temperature.*, Conflict$/ }).click();

  await expect(page.getByRole("group", { name: /^Yours: 25\.4 °C, You/ })).toBeVisible();
  await expect(
    page.getByRole("group", { name: /^On record: 25\.9 °C, Relief Keeper/ }),
  ).toBeVisible();
  await expect(page.getByRole("button", { name: "Retry with my value" })).toBeVisible();
  await expect(page.getByRole("button", { name: "Discard my version" })).toBeVisible();
});
