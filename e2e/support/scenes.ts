import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";

import type { Page } from "@playwright/test";
import type { TFunction } from "i18next";

import type { DemoUsername } from "../../dev/demo/accounts";
import { findAccessibilityViolations, findSmallTouchTargets } from "./accessibility";
import { SCREENSHOT_DIRECTORY, writeCaptureRecord } from "./capture-records";
import type { Device } from "./device";
import { createDevicePool } from "./device-pool";
import { test as base, expect } from "./fixtures";
import { createSceneCache, type SceneCache, type SceneData } from "./scene-cache";
import { SCENE_VARIANTS, type Variant } from "./scene-variants";
import type { TestFacility } from "./test-facility";

const MAX_CAPTURE_COUNT = 8;
const CAPTURE_INTERVAL_MS = 250;

export interface SceneContext {
  device: Device;
  page: Page;
  facility: TestFacility;
  t: TFunction;
  isTablet: boolean;
}

export interface Scene extends Partial<SceneData> {
  /** The coverage check reads the state from it, such as "loading" or "no-permission". */
  name: string;
  /** Default: "aquarist". With null, the app is freshly installed. */
  user?: DemoUsername | null;
  /** The route at which the app starts. Default: "/". */
  path?: string | ((facility: TestFacility) => string);
  /** Default: ["390"]. A screen with full data takes "all". */
  variants?: Variant[] | "all";
  /** Brings the screen into the state to capture, and waits until its content is visible. */
  show(context: SceneContext): Promise<Page | void>;
}

const test = base.extend<object, { sceneCache: SceneCache }>({
  sceneCache: [
    ({ browser, server }, provide) => provide(createSceneCache(browser, server)),
    { scope: "worker" },
  ],
});

/** Captures until two pictures in a row are equal, so that no transition is caught halfway. */
async function captureStablePicture(page: Page): Promise<Buffer> {
  await page.mouse.move(0, 0);
  let previousPicture = await page.screenshot();
  for (let count = 1; count < MAX_CAPTURE_COUNT; count += 1) {
    await page.waitForTimeout(CAPTURE_INTERVAL_MS);
    const picture = await page.screenshot();
    if (picture.equals(previousPicture)) break;
    previousPicture = picture;
  }
  return previousPicture;
}

function defineCapture(feature: string, scene: Scene, variant: Variant): void {
  const { user = "aquarist", path: route = "/" } = scene;
  const { hasHistory = true, hasLongNames = false, configure } = scene;
  const title = `${feature}/${scene.name}-${variant}`;

  test(title, async ({ browser, sceneCache }) => {
    const { facility, storageState } = await sceneCache.prepare(user, {
      hasHistory,
      hasLongNames,
      configure,
    });
    const pool = createDevicePool(browser, facility);
    try {
      const device = await pool.openDevice({
        ...SCENE_VARIANTS[variant],
        path: typeof route === "string" ? route : route(facility),
        storageState,
        deviceScaleFactor: 2,
        reducedMotion: "reduce",
      });
      const isTablet = variant === "820" || variant === "1180";
      const context = { device, page: device.page, facility, t: device.t, isTablet };
      const page = (await scene.show(context)) ?? device.page;

      await mkdir(path.join(SCREENSHOT_DIRECTORY, feature), { recursive: true });
      await writeFile(
        path.join(SCREENSHOT_DIRECTORY, `${title}.png`),
        await captureStablePicture(page),
      );
      if (page === device.page) {
        const { pathname } = new URL(page.url());
        await writeCaptureRecord({ feature, sceneName: scene.name, variant, pathname });
      }
      expect(await findAccessibilityViolations(page), "accessibility findings").toEqual([]);
      expect(await findSmallTouchTargets(device.page), "small touch targets").toEqual([]);
    } finally {
      expect.soft(await pool.close(), "console errors").toEqual([]);
    }
  });
}

/**
 * Declares one test per scene and variant, which writes `screenshots/FEATURE/NAME-VARIANT.png`.
 * Each starts from the same signed-in device, so a scene never sees what another one did.
 */
export function defineScenes(feature: string, scenes: Scene[]): void {
  for (const scene of scenes) {
    const { variants = ["390"] } = scene;
    for (const variant of variants === "all"
      ? (Object.keys(SCENE_VARIANTS) as Variant[])
      : variants) {
      defineCapture(feature, scene, variant);
    }
  }
}
