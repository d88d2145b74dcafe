import { getButton } from "../support/accounts";
import { expect, test } from "../support/fixtures";
import { chooseSource, openItemSources } from "../support/media-steps";

test("check 9: Add photo without the camera permission explains why and offers the settings", async ({
  openDevice,
  facility,
}) => {
  const device = await openDevice();
  const { page } = device;
  await device.signIn("aquarist");
  await device.open(`/checklists/${facility.getEnclosureId("Coral Reef")}`);
  await openItemSources(device, "All animals seen");

  await chooseSource(device, "photo");

  await expect(page.getByRole("heading", { name: "Camera access is off" })).toBeVisible();
  await expect(page.getByText("Tidefern uses the camera to take photos")).toBeVisible();
  // The preview stands in for the device settings with a dialog.
  await Promise.all([
    page.waitForEvent("dialog").then((dialog) => dialog.dismiss()),
    getButton(device, "Open settings").click(),
  ]);
  await getButton(device, "Close").click();
  await expect(page.getByText("All animals seen")).toBeVisible();
});
