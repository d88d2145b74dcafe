import type { Page } from "@playwright/test";

import { getChoice, getSyncBadge } from "../support/checklist-actions";
import { getSaveButton } from "../support/form-actions";
import type { Device } from "../support/device";
import { expect, test } from "../support/fixtures";

const TANK_NAMES = Array.from({ length: 60 }, (_, index) => `Tank ${index + 1}`);
const LAST_TANK = "Tank 60";

let device: Device;

async function scrollToLastTemperature(page: Page) {
  await getChoice(page, "Coral Reef, Pumps running", "Yes").hover();
  const cell = page.getByRole("textbox", { name: `${LAST_TANK}, Temperature` });
  await expect(async () => {
    await page.mouse.wheel(0, 10_000);
    await expect(cell).toBeVisible({ timeout: 1000 });
  }).toPass();
  return cell;
}

test.beforeEach(async ({ facility, openDevice }) => {
  await facility.configure(({ enclosures, checklists }) => {
    for (const name of TANK_NAMES)
      enclosures.push({ name, type: "tank", assignedUsers: ["relief"] });
    checklists[0]!.enclosures = ["Coral Reef", ...TANK_NAMES];
  });
  await facility.postAnswer({
    user: "curator",
    enclosure: LAST_TANK,
    item: "Temperature",
    value: 24,
  });
  device = await openDevice({ size: "tablet" });
  await device.signIn("relief");
  await device.open("/checklists");
});

test("shows the answer of a row that is scrolled into view", async () => {
  await expect(await scrollToLastTemperature(device.page)).toHaveValue("24");
});

test("saves a restored edit of a row that is not scrolled into view", async ({ facility }) => {
  const { page } = device;
  await (await scrollToLastTemperature(page)).fill("25");
  await page.getByRole("button", { name: "Back" }).click();
  await getSyncBadge(page).waitFor();
  await page.getByRole("button", { name: /^Checklists/ }).click();

  await getSaveButton(page).click();

  await expect
    .poll(() => facility.query("SELECT value, version FROM checklist_entries ORDER BY sequence"))
    .toEqual([
      { value: 24, version: 1 },
      { value: 25, version: 2 },
    ]);
});
