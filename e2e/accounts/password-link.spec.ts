import { expect, test } from "../support/fixtures";

const PASSWORD = "correct horse battery";
const DOUBLE_TAP_INTERVAL_MS = 15;

test("a double tap on Save password still shows the confirmation", async ({ facility, page }) => {
  const output = await facility.runAdminCommand("password-link", "trainee");
  await page.goto(output.slice(output.indexOf("http")).trim());
  await page.getByLabel("New password").fill(PASSWORD);
  await page.getByLabel("Repeat the password").fill(PASSWORD);

  // Playwright's own second click would wait for the navigation that the first one starts.
  await page
    .getByRole("button", { name: "Save password" })
    .evaluate((button: HTMLElement, intervalMs) => {
      button.click();
      setTimeout(() => button.click(), intervalMs);
    }, DOUBLE_TAP_INTERVAL_MS);

  await expect(page.getByRole("heading", { name: "Your password is saved" })).toBeVisible();
});
