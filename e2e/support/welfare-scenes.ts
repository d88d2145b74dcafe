import type { Scene, SceneContext } from "./scenes";
import type { TestFacility } from "./test-facility";

/** In the demo history this penguin has a group review, and a quick check with a worst score. */
export function getAnimalPath(facility: TestFacility): string {
  return `/animal/${facility.getAnimalId("PEN-007")}`;
}

/** From the screen at `getAnimalPath`. */
export async function openQuickCheck({ page, t }: SceneContext): Promise<void> {
  await page
    .getByRole("button", { name: /^Quick check/ })
    .first()
    .click();
  await page.getByRole("button", { name: t("corrections.correct.action") }).waitFor();
}

export function createNotFoundScene(name: string, path: Scene["path"]): Scene {
  return {
    name: `${name}-not-found`,
    path,
    show: ({ page, t }) => page.getByText(t("common.notFound.title")).waitFor(),
  };
}

/** As the volunteer, who lacks `welfare.write`. */
export function createNoPermissionScene(name: string, path: Scene["path"]): Scene {
  return {
    name: `${name}-no-permission`,
    user: "volunteer",
    path,
    show: ({ page, t }) => page.getByText(t("common.noPermission.title")).waitFor(),
  };
}
