import type { Page } from "@playwright/test";

/** Makes the camera film `png` until the app restarts. */
export function showPictureToCamera(page: Page, png: Buffer): Promise<void> {
  return page.evaluate(
    async (dataUrl) => {
      const image = new Image();
      image.src = dataUrl;
      await image.decode();
      const canvas = Object.assign(document.createElement("canvas"), {
        width: image.width,
        height: image.height,
      });
      setInterval(() => canvas.getContext("2d")?.drawImage(image, 0, 0), 100);
      navigator.mediaDevices.getUserMedia = async () => canvas.captureStream();
    },
    `data:image/png;base64,${png.toString("base64")}`,
  );
}
