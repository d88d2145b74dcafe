import { colorTokens } from "@/constants/color-tokens";

import { DEMO_PASSWORD } from "../../dev/demo/accounts";
import {
  enterWrongPins,
  getAccountRow,
  getAvatarButton,
  getButton,
  signInWithPin,
  switchUser,
  switchUserKeepingQueue,
} from "../support/accounts";
import { getEnclosureRow, saveTemperature } from "../support/checklist-actions";
import { convertToCssColor } from "../support/css-color";
import type { Device } from "../support/device";
import { expect, test } from "../support/fixtures";

const NEW_PIN = "135790";

let device: Device;

async function openSettingsRow(name: RegExp): Promise<void> {
  await device.page.getByRole("tab", { name: "Settings" }).click();
  await device.page.getByRole("button", { name }).click();
}

test.beforeEach(async ({ openDevice }) => {
  device = await openDevice();
  await device.signIn("aquarist");
});

test("requires the sign-in page after five wrong PINs, counted across a restart", async () => {
  await switchUser(device, "aquarist");
  await getAccountRow(device, "aquarist").click();
  await enterWrongPins(device, 3);
  await device.restart();
  await getAccountRow(device, "aquarist").click();

  await enterWrongPins(device, 2);

  await expect(getButton(device, "Open sign-in page")).toBeVisible();
  await expect(getButton(device, "1")).toBeHidden();
});

test("replaces a forgotten PIN after the sign-in page", async () => {
  await switchUser(device, "aquarist");
  await getAccountRow(device, "aquarist").click();

  const popup = device.page.waitForEvent("popup");
  await getButton(device, "Forgot PIN").click();
  const password = (await popup).locator("[name=password]");
  await password.fill(DEMO_PASSWORD);
  await password.evaluate(
    (input: HTMLInputElement) => void setTimeout(() => input.form?.requestSubmit()),
  );
  await device.choosePin(NEW_PIN);
  await switchUser(device, "aquarist");
  await signInWithPin(device, "aquarist", NEW_PIN);

  await expect(getAvatarButton(device, "aquarist")).toBeVisible();
});

test.describe("the PIN dots", () => {
  const { danger, textSecondary } = colorTokens.light;
  const getFirstDot = () =>
    device.page.getByRole("img", { name: "0 of 6 digits entered" }).locator("div").first();

  test.beforeEach(async () => {
    await switchUser(device, "aquarist");
    await getAccountRow(device, "aquarist").click();
    await enterWrongPins(device, 1);
  });

  test("are red after a wrong PIN", async () => {
    await expect(getFirstDot()).toHaveCSS("border-color", convertToCssColor(danger));
  });

  test("are not red when Forgot PIN fails offline", async () => {
    await device.goOffline();

    await getButton(device, "Forgot PIN").click();

    await expect(
      device.page.getByText("Offline: the sign-in page needs a connection"),
    ).toBeVisible();
    await expect(getFirstDot()).toHaveCSS("border-color", convertToCssColor(textSecondary));
  });
});

test("changes the PIN offline after asking for the current one", async () => {
  await device.goOffline();

  await openSettingsRow(/^Change PIN/);
  await device.enterPin();
  await device.choosePin(NEW_PIN);
  await device.restart();
  await switchUser(device, "aquarist");
  await signInWithPin(device, "aquarist", NEW_PIN);

  await expect(getAvatarButton(device, "aquarist")).toBeVisible();
});

test("mentions an unsaved draft before a switch", async () => {
  await getEnclosureRow(device.page, "Coral Reef").click();
  await device.page.getByRole("textbox", { name: "Temperature" }).fill("25.4");
  await getButton(device, "Back").click();

  await getAvatarButton(device, "aquarist").click();

  await expect(device.page.getByText("1 unsaved draft")).toBeVisible();
});

test("starts the next user on Home, whichever screen the previous user left from", async () => {
  await openSettingsRow(/^Switch user/);
  await device.page.getByText("Everything is synced").waitFor();
  await getButton(device, "Switch user").click();

  await device.signIn("keeper");

  await expect(getAvatarButton(device, "keeper")).toBeVisible();
});

test("revokes the login of a removed account", async ({ facility }) => {
  await openSettingsRow(/^Remove account from this device/);
  await getButton(device, "Remove account").click();

  await expect(device.page.getByRole("textbox", { name: "Facility name" })).toBeVisible();
  await expect(getAccountRow(device, "aquarist")).toBeHidden();
  await expect.poll(() => facility.query("SELECT id FROM logins WHERE NOT is_revoked")).toEqual([]);
});

test("refuses to remove an account with an unsynced entry", async () => {
  await device.goOffline();
  await saveTemperature(device.page, "Coral Reef", "25.4");
  await switchUserKeepingQueue(device, "aquarist");
  await getAccountRow(device, "aquarist").click();

  await getButton(device, "Remove account from this device").click();

  await expect(device.page.getByRole("dialog", { name: "Sync before removing" })).toBeVisible();
});

test("writes decimals with a comma once the language is Spanish", async () => {
  await saveTemperature(device.page, "Coral Reef", "25.4");

  await openSettingsRow(/^Language/);
  await device.page.getByRole("radio", { name: "Español" }).click();
  await device.page.getByRole("tab").first().click();
  await getEnclosureRow(device.page, "Coral Reef").click();

  await expect(device.page.getByRole("textbox", { name: "Temperature" })).toHaveValue("25,4");
});

test("shows a changed role after Refresh", async ({ facility }) => {
  await facility.configure(({ users }) => {
    users.find(({ username }) => username === "aquarist")!.roles = ["Senior aquarist"];
  });

  await openSettingsRow(/Data as of/);

  await expect(device.page.getByText("Senior aquarist · Demo Aquarium")).toBeVisible();
});
