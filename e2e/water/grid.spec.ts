import { expect, test } from "../support/fixtures";
import { getSaveButton } from "../support/form-actions";
import { fillReadings, getReadingInput } from "../support/water";

const ADDED_TANK_COUNT = 50;
const ROW_NUMBER = 40;

test("failure scenario 10: a value typed in row 40 is saved for that row only after scrolling to the top", async ({
  facility,
  openDevice,
}) => {
  await facility.configure(({ enclosures }) => {
    for (let number = enclosures.length + 1; number <= ADDED_TANK_COUNT; number += 1) {
      enclosures.push({ name: `Tank ${number}`, type: "tank", sortOrder: 1000 + number });
    }
  });
  const device = await openDevice({ size: "tablet" });
  const { page } = device;
  await device.signIn("curator");
  await page.getByRole("button", { name: /^Water Quality/ }).click();
  await page.getByRole("tab", { name: "All exhibits" }).click();
  const firstCell = getReadingInput(page, "Coral Reef, pH");
  const typedCell = getReadingInput(page, `Tank ${ROW_NUMBER}, pH`);

  await firstCell.hover();
  await expect(async () => {
    await page.mouse.wheel(0, 400);
    await expect(typedCell).toBeInViewport({ timeout: 500 });
  }).toPass();
  await typedCell.fill("8.7");
  await page.mouse.wheel(0, -10_000);
  await expect(firstCell).toBeInViewport();
  await getSaveButton(page).click();

  await expect
    .poll(() => facility.query("SELECT enclosure_id, value::float FROM water_readings"))
    .toEqual([{ enclosure_id: facility.getEnclosureId(`Tank ${ROW_NUMBER}`), value: 8.7 }]);
});

test.describe("the water grid", () => {
  test("asks for a note only where a value is outside its own exhibit's range", async ({
    facility,
    openDevice,
  }) => {
    const device = await openDevice({ size: "tablet" });
    const { page } = device;
    await device.signIn("aquarist");
    await page.getByRole("button", { name: /^Water Quality/ }).click();

    await fillReadings(page, { "Coral Reef, pH": "8.1", "Amazon River, pH": "8.1" });
    await page.getByRole("button", { name: "1 reading needs a note" }).click();
    await fillReadings(page, { "Note for Amazon River, pH": "Buffer overdosed" });
    await page.getByRole("button", { name: "Done" }).click();
    await getSaveButton(page).click();

    await expect
      .poll(() =>
        facility.query("SELECT out_of_range, note FROM water_readings ORDER BY out_of_range"),
      )
      .toEqual([
        { out_of_range: false, note: null },
        { out_of_range: true, note: "Buffer overdosed" },
      ]);
  });

  test("asks for a retest in the cell of an open alert", async ({ facility, openDevice }) => {
    await facility.postReading({
      user: "relief",
      enclosure: "Coral Reef",
      parameter: "pH",
      value: 8.7,
    });
    const device = await openDevice({ size: "tablet" });
    await device.signIn("aquarist");

    await device.page.getByRole("button", { name: /^Water Quality/ }).click();

    await expect(device.page.getByText("Retest last 8.70")).toBeVisible();
  });

  test("remembers that Next moves down", async ({ openDevice }) => {
    const device = await openDevice({ size: "tablet" });
    const { page } = device;
    await device.signIn("aquarist");
    await page.getByRole("button", { name: /^Water Quality/ }).click();
    await page.getByRole("button", { name: "Next: across" }).click();

    await device.open("/water");
    await getReadingInput(page, "Coral Reef, Salinity").press("Enter");

    await expect(getReadingInput(page, "Moon Jellies, Salinity")).toBeFocused();
  });

  test("shares its values with the phone form when the window shrinks", async ({ openDevice }) => {
    const device = await openDevice({ size: "tablet" });
    const { page } = device;
    await device.signIn("aquarist");
    await page.getByRole("button", { name: /^Water Quality/ }).click();
    await fillReadings(page, { "Coral Reef, pH": "8.1" });

    await page.setViewportSize({ width: 390, height: 820 });
    await page.getByRole("button", { name: /^Coral Reef.*Not saved/ }).click();

    await expect(getReadingInput(page, "pH")).toHaveValue("8.1");
  });
});
