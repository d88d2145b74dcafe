import { getAccountRow, getAvatarButton, getButton, switchUser } from "../support/accounts";
import { expect, test } from "../support/fixtures";

test("accepts the facility name in any case and with stray spaces", async ({ openDevice }) => {
  const device = await openDevice();

  await device.submitCredentials("aquarist", "  demo  AQUARIUM ");
  await device.choosePin();

  await expect(getAvatarButton(device, "aquarist")).toBeVisible();
});

test("refuses a user without field access", async ({ openDevice }) => {
  const device = await openDevice();

  await device.submitCredentials("registrar");

  await expect(device.page.getByText("No access to field app", { exact: true })).toBeVisible();
});

test("explains that a first sign-in needs a connection", async ({ openDevice }) => {
  const device = await openDevice();
  await device.goOffline();

  await device.page.getByRole("textbox", { name: "Facility name" }).fill("Demo Aquarium");
  await getButton(device, "Continue").click();

  await expect(device.page.getByRole("alert")).toContainText(
    "Offline: first sign-in needs a connection",
  );
});

test("starts the PIN over when its two entries differ", async ({ openDevice }) => {
  const device = await openDevice();
  await device.submitCredentials("aquarist");

  await device.enterPin("482915");
  await device.page.getByText("Enter your PIN again").waitFor();
  await device.enterPin("482916");

  await expect(device.page.getByRole("alert")).toContainText("The PINs didn’t match");
  await expect(device.page.getByText("Choose a 6-digit PIN")).toBeVisible();
});

test("failure scenario 16: the page asks the next user of the same browser for credentials", async ({
  openDevice,
}) => {
  const device = await openDevice();
  await device.signIn("aquarist");
  await switchUser(device, "aquarist");

  const signInPage = await device.openSignInPage();

  await expect(signInPage.locator("[name=username]")).toHaveValue("");
  await expect(signInPage.locator("[name=password]")).toHaveValue("");
  expect(await device.context.cookies()).toEqual([]);
});

test("signs a deactivated user out, and says who can restore the account", async ({
  facility,
  openDevice,
}) => {
  const device = await openDevice();
  await device.signIn("aquarist");
  await facility.runAdminCommand("deactivate-user", "aquarist");

  await device.restart();

  await expect(device.page.getByRole("alert")).toContainText("An administrator must reactivate");
  await expect(getAccountRow(device, "aquarist")).toContainText("Account deactivated");
});
