import { getButton } from "../support/accounts";
import { expect, test } from "../support/fixtures";

test("Close hides a sheet from screen readers before its exit animation ends", async ({
  openDevice,
}) => {
  const device = await openDevice({ path: "/settings" });
  const dialog = device.page.getByRole("dialog");
  await device.signIn("aquarist");
  await device.page.getByRole("button", { name: /^Theme/ }).click();
  await expect(dialog).toBeInViewport({ ratio: 1 });

  await getButton(device, "Close").click();

  // `toHaveCount` would retry until the exit animation has ended.
  expect(await dialog.count()).toBe(0);
});
