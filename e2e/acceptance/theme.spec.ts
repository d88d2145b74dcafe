import { colorTokens } from "@/constants/color-tokens";

import { getAvatarButton } from "../support/accounts";
import { convertToCssColor } from "../support/css-color";
import { expect, test } from "../support/fixtures";

const DARK_SCHEME_TEXT_COLOR = convertToCssColor(colorTokens.dark.text);

test("check 12: the app opens in dark mode after the theme is set to Dark", async ({
  openDevice,
}) => {
  const device = await openDevice({ colorScheme: "light" });
  const { page } = device;
  await device.signIn("aquarist");
  await page.getByRole("tab", { name: "Settings" }).click();
  await page.getByRole("button", { name: /^Theme/ }).click();
  await page.getByRole("radio", { name: "Dark" }).click();

  await device.restart();

  await getAvatarButton(device, "aquarist").waitFor();
  // Read once, without a retry, so that a light first render fails.
  const titleColor = await page
    .getByRole("heading", { name: "Today" })
    .evaluate((title) => getComputedStyle(title).color);
  expect(titleColor).toBe(DARK_SCHEME_TEXT_COLOR);
});
