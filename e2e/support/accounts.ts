import { DEMO_ACCOUNTS, type DemoUsername } from "../../dev/demo/accounts";
import type { Device } from "./device";

export const WRONG_PIN = "000000";

export function getButton({ page }: Device, name: string) {
  return page.getByRole("button", { name, exact: true });
}

/** Home's avatar, which names the active user. */
export function getAvatarButton(device: Device, username: DemoUsername) {
  const name = DEMO_ACCOUNTS[username].displayName;
  return getButton(device, device.t("home.switchUser", { name }));
}

/** The user's row on Sign-in. */
export function getAccountRow({ page }: Device, username: DemoUsername) {
  return page.getByRole("button", { name: new RegExp(`^${DEMO_ACCOUNTS[username].displayName}`) });
}

/** From Home to Sign-in, for a user whose queue is empty. */
export async function switchUser(device: Device, username: DemoUsername): Promise<void> {
  await getAvatarButton(device, username).click();
  await getButton(device, device.t("auth.switch.title")).click();
  await getAccountRow(device, username).waitFor();
}

/** From Home to Sign-in, for a user with unsynced entries. */
export async function switchUserKeepingQueue(
  device: Device,
  username: DemoUsername,
): Promise<void> {
  await getAvatarButton(device, username).click();
  await getButton(device, device.t("auth.switch.keepQueued")).click();
  await getAccountRow(device, username).waitFor();
}

/** From Sign-in to Home. */
export async function signInWithPin(
  device: Device,
  username: DemoUsername,
  pin?: string,
): Promise<void> {
  await getAccountRow(device, username).click();
  await device.enterPin(pin);
  await getAvatarButton(device, username).waitFor();
}

/** Enters wrong PINs on an open keypad, and waits for the answer to each. */
export async function enterWrongPins(device: Device, attemptCount: number): Promise<void> {
  const { page, t } = device;
  const answer = page
    .getByRole("alert")
    .or(page.getByText(t("auth.refusals.tooManyAttempts.title")));
  for (let index = 0; index < attemptCount; index += 1) {
    await device.enterPin(WRONG_PIN);
    await answer.filter({ visible: true }).first().waitFor();
  }
}
