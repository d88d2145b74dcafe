import { getButton } from "../support/accounts";
import { expect, test } from "../support/fixtures";

test("check 1: an unknown facility name is refused on Sign-in", async ({ openDevice }) => {
  const device = await openDevice();
  const facilityName = device.page.getByRole("textbox", { name: "Facility name" });

  await facilityName.fill("Atlantis Zoo");
  await getButton(device, "Continue").click();

  await expect(device.page.getByText("Facility not found", { exact: true })).toBeVisible();
  await expect(facilityName).toHaveValue("Atlantis Zoo");
  await expect(device.page).toHaveURL(/\/sign-in$/);
});
