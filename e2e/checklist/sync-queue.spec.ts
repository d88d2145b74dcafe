import type { Page } from "@playwright/test";

import { getEnclosureRow, getSyncBadge, saveTemperature } from "../support/checklist-actions";
import type { Device } from "../support/device";
import { expect, test } from "../support/fixtures";
import type { TestFacility } from "../support/test-facility";

const RELIEF_TEMPERATURE = {
  user: "relief",
  enclosure: "Coral Reef",
  item: "Temperature",
} as const;

async function saveOffline(device: Device) {
  await device.signIn("aquarist");
  await device.goOffline();
  await saveTemperature(device.page, "Coral Reef", "25.4");
  await getSyncBadge(device.page).click();
}

function openConflict(page: Page) {
  return page.getByRole("button", { name: /^Temperature.*, Conflict$/ }).click();
}

async function createConflict(device: Device, facility: TestFacility) {
  await saveOffline(device);
  await facility.postAnswer({ ...RELIEF_TEMPERATURE, value: 25.9 });
  await device.goOnline();
  await openConflict(device.page);
}

function readServerAnswers(facility: TestFacility) {
  return facility.query("SELECT value, version FROM checklist_entries ORDER BY sequence");
}

test("Retry with my value replaces the value on record, and keeps its history", async ({
  facility,
  openDevice,
}) => {
  const device = await openDevice();
  await createConflict(device, facility);

  await device.page.getByRole("button", { name: "Retry with my value" }).click();

  await expect(device.page.getByText("Everything is synced")).toBeVisible();
  expect(await readServerAnswers(facility)).toEqual([
    { value: 25.9, version: 1 },
    { value: 25.4, version: 2 },
  ]);
});

test("Discard my version shows the value on record", async ({ facility, openDevice }) => {
  const device = await openDevice();
  const { page } = device;
  await createConflict(device, facility);

  await page.getByRole("button", { name: "Discard my version" }).click();
  await page.getByText("Everything is synced").waitFor();
  await page.getByRole("button", { name: "Back" }).click();
  await getEnclosureRow(page, "Coral Reef").click();

  await expect(page.getByRole("textbox", { name: "Temperature" })).toHaveValue("25.9");
});

test("an edit made while the user chooses causes a second conflict", async ({
  facility,
  openDevice,
}) => {
  const device = await openDevice();
  const { page } = device;
  await createConflict(device, facility);
  await facility.postAnswer({ ...RELIEF_TEMPERATURE, value: 26.1, baseVersion: 1 });

  await Promise.all([
    page.waitForResponse("**/checklist-entries"),
    page.getByRole("button", { name: "Retry with my value" }).click(),
  ]);
  await openConflict(page);

  await expect(page.getByRole("group", { name: /^On record: 26\.1 °C/ })).toBeVisible();
});

test("a 403 shows as failed with the reason forbidden", async ({ facility, openDevice }) => {
  const device = await openDevice();
  await saveOffline(device);
  await facility.configure(({ users }) => {
    users.find(({ username }) => username === "aquarist")!.permissions = ["field.access"];
  });

  await device.goOnline();

  await expect(
    device.page.getByRole("button", { name: /^Temperature.*, Failed, .*forbidden/ }),
  ).toBeVisible();
});

test("an entry that was never sent is deleted after a confirmation", async ({ openDevice }) => {
  const device = await openDevice();
  const { page } = device;
  await saveOffline(device);

  await page.getByRole("button", { name: /^Temperature.*, Waiting$/ }).click();
  await page.getByRole("button", { name: "Delete entry" }).click();
  await page
    .getByRole("dialog", { name: "Delete this entry?" })
    .getByRole("button", { name: "Delete entry" })
    .click();

  await expect(page.getByText("Everything is synced")).toBeVisible();
});
