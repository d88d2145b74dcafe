import { expect, test } from "../support/fixtures";

test("the back button stays in view at the end of an enclosure's screen", async ({
  facility,
  openDevice,
}) => {
  const device = await openDevice({ size: "smallPhone" });
  const { page } = device;
  await device.signIn("aquarist");
  await device.open(`/enclosure/${facility.getEnclosureId("Coral Reef")}`);

  await page.getByText("Nothing has been recorded here yet.").scrollIntoViewIfNeeded();

  await expect(page.getByRole("button", { name: "Back" })).toBeInViewport();
});
