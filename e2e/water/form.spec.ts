import { getButton } from "../support/accounts";
import { expect, test } from "../support/fixtures";
import { acceptCapture, captureMedia } from "../support/media-steps";
import { getSaveButton } from "../support/form-actions";
import { fillReadings, getReadingInput, openWaterForm } from "../support/water";

test("a test recorded offline survives a restart, reaches PostgreSQL once and shows on a second device", async ({
  facility,
  openDevice,
}) => {
  const device = await openDevice();
  const { page } = device;
  await device.signIn("aquarist");
  await device.goOffline();
  await openWaterForm(page, "Coral Reef");
  await fillReadings(page, { Temperature: "25.4", pH: "8.7", "Total ammonia": "<0.02" });
  await page.getByRole("button", { name: "Retesting" }).click();
  await getSaveButton(page).dblclick();
  await expect(page.getByText(/^Not on the server yet/)).toBeVisible();

  await device.restart();
  await expect(page.getByRole("button", { name: "3 pending", exact: true })).toBeVisible();
  await device.goOnline();
  await expect(page.getByRole("button", { name: "0 pending", exact: true })).toBeVisible();

  expect(
    await facility.query("SELECT value::float, qualifier, note FROM water_readings ORDER BY value"),
  ).toEqual([
    { value: 0.02, qualifier: "<", note: null },
    { value: 8.7, qualifier: null, note: "Retesting" },
    { value: 25.4, qualifier: null, note: null },
  ]);
  const secondDevice = await openDevice();
  await secondDevice.signIn("relief");
  await openWaterForm(secondDevice.page, "Coral Reef");
  await expect(secondDevice.page.getByText("7.8–8.4 · Today 8.70")).toBeVisible();
  await expect(secondDevice.page.getByText("up to 0.1 · Today <0.02")).toBeVisible();
});

test("an unsaved test survives a restart", async ({ openDevice }) => {
  const device = await openDevice();
  const { page } = device;
  await device.signIn("aquarist");
  await openWaterForm(page, "Coral Reef");
  await fillReadings(page, { pH: "8.7", "Note for pH": "Dosing pump stuck on" });
  await page.getByRole("button", { name: "Back" }).click();
  await expect(page.getByRole("button", { name: /^Coral Reef.*Not saved/ })).toBeVisible();

  await device.restart();
  await openWaterForm(page, "Coral Reef");

  await expect(getReadingInput(page, "pH")).toHaveValue("8.7");
  await expect(getReadingInput(page, "Note for pH")).toHaveValue("Dosing pump stuck on");
});

test("Next exhibit saves, and keeps the parameter and the sample time", async ({
  facility,
  openDevice,
}) => {
  const device = await openDevice();
  const { page } = device;
  await device.signIn("aquarist");
  await openWaterForm(page, "Coral Reef");
  await fillReadings(page, { Salinity: "35" });

  await page.getByRole("button", { name: "Next exhibit" }).click();
  await expect(page.getByRole("heading", { name: "Moon Jellies" })).toBeVisible();
  await expect(getReadingInput(page, "Salinity")).toBeFocused();
  await page.keyboard.type("32");
  await getSaveButton(page).click();

  await expect
    .poll(() =>
      facility.query("SELECT count(*)::int AS count FROM water_readings GROUP BY sampled_at"),
    )
    .toEqual([{ count: 2 }]);
});

test("a photo taken offline for an unsaved reading uploads under that reading", async ({
  facility,
  openDevice,
}) => {
  const device = await openDevice();
  const { page } = device;
  await device.grantCameraAndMicrophone();
  await device.signIn("aquarist");
  await device.goOffline();
  await openWaterForm(page, "Coral Reef");
  await fillReadings(page, { Temperature: "25.4", pH: "8.7", "Note for pH": "Cloudy water" });
  await getButton(device, "Attach to pH").click();
  await captureMedia(device, "photo");
  await acceptCapture(device, "photo");

  await getSaveButton(page).click();
  await device.goOnline();

  await expect
    .poll(() =>
      facility.query(
        "SELECT value::float FROM media_attachments JOIN water_readings ON water_readings.id = parent_id",
      ),
    )
    .toEqual([{ value: 8.7 }]);
});

test("the picker lists a colleague's exhibit while it has unsaved values", async ({
  openDevice,
}) => {
  const device = await openDevice();
  const { page } = device;
  await device.signIn("trainee");
  await page.getByRole("button", { name: /^Water Quality/ }).click();
  const searchField = page.getByLabel("Search all exhibits");
  await searchField.fill("reef");
  await page
    .getByRole("button", { name: /^Coral Reef/ })
    .first()
    .click();
  await fillReadings(page, { pH: "8.1" });

  await page.getByRole("button", { name: "Back" }).click();
  await searchField.clear();

  await expect(page.getByRole("button", { name: /^Coral Reef.*Not saved/ })).toBeVisible();
});
