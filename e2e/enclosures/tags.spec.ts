import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";

import type { Page } from "@playwright/test";

import { showPictureToCamera } from "../support/camera-picture";
import type { Device } from "../support/device";
import { expect, test } from "../support/fixtures";
import { openSheetHtml, openTagSheet } from "../support/tag-sheets";

const FACILITY = { id: randomUUID(), name: "Other Zoo" };
const buildEnclosure = (name: string) => ({ id: randomUUID(), name, type: "exhibit" as const });

/** The preview decodes the camera's frames with jsQR, which shares no code with the encoder. */
async function scanTag(device: Device, sheet: Page, enclosureName: string) {
  const picture = await sheet.getByRole("article").filter({ hasText: enclosureName }).screenshot();
  await device.grantCameraAndMicrophone();
  await showPictureToCamera(device.page, picture);
  await device.page.getByRole("tab", { name: "Enclosures" }).click();
  await device.page.getByRole("button", { name: "Scan a tag" }).click();
}

test("a shared tag, scanned offline, opens an enclosure that is not assigned to the user", async ({
  openDevice,
}) => {
  const keeperDevice = await openDevice();
  await keeperDevice.signIn("keeper");
  await keeperDevice.page.getByRole("tab", { name: "Enclosures" }).click();
  await keeperDevice.page.getByRole("button", { name: "Print tags" }).click();
  const [download] = await Promise.all([
    keeperDevice.page.waitForEvent("download"),
    keeperDevice.page.getByRole("button", { name: "Share PDF" }).click(),
  ]);
  const sheet = await openSheetHtml(
    keeperDevice.context,
    await readFile(await download.path(), "utf8"),
  );
  const device = await openDevice();
  await device.signIn("aquarist");
  await device.goOffline();

  await scanTag(device, sheet, "Sea Lion Point");

  await expect(device.page.getByRole("heading", { name: "Sea Lion Point" })).toBeVisible();
});

test("another facility's tag gets a message", async ({ context, openDevice }) => {
  const sheet = await openTagSheet(context, {
    facility: FACILITY,
    enclosures: [buildEnclosure("Lion House")],
  });
  const device = await openDevice();
  await device.signIn("aquarist");

  await scanTag(device, sheet, "Lion House");

  await expect(device.page.getByText("This tag is from another facility")).toBeVisible();
});

test("the torch is not offered while the camera is denied", async ({ openDevice }) => {
  const device = await openDevice();
  await device.signIn("aquarist");

  await device.open("/scan");

  await expect(device.page.getByText("Tidefern needs the camera")).toBeVisible();
  await expect(device.page.getByText(device.t("media.capture.torch"))).toHaveCount(0);
});

test("switching to all exhibits selects the tag of each", async ({ facility, openDevice }) => {
  const device = await openDevice();
  await device.signIn("curator");
  await device.open("/tags");

  await device.page.getByRole("tab", { name: "All exhibits" }).click();

  await expect(
    device.page.getByText(`${facility.definitions.enclosures.length} tags`),
  ).toBeVisible();
});

test("a name that looks like markup stays text on the sheet", async ({ context }) => {
  const name = `<img src=x> "Rays" & <b>Eels</b>`;

  const sheet = await openTagSheet(context, {
    facility: FACILITY,
    enclosures: [buildEnclosure(name)],
  });

  await expect(sheet.getByRole("heading")).toHaveText(name);
});

for (const paperName of ["a4", "letter"] as const) {
  test(`twelve tags fill two ${paperName} pages`, async ({ context }) => {
    const enclosures = Array.from({ length: 12 }, (_, index) => buildEnclosure(`Tank ${index}`));
    const sheet = await openTagSheet(context, { facility: FACILITY, enclosures, paperName });

    const pdf = await sheet.pdf({ preferCSSPageSize: true });

    expect(pdf.toString("latin1").match(/\/Type \/Page\b/g)).toHaveLength(2);
  });
}
