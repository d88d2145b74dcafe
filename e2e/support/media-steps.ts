import { expect, type Locator } from "@playwright/test";

import type { MediaKind } from "@/domain/media";

import { getButton } from "./accounts";
import type { Device } from "./device";

export interface LibraryFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export function getThumbnail(
  { page, t }: Device,
  kind: MediaKind,
  state: "draft" | "pending" | "uploaded" | "failed",
): Locator {
  const name = new RegExp(`^${t(`media.kinds.${kind}`)}, .*${t(`media.state.${state}`)}$`);
  return page.getByRole("button", { name });
}

/** From a phone's checklist form to the source sheet of one item. */
export async function openItemSources(device: Device, itemLabel: string): Promise<void> {
  await getButton(device, device.t("checklist.attachments")).click();
  await device.page.getByRole("dialog").getByRole("button", { name: itemLabel }).click();
}

export function chooseSource({ page, t }: Device, source: MediaKind | "library"): Promise<void> {
  return page.getByRole("button", { name: t(`media.sources.${source}`) }).click();
}

export async function chooseLibraryFiles(device: Device, ...files: LibraryFile[]): Promise<void> {
  const [chooser] = await Promise.all([
    device.page.waitForEvent("filechooser"),
    chooseSource(device, "library"),
  ]);
  await chooser.setFiles(files);
}

export async function waitForViewfinder({ page }: Device): Promise<void> {
  await expect(page.locator("video")).toHaveJSProperty("readyState", 4);
}

/** From the source sheet to a recording that has run for two seconds. */
export async function startRecording(device: Device, kind: "video" | "audio"): Promise<void> {
  await chooseSource(device, kind);
  await getButton(device, device.t("media.capture.startRecording")).click();
  await expect(device.page.getByRole("timer")).toContainText(
    kind === "video" ? /0:5[0-8]/ : /0:0[2-9]/,
  );
}

/** From the source sheet to the review of a new photo or recording. */
export async function captureMedia(device: Device, kind: MediaKind): Promise<void> {
  if (kind === "photo") {
    await chooseSource(device, kind);
    await waitForViewfinder(device);
    await getButton(device, device.t("media.capture.takePhoto")).click();
  } else {
    await startRecording(device, kind);
    await getButton(device, device.t("media.capture.stopRecording")).click();
  }
  await getButton(device, device.t("media.capture.retake")).waitFor();
}

export async function acceptCapture(device: Device, kind: MediaKind): Promise<void> {
  const button = getButton(device, device.t(`media.capture.use.${kind}`));
  await button.click();
  await button.waitFor({ state: "hidden" });
}

export async function attachToItem(
  device: Device,
  itemLabel: string,
  kind: MediaKind,
): Promise<void> {
  await openItemSources(device, itemLabel);
  await captureMedia(device, kind);
  await acceptCapture(device, kind);
}

export async function answerYesAndSave({ page, t }: Device, itemLabel: string): Promise<void> {
  await page
    .getByRole("radiogroup", { name: itemLabel })
    .getByRole("radio", { name: t("common.yes") })
    .click();
  await page.getByRole("button", { name: t("checklist.saveCount", { count: 1 }) }).click();
  await page.getByText(t("common.savedOnDevice")).first().waitFor();
}
