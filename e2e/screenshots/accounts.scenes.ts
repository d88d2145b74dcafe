import { DEMO_FACILITY_NAME } from "../../dev/demo/accounts";
import {
  enterWrongPins,
  getAccountRow,
  getAvatarButton,
  getButton,
  switchUser,
  switchUserKeepingQueue,
} from "../support/accounts";
import { getEnclosureRow, saveTemperature } from "../support/checklist-actions";
import { defineScenes, type SceneContext } from "../support/scenes";

async function openPinScreen({ device, page, t }: SceneContext): Promise<void> {
  await switchUser(device, "aquarist");
  await getAccountRow(device, "aquarist").click();
  await page.getByText(t("auth.pin.enterTitle")).waitFor();
}

defineScenes("accounts", [
  {
    name: "sign-in-first",
    user: null,
    variants: "all",
    show: ({ page, t }) => page.getByText(t("auth.tagline")).waitFor(),
  },
  {
    name: "sign-in-unknown-facility",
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
    name: "sign-in-no-access",
    user: null,
    async show({ device, page, t }) {
      await device.submitCredentials("registrar");
      await page.getByText(t("auth.errors.noFieldAccess")).waitFor();
    },
  },
  {
    name: "choose-pin",
    user: null,
    variants: "all",
    async show({ device, page, t }) {
      await device.submitCredentials("keeper");
      await page.getByText(t("auth.pin.chooseTitle")).waitFor();
      await device.enterPin("48");
    },
  },
  {
    name: "sign-in-accounts",
    user: "curator",
    variants: ["390", "dark", "320", "820", "1180"],
    async show({ device, page, isTablet }) {
      await switchUser(device, "curator");
      await device.submitCredentials("aquarist");
      await device.choosePin();
      await getAvatarButton(device, "aquarist").waitFor();
      // A tablet opens the checklist as a grid, so only a phone queues an entry here.
      if (isTablet) return switchUser(device, "aquarist");
      await device.goOffline();
      await saveTemperature(page, "Moon Jellies", "16");
      await switchUserKeepingQueue(device, "aquarist");
    },
  },
  { name: "enter-pin", variants: "all", show: openPinScreen },
  {
    name: "enter-pin-wrong",
    async show(context) {
      await openPinScreen(context);
      await enterWrongPins(context.device, 1);
    },
  },
  {
    name: "enter-pin-locked",
    async show(context) {
      await openPinScreen(context);
      await enterWrongPins(context.device, 5);
    },
  },
  {
    name: "remove-account",
    async show(context) {
      await openPinScreen(context);
      await getButton(context.device, context.t("auth.remove.action")).click();
      await context.page.getByRole("dialog").waitFor();
    },
  },
  {
    name: "switch-user-synced",
    variants: "all",
    path: "/switch-user",
    show: ({ page, t }) => page.getByText(t("auth.switch.syncedTitle")).waitFor(),
  },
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
  {
    name: "change-pin",
    variants: "all",
    path: "/change-pin",
    show: ({ page, t }) => page.getByText(t("auth.pin.currentTitle")).waitFor(),
  },
  {
    name: "sign-in-deactivated",
    async show({ device, facility, page, t }) {
      await facility.runAdminCommand("deactivate-user", "aquarist");
      await device.restart();
      await page.getByText(t("auth.refusals.accountDeactivated.message")).waitFor();
    },
  },
]);
