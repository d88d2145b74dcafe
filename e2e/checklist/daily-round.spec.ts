import { getChoice, getEnclosureRow } from "../support/checklist-actions";
import { getSaveButton } from "../support/form-actions";
import { expect, test } from "../support/fixtures";

test("a 7-item yes/no checklist takes 9 taps from Home", async ({ openDevice }) => {
  const device = await openDevice();
  const { page } = device;
  await device.signIn("keeper");
  const taps = await page.evaluateHandle(() => {
    const counter = { count: 0 };
    addEventListener("pointerdown", () => (counter.count += 1), { capture: true });
    return counter;
  });

  await page.getByRole("button", { name: /^Checklists/ }).click();
  const yesButtons = page.getByRole("radio", { name: "Yes" });
  await expect(yesButtons).toHaveCount(7);
  for (const button of await yesButtons.all()) await button.click();
  await getSaveButton(page).click();

  await expect(getEnclosureRow(page, "Lorikeet Aviary")).toContainText("7/7");
  expect(await taps.jsonValue()).toEqual({ count: 9 });
});

test("a save offers the next enclosure in walking order", async ({ openDevice }) => {
  const device = await openDevice();
  const { page } = device;
  await device.signIn("aquarist");
  await getEnclosureRow(page, "Coral Reef").click();
  await getChoice(page, "Pumps running", "Yes").click();
  await getSaveButton(page).click();

  await page.getByRole("button", { name: "Next: Amazon River" }).click();

  await expect(page.getByRole("heading", { name: "Amazon River" })).toBeVisible();
});

test("an unsaved answer survives a restart, and Home marks it instead of counting it", async ({
  openDevice,
}) => {
  const device = await openDevice();
  const { page } = device;
  await device.signIn("aquarist");
  await getEnclosureRow(page, "Coral Reef").click();
  await page.getByRole("textbox", { name: "Temperature" }).fill("25.4");
  await page.getByRole("button", { name: "Back" }).click();
  await getEnclosureRow(page, "Coral Reef").getByText("Not saved").waitFor();

  await device.restart();

  await expect(getEnclosureRow(page, "Coral Reef")).toHaveAccessibleName(/0 of 7 .*Not saved/);
  await getEnclosureRow(page, "Coral Reef").click();
  await expect(page.getByRole("textbox", { name: "Temperature" })).toHaveValue("25.4");
});

test("rotating a tablet keeps what was typed in the grid", async ({ openDevice }) => {
  const device = await openDevice({ size: "tablet" });
  const { page } = device;
  await device.signIn("aquarist");
  await page.getByRole("button", { name: /^Checklists/ }).click();
  const cell = page.getByRole("textbox", { name: "Coral Reef, Temperature" });
  await cell.pressSequentially("25.4");

  await page.setViewportSize({ width: 820, height: 1180 });

  await expect(cell).toHaveValue("25.4");
});
