import { colorTokens } from "@/constants/color-tokens";

import { convertToCssColor } from "../support/css-color";
import { expect, test } from "../support/fixtures";
import { getSaveButton } from "../support/form-actions";
import { getReadingInput, openWaterForm } from "../support/water";

const DANGER_COLOR = convertToCssColor(colorTokens.light.danger);

test("check 4: a pH of 8.7 turns red, and Save stays disabled until a note is entered", async ({
  openDevice,
}) => {
  const device = await openDevice();
  const { page } = device;
  await device.signIn("aquarist");
  await openWaterForm(page, "Coral Reef");

  await getReadingInput(page, "pH").pressSequentially("8.7");

  await expect(getReadingInput(page, "pH")).toHaveCSS("color", DANGER_COLOR);
  await expect(page.getByText("0.30 above the range. Add a note to save.")).toBeVisible();
  await expect(getSaveButton(page)).toBeDisabled();

  await page.getByRole("textbox", { name: "Note for pH" }).fill("Dosing pump stuck on");

  await expect(getSaveButton(page)).toBeEnabled();
});
