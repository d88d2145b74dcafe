import { DEMO_FACILITY_NAME } from "../../dev/demo/accounts";
import {
  enterWrongPins,
  getAccountRow,
  getAvatarButton,
  getButton,
  switchUser,
  switchUserKeepingQueue,
  WRONG_PIN,
} from "../support/accounts";
import { API_URL } from "../support/addresses";
import { getEnclosureRow, saveTemperature } from "../support/checklist-actions";
import { defineScenes, type Scene, type SceneContext } from "../support/scenes";
import {
  createLongNamesScene,
  createOfflineScene,
  createReadStateScenes,
} from "../support/state-scenes";

/** Unlike `switchUser`, it does not depend on the user's display name. */
async function signOut({ device, page, t }: SceneContext): Promise<void> {
  await page.getByText(t("auth.switch.syncedTitle")).waitFor();
  await getButton(device, t("auth.switch.title")).click();
  await getAccountRow(device, "aquarist").waitFor();
}

const switchUserScene: Scene = {
  name: "switch-user",
  variants: "all",
  path: "/switch-user",
  show: ({ page, t }) => page.getByText(t("auth.switch.syncedTitle")).waitFor(),
};

const enterPinScene: Scene = {
  name: "enter-pin",
  variants: "all",
  path: "/switch-user",
  async show(context) {
    await signOut(context);
    await getAccountRow(context.device, "aquarist").click();
    await context.page.getByText(context.t("auth.pin.enterTitle")).waitFor();
  },
};

const changePinScene: Scene = {
  name: "change-pin",
  variants: "all",
  path: "/change-pin",
  show: ({ page, t }) => page.getByText(t("auth.pin.currentTitle")).waitFor(),
};

const choosePinScene: Scene = {
  name: "choose-pin",
  user: null,
  hasHistory: false,
  variants: "all",
  async show({ device, page, t }) {
    await device.submitCredentials("keeper");
    await page.getByText(t("auth.pin.chooseTitle")).waitFor();
    await device.enterPin("48");
  },
};

defineScenes("accounts", [
  {
    name: "sign-in-first",
    user: null,
    variants: "all",
    show: ({ page, t }) => page.getByText(t("auth.signInHint")).waitFor(),
  },
  {
    name: "sign-in-not-found",
    user: null,
    async show({ device, page, t }) {
      await page.getByRole("textbox").fill("Atlantis Zoo");
      await getButton(device, t("auth.continue")).click();
      await page.getByText(t("auth.errors.facilityNotFound")).waitFor();
    },
  },
  {
    name: "sign-in-offline",
    user: null,
    async show({ device, page, t }) {
      await device.goOffline();
      await page.getByRole("textbox").fill(DEMO_FACILITY_NAME);
      await getButton(device, t("auth.continue")).click();
      await page.getByText(t("auth.errors.offline")).waitFor();
    },
  },
  {
    name: "sign-in-no-permission",
    user: null,
    async show({ device, page, t }) {
      await device.submitCredentials("registrar");
      await page.getByText(t("auth.errors.noFieldAccess")).waitFor();
    },
  },
  {
    name: "sign-in-loading",
    user: null,
    async show({ device, page, t }) {
      // A route that is never fulfilled keeps the request pending.
      await device.context.route(`${API_URL}/facilities/resolve*`, () => {});
      await page.getByRole("textbox").fill(DEMO_FACILITY_NAME);
      await getButton(device, t("auth.continue")).click();
      await page.locator("[aria-busy=true]").waitFor();
    },
  },
  choosePinScene,
  {
    name: "choose-pin-error",
    user: null,
    hasHistory: false,
    async show({ device, page, t }) {
      await device.submitCredentials("keeper");
      await device.enterPin();
      await page.getByText(t("auth.pin.confirmTitle")).waitFor();
      await device.enterPin(WRONG_PIN);
      await page.getByText(t("auth.pin.mismatch")).waitFor();
    },
  },
  {
    name: "sign-in-accounts",
    user: "curator",
    variants: "all",
    async show({ device, page, facility, t }) {
      await switchUser(device, "curator");
      await device.submitCredentials("aquarist");
      await device.choosePin();
      await getAvatarButton(device, "aquarist").waitFor();
      await device.goOffline();
      await device.open(`/checklists/${facility.getEnclosureId("Moon Jellies")}`);
      await page.getByRole("textbox", { name: "Temperature" }).fill("16");
      await getButton(device, t("checklist.saveCount", { count: 1 })).click();
      await switchUserKeepingQueue(device, "aquarist");
    },
  },
  enterPinScene,
  {
    ...enterPinScene,
    name: "enter-pin-error",
    variants: ["390"],
    async show(context) {
      await enterPinScene.show(context);
      await enterWrongPins(context.device, 1);
    },
  },
  {
    ...enterPinScene,
    name: "enter-pin-locked",
    variants: ["390"],
    async show(context) {
      await enterPinScene.show(context);
      await enterWrongPins(context.device, 5);
    },
  },
  {
    ...enterPinScene,
    name: "enter-pin-offline",
    variants: ["390"],
    async show(context) {
      const { device, page, t } = context;
      await enterPinScene.show(context);
      await device.goOffline();
      await getButton(device, t("auth.pin.forgot")).click();
      await page.getByText(t("auth.errors.pageOffline")).waitFor();
    },
  },
  {
    ...enterPinScene,
    name: "remove-account",
    variants: ["390"],
    async show(context) {
      await enterPinScene.show(context);
      await getButton(context.device, context.t("auth.remove.action")).click();
      await context.page.getByRole("dialog").waitFor();
    },
  },
  switchUserScene,
  createOfflineScene(switchUserScene),
  ...createReadStateScenes({ name: "switch-user", path: "/switch-user" }),
  {
    name: "switch-user-unsynced",
    variants: ["390", "dark"],
    async show({ device, page, t }) {
      await getAvatarButton(device, "aquarist").waitFor();
      await device.goOffline();
      await saveTemperature(page, "Moon Jellies", "16");
      await getEnclosureRow(page, "Amazon River").click();
      await page.getByRole("textbox", { name: "Temperature" }).fill("26");
      await getButton(device, t("common.back")).click();
      await getAvatarButton(device, "aquarist").click();
      await getButton(device, t("auth.switch.keepQueued")).waitFor();
    },
  },
  changePinScene,
  {
    name: "change-pin-error",
    path: "/change-pin",
    show: ({ device }) => enterWrongPins(device, 1),
  },
  {
    name: "change-pin-locked",
    path: "/change-pin",
    show: ({ device }) => enterWrongPins(device, 5),
  },
  createLongNamesScene({ name: "sign-in", path: "/switch-user", show: signOut }),
  ...[enterPinScene, switchUserScene, changePinScene, choosePinScene].map(createLongNamesScene),
  {
    name: "sign-in-error-deactivated",
    async show({ device, facility, page, t }) {
      await facility.runAdminCommand("deactivate-user", "aquarist");
      await device.restart();
      await page.getByText(t("auth.refusals.accountDeactivated.message")).waitFor();
    },
  },
]);
