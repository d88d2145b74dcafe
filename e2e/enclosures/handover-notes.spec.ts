import { expect, test } from "../support/fixtures";

const NOTE_TEXT = "Yellow tang is hiding. Check that it eats at noon.";

test("a note written offline is on the next user's Home after sync", async ({ openDevice }) => {
  const device = await openDevice();
  const { page } = device;
  await device.signIn("relief");
  await device.goOffline();
  await page.getByRole("tab", { name: "Enclosures" }).click();
  await page.getByRole("button", { name: /^Coral Reef,/ }).click();
  await page.getByRole("button", { name: "New entry" }).click();
  await page.getByRole("button", { name: /^Handover note/ }).click();
  await page.getByRole("textbox", { name: "Note" }).fill(NOTE_TEXT);
  await page.getByRole("button", { name: "Save note" }).click();
  await page.getByRole("button", { name: /^Handover note, .*Waiting$/ }).waitFor();

  await device.goOnline();
  await page.getByRole("button", { name: /^Handover note, .*Synced$/ }).waitFor();
  const nextDevice = await openDevice();
  await nextDevice.signIn("aquarist");

  await expect(nextDevice.page.getByRole("button", { name: NOTE_TEXT })).toContainText(
    "Relief Keeper",
  );
});

test("a correction of a note syncs as a new entry that names the original", async ({
  facility,
  openDevice,
}) => {
  const original = await facility.postNote({
    user: "relief",
    enclosure: "Coral Reef",
    text: "Feed at 11",
  });
  const device = await openDevice();
  const { page } = device;
  await device.signIn("aquarist");
  await page.getByRole("button", { name: "Feed at 11" }).click();

  await page.getByRole("button", { name: "Correct", exact: true }).click();
  await page.getByRole("textbox", { name: "Note" }).fill("Feed at 12");
  await page.getByRole("button", { name: "Typo" }).click();
  await page.getByRole("button", { name: "Save correction" }).click();

  await expect
    .poll(() =>
      facility.query("SELECT text FROM enclosure_notes WHERE root_entry_id = $1", original.id),
    )
    .toEqual([{ text: "Feed at 12" }]);
});
