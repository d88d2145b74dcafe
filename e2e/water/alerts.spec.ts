import type { Device } from "../support/device";
import { expect, test } from "../support/fixtures";
import { getSaveButton } from "../support/form-actions";
import { fillReadings, getReadingInput, openWaterForm } from "../support/water";

const HOUR_MS = 3_600_000;
const REEF_PH = { user: "aquarist", enclosure: "Coral Reef", parameter: "pH" } as const;

function getReefAlert({ page }: Device) {
  return page.getByRole("group", { name: "Coral Reef, pH" });
}

test("a reading on one device raises an alert on the curator's", async ({ openDevice }) => {
  const curator = await openDevice();
  await curator.signIn("curator");
  const aquarist = await openDevice();
  await aquarist.signIn("aquarist");

  await openWaterForm(aquarist.page, "Coral Reef");
  await fillReadings(aquarist.page, { pH: "8.7", "Note for pH": "Dosing pump stuck on" });
  await getSaveButton(aquarist.page).click();
  await expect(aquarist.page.getByText("Reached the server")).toBeVisible();
  await curator.restart();
  await curator.page.getByRole("button", { name: /1 reading out of range/ }).click();

  await expect(getReefAlert(curator)).toContainText(/8\.70.*Dosing pump stuck on.*Demo Aquarist/);
});

test("an in-range retest closes the alert", async ({ facility, openDevice }) => {
  await facility.postReading({ ...REEF_PH, value: 8.7 });
  const device = await openDevice();
  await device.signIn("curator");
  await device.page.getByRole("tab", { name: /Alerts/ }).click();

  await getReefAlert(device).getByRole("button", { name: "Retest" }).click();
  await expect(getReadingInput(device.page, "pH")).toBeFocused();
  await device.page.keyboard.type("8.2");
  await getSaveButton(device.page).click();

  await expect(device.page.getByText("No open alerts")).toBeVisible();
});

test("a late upload of an older in-range reading leaves the alert open", async ({
  facility,
  openDevice,
}) => {
  await facility.postReading({ ...REEF_PH, value: 8.7 });
  const device = await openDevice();
  await device.signIn("curator");

  await facility.postReading({
    ...REEF_PH,
    value: 8.1,
    sampledAt: new Date(Date.now() - HOUR_MS).toISOString(),
  });
  await device.open("/alerts");
  await getReefAlert(device).getByRole("button", { name: "History" }).click();
  await expect(device.page.getByRole("img", { name: /^pH, 2 readings/ })).toBeVisible();
  await device.page.getByRole("button", { name: "Back" }).click();

  await expect(getReefAlert(device)).toContainText("8.70");
});

test("a correction fixes the chart on both devices", async ({ facility, openDevice }) => {
  const reading = await facility.postReading({ ...REEF_PH, value: 87 });
  const aquarist = await openDevice();
  await aquarist.signIn("aquarist");
  const curator = await openDevice();
  await curator.signIn("curator");

  await curator.open(`/water/reading/${reading.id}`);
  await curator.page.getByRole("button", { name: "Correct" }).click();
  await fillReadings(curator.page, { pH: "8.17" });
  await curator.page.getByRole("button", { name: "Typing mistake" }).click();
  await curator.page.getByRole("button", { name: "Save correction" }).click();
  await expect.poll(() => facility.query("SELECT id FROM water_readings")).toHaveLength(2);

  for (const device of [curator, aquarist]) {
    await device.open(`/water/${reading.enclosureId}?tab=history`);
    await expect(
      device.page.getByRole("img", { name: /^pH, 1 reading\. Latest 8\.17.*0 out of range/ }),
    ).toBeVisible();
  }
});
