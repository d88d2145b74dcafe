import { expect, test } from "../support/fixtures";

const PASSWORD = "correct horse battery";
const TAP_INTERVAL_MS = 1000;
const SLOW_NETWORK = {
  offline: false,
  latency: 3000,
  downloadThroughput: -1,
  uploadThroughput: -1,
};

test("a second tap on Save password over a slow network still shows the confirmation", async ({
  facility,
  page,
}) => {
  const output = await facility.runAdminCommand("password-link", "trainee");
  await page.goto(output.slice(output.indexOf("http")).trim());
  await page.getByLabel("New password").fill(PASSWORD);
  await page.getByLabel("Repeat the password").fill(PASSWORD);
  const devTools = await page.context().newCDPSession(page);
  await devTools.send("Network.enable");
  await devTools.send("Network.emulateNetworkConditions", SLOW_NETWORK);

  // Playwright's own second click would wait for the navigation that the first one starts.
  await page
    .getByRole("button", { name: "Save password" })
    .evaluate((button: HTMLElement, intervalMs) => {
      button.click();
      setTimeout(() => button.click(), intervalMs);
    }, TAP_INTERVAL_MS);

  await expect(page.getByRole("heading", { name: "Your password is saved" })).toBeVisible();
});
