import decodeQrCode from "jsqr";

class QrCodeDetector {
  async detect(image: ImageBitmap): Promise<object[]> {
    const { width, height } = image;
    const context = new OffscreenCanvas(width, height).getContext("2d");
    if (!context) return [];
    context.drawImage(image, 0, 0);
    const code = decodeQrCode(context.getImageData(0, 0, width, height).data, width, height);
    const boundingBox = new DOMRect(0, 0, width, height);
    return code ? [{ format: "qr_code", rawValue: code.data, boundingBox }] : [];
  }
}

/** Without the Barcode Detection API, expo-camera would download a decoder from the internet. */
export function installBarcodeDetector(): void {
  Object.assign(globalThis, { BarcodeDetector: QrCodeDetector });
}
