import type { Device } from "../support/device";
import { expect, test } from "../support/fixtures";
import { breakDatabase, breakRendering, repairFault } from "../support/system-faults";

function getHeading({ page }: Device, name: string) {
  return page.getByRole("heading", { name, exact: true });
}

test("a link waits for sign-in, and opens over Home", async ({ openDevice }) => {
  const device = await openDevice({ path: "/checklists" });

  await device.signIn("aquarist");

  await expect(getHeading(device, "Morning round")).toBeVisible();
  await device.page.getByRole("button", { name: "Back" }).click();
  await expect(getHeading(device, "Today")).toBeVisible();
});

test("an unknown link shows the not-found screen, which leads to Home", async ({ openDevice }) => {
  const device = await openDevice({ path: "/no-such/screen" });

  await device.signIn("aquarist");

  await expect(getHeading(device, "This link leads nowhere")).toBeVisible();
  await device.page.getByRole("button", { name: "Go to Home" }).click();
  await expect(getHeading(device, "Today")).toBeVisible();
});

test("after a render error, the app starts again at Home", async ({ openDevice }) => {
  const device = await openDevice();
  await device.signIn("aquarist");
  await breakRendering(device, "/checklists");
  await expect(getHeading(device, "Something went wrong")).toBeVisible();

  await repairFault(device);
  await device.page.getByRole("button", { name: "Restart the app" }).click();

  await expect(getHeading(device, "Today")).toBeVisible();
});

test("a database that failed to open can be opened again", async ({ openDevice }) => {
  const device = await openDevice();
  await device.signIn("aquarist");
  await breakDatabase(device);
  await expect(getHeading(device, "The logbook couldn’t be opened")).toBeVisible();

  await repairFault(device);
  await device.page.getByRole("button", { name: "Try again" }).click();

  await expect(getHeading(device, "Today")).toBeVisible();
});
