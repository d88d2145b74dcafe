import type { Schemas } from "../../dev/api-types";
import type { Scene, SceneContext } from "./scenes";
import { breakReads, stallReads } from "./system-faults";

type SceneBase = Omit<Scene, "show">;

function resolvePath({ path = "/" }: SceneBase, { facility }: SceneContext): string {
  return typeof path === "string" ? path : path(facility);
}

/** `NAME-loading` and `NAME-error`, for a screen that reads the device database. */
export function createReadStateScenes(base: SceneBase): Scene[] {
  return [
    {
      ...base,
      name: `${base.name}-loading`,
      async show(context) {
        const { device, page, t } = context;
        await stallReads(device, resolvePath(base, context));
        await page
          .getByRole("progressbar", { name: t("common.loading") })
          .first()
          .waitFor();
      },
    },
    {
      ...base,
      name: `${base.name}-error`,
      async show(context) {
        const { device, page, t } = context;
        await breakReads(device, resolvePath(base, context));
        await page
          .getByRole("button", { name: t("common.tryAgain") })
          .first()
          .waitFor();
      },
    },
  ];
}

/** `NAME-offline`: `scene`, in an app that starts without a connection. */
export function createOfflineScene(scene: Scene): Scene {
  return {
    ...scene,
    name: `${scene.name}-offline`,
    variants: ["390"],
    async show(context) {
      await context.device.goOffline();
      await context.device.open(resolvePath(scene, context));
      return scene.show(context);
    },
  };
}

/** `NAME-long-names`: `scene`, after ", ..." is appended to every name and label in the facility. */
export function createLongNamesScene(scene: Scene): Scene {
  return { ...scene, name: `${scene.name}-long-names`, variants: ["390"], hasLongNames: true };
}

/** A scene's `configure`, which takes `permission` from every user. */
export function revokePermission(permission: Schemas["Permission"]): Scene["configure"] {
  return ({ users }) => {
    for (const user of users) {
      user.permissions = user.permissions?.filter((name) => name !== permission);
    }
  };
}
