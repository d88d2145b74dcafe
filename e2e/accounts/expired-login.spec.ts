import { getAvatarButton, switchUser } from "../support/accounts";
import { expect, test } from "../support/fixtures";
import { getScoringPath } from "../support/welfare";

test("failure scenario 2: a draft outlives an expired login, and only its author sees it", async ({
  facility,
  openDevice,
}) => {
  const device = await openDevice();
  const { page } = device;
  const scoringPath = getScoringPath(facility, { animal: "PEN-001" });
  const criteria = page.getByRole("radiogroup");
  const chosenScores = page.getByRole("radio", { checked: true });
  await device.signIn("aquarist");
  await device.open(scoringPath);
  await criteria.nth(0).getByRole("radio").last().click();
  await criteria.nth(1).getByRole("radio").last().click();

  await test.step("the login expires while the form is open", async () => {
    await facility.query("UPDATE logins SET is_revoked = true");
    await device.goOffline();
    await device.goOnline();
    await expect(page.getByRole("alert")).toContainText("Sign-in expired");
  });

  await test.step("another user gets an empty form", async () => {
    await device.signIn("relief");
    await device.open(scoringPath);
    await expect(criteria).toHaveCount(4);
    await expect(chosenScores).toHaveCount(0);
  });

  await test.step("the author finds both scores", async () => {
    await device.restart();
    await switchUser(device, "relief");
    await device.submitCredentials("aquarist");
    await getAvatarButton(device, "aquarist").waitFor();
    await device.open(scoringPath);
    await expect(chosenScores).toHaveCount(2);
  });
});
