import type { Device } from "../support/device";
import { expect, test } from "../support/fixtures";

function getCell({ page }: Device, name: string) {
  return page.getByRole("textbox", { name, exact: true });
}

async function openWaterGrid(device: Device): Promise<void> {
  await device.signIn("aquarist");
  await device.page.getByRole("button", { name: /^Water Quality/ }).click();
}

test("Tab moves to the next cell of a grid", async ({ openDevice }) => {
  const device = await openDevice({ size: "tablet" });
  await openWaterGrid(device);

  await getCell(device, "Coral Reef, Temperature").press("Tab");

  await expect(getCell(device, "Coral Reef, pH")).toBeFocused();
});

test("Shift and Tab move back in the grid's direction", async ({ openDevice }) => {
  const device = await openDevice({ size: "tablet" });
  await openWaterGrid(device);
  await device.page.getByRole("button", { name: "Next: across" }).click();

  await getCell(device, "Amazon River, pH").press("Shift+Tab");

  await expect(getCell(device, "Coral Reef, pH")).toBeFocused();
});

test("a grid with cut-off columns has a button that scrolls to them", async ({ openDevice }) => {
  const device = await openDevice({ size: "tabletPortrait" });
  await openWaterGrid(device);
  const hiddenCell = getCell(device, "Coral Reef, Alkalinity");
  await expect(hiddenCell).toBeAttached();
  await expect(hiddenCell).not.toBeInViewport();

  await device.page.getByRole("button", { name: /^Show \d+ more columns$/ }).click();

  await expect(hiddenCell).toBeInViewport({ ratio: 1 });
});

test("Android's Back closes a sheet and stays on its screen", async ({ openDevice }) => {
  const device = await openDevice({ path: "/settings" });
  const { page } = device;
  await device.signIn("aquarist");
  await page.getByRole("button", { name: /^Theme/ }).click();
  await expect(page.getByRole("dialog")).toBeVisible();

  await page.keyboard.press("Escape");

  await expect(page.getByRole("dialog")).toBeHidden();
  await expect(page.getByRole("heading", { name: "Settings" })).toBeVisible();
});
