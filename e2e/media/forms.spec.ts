import { getButton } from "../support/accounts";
import { getChoice } from "../support/checklist-actions";
import { getSaveButton } from "../support/form-actions";
import type { Device } from "../support/device";
import { expect, test } from "../support/fixtures";
import { drawPhoto } from "../support/media-files";
import { chooseLibraryFiles, getThumbnail } from "../support/media-steps";
import type { TestFacility } from "../support/test-facility";
import { applyToAll, getScoreButton, getScoringPath, startGroupScoring } from "../support/welfare";

const CRITERIA = ["Nutrition", "Environment", "Physical health", "Behavior"];

async function attachPhoto(device: Device, subject: string) {
  await getButton(device, `Attach to ${subject}`).click();
  await chooseLibraryFiles(device, await drawPhoto(device.page, 400, 300));
  await getButton(device, `Attach to ${subject}, 1 attachment`).waitFor();
  await device.page.getByRole("dialog").waitFor({ state: "detached" });
}

async function countUploads(facility: TestFacility, parentTable: string) {
  const rows = await facility.query(
    `SELECT 1 FROM media_attachments JOIN ${parentTable} parent ON parent.id = parent_id
     WHERE uploaded_at IS NOT NULL`,
  );
  return rows.length;
}

test("a photo uploads with one animal's assessment", async ({ openDevice, facility }) => {
  const device = await openDevice();
  await device.signIn("aquarist");
  await device.open(getScoringPath(facility, { animal: "PEN-014" }));
  await attachPhoto(device, "Quarterly review");
  for (const criterion of CRITERIA) await getScoreButton(device.page, criterion, 4).click();

  await getSaveButton(device.page).click();

  await expect.poll(() => countUploads(facility, "welfare_assessments")).toBe(1);
});

test("a photo uploads with a group's assessment", async ({ openDevice, facility }) => {
  const device = await openDevice();
  await device.signIn("keeper");
  await device.open(getScoringPath(facility, { enclosure: "Sea Lion Point" }));
  await startGroupScoring(device, 5);
  await attachPhoto(device, "Quarterly review");
  await applyToAll(device, CRITERIA, 4);

  await getSaveButton(device.page).click();

  await expect.poll(() => countUploads(facility, "welfare_assessments")).toBe(1);
});

test("a photo uploads with an answer in the checklist grid", async ({ openDevice, facility }) => {
  const device = await openDevice({ size: "tablet" });
  await device.signIn("aquarist");
  await device.page.getByRole("button", { name: /^Checklists/ }).click();
  await getChoice(device.page, "Coral Reef, All animals seen", "Yes").click();
  await attachPhoto(device, "Coral Reef · All animals seen");

  await getSaveButton(device.page).click();

  await expect.poll(() => countUploads(facility, "checklist_entries")).toBe(1);
});

test("a note's photo is on a colleague's Home", async ({ openDevice, facility }) => {
  const device = await openDevice();
  await device.signIn("relief");
  await device.open(`/note/new?enclosureId=${facility.getEnclosureId("Coral Reef")}`);
  await attachPhoto(device, "Handover note");
  await device.page.getByRole("textbox", { name: "Note" }).fill("Torn fin on the tang");

  await getSaveButton(device.page).click();

  await expect.poll(() => countUploads(facility, "enclosure_notes")).toBe(1);
  const colleague = await openDevice();
  await colleague.signIn("aquarist");
  await expect(getThumbnail(colleague, "photo", "uploaded").locator("img")).toHaveJSProperty(
    "naturalWidth",
    400,
  );
});
