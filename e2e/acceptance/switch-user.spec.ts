import {
  getAccountRow,
  getAvatarButton,
  getButton,
  signInWithPin,
  switchUser,
} from "../support/accounts";
import { getSyncBadge, saveTemperature } from "../support/checklist-actions";
import { expect, test } from "../support/fixtures";

test("check 8: unsynced entries stay under their author's name across a user switch", async ({
  facility,
  openDevice,
}) => {
  const device = await openDevice();
  const { page } = device;
  await device.signIn("keeper");
  await switchUser(device, "keeper");
  await device.signIn("aquarist");
  await device.goOffline();
  await saveTemperature(page, "Coral Reef", "25.4");
  await saveTemperature(page, "Amazon River", "26.1");

  await test.step("Switch user warns, and offers only to keep the queue", async () => {
    await getAvatarButton(device, "aquarist").click();
    await expect(page.getByText("2 entries haven’t synced")).toBeVisible();
    await expect(getButton(device, "Switch user")).toBeHidden();
    await getButton(device, "Keep queued under my name").click();
    await expect(getAccountRow(device, "aquarist")).toContainText("2 entries waiting to sync");
  });

  await test.step("the next user's queue excludes the entries", async () => {
    await signInWithPin(device, "keeper");
    await page.getByRole("button", { name: /^Sync/ }).click();
    await expect(page.getByText("Everything is synced")).toBeVisible();
    await expect(page.getByText("Temperature")).toBeHidden();
    await getButton(device, "Back").click();
  });

  await test.step("the entries sync after their author signs in again", async () => {
    await switchUser(device, "keeper");
    await signInWithPin(device, "aquarist");
    await expect(getSyncBadge(page)).toHaveAccessibleName("2 pending");
    await device.goOnline();
    const author = { user_id: facility.getUserId("aquarist") };
    await expect
      .poll(() => facility.query("SELECT user_id FROM checklist_entries"))
      .toEqual([author, author]);
  });
});
