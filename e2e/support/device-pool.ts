import type { Browser, BrowserContextOptions, ConsoleMessage } from "@playwright/test";

import { createI18n, selectLanguage } from "@/i18n/create-i18n";

import { FONT_SCALE_STORAGE_KEY } from "../../dev/stand-ins/font-scale-key";
import { API_URL } from "./addresses";
import { Device, OFFLINE_STORAGE_KEY } from "./device";
import type { TestFacility } from "./test-facility";

export const VIEWPORTS = {
  smallPhone: { width: 320, height: 640 },
  phone: { width: 390, height: 844 },
  tabletPortrait: { width: 820, height: 1180 },
  tablet: { width: 1180, height: 820 },
};

export interface DeviceOptions extends BrowserContextOptions {
  size?: keyof typeof VIEWPORTS;
  /** The route at which the app starts. */
  path?: string;
  /** The system's font size: 2 is 200% text. */
  fontScale?: number;
}

export interface DevicePool {
  /** A freshly installed app. Other options, such as `colorScheme`, go to the browser context. */
  openDevice(options?: DeviceOptions): Promise<Device>;
  /** Closes every device, and returns their console errors and uncaught exceptions. */
  close(): Promise<string[]>;
}

/** Chromium logs every failed request. The app is expected to handle those to its API. */
function isFailedApiRequest(message: ConsoleMessage): boolean {
  return (
    message.text().startsWith("Failed to load resource") &&
    message.location().url.startsWith(API_URL)
  );
}

function installNetworkStatusSwitch(storageKey: string): void {
  Object.defineProperty(navigator, "onLine", {
    get: () => localStorage.getItem(storageKey) !== "true",
  });
}

function storeFontScale([storageKey, fontScale]: readonly [string, number]): void {
  if (isSecureContext) localStorage.setItem(storageKey, String(fontScale));
}

/** The headless shell cannot prompt, and grants every capture request. This denies by default. */
function installCapturePermissionCheck(): void {
  if (!isSecureContext) return;
  const { mediaDevices, permissions } = navigator;
  const getUserMedia = mediaDevices.getUserMedia.bind(mediaDevices);
  mediaDevices.getUserMedia = async (constraints) => {
    const { state } = await permissions.query({
      name: constraints?.video ? "camera" : "microphone",
    });
    if (state !== "granted") throw new DOMException("Permission denied", "NotAllowedError");
    return getUserMedia(constraints);
  };
}

export function createDevicePool(browser: Browser, facility: TestFacility): DevicePool {
  const devices: Device[] = [];
  const errors: string[] = [];

  return {
    async openDevice({
      size = "phone",
      path = "/",
      locale = "en-US",
      fontScale = 1,
      ...options
    } = {}) {
      const context = await browser.newContext({
        viewport: VIEWPORTS[size],
        locale,
        // Never the facility's zone, so that a time shown in the device's zone fails a test.
        timezoneId: "Asia/Kathmandu",
        ...options,
      });
      context.on("weberror", (webError) => errors.push(String(webError.error().stack)));
      context.on("console", (message) => {
        if (message.type() === "error" && !isFailedApiRequest(message)) {
          errors.push(`${message.text()} (${message.location().url})`);
        }
      });
      await context.addInitScript(installNetworkStatusSwitch, OFFLINE_STORAGE_KEY);
      await context.addInitScript(storeFontScale, [FONT_SCALE_STORAGE_KEY, fontScale] as const);
      await context.addInitScript(installCapturePermissionCheck);

      const { t } = createI18n(selectLanguage("system", [new Intl.Locale(locale).language]));
      const device = new Device(await context.newPage(), t, facility);
      devices.push(device);
      await device.open(path);
      return device;
    },

    async close() {
      const errorsBeforeClose = [...errors];
      await Promise.all(devices.map(({ context }) => context.close()));
      return errorsBeforeClose;
    },
  };
}
