import { getButton } from "../support/accounts";
import { expect, test } from "../support/fixtures";
import { fillReadings, getReadingInput, openWaterForm } from "../support/water";

const REEF_PH = { user: "aquarist", enclosure: "Coral Reef", parameter: "pH", value: 8.7 } as const;

test("the form opens today's reading", async ({ facility, openDevice }) => {
  await facility.postReading(REEF_PH);
  const device = await openDevice();
  await device.signIn("aquarist");
  await openWaterForm(device.page, "Coral Reef");

  await device.page.getByRole("button", { name: /^pH.*Today.8\.70/ }).click();

  await expect(getButton(device, "Correct")).toBeVisible();
});

test("a correction's Save is on a small phone's screen", async ({ facility, openDevice }) => {
  const reading = await facility.postReading(REEF_PH);
  const device = await openDevice({ size: "smallPhone" });
  await device.signIn("aquarist");
  await device.open(`/water/reading/${reading.id}`);

  await getButton(device, "Correct").click();

  await expect(getButton(device, "Save correction")).toBeInViewport({ ratio: 1 });
});

test("an unsaved correction survives a restart", async ({ facility, openDevice }) => {
  const reading = await facility.postReading(REEF_PH);
  const readingPath = `/water/reading/${reading.id}`;
  const device = await openDevice();
  await device.signIn("aquarist");
  await device.open(readingPath);
  await getButton(device, "Correct").click();
  await fillReadings(device.page, { pH: "8.17" });
  await getButton(device, "Close").click();
  await device.page.getByText("Finish your correction").waitFor();

  await device.open(readingPath);
  await device.page.getByText("Finish your correction").click();

  await expect(getReadingInput(device.page, "pH")).toHaveValue("8.17");
});
