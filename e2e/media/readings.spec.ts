import { getButton } from "../support/accounts";
import { expect, test } from "../support/fixtures";
import {
  acceptCapture,
  captureMedia,
  chooseSource,
  getThumbnail,
  waitForViewfinder,
} from "../support/media-steps";

test("failure scenario 4: typed values and the note are restored after a kill while the camera is open", async ({
  openDevice,
  facility,
}) => {
  const device = await openDevice();
  const { page } = device;
  const formPath = `/water/${facility.getEnclosureId("Coral Reef")}`;
  const valueField = page.getByRole("textbox", { name: "pH", exact: true });
  const noteField = page.getByRole("textbox", { name: "Note for pH" });
  await device.grantCameraAndMicrophone();
  await device.signIn("aquarist");
  await device.open(formPath);
  await valueField.fill("8.7");
  await noteField.fill("Dosing pump stuck on");
  await getButton(device, "Attach to pH").click();
  await chooseSource(device, "photo");
  await waitForViewfinder(device);

  await device.open(formPath);

  await expect(valueField).toHaveValue("8.7");
  await expect(noteField).toHaveValue("Dosing pump stuck on");
});

test("a photo added to one's own synced reading uploads", async ({ openDevice, facility }) => {
  const reading = await facility.postReading({
    user: "aquarist",
    enclosure: "Coral Reef",
    parameter: "pH",
    value: 8.2,
  });
  const device = await openDevice();
  await device.grantCameraAndMicrophone();
  await device.signIn("aquarist");
  await device.open(`/water/reading/${reading.id}`);

  await getButton(device, "Attach to pH").click();
  await captureMedia(device, "photo");
  await acceptCapture(device, "photo");

  await expect(getThumbnail(device, "photo", "uploaded")).toBeVisible();
  expect(await facility.query("SELECT parent_id FROM media_attachments")).toEqual([
    { parent_id: reading.id },
  ]);
});
